import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  AWAY_WIN,
  HOME_WIN,
  column,
  openLeague,
  readPdf,
  refused,
  titlesFor,
} from '../../../testing/checks.js';

/** The fixed records, with today's match left to its teams. */
async function openUnrefereed(t) {
  const f = await openLeague(t);
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { delegatesReport: true });
  await f.appoint(f.match, { referees: [] });
  const url = `/reports/${f.match.id}`;
  return Object.assign(f, {
    report: url,
    needing: async needs => column(await f.staff.list(`/staff/matches?needs=${needs}`), 'id'),
    tasksOf: async user =>
      column((await user.get('/me/home')).tasks, 'kind').filter(kind => kind !== 'survey'),
    isDisputed: async () => (await f.guest.get(`/matches/${f.match.id}`)).disputed,
    async disputed() {
      const { revision } = await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
      await f.awayDelegate.post(`${url}/dispute`, { revision, reason: 'The second set was ours' });
      return revision;
    },
  });
}

const noticesOf = async (user, title) =>
  (await user.list('/me/notifications')).filter(notice => notice.title === title);

test("both teams' delegates report a match that has no official, and nobody else does", async t => {
  const f = await openUnrefereed(t);
  const stranger = await f.account(['delegate']);
  await f.team(f.league, 'Others', { delegates: [stranger] });
  for (const delegate of [f.homeDelegate, f.awayDelegate]) {
    const [assignment] = await delegate.list('/me/assignments');
    assert.deepEqual([assignment.id, assignment.forOwnTeam], [f.match.id, true]);
    assert.equal((await delegate.list('/me/sheets')).length, 1);
    assert.deepEqual(await f.tasksOf(delegate), ['result']);
    assert.ok((await titlesFor(delegate)).includes('The teams report'));
  }
  assert.deepEqual(await f.needing('referee'), []);
  const [row] = (await f.staff.get(`/staff/calendar?from=${f.inDays(0).slice(0, 10)}`)).matches;
  assert.deepEqual([row.marks, row.teamsReport], [[], true]);

  const { revision } = await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
  const calls = {
    result: user => user.send('GET', `${f.report}/result`),
    confirm: user => user.send('POST', `${f.report}/confirm`, { revision }),
    dispute: user => user.send('POST', `${f.report}/dispute`, { revision, reason: 'No' }),
    dismiss: user => user.send('POST', `/staff${f.report}/dismiss`, { reason: 'No' }),
    report: user => user.send('GET', f.report),
  };
  for (const [user, ...statuses] of [
    [stranger, 403, 403, 403, 403, 403],
    [f.player, 403, 403, 403, 403, 403],
    [f.referee, 403, 403, 403, 403, 403],
    [f.homeDelegate, 200, 409, 409, 403, 200],
    [f.awayDelegate, 200, 200, 409, 403, 200],
  ]) {
    const seen = [];
    for (const call of Object.values(calls)) seen.push((await call(user)).status);
    assert.deepEqual(seen, statuses, user.fullName);
  }
});

test('an appointment, or a competition that does not say so, leaves the report to officials', async t => {
  const f = await openUnrefereed(t);
  await f.appoint(f.match);
  await refused(f.homeDelegate.get(f.report), 403);
  assert.deepEqual(await f.homeDelegate.list('/me/assignments'), []);
  assert.equal((await noticesOf(f.homeDelegate, 'An official is appointed')).length, 1);

  await f.appoint(f.match, { referees: [] });
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { delegatesReport: false });
  await refused(f.homeDelegate.get(f.report), 403);
  assert.deepEqual(await f.needing('referee'), [f.match.id]);
});

test('a match whose teams have no delegate still lacks a referee', async t => {
  const f = await openUnrefereed(t);
  const match = await f.schedule(f.league, f.third, await f.team(f.league, 'Others'));
  await f.appoint(match, { referees: [] });
  assert.deepEqual(await f.needing('referee'), [match.id]);
});

test("teams cannot sign before the match's day, and their phones fetch only the coming week", async t => {
  const f = await openUnrefereed(t);
  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(20) });
  assert.deepEqual(await f.homeDelegate.list('/me/sheets'), []);
  await refused(f.sign(f.match, HOME_WIN, { by: f.homeDelegate }), 409, /before that day/);
  assert.equal((await f.homeDelegate.list('/me/sheets')).length, 1);
});

test('an overdue result reminds its delegates before it reaches staff', async t => {
  const f = await openUnrefereed(t);
  const reminders = async () => (await noticesOf(f.awayDelegate, 'Report the result')).length;
  const seen = [];
  for (const days of [0.3, 0.75, 2]) {
    f.setClock(f.inDays(days));
    seen.push([await reminders(), (await f.needing('report')).length]);
  }
  assert.deepEqual(seen, [
    [0, 0],
    [1, 0],
    [1, 1],
  ]);
  await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
  assert.equal(await reminders(), 0);
});

