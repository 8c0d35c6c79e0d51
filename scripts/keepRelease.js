// Keeps what this version stores, in releases/VERSION, for the tests of later versions to open.
import fs from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { openScene } from '../e2e/testing/scene.js';
import { SIGNATURE } from '../server/demo/driver.js';
import { openGroupsAndFinals } from '../server/testing/championship.js';
import { AWAY_WIN, HOME_WIN, competitionOf } from '../server/testing/checks.js';
import { scratchFolder } from '../server/testing/served.js';
import { version } from '../server/version.js';

const FOLDER = new URL(`../releases/${version}/`, import.meta.url);
const keep = (name, content) => fs.writeFileSync(new URL(name, FOLDER), content, { flag: 'wx' });

/** Adds a little of everything to the fixed records. Gives the reads that show it, as `[client, url]`. */
async function fill(f) {
  const { staff, player, referee, match } = f;
  const cup = await competitionOf(f, 'cup', 'ABC');
  const semi = { id: (await f.draw(cup, { lot: 1 })).rounds[0].ties[1].matchId };
  await f.appoint(semi);
  await f.sign(semi, HOME_WIN);
  await staff.post(`/staff/reports/${semi.id}/reopen`, { reason: 'Columns swapped' });
  await f.sign(semi, AWAY_WIN);

  const championship = await openGroupsAndFinals(
    null,
    { name: 'Championship', gender: 'women' },
    f,
  );
  await championship.play('AB DE', championship.groups);
  await championship.rule({
    kind: 'withdrawal',
    stageId: championship.groups.id,
    teamId: championship.idOf('C'),
  });

  const towns = await competitionOf(f, 'cup', 'AB', { division: 2, delegatesReport: true });
  await f.draw(towns, {
    lot: 1,
    firstAt: f.inDays(10),
    skipDays: ['2027-03-27'],
    ties: { legs: 2, matches: ['Cadet', 'Senior'] },
  });
  await staff.post('/staff/matches/postpone', { day: '2027-03-20', competitionId: towns.id });
  await f.awayDelegate.post(`/reports/${f.played.id}/dispute`, {
    revision: 1,
    reason: 'It was 10-9',
  });
  await staff.post('/staff/receipt-batches', {
    from: '2027-03-01',
    to: '2027-03-09',
    amountCents: 2500,
  });
  await f.member('Irati Peña', ['player'], { email: player.email });
  await f.homeDelegate.patch('/me', { mailNotices: false });

  await staff.put('/staff/fees/player', { amountCents: 4500 });
  await player.post(`/licenses/${(await f.license(player, 10)).id}/renew`);
  const receipt = await staff.post('/staff/receipts', {
    refereeId: referee.id,
    matchId: semi.id,
    issuer: 'club',
    amountCents: 3500,
  });
  await referee.post(`/receipts/${receipt.id}/sign`, { signatureImage: SIGNATURE });
  await referee.put('/me/availability/2027-04-01', { available: false });
  await staff.post('/staff/news', { title: 'Año nuevo', body: 'Everyone here is made up.' });
  await player.put(`/me/favorites/${f.home.id}`);
  await player.put(`/matches/${match.id}/survey`, { available: true });
  await f.homeDelegate.put(`/matches/${match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: player.id, slot: 'starter', position: 'front' }],
  });
  await f.awayDelegate.post(`/matches/${match.id}/date-changes`, {
    proposedAt: f.inDays(3),
    comment: 'Sunday?',
  });

  return [
    ...[
      `/competitions/${f.league.id}/standings`,
      `/competitions/${cup.id}/bracket`,
      ...['stages', 'standings', 'rulings'].map(part => `/competitions/${championship.id}/${part}`),
      `/competitions/${towns.id}/bracket`,
      '/rankings',
      '/rankings?by=level',
      '/staff/to-do',
      '/news',
      '/staff/users',
      `/staff/reports/${semi.id}/versions`,
    ].map(url => [staff, url]),
    ...['licenses', 'invoices', 'matches', 'favorites', 'notifications', 'people'].map(part => [
      player,
      `/me/${part}`,
    ]),
    ...['/me/receipts', '/me/availability', `/reports/${f.played.id}`].map(url => [referee, url]),
    [f.homeDelegate, '/me'],
    [f.homeDelegate, `/matches/${match.id}/date-changes`],
  ];
}

test(`keep the database and a phone's state of ${version}`, async t => {
  const { f, phoneOf } = await openScene(t);
  const replies = [];
  for (const [{ token, get }, url] of await fill(f))
    replies.push({ url, token, body: await get(url) });

  await f.player.get('/me/calendar');
  const phone = await phoneOf(f.referee);
  await phone.tap('Profile', 'Call-ups', 'Home', 'Start report');
  await phone.sees('Ready offline');
  await phone.context.setOffline(true);
  await phone.tap('+1 Aldapa', '+1 Aldapa', 'Broken ball', '+1 Ribalta');
  await phone.page.waitForTimeout(1000);

  const file = `${scratchFolder(t)}/pelota.sqlite`;
  await sql`vacuum into ${file}`.execute(f.db);
  fs.mkdirSync(FOLDER, { recursive: true });
  keep('pelota.sqlite.gz', gzipSync(fs.readFileSync(file)));
  keep('replies.json', JSON.stringify(replies));
  keep('phone.json', await phone.page.evaluate(() => JSON.stringify(localStorage)));
});
