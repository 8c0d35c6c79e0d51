import { screen, waitFor } from '@testing-library/react-native';
import { controls, sees, setOnline, signAndConfirm, signIn, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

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
  expect(await f.referee.list('/me/availability')).toMatchObject([
    { date: '2027-04-01', available: false },
  ]);
});

test('a failed tap is told though another followed it, and crossing out a match day warns first', async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await f.fail('PUT /me/availability/2027-03-20', 'lost request');
  await tap('Referee', 'Availability', 'Available on 20 March', 'Available on 21 March');
  await tap('Available on 10 March, a match day');
  await sees(/^Aldapa v Ribalta\. The federation will see/);
  await tap('Cross out the day');
  await waitFor(async () =>
    expect(await f.staff.list('/staff/matches?needs=cover')).toMatchObject([
      { id: f.match.id, officials: [{ unavailable: true }] },
    ]),
  );
  await sees(/^20 Mar 2027 was not saved/);
});
