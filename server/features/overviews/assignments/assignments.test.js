import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOME_WIN, column, openLeague } from '../../../testing/checks.js';

test("an assignment names its report's starters at each step, and the public match does not", async t => {
  const f = await openLeague(t);
  async function homeNames(query = '') {
    const { starters } = (await f.referee.list(`/me/assignments${query}`)).find(
      ({ id }) => id === f.match.id,
    );
    return column(
      starters.filter(each => each.teamId === f.home.id),
      'fullName',
    );
  }
  assert.deepEqual(await homeNames(), ['Iñaki Peña', 'Unai Sarasola']);
  assert.doesNotMatch(JSON.stringify(await f.guest.get(`/matches/${f.match.id}`)), /Sarasola/);

  const { starters } = await f.save(f.match, [], { ballsUsed: 2 });
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: [{ userId: f.player.id, slot: 'starter' }],
  });
  assert.deepEqual(await homeNames(), ['Iñaki Peña']);

  const standIn = { teamId: f.home.id, userId: (await f.member('Peio Arana')).id };
  await f.save(f.match, [], {
    starters: [standIn, ...starters.filter(each => each.teamId === f.away.id)],
  });
  assert.deepEqual(await homeNames(), ['Peio Arana']);
  await f.sign(f.match, HOME_WIN);
  assert.deepEqual(await homeNames('?signed=true'), ['Peio Arana']);
});

test('notices and receipts name the competition of their match', async t => {
  const f = await openLeague(t);
  await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'award',
    matchId: f.match.id,
    winner: 'home',
    reason: 'No show',
  });
  const bodies = column(await f.referee.list('/me/notifications'), 'body');
  const naming = bodies.filter(body => body.includes('Aldapa v Ribalta'));
  assert.equal(naming.length, 3);
  for (const body of naming) assert.match(body, /^Aldapa v Ribalta · First Division/);

  const receipt = await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    matchId: f.match.id,
    issuer: 'federation',
    amountCents: 3500,
  });
  assert.deepEqual(
    [receipt.matchName, receipt.matchAt],
    ['Aldapa v Ribalta · First Division', f.match.scheduledAt],
  );
});
