import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchTitle } from '@pelota/rules/match/matches';
import { compareText } from '@pelota/rules/text/names';
import fc from 'fast-check';
import { Driver } from '../../../demo/driver.js';
import { openChampionship, openGroupsAndFinals } from '../../../testing/championship.js';
import { HOME_WIN, column, refused } from '../../../testing/checks.js';
import { releasedRows } from '../../../testing/database.js';
import { openFederation, startStandIn } from '../../../testing/standIn.js';
import { rebuildAll } from '../facts/rebuild.js';

const place = (stage, number, group = 1) => ({ stageId: stage.id, group, place: number });

test('groups fill the knockout as each ends, and every team has its finish', async t => {
  const c = await openGroupsAndFinals(t);
  assert.deepEqual(
    (await c.matches(c.finals)).map(match => `${match.round}: ${matchTitle(match)}`).sort(),
    [
      'Final: Winner of Semi-final 1 v Winner of Semi-final 2',
      'Semi-finals: 1st of Group A v 2nd of Group B',
      'Semi-finals: 1st of Group B v 2nd of Group A',
      'Third place: Loser of Semi-final 1 v Loser of Semi-final 2',
    ],
  );
  await c.play('AB AC BC DE DF');
  assert.equal(await c.bracket(), 'A? ?B | ?? | ??');
  await c.play('EF AE BD BA');
  assert.deepEqual(column((await c.read('stages')).items, 'finished'), [true, false]);
  await c.play('ED');

  const { finished, championId } = await c.f.guest.get(`/competitions/${c.id}`);
  assert.deepEqual([finished, championId], [true, c.idOf('B')]);
  assert.equal((await c.table()).map(row => row.name + row.finish).join(' '), 'B1 A2 E3 D4 C5 F5');
  assert.equal(
    (await c.table(c.groups)).map(row => row.group + row.name + row.played).join(' '),
    '1A2 1B2 1C2 2D2 2E2 2F2',
  );
});

test('a correction, a withdrawn result or a new table rule cannot change a side that has played', async t => {
  const c = await openGroupsAndFinals(t);
  await c.play('AB0 BC1 CA14 DE DF EF AE');
  const refusedForSemi = call => refused(call, 409, /\(Semi-finals\).*A v E/);
  const first = await c.between('AB');
  await refusedForSemi(
    c.f.staff.patch(`/staff/competitions/${c.id}`, { table: { tiebreaks: [] } }),
  );
  await refusedForSemi(
    c.f.staff.post(`/staff/reports/${first.id}/reopen`, { reason: 'No', withdrawResult: true }),
  );
  await refusedForSemi(c.play('BA'));
});

test('a shared place holds its seats up, and is listed until a tiebreak parts it', async t => {
  const c = await openGroupsAndFinals(t, { table: { tiebreaks: ['headToHead'] } });
  await c.play('AB0 BC1 CA14');
  const heldUp = async () =>
    (await c.f.staff.list('/staff/held-up')).map(each =>
      column(each.heldUp.teams, 'name').join(''),
    );
  assert.deepEqual([await c.bracket(), await heldUp()], ['?? ?? | ?? | ??', ['ABC']]);
  await c.f.staff.patch(`/staff/competitions/${c.id}`, {
    table: { tiebreaks: ['headToHeadPoints'] },
  });
  assert.deepEqual([await c.bracket(), await heldUp()], ['A? ?B | ?? | ??', []]);
});

test('a league entered by hand gains play-offs, which wait until it is marked finished', async t => {
  const c = await openChampionship(t, 'ABC', { kind: 'league' });
  await c.f.schedule(c, c.teams.A, c.teams.B);
  await c.play('AB');
  const [league] = (await c.read('stages')).items;
  await c.stage('Final', { entrants: [place(league, 1), place(league, 2)] });
  await c.f.team(c, 'Late');
  assert.deepEqual(
    [await c.bracket(), (await c.f.staff.list('/staff/held-up'))[0].heldUp.why],
    ['??', 'open'],
  );

  const { finished } = await c.f.staff.patch(`/staff/competitions/${c.id}`, { finished: true });
  assert.deepEqual(
    [finished, await c.bracket(), column(await c.table(league), 'name')],
    [false, 'AC', [...'ACB']],
  );
});

test('a source that nobody can fill is a bye, and one that would double a team waits', async t => {
  const c = await openChampionship(t, 'ABCDEF');
  const first = await c.stage('Preliminary', { entrants: c.named('ABCD'), rounds: 1 });
  const winner = winnerOf => ({ stageId: first.id, winnerOf });
  const group = await c.stage('Group', { groups: [[...c.named('EFC'), winner(1), winner(2)]] });
  const unplayed = await c.between('AB');
  await c.f.appoint(unplayed);
  await c.f.sign(unplayed, [], { ending: 'walkover', winner: null });
  await c.play('CD');
  assert.deepEqual(
    [unplayed.round, (await c.matches(group)).length, (await c.table(group)).length],
    ['Preliminary', 6, 3],
  );
  assert.equal((await c.f.staff.list('/staff/held-up'))[0].heldUp.why, 'twice');
});

