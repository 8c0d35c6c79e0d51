import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from '@pelota/rules/match/formats';
import fc from 'fast-check';
import { column } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const SINGLES = presetFormat('Mano, traditional, singles');

/** A league of one-player teams, in which `play` enters a paper result some `days` from the start. */
async function openLadder(f, players, fields) {
  const league = await f.competition('league', { format: SINGLES, ...fields });
  const teams = [];
  for (const player of players)
    teams.push(await f.team(league, player.fullName, { players: [player] }));
  const rule = ruling =>
    f.staff.post(`/staff/competitions/${league.id}/rulings`, { reason: 'Paper', ...ruling });
  const schedule = (home, away, days) =>
    f.staff.post('/staff/matches', {
      ...{ competitionId: league.id, round: '1', scheduledAt: f.inDays(days) },
      ...{ homeTeamId: teams[home].id, awayTeamId: teams[away].id },
    });
  const enter = (match, [home, away], replaces) =>
    rule({ kind: 'result', matchId: match.id, sets: [{ home, away }], replaces });
  const play = async (home, away, score, days) => enter(await schedule(home, away, days), score);
  return { ...league, teams, rule, schedule, enter, play };
}

async function membersNamed(f, names) {
  const members = [];
  for (const name of names) members.push(await f.member(name));
  return members;
}

const stepsOf = (f, { id }, discipline = 'Mano') =>
  f.guest.list(`/players/${id}/levels?discipline=${discipline}`);

test('a ranking by level has the same players, the provisional last, and says who moved in a week', async t => {
  const f = await openFederation(t);
  const [ane, bea, cris] = await membersNamed(f, ['Ane', 'Bea', 'Cris']);
  const league = await openLadder(f, [ane, bea, cris]);
  for (let day = -30; day < -25; day++) await league.play(0, 1, [22, 21], day);
  await league.play(0, 1, [2, 22], -2);
  await league.play(2, 0, [22, 0], -1);
  const read = by =>
    f.guest.list(`/rankings?discipline=mano&by=${by}&since=${f.inDays(-7).slice(0, 10)}`);
  const rows = await read('level');
  assert.deepEqual(
    rows.map(row => [
      row.place,
      row.name,
      row.provisional,
      row.movement,
      Math.sign(row.levelChange),
    ]),
    [
      [1, 'Bea', false, 1, 1],
      [2, 'Ane', false, -1, -1],
      [3, 'Cris', true, null, 1],
    ],
  );
  assert.deepEqual(
    (await read('points')).map(row => [row.name, row.points, row.movement]),
    [
      ['Ane', 10, 0],
      ['Cris', 2, 0],
      ['Bea', 2, 0],
    ],
  );
  const steps = await stepsOf(f, bea);
  assert.deepEqual(
    [steps[0].before, steps.at(-1).after, steps.at(-1).scored],
    [1000, rows[0].level, { own: 22, other: 2 }],
  );
  assert.deepEqual(column(steps, 'before').slice(1), column(steps, 'after').slice(0, -1));
  const seeds = await f.staff.list(`/staff/competitions/${league.id}/seeds?by=level`);
  assert.deepEqual(
    column(seeds, 'level'),
    column(rows, 'level').sort((a, b) => b - a),
  );
});

test('only matches that were played out in ranked competitions move a level, without their starting score', async t => {
  const f = await openFederation(t);
  const players = await membersNamed(f, ['Ane', 'Bea', 'Cris', 'Dora']);
  const friendly = await openLadder(f, players, { ranking: { win: 0 } });
  await friendly.play(0, 1, [22, 3], -5);
  const third = await openLadder(f, players, { division: 3 });
  await third.rule({ kind: 'award', matchId: (await third.schedule(0, 1, -4)).id, winner: 'home' });
  assert.deepEqual(await stepsOf(f, players[0]), []);

  await third.play(0, 1, [22, 11], -3);
  const format = { ...SINGLES, pointsPerSet: 32, decidingSetPoints: 32, startScore: 10 };
  await (await openLadder(f, players, { format, division: 3 })).play(2, 3, [32, 21], -3);
  const [[plain], [headStart]] = [await stepsOf(f, players[0]), await stepsOf(f, players[2])];
  assert.deepEqual([plain.before, headStart.after], [800, plain.after]);
});

test("a win is worth its division's points unless staff say otherwise, and the list goes by division", async t => {
  const f = await openFederation(t);
  const made = [];
  for (const [name, division] of [
    ['A', null],
    ['B', 5],
    ['C', 2],
    ['D', 1],
  ])
    made.push(await f.competition('league', { name, division }));
  assert.deepEqual(
    (await f.guest.list('/competitions')).map(each => [each.name, each.ranking.win]),
    [
      ['D', 8],
      ['C', 4],
      ['B', 1],
      ['A', 2],
    ],
  );
  const edit = async changes =>
    (await f.staff.patch(`/staff/competitions/${made[0].id}`, changes)).ranking.win;
  assert.deepEqual(
    [await edit({ division: 1 }), await edit({ ranking: { win: 3 } }), await edit({ division: 2 })],
    [8, 3, 3],
  );
});

