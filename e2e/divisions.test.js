import assert from 'node:assert/strict';
import { test } from 'node:test';
import { competitionOf } from '../server/testing/checks.js';
import { openScene } from './testing/scene.js';

test('a division set in the office brings its points and lines, and a cup is seeded by level', async t => {
  const { f, officeOf, phoneOf } = await openScene(t);
  await f.sign(f.match, [
    [3, 15],
    [4, 15],
  ]);
  const office = await officeOf(f.staff);
  await office.tap('Competitions', f.league.name);
  await office.control('Edit').first().tap();
  await office.field(/^Division/).selectOption({ label: 'Division 1' });
  await office.sees('In the season ranking a win is 8 points.');
  await office.text('Promotion and relegation').tap();
  await office.field('Places that go down').fill('1');
  await office.tap('Save');
  await office.page.getByRole('dialog').waitFor({ state: 'hidden' });
  const { division, ranking, table } = await f.guest.get(`/competitions/${f.league.id}`);
  assert.deepEqual([division, ranking.win, table.relegated], [1, 8, 1]);

  const phone = await phoneOf();
  await phone.tap('Competitions');
  await phone.text(/^Division 1 · /).tap();
  await phone.sees('Last place goes down a division.');

  const cup = await competitionOf(f, 'cup', [], { name: 'Spring Cup' });
  for (const { name, players } of [f.home, f.away]) await f.team(cup, name, { players });
  await office.tap('Competitions', 'Spring Cup', 'Make the draw', 'Seed by level');
  await office.sees(/^Seeded by level/);
  assert.match(
    await office.field('Seed 1').locator('option:checked').textContent(),
    new RegExp(`^${f.away.name} \\(level 1\\d{3}\\)$`),
  );
});
