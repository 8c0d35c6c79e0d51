import { screen } from '@testing-library/react-native';
import {
  addSet,
  controls,
  device,
  enter,
  restart,
  sees,
  seesNo,
  setOnline,
  signAndConfirm,
  signIn,
  tap,
} from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

const HOME_WIN = [
  [15, 9],
  [15, 7],
];

async function openReport(prepare) {
  const f = await openLeague();
  await f.appoint(f.match, { delegate: f.homeDelegate });
  await prepare?.(f);
  await signIn(f, f.referee);
  await tap(/^(Start|Continue) report/);
  await sees('Scoreboard');
  return Object.assign(f, {
    link: `pelota://reports/${f.match.id}`,
    stored: () => f.referee.get(`/reports/${f.match.id}`),
  });
}

const lineUp = (f, player) =>
  f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: player.id, slot: 'starter' }],
  });

test('a score past the target is marked as it is typed, and "Draft saved" does not cover it', async () => {
  await openReport();
  await addSet(1, 16, 15);
  await sees('Set 1 ends when a side reaches 15.');
  await tap('Save draft');
  await sees(/a marked field needs correcting/, 'Needs attention');
  expect(screen.queryByText('Draft saved.')).toBeNull();
});

test('the games follow a corrected score, and Undo takes back each thing by name, but no written incident', async () => {
  const f = await openReport();
  const games = () => screen.getByLabelText('Set 1 games (optional)').props.value;
  await tap('+1 Aldapa', '+1 Aldapa', '+1 Ribalta', 'Full report');
  await enter('Set 1, Ribalta', '');
  await enter('Set 1, Ribalta', 2);
  expect(games()).toBe('2-0, 2-1, 2-2');
  await enter('Set 1, Aldapa', 1);
  expect(games()).toBe('');

  await tap('Remove Unai Sarasola', 'Add incident');
  await enter('Incident 1: what happened', 'Rain');
  await tap('Walkover', 'Aldapa', 'Remove set 1', 'Scoreboard');
  await tap(
    ...['removed set', 'ending', 'removed starter', 'typed score'].map(name => `Undo ${name}`),
  );
  await sees('Undo 2-1', 'Sent');
  const { sets, starters, incidents, ending } = await f.stored();
  expect([sets, starters.length, incidents, ending]).toEqual([
    [{ home: 2, away: 1, games: '2-0, 2-1' }],
    4,
    [expect.objectContaining({ text: 'Rain' })],
    'played',
  ]);
});

test('starters follow a lineup that changed while the phone was offline, and Check and sign says where they differ', async () => {
  const f = await openReport(federation => lineUp(federation, federation.player));
  setOnline(false);
  await tap('+1 Aldapa');
  await lineUp(f, f.home.players[1]);
  setOnline(true);
  await tap('Full report', 'Remove Unai Sarasola', 'Add starter for Aldapa', /^Iñaki Peña/, 'Sign');
  await sees('Only in the report: Iñaki Peña. Only in the lineup: Unai Sarasola.');
  expect(screen.queryByText('There are two scores')).toBeNull();
});

test("the delegate's incident and the referee's score combine without a question", async () => {
  const f = await openReport();
  setOnline(false);
  await tap('+1 Aldapa', '+1 Aldapa');
  const incidents = [{ minute: 1, text: 'Wet floor' }];
  await f.save(f.match, [], { by: f.homeDelegate, incidents });
  setOnline(true);
  await sees('Sent', 'Undo 2-0');
  expect(await f.stored()).toMatchObject({ incidents, sets: [{ home: 2, away: 0 }] });
});

test('a server restored from a backup does not take a sent score off the phone', async () => {
  const f = await openReport();
  await tap('+1 Aldapa', '+1 Aldapa');
  await sees('Sent');
  await f.forgetDraft(f.match.id);
  await restart(f.link);
  while (!(await f.stored()).sets.length) await sees(/^(Sent|On this phone)$/);
  expect(screen.getByLabelText('Score: 2-0')).toBeOnTheScreen();
});

test("next week's match asks once before its first point, and an undone point leaves no trace", async () => {
  const f = await openLeague();
  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(7) });
  const requests = `/matches/${f.match.id}/date-changes`;
  await f.homeDelegate.post(requests, { proposedAt: f.inDays(8) });
  await signIn(f, f.referee);
  await tap('Referee', 'Start report', '+1 Aldapa', 'Cancel', '+1 Aldapa', 'Score it now');
  await sees('Sent');
  await tap('Undo 1-0', '+1 Ribalta', 'Undo 0-1');
  await sees('Ready offline');
  expect(await f.homeDelegate.list(requests)).toMatchObject([{ status: 'open' }]);
  expect((await f.referee.get('/me/home')).tasks).toEqual([]);
});

test('when the reply to signing is lost, nothing can be edited until the app finds that it is signed', async () => {
  const f = await openReport(federation => federation.save(federation.match, HOME_WIN));
  await tap('Sign', 'Add my signature');
  await f.fail('GET', 'lost request');
  await f.fail('POST', 'lost reply');
  await signAndConfirm();
  await sees('Checking your signature');
  await restart(f.link);
  await sees('Checking your signature');
  expect(controls('Full report')).toHaveLength(0);
  await f.recover();
  await sees('Signed and recorded');
});

test.each([
  ['Reopened by the federation', false],
  ['The federation withdrew the result', true],
])('"%s" says why, is a task on Home, and opens offline', async (title, withdrawResult) => {
  const f = await openReport(federation => federation.save(federation.match, HOME_WIN));
  await tap('Sign', 'Add my signature');
  await signAndConfirm();
  await sees('Signed and recorded');
  await f.staff.post(`/staff/reports/${f.match.id}/reopen`, {
    reason: 'Wrong court',
    withdrawResult,
  });
  await tap('Back');
  await sees('Finish the report', /^(Sent|Ready offline)$/);
  await seesNo('Signed');

  device.online = false;
  await restart();
  await tap(/Finish the report/);
  await sees(title);
  expect(screen.getByText('Wrong court')).toBeOnTheScreen();
});

test.each([
  ['Awarded by the federation', f => ({ kind: 'award', matchId: f.match.id, winner: 'away' })],
  ['A team has withdrawn', f => ({ kind: 'withdrawal', teamId: f.away.id, results: 'annul' })],
])('a referee who scores offline loses nothing, and is told: %s', async (title, termsOf) => {
  const f = await openReport();
  setOnline(false);
  await tap('+1 Aldapa', '+1 Aldapa');
  await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    ...termsOf(f),
    reason: 'Unpaid fees',
  });
  setOnline(true);
  await sees(title, 'Unpaid fees', 'Sent');
  expect((await f.stored()).sets).toMatchObject([{ home: 2, away: 0 }]);
});
