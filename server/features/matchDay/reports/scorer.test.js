import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contentOf } from '@pelota/rules/report/content';
import { SIGNATURE } from '../../../demo/driver.js';
import { HOME_WIN, column, openLeague, refused, titlesFor } from '../../../testing/checks.js';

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

test("an entry's id is kept as sent, given where it is missing, and refused where it is there twice", async t => {
  const f = await openShared(t);
  const timeout = { teamId: f.home.id, set: 1 };
  const timeouts = [timeout, { ...timeout, id: 'mine' }, timeout];
  const ids = column((await f.save(f.match, [[1, 0]], { timeouts })).timeouts, 'id');
  assert.equal(ids[1], 'mine');
  assert.equal(new Set(ids.filter(Boolean)).size, 3);
  assert.deepEqual(column((await f.save(f.match, [[2, 0]], { timeouts })).timeouts, 'id'), ids);
  assert.deepEqual(column((await f.sign(f.match, HOME_WIN)).timeouts, 'id'), ids);

  const other = await f.schedule(f.league, f.home, f.third);
  await refused(f.save(other, [], { timeouts: [timeouts[1], timeouts[1]] }), 422);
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
