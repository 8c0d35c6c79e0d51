import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { HOME_WIN, readPdf } from '../server/testing/checks.js';
import { openScene, signReport, typeSets } from './testing/scene.js';

async function score(phone, side, points) {
  for (let point = 0; point < points; point++) await phone.tap(`+1 ${side}`);
}

test('a referee enters two sets, reloads and signs; a guest sees the result, the table and the ranking behind it', async t => {
  const { phoneOf, f } = await openScene(t);
  const referee = await phoneOf(f.referee);
  await referee.tap('Referee', 'Start report');
  await typeSets(referee, ['Aldapa', 'Ribalta'], HOME_WIN);
  await referee.page.reload();
  await referee.field('Set 2, Ribalta').waitFor();
  assert.deepEqual(
    await referee.field(/^Set \d, /).evaluateAll(boxes => boxes.map(box => Number(box.value))),
    HOME_WIN.flat(),
  );
  await signReport(referee);

  const guest = await phoneOf(null, { width: 320, height: 568 });
  await guest.tap(
    'Competitions',
    /^First Division/,
    /^Aldapa: place 1, played 1, won 1/,
    'Results',
  );
  await guest.control('Aldapa v Ribalta: won by Aldapa, 15-9, 15-7').waitFor();
  await guest.tap('Back', /^Player rankings/, /^1 Iñaki Peña/);
  await guest.field('Points for: 30').waitFor();
  await guest.control(/^Aldapa v Ribalta: won by/).tap({ position: { x: 140, y: 12 } });
  await guest.sees('15-9, 15-7', 'Diego Sáenz', 'Started');
});

test('three sets scored tap by tap with no signal, across a restart, are all in the record', async t => {
  const { phoneOf, f } = await openScene(t);
  let phone = await phoneOf(f.referee);
  await phone.sees('Ready offline');
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await f.fail('', 'lost request');
  await phone.context.setOffline(true);

  await phone.tap('Start report');
  await score(phone, 'Ribalta', 3);
  await score(phone, 'Aldapa', 15);
  await score(phone, 'Ribalta', 1);
  await phone.tap('Undo 0-1');

  await phone.page.close();
  phone = await phone.openTab();
  await phone.go();
  await phone.sees(/Offline copy/);
  await phone.tap('Continue report', 'Undo 15-3');
  await phone.sees('Set point: Aldapa', 'On this phone');
  await phone.tap('+1 Ribalta', '+1 Aldapa', 'Timeout for Ribalta');
  await phone.tap('Substitute', 'Unai Sarasola', /^Coming on/, /^Ander Goñi/, 'Save');
  await score(phone, 'Ribalta', 15);
  await phone.tap('Broken ball', 'Incident');
  await phone.field('Incident 1, minute').fill('41');
  await phone.field('Incident 1: what happened').pressSequentially('The lights failed');
  await phone.tap('Scoreboard');
  await score(phone, 'Aldapa', 9);
  await phone.sees('Match point: Aldapa');
  await phone.tap('+1 Aldapa', 'Sign');
  await phone.sees(/Connection needed/);

  f.recover();
  await phone.context.setOffline(false);
  await phone.tap('Back');
  await signReport(phone);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Download PDF', 'Save PDF'),
  ]);
  const { text } = await readPdf(await buffer(await download.createReadStream()));
  for (const words of [
    '15-4, 0-15, 10-0',
    'Set 1: 0-3, 14-3, 14-4, 15-4',
    'Set 2, Aldapa: Ander Goñi for Unai Sarasola',
    'Timeouts Aldapa: 0 Ribalta: 1 (set 2)',
    '1 used, 1 broken',
    'Minute 41: The lights failed',
  ]) {
    assert.ok(text.includes(words), `${words} in ${text}`);
  }
});

test('a second tab takes the draft over, and the first cannot write over it', async t => {
  const { phoneOf, f } = await openScene(t);
  const first = await phoneOf(f.referee);
  f.fail('PUT', 'lost request');
  await first.tap('Start report', '+1 Aldapa');
  const second = await first.openTab();
  await second.go(`/reports/${f.match.id}`);
  await second.tap('+1 Ribalta');

  await first.sees('Open in another tab');
  assert.equal(await first.control('+1 Aldapa').count(), 0);
  await first.tap('Continue here');
  await first.field('Score: 1-1').waitFor();
});

test('a fast vertical stroke is recorded whole, and scrolls nothing', async t => {
  const { phoneOf, f } = await openScene(t);
  await f.save(f.match, HOME_WIN);
  const phone = await phoneOf(f.referee, { width: 320, height: 568 });
  await phone.tap('Continue report', 'Sign', 'Add my signature');
  await phone.page.evaluate(() =>
    window.addEventListener('scroll', () => (window.scrolled = true), true),
  );
  await phone.draw([
    [150, 190],
    [150, 100],
    [150, 10],
  ]);
  assert.equal(await phone.page.evaluate(() => window.scrolled), undefined);
  await phone.tap('Continue', 'Confirm and sign');
  await phone.sees('Signed and recorded');
  assert.match(
    (await f.referee.get(`/reports/${f.match.id}`)).signatureImage,
    /d="M 150 190 .* L 150 10"/,
  );
});

test('a double tap in a sheet scores no point underneath, and one on Remove deletes one set', async t => {
  const { phoneOf, f } = await openScene(t);
  await f.save(f.match, [
    [15, 3],
    [3, 15],
    [2, 1],
  ]);
  const phone = await phoneOf(f.referee);
  await phone.tap('Continue report');
  await phone.doubleTap('Timeout for Ribalta');
  await phone.tap('Substitute', 'Unai Sarasola', /^Coming on/, /^Ander Goñi/);
  await phone.doubleTap('Save');
  await phone.sees('Undo substitution');
  await phone.field('Score: 2-1').waitFor();

  await phone.tap('Full report');
  await phone.doubleTap('Remove set 1');
  assert.equal(await phone.control(/^Remove set/).count(), 2);
});

test('nor does a double tap fall through a choice of score, or from the Incident key into the form', async t => {
  const { phoneOf, f } = await openScene(t);
  await f.appoint(f.match, { delegate: f.homeDelegate });
  await f.save(f.match, [[2, 0]]);
  const phone = await phoneOf(f.referee);
  await phone.tap('Continue report');
  await phone.field('Score: 2-0').waitFor();
  await phone.context.setOffline(true);
  await phone.tap('+1 Aldapa');
  await f.save(f.match, [[0, 4]], { by: f.homeDelegate });
  await phone.context.setOffline(false);
  await phone.tap(/There are two scores/);
  await phone.doubleTap("Keep this phone's");
  await phone.field('Score: 3-0').waitFor();
  await phone.doubleTap('Incident');
  await phone.sees('Undo incident');
});

test('a double tap on Broken ball or Add set counts once, and a walkover asks who came', async t => {
  const { phoneOf, f } = await openScene(t);
  const phone = await phoneOf(f.referee);
  await phone.tap('Start report');
  await phone.doubleTap('Broken ball');
  await phone.tap('Full report');
  await phone.doubleTap('Add set');
  await phone.tap('Walkover');
  await phone.sees('Which side came, and wins?');
  assert.equal(await phone.control('Neither side came').isChecked(), false);
  await phone.tap('Ribalta');
  await phone.sees(/^Sent$/);
  const { ballsBroken, sets, ending, winner } = await f.referee.get(`/reports/${f.match.id}`);
  assert.deepEqual([ballsBroken, sets.length, ending, winner], [1, 1, 'walkover', 'away']);
});
