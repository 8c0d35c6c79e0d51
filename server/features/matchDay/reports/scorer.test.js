import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { contentOf, emptyContent } from '@pelota/rules/report/content';
import { SIGNATURE } from '../../../demo/driver.js';
import { HOME_WIN, column, openLeague, refused, titlesFor } from '../../../testing/checks.js';
import { RELEASES } from '../../../testing/database.js';
import { startStandIn } from '../../../testing/standIn.js';

async function openShared(t) {
  const f = await openLeague(t);
  await f.appoint(f.match, { delegate: f.homeDelegate });
  const url = `/reports/${f.match.id}`;
  const keys = async () =>
    column(await Promise.all([f.referee, f.homeDelegate].map(each => each.get(url))), 'hasKeys');
  return Object.assign(f, { url, keys });
}

test("the keys are the main referee's, until another official changes the score", async t => {
  const f = await openShared(t);
  const by = f.homeDelegate;
  const told = async title => (await titlesFor(f.referee)).filter(each => each === title).length;
  assert.equal((await f.save(f.match, [[0, 0]], { by, ballsUsed: 2 })).scorerId, null);
  assert.deepEqual(await f.keys(), [true, false]);

  await f.save(f.match, [[5, 0]]);
  assert.equal((await f.save(f.match, [[5, 0]], { by, ballsUsed: 3 })).scorerId, f.referee.id);
  assert.equal(await told('Score taken over'), 0);

  for (const away of [1, 2]) await f.save(f.match, [[5, away]], { by });
  const { scorerId, keeperName } = await f.referee.get(f.url);
  assert.deepEqual([scorerId, keeperName], [by.id, 'Amaia Goikoa']);
  assert.deepEqual(await f.keys(), [false, true]);
  assert.equal(await told('Score taken over'), 1);

  await f.save(f.match, [[6, 2]]);
  assert.equal((await f.save(f.match, [], { by })).scorerId, null);
  assert.equal(await told('Your entry was replaced'), 1);
});

test('with no main referee the first to score keeps the score, and a scorer who is stood down does not', async t => {
  const f = await openShared(t);
  await f.appoint(f.match, { referees: [], delegate: f.homeDelegate });
  assert.equal((await f.homeDelegate.get(f.url)).hasKeys, true);
  await f.save(f.match, [[1, 0]], { by: f.homeDelegate });
  await f.appoint(f.match, { delegate: f.homeDelegate });
  assert.deepEqual(await f.keys(), [false, true]);
  await f.appoint(f.match);
  assert.equal((await f.referee.get(f.url)).hasKeys, true);
});

test("an entry's id is kept as sent, and given where it is missing or copied", async t => {
  const f = await openShared(t);
  const timeout = { teamId: f.home.id, set: 1 };
  const timeouts = [timeout, { ...timeout, id: 'mine' }, timeout, { ...timeout, id: 'mine' }];
  const ids = column((await f.save(f.match, [[1, 0]], { timeouts })).timeouts, 'id');
  assert.equal(ids[1], 'mine');
  assert.equal(new Set(ids.filter(Boolean)).size, 4);
  assert.deepEqual(column((await f.save(f.match, [[2, 0]], { timeouts })).timeouts, 'id'), ids);
  assert.deepEqual(column((await f.sign(f.match, HOME_WIN)).timeouts, 'id'), ids);
});

test("a save that comes again after another official's is known by its id, and changes nothing", async t => {
  const f = await openShared(t);
  const save = { ...contentOf(await f.referee.get(f.url)), revision: 0, ballsUsed: 1, saveId: 'a' };
  await f.referee.put(f.url, save);
  await f.save(f.match, [], { by: f.homeDelegate, ballsUsed: 4 });
  assert.equal((await f.referee.put(f.url, save)).ballsUsed, 4);
  await refused(f.referee.put(f.url, { ...save, saveId: 'b' }), 409);
  assert.deepEqual(await f.referee.get(`${f.url}/revision`), { revision: 2, status: 'draft' });
  await refused(f.awayDelegate.get(`${f.url}/revision`), 403);
});

test("a save that comes again after one from its official's other phone is known too", async t => {
  const f = await openShared(t);
  const save = { ...contentOf(await f.referee.get(f.url)), revision: 0, ballsUsed: 1, saveId: 'a' };
  await f.referee.put(f.url, save);
  await f.save(f.match, [], { ballsUsed: 4, saveId: 'b' });
  assert.equal((await f.referee.put(f.url, save)).ballsUsed, 4);
});

