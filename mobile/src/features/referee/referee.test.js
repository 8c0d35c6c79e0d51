import { screen } from '@testing-library/react-native';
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
