import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { AWAY_WIN, competitionOf, readPdf } from '../server/testing/checks.js';
import { until } from '../server/testing/served.js';
import { line } from './testing/phone.js';
import { openScene, signReport, typeSets } from './testing/scene.js';

async function drawnCup(f, names) {
  const cup = await competitionOf(f, 'cup', names);
  const { rounds } = await f.draw(cup, { seeds: names.map(name => cup.teams[name].id) });
  return { ...cup, rounds };
}

test('a signed semi-final puts its winner in the final, and a finger turns from round to round', async t => {
  const { phoneOf, f } = await openScene(t);
  const cup = await drawnCup(f, ['North', 'East', 'South', 'West']);
  const semi = { id: cup.rounds[0].ties[0].matchId };
  await f.appoint(semi);
  const phone = await phoneOf(f.referee, { width: 320, height: 568 });
  await phone.go(`/reports/${semi.id}`);
  await typeSets(phone, ['North', 'West'], AWAY_WIN);
  await signReport(phone);
  await phone.tap('Bracket');

  const frame = phone.page.getByTestId('bracket-frame');
  const final = phone.control(/^Final, West v Winner of Semi-final 2/).locator('..');
  const isChosen = async name =>
    (await phone.control(name).getAttribute('aria-checked')) === 'true';
  assert.ok((await final.boundingBox()).x >= 320, 'no part of the next round shows');

  await phone.touch(frame, line([280, 150], [150, 150]));
  await until(async () => Math.round((await final.boundingBox()).x) === 12);
  assert.ok(await isChosen('Final'));
  await phone.touch(frame, line([60, 150], [200, 150]));
  await until(async () => Math.round((await final.boundingBox()).x) === 320);
  assert.ok(await isChosen('Semi-finals'));

  await phone.tap(/^Semi-final 1, North v West: won by West/);
  await phone.sees('9-15, 7-15');
});

test('in a large cup, a team is found and its path lit, from the offline copy, and a list gives each round', async t => {
  const { phoneOf, f } = await openScene(t);
  const cup = await drawnCup(
    f,
    Array.from({ length: 128 }, (_, index) => `Team ${index + 1}`),
  );
  const phone = await phoneOf(null);
  await phone.tap('Competitions', new RegExp(`^${cup.name}`));
  await phone.control(/^Round of 128, match 1,/).waitFor();
  assert.ok((await phone.control(/^Round of \d+, match/).count()) < 30);

  await phone.context.setOffline(true);
  await phone.tap('Back', new RegExp(`^${cup.name}`), 'Follow a team');
  await phone.field('Search').fill('43 team');
  await phone.tap('Team 43');
  const card = phone.control(/Team 43 v Team 86/).locator('..');
  await until(async () => Math.abs((await card.boundingBox()).y - 480) < 260);
  assert.equal(
    await card.evaluate(element => getComputedStyle(element).borderTopColor),
    'rgb(255, 204, 0)',
  );

  await phone.tap('Results', 'Bracket');
  await phone.touch(phone.page.getByTestId('bracket-frame'), line([200, 520], [200, 20]));
  await phone.page.waitForTimeout(600);
  const drawing = phone.page.getByTestId('bracket-drawing');
  const row = async () => {
    const [{ y, height }, frame] = [
      await drawing.boundingBox(),
      await drawing.locator('..').boundingBox(),
    ];
    return Math.round((64 * (frame.y - y)) / height);
  };
  const left = await row();
  await phone.context.setOffline(false);
  await phone.text(/Offline copy/).waitFor({ state: 'hidden' });
  await phone.page.waitForTimeout(600);
  assert.equal(await row(), left, 'the view stays when the signal returns');
  await phone.control('Following Team 43').waitFor();

  await phone.context.setOffline(true);
  await phone.tap(/^Show as a list/, 'Semi-finals');
  await phone.sees(/Offline copy/, 'Winner of Quarter-final 4');
});

test('the whole bracket shows in a wide browser and, on a phone, leads to a match and to its PDF', async t => {
  const { phoneOf, f } = await openScene(t);
  const cup = await drawnCup(
    f,
    Array.from({ length: 32 }, (_, index) => `Team ${index + 1}`),
  );
  const wide = await phoneOf(null, { width: 1280, height: 800, isMobile: false });
  await wide.go(`/competitions/${cup.id}`);
  await wide.control(/^Round of 32, match 1,/).waitFor();
  await wide.page.mouse.move(640, 400);
  await wide.page.mouse.wheel(0, 500);
  const final = await wide.control(/^Final, /).boundingBox();
  assert.ok(final.x > 1000 && final.x + final.width < 1280);

  const phone = await phoneOf(null);
  await phone.go(`/competitions/${cup.id}`);
  await phone.tap('Show the whole bracket');
  const map = phone.control('Tap a match to go to it');
  await map.tap({ position: { x: 30, y: (await map.boundingBox()).height - 40 } });
  await phone.control(/^Round of 32, match 16,/).waitFor();

  await phone.tap('Share', 'PDF for the notice board');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Save PDF');
  assert.match((await readPdf(await readFile(await (await download).path()))).text, /Team 32/);
});
