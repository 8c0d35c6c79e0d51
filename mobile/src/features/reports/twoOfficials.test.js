import { screen } from '@testing-library/react-native';
import { controls, enter, sees, seesNo, setOnline, signIn, tap } from '../../../testing/phone';
import { openLeague } from '../../../testing/standIn';

/** The referee's phone, with the match delegate acting through the server. */
async function openShared(prepare) {
  const f = await openLeague();
  await f.appoint(f.match, { delegate: f.homeDelegate });
  const stored = () => f.referee.get(`/reports/${f.match.id}`);
  async function delegateSaves(changes) {
    const { sets } = await stored();
    await f.save(f.match, [], { by: f.homeDelegate, sets, ...changes });
  }
  Object.assign(f, { stored, delegateSaves });
  await prepare?.(f);
  await signIn(f, f.referee);
  await tap(/^(Start|Continue) report/);
  await sees('Scoreboard');
  return f;
}

const texts = ({ incidents }) => incidents.map(({ text }) => text);

test('a watcher has no point keys and no score to type, until they take over with no signal', async () => {
  const f = await openShared(shared => shared.delegateSaves({ sets: [{ home: 3, away: 1 }] }));
  await sees('Amaia Goikoa keeps the score');
  expect(controls('+1 Aldapa')).toHaveLength(0);
  await tap('Full report');
  expect(controls('Add set')).toHaveLength(0);

  setOnline(false);
  await tap('Take over the score', 'Scoreboard', '+1 Aldapa');
  setOnline(true);
  await sees('Undo 4-1', 'Sent');
  expect(await f.stored()).toMatchObject({ scorerId: f.referee.id, sets: [{ home: 4, away: 1 }] });
});

test('an incident that arrives while another is being written takes none of its words', async () => {
  const f = await openShared();
  await tap('Incident');
  await enter('Incident 1: what happened', 'Someone threw');
  await sees('Sent');
  const card = { minute: 0, text: 'Yellow card' };
  await f.delegateSaves({ incidents: [card, ...(await f.stored()).incidents] });
  const field = screen.getByLabelText('Incident 1: what happened');
  await sees('Yellow card', 'Noted by Amaia Goikoa');
  expect(screen.queryByLabelText('Incident 1: what happened')).toBeNull();
  expect(field).toBe(screen.getByLabelText('Incident 2: what happened'));
  await enter('Incident 2: what happened', 'Someone threw a bottle');
  await sees('Sent');
  expect(texts(await f.stored())).toEqual(['Yellow card', 'Someone threw a bottle']);
  await seesNo('Undo incident');
});

test('a new substitution is added beside one that arrived while its sheet was open', async () => {
  const f = await openShared();
  await tap('Substitute', 'Unai Sarasola', /^Coming on/, /^Ander Goñi/);
  const [outId, inId] = [f.away.players[0].id, f.third.players[1].id];
  await f.delegateSaves({ substitutions: [{ teamId: f.away.id, outId, inId, set: 1 }] });
  const sheets = () => f.calls(`GET /reports/${f.match.id}/sheet`);
  for (const { length } = await sheets(); (await sheets()).length === length;) await sees('Save');
  await tap('Save');
  await sees('Undo substitution', 'Sent');
  const teamIds = (await f.stored()).substitutions.map(({ teamId }) => teamId);
  expect(teamIds).toEqual([f.away.id, f.home.id]);
});

test("balls used and balls broken come together with no question, and leave the referee's Undo", async () => {
  const f = await openShared();
  setOnline(false);
  await tap('+1 Aldapa', 'Broken ball', '+1 Aldapa');
  await f.delegateSaves({ ballsUsed: 4 });
  setOnline(true);
  await sees('Sent', 'Undo 2-0');
  expect(await f.stored()).toMatchObject({ ballsUsed: 4, ballsBroken: 1, sets: [{ home: 2 }] });
});

test('equal scores that began at different moments ask nothing', async () => {
  const f = await openShared();
  setOnline(false);
  await tap('+1 Aldapa');
  const startedAt = new Date(Date.now() - 700).toISOString();
  await f.delegateSaves({ sets: [{ home: 1, away: 0, games: '1-0' }], startedAt });
  setOnline(true);
  await sees('Sent', 'Amaia Goikoa keeps the score');
  await seesNo('There are two scores');
  expect(await f.stored()).toMatchObject({ revision: 1, startedAt });
});

test("the other's timeout arrives with no point", async () => {
  const f = await openShared();
  await tap('Full report');
  await f.delegateSaves({ timeouts: [{ teamId: f.away.id, set: 1 }] });
  expect(await screen.findByText('Set 1, Ribalta')).toBeOnTheScreen();
});

test('while two scores wait for a choice, entries are sent and the referee scores on', async () => {
  const f = await openShared();
  setOnline(false);
  await tap('+1 Aldapa', 'Timeout for Aldapa');
  await f.delegateSaves({ sets: [{ home: 0, away: 5 }] });
  setOnline(true);
  await sees('There are two scores');
  await tap('+1 Aldapa');
  while (!(await f.stored()).timeouts.length) await sees('There are two scores');
  expect((await f.stored()).sets).toMatchObject([{ home: 0, away: 5 }]);

  await tap(/There are two scores/, 'Keep theirs');
  await sees('Amaia Goikoa keeps the score');
  await tap('Undo choice of score');
  while ((await f.stored()).sets[0].away) await sees('Undo 2-0');
  expect(await f.stored()).toMatchObject({ scorerId: f.referee.id, sets: [{ home: 2 }] });
});

test('a player who is too old is marked on the page that the referee signs', async () => {
  await openShared(f =>
    f.staff.patch(`/staff/competitions/${f.league.id}`, { category: 'Sub-14' }),
  );
  await tap('Full report', 'Sign');
  expect(await screen.findByText(/^Unai Sarasola: .*too old for the category/)).toBeOnTheScreen();
});

test('a referee whose score is taken over is shown what they had, and their timeout clock stops', async () => {
  const f = await openShared();
  await tap('+1 Aldapa', '+1 Aldapa', 'Timeout for Ribalta');
  await sees('Sent');
  await f.delegateSaves({ sets: [{ home: 0, away: 1 }] });
  await sees('Amaia Goikoa keeps the score', 'This phone had 2-0');
  expect(screen.queryByRole('timer')).toBeNull();
});

test("a change to an entry keeps the other official's change to the rest of it", async () => {
  const timeoutOf = ({ id }) => ({ timeouts: [{ id: 'one', teamId: id, set: 1 }] });
  const f = await openShared(shared => shared.delegateSaves(timeoutOf(shared.home)));
  await tap('Full report', /Set 1, Aldapa/, 'Set 2');
  await f.delegateSaves(timeoutOf(f.away));
  await screen.findByRole('radio', { name: 'Ribalta', checked: true });
  await tap('Save');
  await sees('Set 2, Ribalta');
});

test("a referee's second phone watches once the first has scored", async () => {
  const f = await openShared();
  await f.save(f.match, [[2, 1]]);
  await sees('Your other phone keeps the score');
  expect(controls('+1 Aldapa')).toHaveLength(0);
  await tap('Take over the score', '+1 Aldapa');
  await sees('Undo 3-1', 'Sent');
  expect((await f.stored()).sets).toMatchObject([{ home: 3, away: 1 }]);
});
