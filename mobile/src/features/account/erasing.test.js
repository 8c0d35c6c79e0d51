import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { openFamily, stored, switchTo } from '../../../testing/family';
import {
  device,
  leaveAndReturn,
  restart,
  sees,
  setOnline,
  signIn,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';
import { http } from '../../api/http';

test.each(['comes', 'is lost'])(
  'erasing takes only the person in front, when the reply %s',
  async how => {
    const f = await openFamily();
    await switchTo('Oihan');
    if (how === 'is lost') await f.fail('DELETE /me', 'lost reply');
    await tap('Profile', 'Erase the account of Oihan Etxarri');
    await sees('Erase Oihan Etxarri?');
    await tap('Yes, erase it');
    await sees('The account of Oihan Etxarri is erased');
    await tap('OK');
    await restart();
    await sees('Hello, Maite');
    expect(stored()).not.toContain('Oihan');
    expect(await f.referee.list('/me/people')).toMatchObject([{ id: f.referee.id }]);
  },
);

/** Erases the player, with a `failure` at the server and no signal from then on. */
async function eraseAsSignalGoes(failure) {
  const f = await openLeague();
  await signIn(f, f.player);
  await f.fail('DELETE /me', failure);
  const cut = http.interceptors.response.use(null, error => {
    device.online = false;
    throw error;
  });
  await tap('Profile', 'Erase my account', 'Yes, erase it');
  await sees('The account may be erased');
  http.interceptors.response.eject(cut);
  await tap('OK');
  await restart();
  setOnline(true);
  return f;
}

test('with no signal to find out, the app says so, and tells the truth later', async () => {
  await eraseAsSignalGoes('lost reply');
  await sees('Your account is erased');
});

test('an erasing that never arrived is not taken for done when the sign-in later ends', async () => {
  const f = await eraseAsSignalGoes('lost request');
  jest.setSystemTime(new Date(f.inDays(1)));
  await restart();
  await waitFor(() => expect(stored()).not.toContain('erasingAt'));
  await f.setClock(f.inDays(91));
  leaveAndReturn();
  await sees('Welcome');
  expect(screen.queryByText(/erased/)).toBeNull();
});

test('a sign-in that had already lapsed erases nothing, and says so', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile', 'Erase my account');
  await sleep(600);
  await f.setClock(f.inDays(91));
  await tap('Yes, erase it');
  await sees('You are not signed in', /this phone erased nothing/);
});

test('a child whom staff have just erased is named, and is not said to be still there', async () => {
  const f = await openFamily();
  await switchTo('Oihan');
  await tap('Profile', 'Erase the account of Oihan Etxarri');
  await sleep(600);
  await f.staff.delete(`/staff/users/${f.son.id}`);
  await tap('Yes, erase it');
  await sees('Oihan Etxarri is no longer signed in', /this phone erased nothing/);
  await tap('OK');
  await sees('Hello, Maite');
});
