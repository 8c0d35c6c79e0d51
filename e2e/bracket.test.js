import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AWAY_WIN, competitionOf } from '../server/testing/checks.js';
import { until } from '../server/testing/served.js';
import { line } from './testing/phone.js';
import { openScene, signReport, typeSets } from './testing/scene.js';

async function drawnCup(f, names) {
  const cup = await competitionOf(f, 'cup', names);
  const { rounds } = await f.draw(cup, { seeds: names.map(name => cup.teams[name].id) });
  return { ...cup, rounds };
}

test('a signed semi-final puts its winner in the final, and fingers pan and pinch the bracket', async t => {
  const { phoneOf, f } = await openScene(t);
  const cup = await drawnCup(f, ['North', 'East', 'South', 'West']);
  const semi = { id: cup.rounds[0].ties[0].matchId };
  await f.appoint(semi);
  const phone = await phoneOf(f.referee);
  await phone.go(`/reports/${semi.id}`);
  await typeSets(phone, ['North', 'West'], AWAY_WIN);
  await signReport(phone);
  await phone.tap('Bracket');

  const frame = phone.page.getByTestId('bracket-frame');
  const final = phone.control(/^Final, West v Winner of Semi-final 2/).locator('..');
  const start = await final.boundingBox();
  assert.ok(start.x + start.width > 390);

  await phone.touch(frame, line([380, 300], [5, 300]));
  await until(async () => Math.round((await final.boundingBox()).x + start.width) === 390 - 16);
  await phone.touch(frame, line([60, 300], [170, 300]), line([330, 300], [220, 300]));
  await until(async () => (await final.boundingBox()).width < 0.8 * start.width);
  await phone.touch(frame, line([170, 300], [60, 300]), line([220, 300], [330, 300]));
  await until(async () => (await final.boundingBox()).width > 1.2 * start.width);

  await phone.tap('Fit the whole bracket', /^Semi-final 1, North v West: won by West/);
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
  await phone.field('Search').fill('team 43');
  await phone.tap('Team 43');
  const card = phone.control(/Team 43 v Team 86/).locator('..');
  await until(async () => Math.abs((await card.boundingBox()).y - 480) < 260);
  assert.equal(
    await card.evaluate(element => getComputedStyle(element).borderTopColor),
    'rgb(255, 204, 0)',
  );

  await phone.tap(/^Show as a list/, 'Semi-finals');
  await phone.sees(/Offline copy/, 'Winner of Quarter-final 4');
});
