import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openToDo } from './testing/officePages.js';
import { openScene } from './testing/scene.js';

test('a delegate reports with no signal at first, the other disputes, staff answer, and both see it', async t => {
  const { f, phoneOf, officeOf } = await openScene(t);
  await f.staff.patch(`/staff/competitions/${f.league.id}`, { delegatesReport: true });
  await f.appoint(f.match, { referees: [] });
  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(-0.1) });
  const [home, away] = [await phoneOf(f.homeDelegate), await phoneOf(f.awayDelegate)];
  await home.tap('My Matches');
  await home.sees('Ready offline');
  await home.context.setOffline(true);

  await home.tap('Home', /^Report the result/);
  await home.field('Set 1, Aldapa').tap();
  for (const [index, points] of ['15', '9', '11', '15', '10', '8'].entries()) {
    const box = home.field(`Set ${Math.floor(index / 2) + 1}, ${index % 2 ? 'Ribalta' : 'Aldapa'}`);
    await box.and(home.page.locator(':focus')).waitFor();
    // In a browser, a timer selects a box's text after it gets the focus.
    await home.page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
    await home.page.keyboard.type(points, { delay: 60 });
  }
  await home.sees('Won by Aldapa');
  await home.tap('Sign');
  await home.sees(/^Connection needed to sign/);
  await home.context.setOffline(false);
  await home.tap('Add my signature');
  await home.signAndConfirm();
  await home.sees('The other side is asked to confirm');

  await away.go();
  await away.tap(/^Confirm the result/);
  await away.sees('Aldapa 15-9, 11-15, 10-8 Ribalta');
  await away.tap('Dispute');
  await away.field('What is wrong?').fill('The last set was 10-9');
  await away.tap('Send to the federation');
  await away.sees('The result counts until the federation answers.');
  await home.sees('Under review');

  const office = await officeOf(f.staff);
  await openToDo(office, 'Disputed results');
  await office.sees(/The last set was 10-9/);
  await office.tap('Dismiss');
  await office.field('Reason').fill('Both score sheets say 10-8');
  await office.tap('Dismiss');
  await home.tap(/^The federation has answered/);
  for (const phone of [home, away]) await phone.sees('Both score sheets say 10-8');
  const { disputed, winner } = await f.guest.get(`/matches/${f.match.id}`);
  assert.deepEqual([disputed, winner], [false, 'home']);
});