test('a mark that the signer was not shown stops the signature', async t => {
  const f = await openShared(t);
  const { revision, marks } = await f.save(f.match, HOME_WIN);
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { category: 'Under-14' });
  const sign = shown =>
    f.referee.post(`${f.url}/sign`, { revision, marks: shown, signatureImage: SIGNATURE });
  await refused(sign(marks), 409);

  const { players, report } = await f.referee.get(`${f.url}/sheet`);
  assert.equal(players.find(({ userId }) => userId === f.player.id).tooOld, true);
  assert.equal((await sign(report.marks)).status, 'signed');
});

test('a draft that two officials left with 0.2.0 opens whole, and what one replaced is among its versions', async t => {
  const [{ token }] = JSON.parse(fs.readFileSync(`${RELEASES}/0.2.0/replies.json`));
  const [first, second] = [[{ home: 5, away: 0, games: '5-0' }], [{ home: 1, away: 3, games: '' }]];
  const incidents = [{ minute: 2, text: 'Wet floor' }];
  let stored;
  async function beforeUpgrade(db) {
    const { matchId, userId, homeTeamId } = await db
      .selectFrom('officials')
      .innerJoin('matches', 'matches.id', 'matchId')
      .select(['matchId', 'userId', 'homeTeamId'])
      .where('matchId', 'not in', db.selectFrom('reports').select('matchId'))
      .executeTakeFirst();
    const other = await db
      .selectFrom('users')
      .select('id')
      .where('roles', '=', 'delegate')
      .executeTakeFirst();
    const timeouts = [{ teamId: homeTeamId, set: 1 }];
    const lost = value => ({ by: other.id, revision: 2, value });
    const ledger = {
      [other.id]: { work: { score: { sets: second }, timeouts, incidents: [] }, overruled: {} },
      [userId]: {
        work: { incidents: [] },
        overruled: { score: lost({ sets: first }), incidents: lost(incidents) },
      },
    };
    await db
      .insertInto('reports')
      .values({
        ...{
          matchId,
          revision: 3,
          status: 'draft',
          authorId: userId,
          updatedAt: '2027-03-10T10:00:00.000Z',
        },
        content: JSON.stringify({ ...emptyContent(), sets: second, timeouts }),
        ledger: JSON.stringify(ledger),
      })
      .execute();
    await db
      .updateTable('matches')
      .set({ underway: 1, adjourned: 1 })
      .where('id', '=', matchId)
      .execute();
    stored = { matchId, scorerId: other.id, timeouts };
  }
  const { transport, close } = await startStandIn({ release: '0.2.0', beforeUpgrade });
  t.after(close);
  const get = async url =>
    (await transport.send({ url, headers: { authorization: `Bearer ${token}` } })).body;

  const report = await get(`/reports/${stored.matchId}`);
  const [{ id, ...timeout }] = report.timeouts;
  assert.ok(id);
  assert.deepEqual(
    [report.sets, [timeout], report.scorerId],
    [second, stored.timeouts, stored.scorerId],
  );
  assert.equal((await get(`/matches/${stored.matchId}`)).state, 'stopped');
  const [version] = (await get(`/staff/reports/${stored.matchId}/versions`)).items;
  assert.deepEqual(
    [version.status, version.sets, column(version.incidents, 'text')],
    ['archived', first, ['Wet floor']],
  );
});

test('giving the match up takes the score over, and an official whose incident is removed is told', async t => {
  const f = await openShared(t);
  const by = f.homeDelegate;
  await f.save(f.match, [[5, 0]], { incidents: [{ id: 'a', minute: 1, text: 'Rain' }] });
  const report = await f.save(f.match, [[5, 0]], { by, ending: 'retired', winner: 'home' });
  assert.deepEqual(
    [report.scorerId, report.othersIncidents],
    [by.id, [{ id: 'a', fullName: 'Maite Etxarri' }]],
  );
  assert.deepEqual((await f.referee.get(f.url)).othersIncidents, []);
  assert.ok(!(await titlesFor(f.referee)).includes('Your entry was replaced'));
  await f.save(f.match, [[5, 0]], { by, incidents: [] });
  assert.ok((await titlesFor(f.referee)).includes('Your entry was replaced'));
});
