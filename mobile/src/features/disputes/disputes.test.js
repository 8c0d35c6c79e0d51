import { fireEvent, screen } from '@testing-library/react-native';
import { enter, launch, sees, seesNo, setOnline, signIn, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

const HOME_WIN = [
  [15, 9],
  [15, 7],
];

/** Today's match is over, and was left to its teams. */
async function openUnrefereed() {
  const f = await openLeague();
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { delegatesReport: true });
  await f.appoint(f.match, { referees: [] });
  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(-0.1) });
  return f;
}

test('a delegate whose own score came too late is shown both, can dispute, and corrects once it is reopened', async () => {
  const f = await openUnrefereed();
  await signIn(f, f.awayDelegate);
  await tap(/^Report the result/);
  await sees('Ready offline');
  setOnline(false);
  await enter('Set 1, Ribalta', '15');
  await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
  setOnline(true);
  await sees('Your copy: Aldapa 0-15 Ribalta', 'As signed: Aldapa 15-9, 15-7 Ribalta');

  await tap(/^Is this result right/, 'Dispute', 'Send to the federation');
  await sees('Say what is wrong, and what is right.');
  await enter('What is wrong?', 'We won the first set');
  await tap('Send to the federation');
  await sees('The result counts until the federation answers.');
  await f.staff.post(`/staff/reports/${f.match.id}/reopen`, { reason: 'Check the first set' });
  await tap('Correct the report');
  await sees('There are two scores');
});

test('confirming asks once, and takes the task off Home', async () => {
  const f = await openUnrefereed();
  await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
  await signIn(f, f.awayDelegate);
  await tap(/^Confirm the result/, 'Confirm');
  await sees(/15-9, 15-7, won by Aldapa. You agree to this score/);
  await tap('Yes, it is right');
  await sees('Both sides agree');
  await tap('Back');
  await seesNo('Confirm the result');
});

test('a guest reads that a result is under review', async () => {
  const f = await openUnrefereed();
  const { revision } = await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
  await f.awayDelegate.post(`/reports/${f.match.id}/dispute`, { revision, reason: 'No' });
  await launch(`pelota://matches/${f.match.id}`);
  await sees('Under review');
});

test('a set that is cleared goes, and an appointment says why the teams can no longer report', async () => {
  const f = await openUnrefereed();
  await signIn(f, f.homeDelegate);
  await tap(/^Report the result/);
  await enter('Set 1, Aldapa', '15');
  await enter('Set 2, Ribalta', '15');
  expect(screen.getByLabelText('Set 3, Aldapa')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Set 2, Ribalta'), '');
  expect(screen.queryByLabelText('Set 3, Aldapa')).toBeNull();
  await f.appoint(f.match);
  await enter('Set 1, Ribalta', '4');
  await sees(/no longer left to its teams/);
  await tap('Back');
  await sees('See your unsent copy');
});
