import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Driver, SIGNATURE } from '../../../demo/driver.js';
import { breakable } from '../../../services/breakable.js';
import { HOME_WIN, column, openLeague, readPdf, refused } from '../../../testing/checks.js';
import { releasedRows } from '../../../testing/database.js';
import { startStandIn } from '../../../testing/standIn.js';

test('a signed report and a signed receipt stay the same, whatever changes around them', async t => {
  const f = await openLeague(t);
  await f.sign(f.match, HOME_WIN);
  const receipt = await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    matchId: f.match.id,
    issuer: 'federation',
    amountCents: 3500,
  });
  await f.referee.post(`/receipts/${receipt.id}/sign`, { signatureImage: SIGNATURE });
  const read = () =>
    Promise.all(
      [`/reports/${f.match.id}/pdf`, `/receipts/${receipt.id}`].map(url => f.staff.get(url)),
    );
  const before = await read();

  f.setClock(f.inDays(3));
  await f.appoint(f.match, { referees: [await f.account(['referee'])] });
  await f.license(f.player);
  for (const [url, changes] of [
    [`matches/${f.match.id}`, { scheduledAt: f.inDays(2), venue: 'Elsewhere', round: '9' }],
    [`teams/${f.home.id}`, { name: 'Renamed' }],
    [`users/${f.player.id}`, { fullName: 'Renamed' }],
    [`users/${f.referee.id}`, { fullName: 'Renamed Too' }],
    [`competitions/${f.league.id}`, { name: 'Renamed', category: 'Veteran', season: 2030 }],
  ])
    await f.staff.patch(`/staff/${url}`, changes);
  Object.assign(f.app.services.settings, { federationName: 'Renamed', timeZone: 'Asia/Tokyo' });
  assert.deepEqual(await read(), before);
});

test('the PDF has the licenses, the times, the timeouts by side and what a retirement counts for', async t => {
  const f = await openLeague(t);
  const [player, referee] = [await f.license(f.player), await f.license(f.referee)];
  await f.sign(f.match, [[6, 14]], {
    ending: 'retired',
    winner: 'home',
    startedAt: '2027-03-10T16:05:00Z',
    endedAt: '2027-03-10T16:40:00Z',
    timeouts: Array(2).fill({ teamId: f.away.id, set: 1 }),
  });
  const { text } = await readPdf(await f.staff.get(`/reports/${f.match.id}/pdf`));
  for (const words of [
    `Iñaki Peña: ${player.number}`,
    `Maite Etxarri: ${referee.number}`,
    'Started: Wed 10 Mar 2027, 17:05 Ended: Wed 10 Mar 2027, 17:40',
    'Timeouts Aldapa: 0 Ribalta: 2',
    'Score Aldapa 6-14 Ribalta',
    'Counts as Aldapa 15-14, 15-0 Ribalta',
  ])
    assert.ok(text.includes(words), `${words} in ${text}`);
});

test("both teams' delegates read the report once it is signed, and never a draft; a player never does", async t => {
  const f = await openLeague(t);
  const url = `/reports/${f.match.id}`;
  await f.save(f.match, HOME_WIN);
  await refused(f.homeDelegate.get(url), 403);
  const { revision } = await f.sign(f.match, HOME_WIN);
  await f.staff.post(`/staff${url}/reopen`, { reason: 'Balls' });
  await f.save(f.match, HOME_WIN, { ballsUsed: 9 });

  for (const delegate of [f.homeDelegate, f.awayDelegate]) {
    assert.equal((await delegate.get(url)).ballsUsed, 0);
    assert.equal((await readPdf(await delegate.get(`${url}/pdf`))).pages, 1);
  }
  for (const other of [f.player, await f.account(['delegate'])])
    await refused(other.get(`${url}/pdf`), 403, /no access/);
  await f.sign(f.match, HOME_WIN);
  await refused(f.homeDelegate.get(`${url}/pdf?revision=${revision}`), 403);
});

test('text with no place to break is printed whole', async t => {
  for (const piece of ['x', '( ', '\u00a0!', 'e\u0301\u2060', '1-0,']) {
    const lines = breakable(piece.repeat(1000)).split('\n');
    assert.ok(
      lines.every(line => line.length <= 60),
      piece,
    );
  }
  const f = await openLeague(t);
  const sets = [
    [15, 3],
    [3, 15],
    [10, 3],
  ].map(([home, away]) => ({ home, away, games: 'Q'.repeat(4000) }));
  await f.sign(f.match, [], { sets });
  const { text } = await readPdf(await f.staff.get(`/reports/${f.match.id}/pdf`));
  assert.equal(text.match(/Q/g).length, 12000);
});

/** The federation of 0.1.0, in which the league's one report was signed with these `changes`. */
async function upgraded(t, changes) {
  const { users, signedReports, receipts } = releasedRows('0.1.0');
  const { matchId, content } = signedReports[0];
  const { transport, close } = await startStandIn({
    release: '0.1.0',
    beforeUpgrade: db =>
      db
        .updateTable('signedReports')
        .set({ content: JSON.stringify({ ...JSON.parse(content), ...changes }) })
        .where('matchId', '=', matchId)
        .execute(),
  });
  t.after(close);
  const staff = await new Driver(transport).as(users.find(user => user.roles === 'staff'));
  return { staff, matchId, receiptId: receipts[0].id };
}

test('an impossible score signed with 0.1.0 still opens and counts, is listed for staff, and is marked as filled in', async t => {
  const sets = [{ home: 40, away: 40, games: '' }];
  const { staff, matchId, receiptId } = await upgraded(t, {
    ending: 'retired',
    winner: 'away',
    sets,
  });
  const { winner, awayTeamId } = await staff.get(`/matches/${matchId}`);
  assert.deepEqual([winner, (await staff.get(`/teams/${awayTeamId}`)).pointsFor], ['away', 56]);
  assert.deepEqual(column(await staff.list('/staff/matches?needs=score'), 'id'), [matchId]);
  assert.match(
    (await readPdf(await staff.get(`/reports/${matchId}/pdf`))).text,
    /filled in after signing/,
  );
  assert.ok((await staff.get(`/receipts/${receiptId}`)).filledInAt);
});

test('a walkover signed with 0.1.0 no longer credits those who did not come', async t => {
  const { staff, matchId } = await upgraded(t, { ending: 'walkover', winner: 'home', sets: [] });
  const { players, homeTeamId } = await staff.get(`/matches/${matchId}`);
  assert.deepEqual(column(players, 'teamId'), [homeTeamId, homeTeamId]);
});
