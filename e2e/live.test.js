import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from '@pelota/rules/match/formats';
import { competitionOf } from '../server/testing/checks.js';
import { openScene, signReport } from './testing/scene.js';

function skipMinutes(minutes) {
  window.Date = new Proxy(Date, {
    get: (Earlier, key) => (key === 'now' ? () => Earlier.now() + minutes * 60000 : Earlier[key]),
  });
}

test("guests' open match, bracket and table follow a referee, through a loss of signal to the signing", async t => {
  const { f, phoneOf } = await openScene(t);
  const format = { ...presetFormat('Frontenis'), setsToWin: 1, decidingSetPoints: 4 };
  const cup = await competitionOf(f, 'cup', ['North', 'South'], { format });
  const { rounds } = await f.draw(cup, { seeds: [cup.teams.North.id] });
  const id = rounds[0].ties[0].matchId;
  await f.appoint({ id });
  const [referee, match, bracket, table] = await Promise.all(
    [f.referee, null, null, null].map(user => phoneOf(user)),
  );
  await Promise.all([
    referee.go(`/reports/${id}`),
    bracket.go(`/competitions/${cup.id}`),
    table.go(`/competitions/${cup.id}?tab=standings`),
  ]);
  // On a side's name, which opens the match and not the team.
  await match.control(/^North v South/).tap({ position: { x: 80, y: 55 } });
  const bothShow = async (score, mark) => {
    await match.field(`Live score: ${score}`).waitFor();
    await match.sees(new RegExp(mark));
    await bracket.control(new RegExp(`North v South: ${score}, ${mark}`)).waitFor();
  };

  await referee.tap('+1 North', '+1 North');
  await bothShow('2-0', 'Live · unofficial');
  await table.control(/^North: .*played 0/).waitFor();
  await match.page.waitForResponse(
    reply => reply.url().includes('/live?') && reply.status() === 304,
  );
  assert.doesNotMatch(await match.page.evaluate(() => JSON.stringify(localStorage)), /updatedAt/);

  await referee.context.setOffline(true);
  await referee.tap('+1 South', '+1 North');
  f.setClock(f.inDays(10 / 1440));
  for (const { page } of [match, bracket]) await page.evaluate(skipMinutes, 10);
  await bothShow('2-0', '1\\d min ago · unofficial');
  await referee.context.setOffline(false);
  await bothShow('3-1', 'Live · unofficial');

  await referee.tap('+1 North');
  await signReport(referee);
  await table.control(/^North: place 1, played 1, won 1/).waitFor();
  await bracket.control(/North v South: won by North, 4-1/).waitFor();
  await match.sees('Winner', 'Run of points');
  assert.equal(await match.text(/unofficial/).count(), 0);

  await match.tap('Back', 'Profile');
  await match.control('Sign in').waitFor();
  await assert.rejects(match.page.waitForRequest(/\/live($|\?)/, { timeout: 2500 }), /Timeout/);
});
