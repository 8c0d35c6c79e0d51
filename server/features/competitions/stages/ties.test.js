import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  AWAY_WIN,
  HOME_WIN,
  column,
  competitionOf,
  readPdf,
  refused,
} from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

async function openCup(t, names, how) {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', names);
  await f.draw(cup, { slots: names.map(name => cup.teams[name].id), ...how });
  const tie = async (round = 0) => (await cup.read('bracket')).rounds[round].ties[0];
  async function play(id, sets) {
    await f.appoint({ id });
    return f.sign({ id }, sets);
  }
  const rule = ruling =>
    f.staff.post(`/staff/competitions/${cup.id}/rulings`, { reason: 'By lot', ...ruling });
  return { f, cup, tie, play, rule };
}

test('towns meet over two legs of named matches, each with its own date and venue, and in one final', async t => {
  const ties = { legs: 2, finalLegs: 1, matches: ['Cadet', 'Senior'] };
  const { f, cup, tie, play } = await openCup(t, ['Aia', 'Bera', 'Deba', 'Eibar'], { ties });
  const { matchId, matchIds, matches } = await tie();
  assert.equal(matchId, matchIds[0]);
  assert.deepEqual(
    matches.map(match => [match.nameInTie, match.homeName, match.venue, match.scheduledAt]),
    [
      ['Cadet', 'Aia', 'Court Aia', f.inDays(0)],
      ['Senior', 'Aia', 'Court Aia', f.inDays(1.5 / 24)],
      ['Cadet', 'Bera', 'Court Bera', f.inDays(7)],
      ['Senior', 'Bera', 'Court Bera', f.inDays(7 + 1.5 / 24)],
    ],
  );
  for (const [index, sets] of [HOME_WIN, AWAY_WIN, HOME_WIN].entries())
    await play(matchIds[index], sets);
  assert.deepEqual([(await tie()).wins, (await tie()).winnerId], [{ home: 1, away: 2 }, null]);
  await play(matchIds[3], HOME_WIN);
  const final = await tie(1);
  assert.deepEqual([final.home.name, final.matchIds.length], ['Bera', 2]);
  assert.deepEqual((await cup.read('stages')).items[0].ties, ties);
  const { text } = await readPdf(await f.staff.get(`/reports/${matchIds[3]}/pdf`));
  assert.match(text, /Semi-finals · Second leg · Senior/);
});

test('a level tie waits under To do until an order decides it', async t => {
  const { f, cup, tie, play, rule } = await openCup(t, ['Aia', 'Bera'], { ties: { legs: 2 } });
  const teamIds = [cup.teams.Bera.id, cup.teams.Aia.id];
  await refused(rule({ kind: 'order', teamIds }), 422, /ended level/);
  for (const id of (await tie()).matchIds) await play(id, HOME_WIN);
  const [{ heldUp }] = await f.staff.list('/staff/held-up');
  assert.deepEqual([heldUp.why, column(heldUp.teams, 'name')], ['tied', ['Aia', 'Bera']]);
  await rule({ kind: 'order', teamIds });
  await refused(rule({ kind: 'order', teamIds: teamIds.toReversed() }), 409, /already decided/);
  assert.deepEqual(
    [(await cup.read('bracket')).championId, await f.staff.list('/staff/held-up')],
    [teamIds[0], []],
  );
});

test('a third leg that is not needed is annulled, and comes back with a correction', async t => {
  const { f, tie, play } = await openCup(t, ['Aia', 'Bera'], { ties: { legs: 3 } });
  const [first, second, third] = (await tie()).matchIds;
  await f.appoint({ id: third });
  await play(first, HOME_WIN);
  await play(second, AWAY_WIN);
  const status = async () => (await f.guest.get(`/matches/${third}`)).status;
  assert.deepEqual([await status(), await f.referee.list('/me/assignments')], ['annulled', []]);
  await f.staff.post(`/staff/reports/${second}/reopen`, { reason: 'The sides were swapped' });
  await f.sign({ id: second }, HOME_WIN);
  assert.deepEqual([await status(), (await tie()).winnerId], ['scheduled', null]);
  const titles = column(await f.referee.list('/me/notifications'), 'title');
  assert.ok(['Third leg not needed', 'Match back on'].every(title => titles.includes(title)));
});

