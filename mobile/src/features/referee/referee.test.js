import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openFamily, stored, switchTo } from '../../../testing/family';
import {
  controls,
  leaveAndReturn,
  restart,
  sees,
  seesNo,
  setOnline,
  signAndConfirm,
  signIn,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

const hasDaysOff = (f, dates) =>
  waitFor(async () => {
    const days = await f.referee.list('/me/availability');
    expect(days.filter(day => !day.available).map(day => day.date)).toEqual(dates);
  });

test('receipt signing: it needs a connection, and then the receipt is signed and Sign is gone', async () => {
  const f = await openLeague();
  await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    matchId: f.played.id,
    issuer: 'federation',
    amountCents: 3500,
  });
  await signIn(f, f.referee);
  await tap('Referee', 'Receipts', /€35.00/, 'Sign');
  setOnline(false);
  await signAndConfirm();
  await sees(/Connection needed/);
  expect(await f.calls('POST /receipts')).toEqual([]);

  setOnline(true);
  await tap('Confirm and sign');
  await sees('Signed');
  expect(controls('Sign')).toHaveLength(0);
  expect((await f.referee.list('/me/receipts'))[0].status).toBe('signed');
});

test('a tap on a day makes the referee unavailable', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await tap('Referee', 'Availability', 'Next month', 'Available on 1 April');
  await screen.findByRole('switch', { name: 'Available on 1 April', checked: false });
  await hasDaysOff(f, ['2027-04-01']);
});

test('a tap that fails holds up no other, and crossing out a match day warns first', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await f.fail('PUT /me/availability/2027-03-20', 'lost request');
  await tap('Referee', 'Availability', 'Available on 20 March', 'Available on 21 March');
  await tap('Available on 10 March, a match day');
  await sees(/^Aldapa v Ribalta · First Division\. The federation will see/);
  await tap('Cross out the day');
  await waitFor(async () =>
    expect(await f.staff.list('/staff/matches?needs=cover')).toMatchObject([
      { id: f.match.id, officials: [{ unavailable: true }] },
    ]),
  );
  await sees(/^20 Mar: kept on this phone/);
});

test('days crossed out on a weak signal outlast the tab and a restart, and the last tap on each counts', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await f.fail('PUT /me/availability', 'lost request');
  await tap('Referee', 'Availability', 'Available on 20 March', 'Available on 21 March');
  await tap('Available on 22 March', 'Available on 21 March', 'Receipts', 'Home');
  await sees('Availability not sent yet');

  await restart();
  await tap(/Availability not sent yet/);
  await screen.findByRole('switch', { name: 'Available on 20 March', checked: false });
  await f.recover();
  await hasDaysOff(f, ['2027-03-20', '2027-03-22']);
  await seesNo('Availability not sent yet');
  await waitFor(() => expect(stored()).not.toContain('/me/availability/2027'));
});

test('a day that was saved stays crossed out though the list cannot be read again', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await tap('Referee', 'Availability');
  await screen.findByRole('switch', { name: 'Available on 20 March' });
  await f.fail('GET /me/availability', 'lost request');
  await tap('Available on 20 March');
  await waitFor(async () =>
    expect((await f.calls('GET /me/availability')).length).toBeGreaterThan(1),
  );
  await tap('Receipts', 'Availability');
  await screen.findByRole('switch', { name: 'Available on 20 March', checked: false });
});

test("one person's taps are sent as theirs while another is in front, and a refusal waits for them", async () => {
  const f = await openFamily();
  await f.fail('PUT /me/', 'lost request');
  await tap('Referee', 'Availability', 'Available on 20 March', 'Available on 21 March');
  await tap('Home', /No favorite teams yet/, /^First Division/, 'Ribalta', 'Favorite');
  await tap('Back', 'Back', 'Home');
  await switchTo('Oihan');
  await seesNo('Availability not sent yet');

  await f.recover();
  await f.fail('PUT /me/availability/2027-03-20', 422);
  leaveAndReturn();
  await hasDaysOff(f, ['2027-03-21']);
  await waitFor(async () => expect(await f.referee.list('/me/favorites')).toHaveLength(1));
  expect(await (await f.as(f.son)).list('/me/favorites')).toEqual([]);
  await seesNo('This did not go through');

  await switchTo('Maite');
  await sees('This did not go through', /^Your availability on 20 Mar 2027/);
  await tap('OK', 'Referee', 'Availability');
  await screen.findByRole('switch', { name: 'Available on 20 March', checked: true });
});

test('signing out warns of unsent days, which leave at the next sign-in', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await f.fail('PUT /me/availability', 'lost request');
  await tap('Referee', 'Availability', 'Available on 20 March', 'Profile', 'Sign out');
  await sees('This phone will keep 1 unsent change until you sign in again.');
  await tap('Yes, sign out');
  await f.recover();
  await signIn(f, f.referee);
  await hasDaysOff(f, ['2027-03-20']);
});

test('the same two clubs in two competitions are told apart by competition and players', async () => {
  const f = await openLeague();
  const juniors = await f.competition('league', { name: 'Junior League' });
  const teams = [
    await f.team(juniors, 'Aldapa', { players: [await f.member('Peio Arana')] }),
    await f.team(juniors, 'Ribalta'),
  ];
  await f.save(await f.schedule(juniors, ...teams, { scheduledAt: f.inDays(2) }), [[1, 0]]);
  await signIn(f, f.referee);
  await sees(/^Aldapa v Ribalta · Junior League · /);
  await tap('Referee');
  await sees('Iñaki Peña / Unai Sarasola', 'Peio Arana');
});

test("a referee's calendar needs a connection once, and a link that opens nothing is shown", async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await tap('Referee');
  setOnline(false);
  await tap('Add to your calendar');
  await sees('You are offline');
  setOnline(true);
  const url = `${(await f.referee.get('/me/calendar')).url}?language=en`;
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await tap('Close', 'Add to your calendar', 'Apple Calendar or Outlook');
  expect(Linking.openURL).toHaveBeenLastCalledWith(url.replace('http:', 'webcal:'));
  await sees(/^No calendar opened/, url);
});
