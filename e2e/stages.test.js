import assert from 'node:assert/strict';
import { test } from 'node:test';
import { competitionOf } from '../server/testing/checks.js';
import { openTab } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

const POOLS = { A: [1, 4, 5, 8], B: [2, 3, 6, 7] };
const ONE_SET = { setsToWin: 1, pointsPerSet: 20, decidingSetPoints: 20 };

test("a frontenis open, with its main draw in sets and a bracket for fifth place, is set up from the office's pages", async t => {
  const { f, officeOf } = await openScene(t);
  const names = Array.from({ length: 8 }, (_, index) => `Pair ${index + 1}`);
  const format = { ...f.league.format, ...ONE_SET };
  const open = await competitionOf(f, 'cup', names, { name: 'Brive Open', format });
  const office = await officeOf(f.staff);
  const choose = (label, option) => office.field(label).selectOption({ label: option });
  async function fill(fields) {
    for (const [label, value] of Object.entries(fields)) await office.field(label).fill(value);
  }

  await office.tap('Competitions', 'Brive Open', 'Plan stages');
  await fill({ 'First round': '2027-03-20T10:00', 'Days between rounds': '0' });
  await choose('Group A, entrant 4', 'Take out');
  await office.sees(/^In no group or tie/);
  for (const [group, pairs] of Object.entries(POOLS))
    for (const [index, pair] of pairs.entries())
      await choose(`Group ${group}, entrant ${index + 1}`, `Pair ${pair}`);

  await office.field('A match for third place').check();
  await fill({ 'Go on from each group': '1' });
  await office.sees('Finals: A match for third place needs semi-finals and a final.');
  await fill({ 'Go on from each group': '2' });
  await office.text('Other sets or points in this stage').last().tap();
  await fill({ 'Sets to win': '2', 'A set is to': '15', 'The last set is to': '10' });
  await office.tap('Save the plan', 'Add a stage');

  await choose('Shape', 'Places 5 to 8');
  await fill({ 'First round': '2027-03-21T10:00', 'Another name for Places 5 to 8': 'Consolante' });
  assert.ok(await office.field('Lower places, or staying up: it has no champion').isChecked());
  await office.tap('Save the plan');
  await openTab(office, 'Stages');
  await office.sees('Not for the title.', 'Best of 3 sets to 15, the last to 10.');

  const [pools, ...knockouts] = (await open.read('stages')).items;
  assert.deepEqual(
    pools.seats.map(seats => seats.map(({ name }) => Number(name.at(-1)))),
    Object.values(POOLS),
  );
  assert.deepEqual(
    knockouts.map(stage => [
      stage.name,
      stage.entrants.map(({ group, place }) => 'AB'[group - 1] + place).join(' '),
      stage.forTitle,
      stage.thirdPlace,
      stage.format,
    ]),
    [
      [
        'Finals',
        'A1 B2 B1 A2',
        true,
        true,
        { setsToWin: 2, pointsPerSet: 15, decidingSetPoints: 10 },
      ],
      ['Consolante', 'A3 B4 B3 A4', false, true, null],
    ],
  );
});
