import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused, titlesFor } from '../../../testing/checks.js';

async function openWeek(t) {
  const f = await openLeague(t);
  const url = `/matches/${f.match.id}`;
  return {
    f,
    answer: (available, reason) => f.player.put(`${url}/survey`, { available, reason }),
    confirm: () => f.player.post(`${url}/call-up/confirm`),
    field: (players, delegate = f.homeDelegate) =>
      delegate.put(`${url}/lineups/${f.home.id}`, {
        entries: players.map(({ id }) => ({ userId: id, slot: 'starter' })),
      }),
    callUp: async () => (await f.player.list('/me/matches'))[0].callUp?.status,
  };
}

test('a "no" needs a reason of 3 to 200 characters, and spaces are none', async t => {
  const { answer } = await openWeek(t);
  for (const reason of [undefined, '     ', ' ab ', 'x'.repeat(201)])
    await refused(answer(false, reason), 422, /3 to 200/);
  assert.equal((await answer(false, ' Flu ')).reason, 'Flu');
});

test("a reason reaches the player's own delegate, and nobody else", async t => {
  const { f, answer } = await openWeek(t);
  await answer(false, 'A private matter');
  const sees = async user =>
    JSON.stringify(await user.get(`/me/matches/${f.match.id}`)).includes('A private matter');
  assert.deepEqual(
    [
      await sees(f.homeDelegate),
      await sees(f.awayDelegate),
      await sees(await f.as(f.home.players[1])),
    ],
    [true, false, false],
  );
  await refused(sees(await f.as(f.third.players[0])), 403);
});

test('saving a lineup again keeps confirmations, notifies nobody twice, and prefills the report', async t => {
  const { f, field, confirm, callUp } = await openWeek(t);
  await refused(confirm(), 409, /not called up/);
  await field([f.player]);
  await confirm();
  await field(f.home.players);
  assert.deepEqual(
    [await callUp(), await titlesFor(f.player)],
    ['confirmed', ['You are called up']],
  );

  await field([f.home.players[1]]);
  const { starters } = await f.referee.get(`/reports/${f.match.id}`);
  assert.deepEqual(
    [
      await callUp(),
      column(
        starters.filter(each => each.teamId === f.home.id),
        'userId',
      ),
    ],
    [undefined, [f.home.players[1].id]],
  );
});

test('answering no declines the call-up, and yes brings it back', async t => {
  const { f, field, answer, callUp } = await openWeek(t);
  await field([f.player]);
  await answer(false, 'Injured');
  assert.equal(await callUp(), 'declined');
  await answer(true);
  assert.equal(await callUp(), 'called');
});

test("a lineup is its own delegate's, from its own club", async t => {
  const { f, field } = await openWeek(t);
  await refused(field([f.player], f.awayDelegate), 403, /no access/);
  await refused(field([f.referee]), 422, /neither on the roster nor/);
  await refused(field([f.player, f.player]), 422, /twice/);
});

test('surveys and lineups close at the start, or at the first point if that is sooner', async t => {
  for (const begin of [f => f.setClock(f.match.scheduledAt), f => f.save(f.match, [[1, 0]])]) {
    const { f, answer, field } = await openWeek(t);
    await begin(f);
    await refused(answer(true), 409, /has started, so its survey is closed/);
    await refused(field([f.player]), 409, /has started, so its lineup cannot change/);
  }
});

test('Home lists what waits, and the next five matches of favorite teams', async t => {
  const { f, field, answer, confirm } = await openWeek(t);
  for (let week = 3; week < 10; week++)
    await f.schedule(f.league, f.home, f.away, { scheduledAt: f.inDays(7 * week) });
  for (const { id } of [f.home, f.away, f.home]) await f.player.put(`/me/favorites/${id}`);
  await field([f.player]);
  const home = await f.player.get('/me/home');
  assert.deepEqual(
    column(home.nextMatches, 'scheduledAt'),
    [0.25, 21, 28, 35, 42].map(days => f.inDays(days)),
  );
  assert.deepEqual(column(home.tasks, 'kind'), ['call_up', 'survey']);
  await answer(true);
  await confirm();
  assert.deepEqual((await f.player.get('/me/home')).tasks, []);
});

test('confirming a call-up answers the survey as far as Home is concerned', async t => {
  const { f, field, confirm } = await openWeek(t);
  await field([f.player]);
  await confirm();
  assert.deepEqual((await f.player.get('/me/home')).tasks, []);
});

test('a lineup has one starter in a position, and does not replace one that its sender never saw', async t => {
  const { f } = await openWeek(t);
  const save = body => f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, body);
  const [one, other] = f.home.players.map(({ id }) => ({
    userId: id,
    slot: 'starter',
    position: 'front',
  }));
  await refused(save({ entries: [one, { ...other, position: 'Front' }] }), 422, /same position/);
  await save({ entries: [one], was: [] });
  await save({ entries: [one], was: [] });
  await refused(save({ entries: [other], was: [] }), 409, /changed meanwhile/);
  const { items } = await save({ entries: [one, { ...other, slot: 'substitute' }], was: [one] });
  assert.equal(items.length, 2);
});
