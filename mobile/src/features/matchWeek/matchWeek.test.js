import { screen } from '@testing-library/react-native';
import {
  enter,
  leaveAndReturn,
  sees,
  seesNo,
  setOnline,
  signIn,
  switchPhoneTo,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

test('survey reason: "no" is blocked without one, and with one the task leaves Home', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap(/Answer the survey/, 'No');
  await enter(/^Reason/, '    ');
  await tap('Send answer');
  await sees('Give a reason of 3 to 200 characters.');

  await enter(/^Reason/, 'Working late');
  setOnline(false);
  await tap('Send answer');
  await sees(/Connection needed/);
  setOnline(true);
  expect(await f.calls('PUT /matches')).toEqual([]);

  await tap('Send answer');
  await sees('Not available');
  await tap('Back');
  await sees('Nothing is waiting for you.');
  expect((await f.player.list('/me/matches'))[0].survey.reason).toBe('Working late');
});

test('call-up confirmation: one tap confirms, and the delegate sees the tick', async () => {
  const f = await openLeague();
  await signIn(f, f.homeDelegate);
  await tap(
    /Answer the survey/,
    'Edit lineup',
    'Iñaki Peña: Starter',
    'Iñaki Peña: Back',
    'Save lineup',
  );
  await sees('Starter · back', 'Called up');

  await switchPhoneTo(f, f.player);
  await tap('My Matches', 'Confirm');
  await sees('Confirmed');
  expect((await f.player.list('/me/matches'))[0].callUp.status).toBe('confirmed');

  await switchPhoneTo(f, f.homeDelegate);
  await tap(/Answer the survey/);
  await sees('Confirmed');
});

test('leaving an unsaved lineup asks first', async () => {
  const f = await openLeague();
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, 'Edit lineup', 'Unai Sarasola: Out', 'Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  await tap('Leave');
  await sees('The delegate has not set it yet.');
});

test("a starred team's next match comes to Home", async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap(/No favorite teams yet/, /^First Division/, 'Ribalta', 'Favorite');
  expect(await screen.findByRole('switch', { name: 'Favorite', checked: true })).toBeOnTheScreen();
  await tap('Back', 'Back', 'Home');
  await seesNo('No favorite teams yet');
  expect(screen.getByLabelText('Aldapa v Ribalta: Today, 17:00')).toBeOnTheScreen();
});

test("a second delegate's lineup is shown before it could be erased, and both are kept", async () => {
  const f = await openLeague();
  await signIn(f, f.homeDelegate);
  await tap(/Answer the survey/, 'Edit lineup', 'Iñaki Peña: Starter', 'Iñaki Peña: Front');
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: f.home.players[1].id, slot: 'starter', position: 'front' }],
  });
  await tap('Save lineup');
  await sees(/changed meanwhile/, 'Two starters cannot have the same position.');
  await tap('Iñaki Peña: Back', 'Save lineup');
  await sees('Starter · back', 'Starter · front');
});

test("the named substitutes head the referee's Coming on list", async () => {
  const f = await openLeague();
  const substitute = await f.member('Zuriñe Zabala');
  await f.staff.patch(`/staff/teams/${f.home.id}`, {
    members: [...f.home.members, { userId: substitute.id, role: 'player' }],
  });
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [
      { userId: f.player.id, slot: 'starter' },
      { userId: substitute.id, slot: 'substitute' },
    ],
  });
  await signIn(f, f.referee);
  await tap('Start report', 'Substitute', /^Coming on/);
  const offered = await screen.findAllByRole('radio', { name: /Zuriñe|Unai/ });
  expect(offered).toHaveLength(2);
  expect(offered[0]).toHaveTextContent(/Zuriñe/);
});

test('an answer for a date that has since changed is refused, and a deleted match says so', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap(/Answer the survey/, 'Yes');
  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(3) });
  await tap('Send answer');
  await sees(/has moved to Sat 13 Mar/);
  expect((await f.player.list('/me/matches'))[0].survey).toBeNull();

  await f.staff.delete(`/staff/matches/${f.match.id}`);
  await leaveAndReturn();
  await sees(/The federation has deleted or replaced this/);
  await seesNo('Try again');
});