test('with no season, the ranking is of the last that has been played', async t => {
  const f = await openFederation(t);
  const league = await openLadder(f, await membersNamed(f, ['Ane', 'Bea']));
  await league.play(0, 1, [22, 3], -1);
  await f.staff.post(`/staff/competitions/${league.id}/copy`, {
    name: 'Next',
    season: league.season + 1,
  });
  assert.deepEqual(column(await f.guest.list('/rankings'), 'name'), ['Ane', 'Bea']);
});

const anyScore = fc
  .tuple(fc.nat(21), fc.boolean())
  .map(([lost, home]) => (home ? [22, lost] : [lost, 22]));
const anyStory = fc.record({
  matches: fc.array(
    fc.record({
      league: fc.nat(1),
      home: fc.nat(4),
      gap: fc.integer({ min: 1, max: 4 }),
      score: anyScore,
    }),
    { minLength: 5, maxLength: 8 },
  ),
  changes: fc.array(
    fc.record({
      kind: fc.constantFrom('correct', 'move', 'award', 'revoke', 'withdraw', 'division', 'merge'),
      pick: fc.nat(40),
      score: anyScore,
    }),
    { minLength: 3, maxLength: 6 },
  ),
});

test('after any corrections, merges and rulings, levels are as if the final facts had been entered directly', async t => {
  const [told, direct] = [await openFederation(t), await openFederation(t)];
  let serial = 0;
  const property = fc.asyncProperty(anyStory, async ({ matches, changes }) => {
    const discipline = `Game${String.fromCharCode(97 + serial++)}`;
    const format = { ...SINGLES, discipline };
    const names = [...'ABCDE'].map(letter => `${letter} ${discipline}`);
    const divisions = [1, 2];
    const facts = matches.map(({ gap, ...match }, index) => ({
      ...match,
      away: (match.home + gap) % 5,
      days: index - 90,
    }));

    // In the second league, the first player has a second record until the two are merged.
    const players = await membersNamed(told, names);
    const double = await told.member(`Double ${discipline}`);
    const leagues = [
      await openLadder(told, players, { format, division: 1 }),
      await openLadder(told, [double, ...players.slice(1)], { format, division: 2 }),
    ];
    for (const fact of facts.toReversed()) {
      fact.match = await leagues[fact.league].schedule(fact.home, fact.away, fact.days);
      fact.ruling = await leagues[fact.league].enter(fact.match, fact.score);
    }
    const left = new Set();
    let merged = false;
    for (const [index, { kind, pick, score }] of [
      ...changes,
      { kind: 'merge', pick: 0 },
    ].entries()) {
      await stepsOf(told, players[1], discipline);
      const fact = facts[pick % facts.length];
      const league = leagues[fact.league];
      const isAnnulled = [fact.home, fact.away].some(team => left.has(`${fact.league} ${team}`));
      const replaces = fact.ruling?.id;
      if (kind === 'merge' && !merged)
        merged = await told.staff.post(`/staff/users/${double.id}/merge`, {
          intoId: players[0].id,
        });
      if (kind === 'division')
        await told.staff.patch(`/staff/competitions/${league.id}`, {
          division: (divisions[fact.league] += 1),
        });
      if (isAnnulled) continue;
      if (kind === 'correct')
        Object.assign(fact, { score, ruling: await league.enter(fact.match, score, replaces) });
      if (kind === 'award')
        Object.assign(fact, {
          score: null,
          ruling: await league.rule({ kind, matchId: fact.match.id, winner: 'home', replaces }),
        });
      if (kind === 'move')
        await told.staff.patch(`/staff/matches/${fact.match.id}`, {
          scheduledAt: told.inDays((fact.days = -100 + pick + (index + 1) / 10)),
        });
      if (kind === 'revoke' && replaces) {
        await told.staff.post(`/staff/rulings/${replaces}/revoke`, { reason: 'Wrong' });
        Object.assign(fact, { score: null, ruling: null });
      }
      if (kind === 'withdraw') {
        await league.rule({
          kind: 'withdrawal',
          teamId: league.teams[fact.home].id,
          results: 'annul',
        });
        left.add(`${fact.league} ${fact.home}`);
      }
    }

    const same = await membersNamed(direct, names);
    const fresh = [];
    for (const division of divisions)
      fresh.push(await openLadder(direct, same, { format, division }));
    for (const { league, home, away, score, days } of facts)
      if (score && ![home, away].some(team => left.has(`${league} ${team}`)))
        await fresh[league].play(home, away, score, days);
    const levelsOf = async (f, player) =>
      (await stepsOf(f, player, discipline)).map(step => [step.playedAt, step.before, step.after]);
    for (const [index, player] of players.entries())
      assert.deepEqual(await levelsOf(told, player), await levelsOf(direct, same[index]));
  });
  await fc.assert(property, { seed: 2027, numRuns: 10, endOnFailure: true });
});
