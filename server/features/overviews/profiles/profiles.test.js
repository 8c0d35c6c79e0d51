import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from '@pelota/rules/match/formats';
import { AWAY_WIN, HOME_WIN, column, openLeague } from '../../../testing/checks.js';
import { TOWNS, openTownLeague } from '../../../testing/playOffs.js';
import { openFederation } from '../../../testing/standIn.js';

/** A league of the first `count` towns, in which `play` gives each match to the town listed first. */
async function openTowns(t, count) {
  const f = await openFederation(t);
  const league = await openTownLeague(f, TOWNS.slice(0, count));
  async function play(...matches) {
    for (const each of matches) {
      const match = await league.read(each);
      await league.sign(match, [match.homeName, match.awayName].sort()[0], 5);
    }
  }
  const runOf = async name => (await f.guest.get(`/teams/${league.teams[name].id}`)).run;
  const honoursOf = async ({ player }) =>
    column((await f.guest.get(`/players/${player.id}/stats`)).honours, 'honour').join();
  return {
    f,
    league,
    play,
    runOf,
    states: async () => column(await Promise.all(Object.keys(league.teams).map(runOf)), 'state'),
    honours: () => Promise.all(Object.values(league.teams).map(honoursOf)),
  };
}

test('through play-offs a team keeps its league place, and the title counts once the final is won', async t => {
  const { league, play, runOf, states, honours } = await openTowns(t, 5);
  const [first, second, third, final] = await league.addPlayOffs();
  assert.deepEqual(await runOf('Eibar'), { state: null, table: null, outIn: null });

  await play(...(await league.matches()));
  const { table } = await runOf('Eibar');
  assert.deepEqual([table.place, table.points, table.stage.kind], [4, 2, 'groups']);
  assert.deepEqual(await states(), ['in', 'in', 'in', 'in', null]);

  await play(first, second);
  assert.deepEqual(await states(), ['in', 'in', 'out', 'out', null]);
  assert.equal((await runOf('Eibar')).outIn.roundKey, 'semi_finals');
  assert.deepEqual(await honours(), ['', '', '', '', '']);

  await play(final);
  assert.deepEqual(await honours(), ['champion', 'runner_up', '', '', '']);
  await play(third);
  assert.deepEqual(await states(), ['champion', 'runner_up', 'finished', 'finished', 'finished']);

  await league.withdraw(final);
  assert.deepEqual(await honours(), ['', '', '', '', '']);
});

test("a league's second and a consolation's winner have no honour", async t => {
  const { f, league, play, honours } = await openTowns(t, 4);
  const consolation = await f.stage(league, 'Consolation', {
    entrants: [2, 3].map(place => ({ stageId: league.stageId, group: 1, place })),
  });
  await play(...(await league.matches()));
  assert.deepEqual(await honours(), ['champion', '', '', '']);
  await play(...(await f.guest.list(`/matches?stageId=${consolation.id}`)));
  assert.deepEqual(await honours(), ['champion', '', '', '']);
});

test('a shared first place is no title', async t => {
  const { league, runOf, states, honours } = await openTowns(t, 3);
  const winners = { AiaBera: 'Aia', BeraDeba: 'Bera', AiaDeba: 'Deba' };
  for (const match of await league.matches())
    await league.sign(match, winners[[match.homeName, match.awayName].sort().join('')], 5);
  assert.deepEqual(await honours(), ['', '', '']);
  assert.deepEqual(await states(), [null, null, null]);
  assert.deepEqual((await runOf('Deba')).table, { place: 1, points: 2, group: null, stage: null });
});

test('a team that withdrew says so', async t => {
  const { league, play, runOf } = await openTowns(t, 4);
  await play(...(await league.matches()).slice(0, 2));
  await league.rule({ kind: 'withdrawal', teamId: league.teams.Aia.id, stageId: league.stageId });
  assert.deepEqual(await runOf('Aia'), { state: 'withdrawn', table: null, outIn: null });
});

/** Aldapa and Ribalta meet in another competition, a week before their match in the fixed league. */
async function meetIn(f, fields, sets, players = f.home.players) {
  const other = await f.competition('league', fields);
  const home = await f.team(other, 'Aldapa', { players });
  const away = await f.team(other, 'Ribalta', { players: f.away.players });
  const match = await f.schedule(other, home, away, { scheduledAt: f.inDays(-7) });
  await f.sign(match, sets);
  return match;
}

const PALETA = { format: presetFormat('Paleta') };

test("a player's partners and matches are told apart by season and discipline", async t => {
  const f = await openLeague(t);
  const { season } = f.league;
  await f.sign(f.match, HOME_WIN);
  await meetIn(f, {}, AWAY_WIN);
  await meetIn(f, {}, AWAY_WIN, [f.player, await f.member('Zuriñe Ochoa')]);
  const paleta = await meetIn(f, PALETA, HOME_WIN);
  const earlier = await meetIn(f, { season: season - 1 }, AWAY_WIN);

  const { partners } = await f.guest.get(`/players/${f.player.id}/stats`);
  assert.deepEqual(
    partners
      .filter(each => each.discipline === 'Frontenis')
      .map(each => [each.season, each.fullName, each.played, each.won]),
    [
      [season, 'Unai Sarasola', 2, 1],
      [season, 'Zuriñe Ochoa', 1, 0],
      [season - 1, 'Unai Sarasola', 1, 0],
    ],
  );
  const listed = async query =>
    column(await f.guest.list(`/players/${f.player.id}/matches?${query}`), 'id');
  assert.equal((await listed('')).length, 5);
  assert.deepEqual(await listed(`season=${season}&discipline=Paleta`), [paleta.id]);
  assert.deepEqual(await listed(`season=${season - 1}`), [earlier.id]);
});

test("earlier meetings leave out the same clubs' teams of another discipline or gender", async t => {
  const f = await openLeague(t);
  const same = await meetIn(f, {}, HOME_WIN);
  await meetIn(f, PALETA, HOME_WIN);
  await meetIn(f, { gender: 'women' }, HOME_WIN);
  assert.deepEqual(column(await f.guest.list(`/matches/${f.match.id}/meetings`), 'id'), [same.id]);
});