test('a stage that cannot be is refused with its cause', async t => {
  const c = await openGroupsAndFinals(t);
  const knockout = (...entrants) => c.stage('More', { entrants });
  await refused(knockout(...c.named('ABA')), 422, /A is in More twice/);
  await refused(
    knockout(place(c.groups, 3), place(c.groups, 3)),
    422,
    /3rd of Group A is in More twice/,
  );
  for (const source of [
    place(c.groups, 4),
    place(c.groups, 1, 3),
    place(c.finals, 1),
    { stageId: c.groups.id, place: 3, rank: 3 },
    { stageId: c.finals.id, winnerOf: 2 },
  ])
    await refused(knockout(...c.named('A'), source), 422, /No earlier stage has/);
  await refused(c.stage('More', { groups: [c.named('A')] }), 422, /two or more/);
  await refused(c.stage('More', { entrants: c.named('AB'), thirdPlace: true }), 422, /semi-finals/);
});

test('entrants change and the last stage goes, until there is a result; matches keep their dates', async t => {
  const c = await openGroupsAndFinals(t);
  const regroup = (...groups) =>
    c.f.staff.patch(`/staff/stages/${c.groups.id}`, { groups: groups.map(c.named) });
  const { id } = await c.between('AC');
  await regroup('FAB', 'DEC');
  assert.equal((await c.between('AF')).id, id);
  await regroup('ABCD', 'EF');
  assert.equal((await c.matches(c.groups)).length, 7);
  await refused(regroup('ABCDEF'), 422, /Finals takes a place/);
  await refused(c.f.staff.delete(`/staff/stages/${c.groups.id}`), 409, /last stage/);
  await refused(c.f.staff.delete(`/staff/teams/${c.idOf('A')}`), 409, /A is in Groups/);

  await c.play('AB');
  await refused(regroup('ABC', 'DEF'), 409, /has a result/);
  await c.f.staff.delete(`/staff/stages/${c.finals.id}`);
  assert.equal((await c.matches()).length, 7);
  await refused(
    c.f.staff.post(`/staff/competitions/${c.id}/plan`, { follows: null, stages: [] }),
    409,
    /changed meanwhile/,
  );
});

test("matches are listed by the federation's days", async t => {
  const c = await openChampionship(t, 'AB');
  await c.stage('Tie', {
    groups: [c.named('AB')],
    legs: 2,
    firstAt: '2027-03-10T23:30:00Z',
    daysBetweenRounds: 1,
  });
  assert.deepEqual(
    column(await c.f.guest.list('/matches?from=2027-03-11&to=2027-03-11'), 'round'),
    ['1'],
  );
});

test('the half-played cup of 0.1.0 can be finished', async t => {
  const { transport, close } = await startStandIn({ release: '0.1.0' });
  t.after(close);
  const f = new Driver(transport);
  const { users, draws } = releasedRows('0.1.0');
  for (const role of ['staff', 'referee'])
    f[role] = await f.as(users.find(user => user.roles === role));
  const [final] = await f.guest.list(
    `/matches?competitionId=${draws[0].competitionId}&round=Final`,
  );
  await f.appoint(final);
  await f.sign(final, HOME_WIN);
  assert.equal((await f.guest.get(`/competitions/${final.competitionId}`)).championName, 'A');
});

test('whatever is signed, corrected and withdrawn, no team is twice in a stage and no result changes sides', async t => {
  const f = await openFederation(t);
  const seen = { refusals: 0, champions: 0 };
  const anySteps = fc.array(fc.tuple(fc.nat(9), fc.nat(99), fc.nat(14)), {
    minLength: 24,
    maxLength: 24,
  });
  const property = fc.asyncProperty(fc.noBias(anySteps), async steps => {
    const c = await openChampionship(t, 'ABCDEFG', {}, f);
    const first = await c.stage('Preliminary', { entrants: c.named('FG'), rounds: 1 });
    const groups = await c.stage('Groups', {
      groups: [c.named('ABC'), [...c.named('DE'), { stageId: first.id, winnerOf: 1 }]],
    });
    await c.stage('Finals', {
      entrants: [
        place(groups, 1),
        { stageId: groups.id, place: 2, rank: 1 },
        place(groups, 1, 2),
        ...c.named('G'),
      ],
      thirdPlace: true,
    });
    const signedSides = new Map();

    for (const [action, pick, points] of steps) {
      const ready = (await c.matches())
        .filter(match => match.homeName && match.awayName)
        .sort((a, b) => compareText(a.round + matchTitle(a), b.round + matchTitle(b)));
      const wanted = ready.filter(match => Boolean(match.ending) === action < 3);
      const match = wanted[pick % wanted.length] ?? ready[pick % ready.length];
      const names = [match.homeName, match.awayName];
      await (
        action === 0 && match.ending
          ? f.staff
              .post(`/staff/reports/${match.id}/reopen`, { reason: 'No', withdrawResult: true })
              .then(() => signedSides.delete(match.id))
          : c
              .play((pick % 2 ? names : names.toReversed()).join('') + points, {
                id: match.stageId,
              })
              .then(() => signedSides.set(match.id, names))
      ).catch(error => {
        assert.equal(error.body?.code, 'later_match_played', error.message);
        seen.refusals++;
      });

      const reported = (await c.matches()).filter(each => each.ending);
      assert.deepEqual(
        new Map(reported.map(each => [each.id, [each.homeName, each.awayName]])),
        signedSides,
      );
      for (const { seats } of (await c.read('stages')).items) {
        const teamIds = seats.flat().flatMap(seat => seat.teamId ?? []);
        assert.equal(new Set(teamIds).size, teamIds.length);
      }
    }
    seen.champions += Number(Boolean((await c.read('bracket')).championId));
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });
  assert.deepEqual(await rebuildAll(f.app.services), []);
  assert.ok(seen.refusals > 5 && seen.champions > 1, JSON.stringify(seen));
});
