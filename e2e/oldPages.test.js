import assert from 'node:assert/strict';
import { test } from 'node:test';
import { competitionOf } from '../server/testing/checks.js';
import { chooseReferee } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test('old pages and double taps undo nothing', async t => {
  const { f, officeOf, phoneOf } = await openScene(t);
  const cup = await competitionOf(f, 'cup', ['A', 'B', 'C'], { name: 'Spring Cup' });
  const { page } = await officeOf(f.staff);
  const click = (role, name) => page.getByRole(role, { name, exact: true }).last().click();

  await t.test('the Officials dialog of a moved match stays open to say so', async () => {
    await click('link', 'Matches');
    await page.getByLabel('Referee of Aldapa v Ribalta').waitFor();
    await click('button', 'Officials');
    await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(3) });
    await click('button', 'Save');
    await page.getByText(/has moved to Sat 13 Mar/).waitFor();
    await click('button', 'Cancel');
    await page.getByText('Saturday 13 March').waitFor();
  });

  await t.test('a referee is corrected while the first choice is still on its way', async () => {
    const others = [
      await f.member('Wrong Referee', ['referee']),
      await f.member('Right Referee', ['referee']),
    ];
    await page.reload();
    let release;
    const held = new Promise(resolve => (release = resolve));
    await page.route('**/main-referee', route => held.then(() => route.continue()), { times: 1 });
    for (const referee of others)
      await chooseReferee(page.getByLabel('Referee of Aldapa v Ribalta'), referee);
    const bothAnswered = page.waitForResponse(reply =>
      reply.request().postData()?.startsWith(`{"refereeId":"${others[1].id}`),
    );
    release();
    assert.equal((await bothAnswered).status(), 200);
    const [{ officials }] = (await f.staff.get('/staff/calendar?from=2027-03-10')).matches;
    assert.deepEqual(
      officials.map(each => each.fullName),
      ['Right Referee'],
    );
    await page.waitForLoadState('networkidle');
  });

  await t.test('a row whose match has left the week says why it appointed nobody', async () => {
    const choice = page.getByLabel('Referee of Aldapa v Ribalta');
    await choice.waitFor();
    await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(20) });
    await choice.selectOption('');
    await choice.waitFor({ state: 'detached' });
    assert.match(await page.getByRole('alert').innerText(), /has moved to Tue 30 Mar/);
  });

  await t.test('a played match has its referee under Referee', async () => {
    await click('button', 'Previous week');
    const cells = page.getByRole('row', { name: /Haizpe v Ribalta/ }).getByRole('cell');
    assert.match(await cells.nth(2).innerText(), /15/);
    assert.equal(await cells.nth(3).innerText(), f.referee.fullName);
  });

  await t.test('a team that has not played has no place', async () => {
    await click('link', 'Competitions');
    await click('link', 'First Division');
    await click('link', 'Standings');
    await page.getByRole('row', { name: /^– Aldapa/ }).waitFor();
  });

  await t.test("a draw warns of a past date, and does not replace a colleague's", async () => {
    await page.getByRole('link', { name: 'Competitions' }).first().click();
    await click('link', 'Spring Cup');
    await click('button', 'Make the draw');
    await page.getByLabel('First round').fill('2026-03-13T17:00');
    await page.getByText('The first round is in the past.').waitFor();
    await f.draw(cup, { lot: 7 });
    await click('button', 'Make the draw');
    await page.getByText(/^Someone else has made/).waitFor();
    assert.equal((await cup.read('bracket')).lot, 7);
  });

  await t.test('a double tap leaves the star on', async () => {
    const phone = await phoneOf(f.player);
    await phone.tap(/No favorite teams yet/, /^First Division/, 'Ribalta');
    const star = phone.page.getByRole('switch', { name: 'Favorite' });
    await star.dblclick();
    assert.equal(await star.isChecked(), true);
  });
});
