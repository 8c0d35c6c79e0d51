import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused } from '../../../testing/checks.js';

// The federation's Saturday runs from 23:00 to 23:00 UTC.
const SATURDAY = ['2027-03-12T23:30:00Z', '2027-03-13T10:00:00Z', '2027-03-13T22:30:00Z'];
const SUNDAY = '2027-03-13T23:30:00Z';

/** A delegate who also plays, with three matches on Saturday and one on Sunday, each in its own competition. */
async function openWeekend(t) {
  const f = await openLeague(t);
  const delegate = await f.account(['player', 'delegate']);
  async function addMatch(scheduledAt, players) {
    const league = await f.competition();
    const pair = await f.team(league, 'Pair', { players, delegates: [delegate] });
    return f.schedule(league, pair, await f.team(league, 'Rival'), { scheduledAt });
  }
  const matches = [];
  for (const time of [...SATURDAY, SUNDAY]) matches.push(await addMatch(time));
  const open = ({ id }) => delegate.get(`/me/matches/${id}`);
  return {
    f,
    delegate,
    matches,
    addMatch,
    open,
    answer: ({ id, sameDay }, available) =>
      delegate.put(`/matches/${id}/survey`, { available, reason: 'Away', sameDay }),
    answers: async () => (await delegate.list('/me/matches')).map(each => each.survey?.available),
    surveys: async () =>
      (await delegate.get('/me/home')).tasks.filter(({ kind }) => kind === 'survey'),
  };
}

test("a delegate has one task for each of the federation's days, and one answer covers it", async t => {
  const { matches, open, answer, answers, surveys } = await openWeekend(t);
  assert.deepEqual(column(await surveys(), 'subjectId'), [matches[0].id, matches[3].id]);
  assert.equal((await surveys())[0].subject, '3 matches');
  const seen = await open(matches[0]);
  await answer(seen, false);
  await answer(seen, false);
  assert.deepEqual(await answers(), [false, false, false, undefined]);
  assert.deepEqual(column(await surveys(), 'subjectId'), [matches[3].id]);
  await answer(await open(matches[2]), true);
  assert.deepEqual(await answers(), [true, true, true, undefined]);
});

test("without `sameDay` an answer is for one match, and the day's answer leaves it alone", async t => {
  const { matches, open, answer, answers, surveys } = await openWeekend(t);
  await answer({ id: matches[0].id }, false);
  assert.equal((await surveys())[0].subject, '2 matches');
  assert.deepEqual((await open(matches[0])).sameDay, []);
  await answer(await open(matches[1]), true);
  assert.deepEqual(await answers(), [false, true, true, undefined]);
});

test('a "no" as delegate never declines a call-up, made before it or after', async t => {
  const { delegate, matches, addMatch, open, answer, surveys } = await openWeekend(t);
  const callUp = ({ id, homeTeamId }) =>
    delegate.put(`/matches/${id}/lineups/${homeTeamId}`, {
      entries: [{ userId: delegate.id, slot: 'starter' }],
    });
  const own = await addMatch(SATURDAY[1], [delegate]);
  const seen = await open(matches[0]);
  await callUp(matches[1]);
  await refused(answer(seen, false), 409, /matches of that day have changed/);
  await answer(await open(matches[0]), false);
  await callUp(own);
  await callUp(matches[2]);
  for (const match of [own, matches[1], matches[2]])
    assert.equal((await open(match)).callUp.status, 'called');
  assert.equal((await surveys()).length, 4);
});

test('a match that moves off or onto the day stops a stale answer, and is asked again', async t => {
  const { f, matches, open, answer, answers, surveys } = await openWeekend(t);
  const move = ({ id }, scheduledAt) => f.staff.patch(`/staff/matches/${id}`, { scheduledAt });
  const seen = await open(matches[0]);
  await move(matches[2], f.inDays(8));
  await refused(answer(seen, true), 409, /matches of that day have changed/);
  assert.deepEqual(await answers(), Array(4).fill(undefined));

  await answer(await open(matches[0]), true);
  await move(matches[3], SATURDAY[2]);
  assert.deepEqual(column(await surveys(), 'subjectId'), [matches[3].id, matches[2].id]);
  await refused(answer({ id: matches[3].id, sameDay: [f.match] }, true), 409);
});

test('a day is whole beyond the first page of My Matches', async t => {
  const { f, matches, open, surveys } = await openWeekend(t);
  const [{ competitionId, homeTeamId, awayTeamId, scheduledAt }] = matches;
  for (let round = 0; round < 100; round++)
    await f.staff.post('/staff/matches', {
      competitionId,
      homeTeamId,
      awayTeamId,
      scheduledAt,
      round: '2',
    });
  const tasks = await surveys();
  assert.deepEqual([tasks.length, tasks[0].subject], [2, '103 matches']);
  assert.equal((await open(matches[0])).sameDay.length, 102);
});