test('a cup that was won without a final keeps its champion through a withdrawal', async t => {
  const { cup, play, rule } = await openCup(t, ['Aia', 'Bera', 'Deba', 'Eibar']);
  const [one, other] = (await cup.read('bracket')).rounds[0].ties;
  await play(one.matchId, HOME_WIN);
  await rule({ kind: 'award', matchId: other.matchId, winner: null });
  await rule({ kind: 'withdrawal', teamId: cup.teams.Aia.id });
  assert.equal((await cup.read('bracket')).championId, cup.teams.Aia.id);
});

test("a stage's format is that of its matches, until one is signed", async t => {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', ['Aia', 'Bera']);
  const entrants = Object.values(cup.teams).map(({ id }) => ({ teamId: id }));
  const add = fields => f.stage(cup, 'Final', { entrants, ...fields });
  await refused(add({ legs: 2 }), 422, /ties/);
  await refused(add({ ties: { matches: ['Cadet', 'cadet'] } }), 422, /same name/);
  await refused(add({ format: { startScore: 12 } }), 422, /starting score/);

  const { id } = await add({ format: { setsToWin: 1, pointsPerSet: 25 } });
  const edit = format => f.staff.patch(`/staff/stages/${id}`, { format });
  await edit({ setsToWin: 1, pointsPerSet: 20 });
  const [match] = await f.guest.list(`/matches?stageId=${id}`);
  await f.appoint(match);
  await refused(f.sign(match, HOME_WIN), 422);
  const { asSigned } = await f.sign(match, [[20, 12]]);
  const { format } = await f.referee.get(`/reports/${match.id}/sheet`);
  assert.deepEqual([asSigned.format, format.decidingSetPoints], [format, 20]);
  await refused(edit(null), 409, /cannot change/);
});

test('a stage cannot start before one that feeds it has been played', async t => {
  const f = await openFederation(t);
  const league = await competitionOf(f, 'league', ['Aia', 'Bera', 'Deba']);
  const { id: stageId } = await f.stage(league, 'League', {
    groups: [Object.values(league.teams).map(({ id }) => ({ teamId: id }))],
  });
  const entrants = [1, 2].map(place => ({ stageId, group: 1, place }));
  for (const days of [-30, 8])
    await refused(
      f.stage(league, 'Final', { entrants, firstAt: f.inDays(days) }),
      422,
      /League feeds this stage/,
    );
});

test("a bracket for places 5 to 8 follows a quarter-final's correction", async t => {
  const { f, cup, play, rule } = await openCup(t, [...'ABCDEFGH']);
  const [{ id: stageId }] = (await cup.read('stages')).items;
  const quarters = column((await cup.read('bracket')).rounds[0].ties, 'matchId');
  await f.stage(cup, 'Fifth', { entrants: [4, 5, 6, 7].map(loserOf => ({ stageId, loserOf })) });
  const seated = async () => (await cup.read('stages')).items[1].seats[0].map(seat => seat.name);
  for (const id of quarters) await play(id, HOME_WIN);
  assert.deepEqual(await seated(), [...'BDFH']);
  await rule({ kind: 'award', matchId: quarters[0], winner: 'away' });
  assert.deepEqual(await seated(), [...'ADFH']);
});

test("a new draw keeps the stage's name and format", async t => {
  const { f, cup } = await openCup(t, [...'ABCD']);
  const stageNow = async () => (await cup.read('stages')).items[0];
  const own = { name: 'Main draw', format: { setsToWin: 1, pointsPerSet: 22 } };
  await f.staff.patch(`/staff/stages/${(await stageNow()).id}`, own);
  await f.draw(cup, { lot: 4 });
  const { name, format } = await stageNow();
  assert.deepEqual({ name, format }, own);
});

test("the notice of a leg's result says how its tie stands", async t => {
  const { f, cup, tie, play } = await openCup(t, ['Aia', 'Bera'], { ties: { legs: 2 } });
  const [first, second] = (await tie()).matchIds;
  await play(first, HOME_WIN);
  await play(second, AWAY_WIN);
  const player = await f.as(cup.teams.Bera.players[0]);
  const results = (await player.list('/me/notifications')).filter(each => each.title === 'Result');
  assert.deepEqual(results.map(({ body }) => body.split('The tie: ')[1]).sort(), [
    'Aia lead 1-0.',
    'Aia won 2-0.',
  ]);
});
