import { act, screen, waitFor } from '@testing-library/react-native';
import { device, leaveAndReturn, restart, sees, seesNo, signIn, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';
import * as pushService from './PushService';

const titles = () => device.shown.map(notification => notification.title);
const callUp = f =>
  f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: f.player.id, slot: 'starter' }],
  });
const fine = f =>
  f.staff.post('/staff/invoices', {
    userId: f.player.id,
    concept: 'Disciplinary fine',
    amountCents: 15000,
  });

/** Signs the player in, and waits until the phone has fetched a notification from before. */
async function signInToHear(f) {
  await fine(f);
  await signIn(f, f.player);
  await screen.findByLabelText('Notifications, some new');
}

test('only what comes after the sign-in is shown, once even after a restart, and a tap opens its screen', async () => {
  const f = await openLeague();
  await signInToHear(f);
  await callUp(f);
  leaveAndReturn();
  await waitFor(() => expect(titles()).toEqual(['You are called up']));
  await restart();
  await fine(f);
  leaveAndReturn();
  await waitFor(() => expect(titles()).toEqual(['You are called up', 'New invoice']));

  await act(() => device.tapNotification(device.shown[0]));
  await sees('My match', 'Called up');
});

test('with permission denied nothing is shown, Home lists the task, and Profile prompts', async () => {
  const f = await openLeague();
  await callUp(f);
  device.mayNotify = false;
  await signIn(f, f.player);
  await sees('Confirm your call-up');
  await tap('Notifications, some new', 'Back', 'Profile');
  await sees('Notifications are off');
  expect(titles()).toEqual([]);

  device.mayNotify = true;
  await tap('Allow notifications');
  await seesNo('Notifications are off');
});

test('a kind switched off in Profile is not shown, whichever PushService brings it', async () => {
  const fake = { register: async () => true, onMessage: jest.fn(), showLocal: jest.fn() };
  const swapped = jest.spyOn(pushService, 'createPushService').mockReturnValue(fake);
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile', 'Call-ups');
  const userId = f.player.id;
  const [emit] = fake.onMessage.mock.lastCall;
  for (const kind of ['call_up', 'date_change'])
    await act(() => emit({ id: kind, userId, kind, title: kind, body: 'Body', route: '/news' }));
  expect(fake.showLocal.mock.calls).toEqual([['date_change', 'Body', { userId, route: '/news' }]]);
  swapped.mockRestore();
});

test.each([
  ['signing out', () => tap('Profile', 'Sign out', 'Yes, sign out')],
  ['a sign-in that lapses', f => f.setClock(f.inDays(1000)).then(leaveAndReturn)],
])('%s clears the tray', async (_, end) => {
  const f = await openLeague();
  await signInToHear(f);
  await fine(f);
  leaveAndReturn();
  await waitFor(() => expect(titles()).toEqual(['New invoice']));
  await end(f);
  await waitFor(() => expect(titles()).toEqual([]));
});

test("Profile's switch turns the mails off on the server, and on again", async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile');
  for (const checked of [false, true]) {
    await tap('By e-mail');
    await screen.findByRole('switch', { name: 'By e-mail', checked });
    expect((await f.player.get('/me')).mailNotices).toBe(checked);
  }
});
