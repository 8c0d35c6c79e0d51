import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  AWAY_WIN,
  HOME_WIN,
  column,
  competitionOf,
  openLeague,
  refused,
} from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const idsOf = (cup, names) => [...names].map(name => cup.teams[name]?.id ?? null);
const lineOf = rows => rows.map(row => `${row.place}${row.name[0]}:${row.points}`).join(' ');

async function playNext(f, cup, sets = HOME_WIN, more = {}) {
  const open = await f.guest.list(`/matches?competitionId=${cup.id}&state=open`);
  const [match] = open
    .filter(each => each.homeTeamId && each.awayTeamId)
    .sort((a, b) => a.homeName.localeCompare(b.homeName));
  await f.appoint(match);
  await f.sign(match, sets, more);
  return match;
}

test('place points come when a cup is finished, and the ranking follows every later change', async t => {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', 'ABCD', {
    gender: 'women',
    ranking: { win: 3, places: [100, 60, 35] },
  });
  const edit = changes => f.staff.patch(`/staff/competitions/${cup.id}`, changes);
  const ranking = async (gender = 'women') =>
    lineOf(await f.guest.list(`/rankings?gender=${gender}`));
  await f.draw(cup, { slots: idsOf(cup, 'ADBC') });
  await playNext(f, cup);
  await playNext(f, cup, [
    [15, 14],
    [15, 14],
  ]);
  assert.equal(await ranking(), '1A:3 2B:3 3C:0 4D:0');
  const final = await playNext(f, cup, AWAY_WIN);
  assert.equal(await ranking(), '1B:106 2A:63 3C:35 4D:35');
  assert.equal(await ranking('men'), '');
  assert.equal(lineOf((await cup.read('rankings')).items), '1B:4 2A:2 3C:0 4D:0');

  const rows = await f.guest.list('/rankings');
  assert.deepEqual(column(rows, 'tiebreak'), [null, null, 'points', 'points']);
  assert.deepEqual(rows[0].sources, [
    {
      competitionId: cup.id,
      competitionName: cup.name,
      won: 2,
      winPoints: 6,
      finish: 1,
      placePoints: 100,
    },
  ]);

  await f.staff.post(`/staff/reports/${final.id}/reopen`, {
    reason: 'Wrong',
    withdrawResult: true,
  });
  assert.equal(await ranking(), '1A:3 2B:3 3C:0 4D:0');
  await refused(edit({ ranking: { places: [-1] } }), 422);
  assert.deepEqual((await edit({ ranking: { win: 0 } })).ranking, { win: 0, places: [] });
  assert.equal(await ranking(), '');
  assert.deepEqual((await f.guest.get(`/players/${rows[0].userId}/stats`)).seasonPlaces, []);
  await edit({ ranking: {}, gender: 'men' });
  assert.equal(await ranking('men'), '1A:2 2B:2 3C:0 4D:0');
});

test("next season's pairs are seeded by their players' sum, and a finished cup keeps their club", async t => {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', 'ABC', { ranking: { win: 0, places: [50, 30, 25] } });
  await f.draw(cup, { seeds: idsOf(cup, 'ABC') });
  await playNext(f, cup);
  await playNext(f, cup);
  const [a, b, c] = Object.values(cup.teams).map(team => team.players[0]);
  const next = await competitionOf(f, 'cup', ['Unranked'], { season: 2028 });
  await f.team(next, 'Champion', { players: [a, await f.member('New Comer')] });
  await f.team(next, 'Chasers', { players: [b, c] });
  const { items, ranking } = await f.staff.get(`/staff/competitions/${next.id}/seeds`);
  assert.deepEqual(
    [ranking.season, ...items.map(({ name, points }) => `${name} ${points}`)],
    [2027, 'Chasers 55', 'Champion 50'],
  );

  const club = await f.staff.post('/staff/clubs', { name: 'Berri' });
  await f.staff.patch(`/staff/users/${a.id}`, {
    clubId: club.id,
    fullName: 'Łukasz Marcel·lí D’Ors Sørensen',
  });
  const stats = await f.guest.get(`/players/${a.id}/stats`);
  assert.deepEqual([stats.clubName, stats.items[0].clubName], ['Berri', f.club.name]);
  const search = "search=sorensen+d'ors+marcelli+lukasz";
  assert.deepEqual(column(await f.guest.list(`/rankings?season=2027&${search}`), 'clubName'), [
    f.club.name,
  ]);
  const [found] = await f.guest.list(`/rankings/places?${search}`);
  assert.deepEqual(
    [found.season, found.category, found.place, found.total],
    [2027, 'Senior', 1, 3],
  );
});

test('in a stepladder, two wins stand above those who have not played', async t => {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', ['A', 'B', 'C', 'Harri 10', 'Harri 2']);
  await f.draw(cup, { slots: idsOf(cup, [...'ABC-', 'Harri 10', ...'---', 'Harri 2']) });
  await playNext(f, cup);
  await playNext(f, cup);
  assert.deepEqual(
    (await cup.read('standings')).items.map(row => `${row.name} ${row.stillIn ? 'in' : 'out'}`),
    ['A in', 'Harri 2 in', 'Harri 10 in', 'C out', 'B out'],
  );
});

test('a double no-show ranks below a played loss, and in a final wins no title', async t => {
  const f = await openFederation(t);
  const nobody = cup => playNext(f, cup, [], { ending: 'walkover', winner: null });
  const early = await competitionOf(f, 'cup', 'ABCD', { ranking: { win: 0 } });
  await f.draw(early, { slots: idsOf(early, 'ABCD') });
  await nobody(early);
  await playNext(f, early);
  assert.equal(lineOf((await early.read('standings')).items), '1C:2 2D:0 3A:0 3B:0');

  const late = await competitionOf(f, 'cup', 'EFGH', { ranking: { win: 0, places: [9, 5, 1] } });
  await f.draw(late, { slots: idsOf(late, 'EFGH') });
  await playNext(f, late);
  await playNext(f, late);
  await nobody(late);
  assert.equal(lineOf(await f.guest.list('/rankings')), '1E:5 1G:5 3F:1 3H:1');
});

test("a favorite's postponed match stays on Home", async t => {
  const f = await openLeague(t);
  await f.player.put(`/me/favorites/${f.away.id}`, {});
  await f.staff.patch(`/staff/matches/${f.match.id}`, { postponed: true });
  assert.deepEqual(column((await f.player.get('/me/home')).nextMatches, 'status'), ['postponed']);
});

test("a season becomes club history at the federation's midnight", async t => {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', 'ABCD');
  await f.draw(cup, { slots: idsOf(cup, 'ABCD') });
  await playNext(f, cup);
  const [player] = cup.teams.A.players;
  const { id: clubId } = await f.staff.post('/staff/clubs', { name: 'Berri' });
  f.setClock('2027-12-31T23:30:00Z');
  const staff = await f.as(f.staff);
  await staff.patch(`/staff/users/${player.id}`, { clubId });
  const stats = await f.guest.get(`/players/${player.id}/stats`);
  assert.deepEqual([stats.clubName, stats.items[0].clubName], ['Berri', f.club.name]);
});
