// Worked examples of who goes on from groups. "AB7" is A beating B 15-7, 15-7, and "AB" is 15-5, 15-5.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openChampionship } from '../../../testing/championship.js';
import { column } from '../../../testing/checks.js';

const winnerOf = (stage, group) => ({ stageId: stage.id, group, place: 1 });
const best = (stage, place, rank = 1) => ({ stageId: stage.id, place, rank });

/** Groups whose best third is at home in a final against the next best. */
async function openThirds(t, ...lists) {
  const c = await openChampionship(t, lists.join(''));
  const groups = await c.stage('Groups', { groups: lists.map(c.named) });
  await c.stage('Final', { entrants: [best(groups, 3), best(groups, 3, 2)] });
  const third = async group => (await c.table(groups)).filter(row => row.group === group)[2];
  return { ...c, groups, thirds: async () => [await third(1), await third(2)] };
}

test('of thirds in unequal groups, 2 points from 2 matches beat 4 from 5', async t => {
  const c = await openThirds(t, 'ABC', 'DEFGHI');
  await c.play('AB BC CA8');
  await c.play('DE DF DG DH DI EF EG EH EI FG0 FH0 IF GH GI HI');
  assert.deepEqual(
    (await c.thirds()).map(row => [row.name, row.points, row.played]),
    [
      ['C', 2, 2],
      ['F', 4, 5],
    ],
  );
  assert.equal(await c.bracket(), 'CF');
});

test('of thirds level on points and sets, 8 rallies down in 4 matches beats 6 down in 2', async t => {
  const c = await openThirds(t, 'ABC', 'DEFGH');
  await c.play('AB BC CA8');
  await c.play('DE DF DG DH EF EG EH FG7 FH7 GH');
  assert.deepEqual(
    (await c.thirds()).map(row => [row.name, row.pointsFor - row.pointsAgainst, row.played]),
    [
      ['C', -6, 2],
      ['F', -8, 4],
    ],
  );
  assert.equal(await c.bracket(), 'FC');
});

test('the latest order ruling stands, within a group and across groups', async t => {
  const c = await openThirds(t, 'ABC', 'DEF');
  await c.play('AB BC CA DE EF FD');
  const order = names =>
    c.rule({ kind: 'order', stageId: c.groups.id, teamIds: [...names].map(c.idOf) });
  for (const names of ['ABC', 'DEF', 'CAB']) await order(names);
  assert.equal(column(await c.table(c.groups), 'name').join(''), 'CABDEF');
  await order('BF');
  assert.equal(await c.bracket(), 'BF');
  await order('FB');
  assert.equal(await c.bracket(), 'FB');
});

/** A, C and E win their groups. B, the best second, is planned against A, whose group ends last. */
async function openSemiFinals(t) {
  const c = await openChampionship(t, 'ABCDEF');
  const groups = await c.stage('Groups', { groups: ['AB', 'CD', 'EF'].map(c.named) });
  await c.stage('Finals', {
    entrants: [winnerOf(groups, 1), best(groups, 2), winnerOf(groups, 2), winnerOf(groups, 3)],
    keepApart: true,
  });
  await c.play('CD EF');
  return c;
}

test('a best second that would meet its own group changes places with a lower seed', async t => {
  const c = await openSemiFinals(t);
  await c.play('AB13');
  assert.equal(await c.bracket(), 'AE CB | ??');
});

test('keeping a group apart moves no tie that was played, whichever of the two it is', async t => {
  const c = await openSemiFinals(t);
  await c.play('CE AB13');
  assert.equal(await c.bracket(), 'AB CE | ?C');

  await c.play('BA');
  await c.f.staff.post(`/staff/reports/${(await c.between('CE')).id}/reopen`, {
    reason: 'Not played',
    withdrawResult: true,
  });
  assert.equal(await c.bracket(), 'AB CE | B?');
});
