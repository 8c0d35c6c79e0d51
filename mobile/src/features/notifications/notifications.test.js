import { act, waitFor } from '@testing-library/react-native';
import { device, leaveAndReturn, restart, sees, seesNo, signIn, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';
import * as pushService from './PushService';

const titles = () => device.shown.map(notification => notification.title);
const callUp = f =>
  f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: f.player.id, slot: 'starter' }],
  });

test('a notification is shown once, even after a restart, and a tap opens its screen', async () => {
  const f = await openLeague();
  await callUp(f);
  await signIn(f, f.player);
  await waitFor(() => expect(titles()).toEqual(['You are called up']));
  await restart();
  await f.staff.post('/staff/invoices', {
    userId: f.player.id,
    concept: 'Entry',
    amountCents: 1500,
  });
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
  jest.spyOn(pushService, 'createPushService').mockReturnValue(fake);
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile', 'Call-ups');
  const [emit] = fake.onMessage.mock.lastCall;
  for (const kind of ['call_up', 'date_change'])
    await act(() => emit({ id: kind, kind, title: kind, body: 'Body', route: '/news' }));
  expect(fake.showLocal.mock.calls).toEqual([['date_change', 'Body', '/news']]);
});
