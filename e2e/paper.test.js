import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setsOf } from '@pelota/rules/testing/arbitraries';
import { openChampionship } from '../server/testing/championship.js';
import { column } from '../server/testing/checks.js';
import { inRow } from './testing/inRow.js';
import { openTab, openToDo } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test('paper results are typed and corrected in their rows, and a stale row does no harm', async t => {
  const { f, officeOf } = await openScene(t);
  const c = await openChampionship(t, 'ABCD', {}, f);
  await c.stage('Cup', { entrants: c.named('ABCD'), firstAt: f.inDays(-2) });
  const rulings = () => f.staff.list(`/staff/competitions/${c.id}/rulings`);
  const office = await officeOf(f.staff);
  const { keyboard } = office.page;
  const press = (match, name) => inRow(office, 'Matches', match, name).click();
  async function enter(match, score) {
    await office.field(`Result of ${match}`).first().fill(score);
    await keyboard.press('Enter');
  }

  await openToDo(office, 'Reports overdue');
  await enter('A v B', '15-9, 11');
  await office.sees(/Each set needs two figures/);
  await enter('A v B', '15-9 16-11');
  await office.sees('Set 2 ends when a side reaches 15.');
  await enter('A v B', ' 15–9; 11:15 10/8');
  await keyboard.press('Enter');
  await office.field('Result of A v B').first().waitFor({ state: 'detached' });

  await office.page.goto(`${f.url}/office/competitions/${c.id}`);
  await office.field('Result of C v D').fill('15-0');
  await c.rule({ kind: 'result', matchId: (await c.between('CD')).id, sets: setsOf('15-1 15-1') });
  await enter('C v D', '0-15 0-15');
  await office.sees(/already has an award or an entered result/);
  await press('C v D', 'Cancel');
  await office.sees('A v C');
  assert.deepEqual(column(await rulings(), 'reason'), [
    'From the paper report.',
    'By the committee',
  ]);

  await press('A v B', 'Correct');
  await enter('A v B', '15-9 11-15 10-7');
  await office.sees('15-9, 11-15, 10-7');
  await openTab(office, 'Rulings');
  await office.sees('Paper results and their corrections (3)');
  await openTab(office, 'Matches');

  await press('A v B', 'Correct');
  await enter('A v B', '15-9 11-15 7-10');
  await office.sees('B v C: to be played');
  assert.equal(await c.bracket(), 'AB CD | AC');
  await office.tap('Correct result');
  await office.page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.equal(await c.bracket(), 'AB CD | BC');

  await press('A v B', 'A v B');
  await office.sees('15-9, 11-15, 7-10', 'Won by B', 'B: B player');
  assert.equal(await office.text('Not begun').count(), 0);

  await office.tap('Correct result');
  await office.field('Score, with A first').fill('15-9 15-11');
  await keyboard.press('Enter');
  await office.sees('Read what this changes, then confirm.', 'A v C: to be played');
  assert.equal(await c.bracket(), 'AB CD | BC');
});
