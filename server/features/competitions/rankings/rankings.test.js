import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from '@pelota/rules/match/formats';
import { HOME_WIN, column, competitionOf, openLeague, refused } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

test('a substitute who came on has played 1, and an unused one 0', async t => {
  const f = await openLeague(t);
  const [used, unused] = [await f.member('Came On'), await f.member('Sat Out')];
  const bench = [used, unused].map(({ id }) => ({
    userId: id,
    role: 'player',
    slot: 'substitute',
  }));
  await f.staff.patch(`/staff/teams/${f.home.id}`, { members: [...f.home.members, ...bench] });
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: f.player.id, slot: 'starter' }, ...bench],
  });
  await f.sign(f.match, HOME_WIN, {
    substitutions: [{ teamId: f.home.id, outId: f.player.id, inId: used.id, set: 2 }],
  });

  const totals = async ({ id }) => (await f.guest.get(`/players/${id}/stats`)).totals;
  assert.deepEqual(await totals(used), {
    played: 1,
    won: 1,
    lost: 0,
    setsWon: 2,
    setsLost: 0,
    pointsFor: 30,
    pointsAgainst: 16,
    points: 2,
  });
  assert.equal((await totals(unused)).played, 0);
  assert.deepEqual(column(await f.guest.list(`/players/${used.id}/matches`), 'id'), [f.match.id]);
  assert.ok(
    !column(await f.guest.list(`/competitions/${f.league.id}/rankings`), 'name').includes(
      'Sat Out',
    ),
  );
});

test('two players of one name stay two, and each entrant is shown as its player', async t => {
  const f = await openFederation(t);
  const singles = await f.competition('individual');
  const twins = [await f.member('Jon Agirre'), await f.member('Jon Agirre')];
  const [home, away] = [
    await f.team(singles, '', { players: [twins[0]] }),
    await f.team(singles, '', { players: [twins[1]] }),
  ];
  await refused(f.team(singles, 'Pair', { players: twins }), 422, /exactly one player/);
  const match = await f.schedule(singles, home, away);
  await f.sign(match, HOME_WIN);
  assert.deepEqual(
    (await f.guest.list('/rankings')).map(row => [row.userId, row.won]),
    [
      [twins[0].id, 1],
      [twins[1].id, 0],
    ],
  );

  await f.staff.patch(`/staff/users/${twins[0].id}`, { fullName: 'Jon Agirre II' });
  const { homeName, homePlayerId } = await f.guest.get(`/matches/${match.id}`);
  assert.deepEqual([homeName, homePlayerId], ['Jon Agirre II', twins[0].id]);
});

test("a top seed's bye adds no match and costs no place", async t => {
  const f = await openFederation(t);
  const cup = await competitionOf(f, 'cup', 'ABC');
  await f.draw(cup, { seeds: Object.values(cup.teams).map(team => team.id) });
  const [semi, final] = await f.guest.list(`/matches?competitionId=${cup.id}`);
  for (const [match, loserPoints] of [
    [semi, 0],
    [final, 14],
  ]) {
    await f.appoint(match);
    await f.sign(match, [
      [15, loserPoints],
      ...(loserPoints
        ? [
            [0, 15],
            [10, 9],
          ]
        : [[15, 0]]),
    ]);
  }
  assert.deepEqual(
    (await cup.read('rankings')).items.map(row => [row.place, row.name, row.played]),
    [
      [1, 'A player', 1],
      [2, 'B player', 2],
      [3, 'C player', 1],
    ],
  );
  assert.equal(
    (await f.guest.list('/rankings'))[0].name,
    'B player',
    'the season ranking has the ordinary order',
  );
});

test('a season sums one category and discipline, however they were spelt', async t => {
  const f = await openLeague(t);
  await f.sign(f.match, HOME_WIN);
  const frontenis = presetFormat('Frontenis');
  for (const more of [
    { category: ' sénior', format: { ...frontenis, discipline: 'FRON TENIS' } },
    { category: 'Veteran' },
    { season: 2026 },
    { format: presetFormat('Paleta') },
  ]) {
    const other = await f.competition('league', more);
    await f.sign(
      await f.schedule(
        other,
        await f.team(other, 'Ours', { players: [f.player] }),
        await f.team(other, 'Theirs'),
      ),
      HOME_WIN,
    );
  }
  const [top] = await f.guest.list('/rankings?season=2027&category=senior&discipline=Frontenis');
  assert.deepEqual(
    [top.name, top.played, top.form, top.clubName],
    ['Iñaki Peña', 2, 'WW', 'Aldapa Pilota'],
  );
  assert.equal((await f.guest.get(`/players/${f.player.id}/stats`)).items.length, 5);
});

test('a search ignores case and accents, and keeps true places', async t => {
  const f = await openLeague(t);
  await f.sign(f.match, [
    [0, 15],
    [0, 15],
  ]);
  for (const url of ['/rankings', `/competitions/${f.league.id}/rankings`]) {
    assert.deepEqual(
      (await f.guest.list(`${url}?search=PENA+ina`)).map(row => [row.name, row.place]),
      [['Iñaki Peña', 5]],
    );
  }
});

test('someone who has only signed up has no public profile', async t => {
  const f = await openFederation(t);
  for (const { id } of [await f.signUp('Nahia Ugalde'), f.staff])
    await refused(f.guest.get(`/players/${id}/stats`), 404);
});