test('both teams are told of a result, and the other side is asked to confirm it', async t => {
  const f = await openUnrefereed(t);
  const { revision } = await f.sign(f.match, HOME_WIN, { by: f.homeDelegate });
  const [told] = await noticesOf(f.player, 'Result');
  assert.equal(told.body, 'Aldapa v Ribalta · First Division: 15-9, 15-7, won by Aldapa.');
  const [asked] = await noticesOf(f.awayDelegate, 'Confirm the result');
  assert.match(asked.body, /15-9, 15-7, won by Aldapa. You can dispute it until /);
  assert.deepEqual(
    [await f.tasksOf(f.homeDelegate), await f.tasksOf(f.awayDelegate)],
    [[], ['confirm']],
  );

  for (let taps = 0; taps < 2; taps++)
    await f.awayDelegate.post(`${f.report}/confirm`, { revision });
  assert.deepEqual(await f.tasksOf(f.awayDelegate), []);
  const { text } = await readPdf(await f.staff.get(`${f.report}/pdf`));
  assert.match(
    text,
    /revision 1\. Added since, and not part of what was signed: Confirmed for Ribalta by Carmen Ibáñez \([^.]+\)\.$/,
  );
});

test("a referee's result asks for nothing, and either side can dispute it for 72 hours", async t => {
  const f = await openLeague(t);
  const url = `/reports/${f.match.id}`;
  const { revision } = await f.sign(f.match, HOME_WIN);
  assert.deepEqual((await f.awayDelegate.get('/me/home')).tasks, []);
  f.setClock(f.inDays(2.99));
  await f.homeDelegate.post(`${url}/dispute`, { revision, reason: 'It was 15-6' });
  f.setClock(f.inDays(3));
  await refused(f.awayDelegate.post(`${url}/dispute`, { revision, reason: 'Late' }), 409, /until/);
});

test('a disputed result counts, and reads as under review without its reason', async t => {
  const f = await openUnrefereed(t);
  assert.equal(await f.isDisputed(), false);
  const revision = await f.disputed();
  await f.awayDelegate.post(`${f.report}/dispute`, { revision, reason: 'The second set was ours' });
  const match = await f.guest.get(`/matches/${f.match.id}`);
  assert.deepEqual([match.disputed, match.winner], [true, 'home']);
  assert.doesNotMatch(
    JSON.stringify([match, await f.player.list('/me/notifications')]),
    /was ours/,
  );
  const [waiting] = await f.staff.list('/staff/matches?needs=dispute');
  assert.deepEqual(column(waiting.disputes, 'reason'), ['The second set was ours']);
  assert.equal((await noticesOf(f.homeDelegate, 'Result disputed')).length, 1);
  const { text } = await readPdf(await f.homeDelegate.get(`${f.report}/pdf`));
  assert.match(text, /Disputed for Ribalta by Carmen Ibáñez/);
});

const reason = 'We have heard both';
for (const [outcome, title, end] of [
  ['dismissed', 'Dispute dismissed', f => f.staff.post(`/staff${f.report}/dismiss`, { reason })],
  ['reopened', 'Report reopened', f => f.staff.post(`/staff${f.report}/reopen`, { reason })],
  [
    'withdrawn',
    'Result withdrawn',
    f => f.staff.post(`/staff${f.report}/reopen`, { reason, withdrawResult: true }),
  ],
  [
    'awarded',
    'Awarded by the federation',
    f =>
      f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
        kind: 'award',
        matchId: f.match.id,
        winner: 'away',
        reason,
      }),
  ],
])
  test(`a dispute that is ${outcome} leaves To do, and both sides learn how it ended`, async t => {
    const f = await openUnrefereed(t);
    const revision = await f.disputed();
    assert.equal(await f.isDisputed(), true);
    await end(f);
    assert.deepEqual([await f.isDisputed(), await f.needing('dispute')], [false, []]);
    for (const delegate of [f.homeDelegate, f.awayDelegate]) {
      const [{ body }, ...again] = await noticesOf(delegate, title);
      assert.deepEqual([body.includes(reason), again], [true, []]);
      const { responses } = await delegate.get(`${f.report}/result`);
      assert.equal(responses.find(each => each.response === 'disputed').outcome, outcome);
    }
    await refused(f.awayDelegate.post(`${f.report}/dispute`, { revision, reason: 'Again' }), 409);
    await refused(f.staff.post(`/staff${f.report}/dismiss`, { reason }), 409);
  });

test('a response is to the version that was read, and a new signing asks afresh', async t => {
  const f = await openUnrefereed(t);
  const revision = await f.disputed();
  await f.staff.post(`/staff${f.report}/reopen`, { reason });
  const signed = await f.sign(f.match, AWAY_WIN, { by: f.awayDelegate });
  assert.deepEqual(await f.tasksOf(f.homeDelegate), ['confirm']);
  await refused(f.homeDelegate.post(`${f.report}/confirm`, { revision }), 409, /signed again/);
  await f.homeDelegate.post(`${f.report}/dispute`, { revision: signed.revision, reason: 'No' });
  const was = [{ revision, teamId: f.away.id }];
  await refused(f.staff.post(`/staff${f.report}/dismiss`, { reason, was }), 409, /new dispute/);
});

test("an erased delegate's dispute stays, without their words", async t => {
  const f = await openUnrefereed(t);
  await f.disputed();
  await f.staff.delete(`/staff/users/${f.awayDelegate.id}`);
  const [{ disputes }] = await f.staff.list('/staff/matches?needs=dispute');
  assert.deepEqual(column(disputes, 'reason'), ['']);
  assert.doesNotMatch(
    JSON.stringify([disputes, await f.homeDelegate.list('/me/notifications')]),
    /Carmen|was ours/,
  );
});
