import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGNATURE } from '../../../demo/driver.js';
import { HOME_WIN, column, openLeague, refused } from '../../../testing/checks.js';

const lineUp = (f, player, slot = 'starter') =>
  f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: player.id, slot }],
  });

async function homeStarters(f) {
  const { starters } = await f.referee.get(`/reports/${f.match.id}`);
  return column(
    starters.filter(each => each.teamId === f.home.id),
    'userId',
  );
}

test('the players of a side that did not come get no match, and no mark', async t => {
  const f = await openLeague(t);
  const { marks } = await f.sign(f.match, [], { ending: 'walkover', winner: 'away' });
  const { players } = await f.guest.get(`/matches/${f.match.id}`);
  for (const listed of [marks, players])
    assert.deepEqual(column(listed, 'teamId'), [f.away.id, f.away.id]);
  assert.equal((await f.guest.get(`/players/${f.player.id}/stats`)).totals.played, 0);
});

test('starters follow the lineup after an edit, and from a phone that had not seen it, until an official changes them', async t => {
  const f = await openLeague(t);
  const [first, second] = f.home.players;
  await lineUp(f, first);
  const fetched = await f.save(f.match, [], { ballsUsed: 2 });
  await lineUp(f, second);
  assert.deepEqual(await homeStarters(f), [second.id]);
  await f.referee.put(`/reports/${f.match.id}`, { ...fetched, ballsUsed: 3 });
  assert.deepEqual(await homeStarters(f), [second.id]);

  const [standIn] = f.third.players;
  await f.save(f.match, [], { starters: [{ teamId: f.home.id, userId: standIn.id }] });
  await lineUp(f, first);
  assert.deepEqual(await homeStarters(f), [standIn.id]);
});

test('starters that changed after they were shown are not signed unseen', async t => {
  const f = await openLeague(t);
  const { revision, starters } = await f.save(f.match, [], { ending: 'walkover', winner: 'home' });
  await lineUp(f, f.player);
  await refused(
    f.referee.post(`/reports/${f.match.id}/sign`, {
      revision,
      starters,
      signatureImage: SIGNATURE,
    }),
    409,
  );
});

test('a lineup of substitutes prefills no starters, and nor is a rejected player prefilled', async t => {
  const f = await openLeague(t);
  await f.staff.post(`/staff/users/${f.home.players[1].id}/reject`);
  assert.deepEqual(await homeStarters(f), [f.player.id]);
  await lineUp(f, f.player, 'substitute');
  assert.deepEqual(await homeStarters(f), []);
});

test('a player who was later rejected or became a referee is marked, and blocks no correction', async t => {
  const f = await openLeague(t);
  await f.sign(f.match, HOME_WIN);
  const [rejected, referee] = f.home.players;
  await f.staff.post(`/staff/users/${rejected.id}/reject`);
  await f.staff.patch(`/staff/users/${referee.id}`, { roles: ['referee'] });
  await f.staff.post(`/staff/reports/${f.match.id}/reopen`, { reason: 'Balls' });

  const { marks } = await f.sign(f.match, HOME_WIN, { ballsUsed: 4 });
  assert.deepEqual(
    column(
      marks.filter(mark => mark.reasons.includes('not_a_player')),
      'userId',
    ),
    [rejected.id, referee.id],
  );
});
