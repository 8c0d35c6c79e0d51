import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addSet,
  device,
  enter,
  leaveAndReturn,
  sees,
  seesNo,
  signAndConfirm,
  signIn,
  tap,
} from '../../testing/phone';
import { openLeague } from '../../testing/standIn';

function stickOffline() {
  device.stuckOffline = true;
  act(device.tellConnection);
}

test('a comment sent again after a lost reply is stored once, and one repeated on purpose twice', async () => {
  const f = await openLeague();
  const url = `/matches/${f.match.id}/date-changes`;
  await f.awayDelegate.post(url, { proposedAt: f.inDays(4) });
  await signIn(f, f.homeDelegate);
  await tap(/Answer a date change/);
  await enter('Your comment', 'Noon?');
  await f.fail('POST /date-changes', 'lost reply');
  await tap('Only comment');
  await sees(/Connection needed/);
  await f.recover();

  for (const count of [1, 2]) {
    await enter('Your comment', 'Noon?');
    await tap('Only comment');
    await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
    expect((await f.awayDelegate.list(url))[0].comments).toHaveLength(count);
  }
});

test('when the phone wrongly says that it is offline, a try of the user finds the server', async () => {
  const f = await openLeague();
  const { id } = await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    issuer: 'club',
    clubId: f.club.id,
    amountCents: 3500,
  });
  await signIn(f, f.referee);
  await tap(/^Sign a receipt/, 'Sign');
  await sees('Aldapa Pilota');
  stickOffline();
  await signAndConfirm();
  await sees('Signed');
  await seesNo(/Offline copy/);
  expect((await f.referee.get(`/receipts/${id}`)).status).toBe('signed');
});

test('and so does coming back to the app, after which a report can be signed', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await tap('Start report');
  await addSet(1, 15, 9);
  stickOffline();
  await addSet(2, 15, 7);
  leaveAndReturn();
  await tap('Sign', 'Add my signature');
  await signAndConfirm();
  await sees('Signed and recorded');
  expect((await f.guest.get(`/matches/${f.match.id}`)).status).toBe('reported');
});
