import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, competitionOf, openLeague, refused } from '../../../testing/checks.js';
import { rebuildAll } from '../facts/rebuild.js';

const mover = f => (team, to, more) =>
  f.staff.post(`/staff/teams/${team.id}/move`, { competitionId: to.id, ...more });

test('a moved team keeps its id, roster and followers, and its page follows its new competition', async t => {
  const f = await openLeague(t);
  const move = mover(f);
  const [from, to] = [
    await competitionOf(f, 'league', ['Aia', 'Bera']),
    await competitionOf(f, 'league', ['Deba']),
  ];
  const { Aia } = from.teams;
  const reads = [`/teams/${Aia.id}`, `/matches?teamId=${Aia.id}`];
  for (const url of reads) await f.guest.get(url);
  await f.player.put(`/me/favorites/${Aia.id}`);

  const was = { competitionId: from.id };
  for (const moved of [await move(Aia, to, { was }), await move(Aia, to, { was })])
    assert.deepEqual([moved.id, moved.competitionId, moved.members], [Aia.id, to.id, Aia.members]);
  await refused(move(Aia, f.league, { was }), 409, /changed meanwhile/);
  for (const part of ['teams', 'standings']) {
    assert.equal((await from.read(part)).items.length, 1);
    assert.equal((await to.read(part)).items.length, 2);
  }
  assert.ok(column(await f.player.list('/me/favorites'), 'teamId').includes(Aia.id));

  for (const url of reads) await f.guest.get(url);
  await f.schedule(to, Aia, to.teams.Deba);
  await f.staff.patch(`/staff/teams/${Aia.id}`, { name: 'Aia B' });
  assert.equal((await f.guest.get(reads[0])).name, 'Aia B');
  assert.equal((await f.guest.list(reads[1])).length, 1);
  assert.deepEqual(await rebuildAll(f.app.services), []);
});

test('a team stays if it has a match, a ruling, or no place where it would go', async t => {
  const f = await openLeague(t);
  const move = mover(f);
  const [to, singles, otherSingles] = [
    await f.competition(),
    await f.competition('individual'),
    await f.competition('individual'),
  ];
  await refused(move(f.home, to), 409, /has matches/);
  const cup = await competitionOf(f, 'cup', ['Aia', 'Bera', 'Deba']);
  await f.draw(cup, { seeds: [cup.teams.Aia.id] });
  await refused(move(cup.teams.Aia, to), 409, /has matches/);
  assert.deepEqual(await f.guest.list(`/competitions/${to.id}/teams`), []);

  const late = await f.team(f.league, 'Late');
  const entries = await f.staff.list(`/staff/competitions/${f.league.id}/entries`);
  const hasMatches = ({ id }) => entries.find(entry => entry.teamId === id).hasMatches;
  assert.deepEqual([f.home, late].map(hasMatches), [true, false]);
  await refused(move(late, singles), 422, /between singles/);
  await refused(move(late, { id: 'gone' }), 404);
  const entrant = await f.team(singles, '', { players: [f.player] });
  await f.team(otherSingles, '', { players: [f.player] });
  await refused(move(entrant, otherSingles), 422, /already entered/);

  const ruling = await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'withdrawal',
    teamId: late.id,
    reason: 'No court',
  });
  await refused(move(late, to), 409, /ruling refers/);
  await f.staff.post(`/staff/rulings/${ruling.id}/revoke`, { reason: 'A mistake' });
  await move(late, to);
  assert.deepEqual(
    column(await f.staff.list(`/staff/competitions/${f.league.id}/rulings`), 'teamName'),
    ['Late'],
  );
});
