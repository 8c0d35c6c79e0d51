import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused } from '../../../testing/checks.js';

test('the week marks what is booked twice, across competitions, and who is missing', async t => {
  const f = await openLeague(t);
  const other = await f.competition();
  const pair = [
    await f.team(other, 'Aldapa B', { players: [f.player] }),
    await f.team(other, 'Guests'),
  ];
  const second = await f.schedule(other, ...pair, {
    scheduledAt: '2027-03-10T17:00:00Z',
    venue: 'fronton aldapa',
  });
  const marks = async () =>
    (await f.staff.get('/staff/calendar?from=2027-03-10')).matches.map(match =>
      column(match.marks, 'kind').join(' '),
    );
  assert.deepEqual(await marks(), ['court team official', 'court team official']);
  await f.staff.patch(`/staff/matches/${second.id}`, { scheduledAt: '2027-03-10T17:30:00Z' });
  assert.deepEqual(await marks(), ['', '']);

  await f.referee.put('/me/availability/2027-03-10', { available: false });
  await f.staff.put(`/staff/matches/${second.id}/officials`, {
    referees: [{ refereeId: f.referee.id, role: 'assistant' }],
  });
  assert.deepEqual(await marks(), ['unavailable', 'unavailable noReferee']);
});

test('To do lists a postponed match until it has a date', async t => {
  const f = await openLeague(t);
  async function waitingAfter(changes) {
    await f.staff.patch(`/staff/matches/${f.match.id}`, changes);
    return column(await f.staff.list('/staff/matches?needs=date'), 'id');
  }
  assert.deepEqual(await waitingAfter({ postponed: true }), [f.match.id]);
  assert.deepEqual(await waitingAfter({ scheduledAt: f.inDays(9) }), []);
});

test('officials named from an old page do not replace those named since', async t => {
  const f = await openLeague(t);
  await refused(
    f.staff.put(`/staff/matches/${f.match.id}/officials`, { referees: [], was: [] }),
    409,
    /changed meanwhile/,
  );
});

test('To do lists what delegates booked twice by agreeing a date', async t => {
  const f = await openLeague(t);
  const proposedAt = f.inDays(25);
  await f.schedule(f.league, f.third, await f.team(f.league, 'Guests'), {
    scheduledAt: proposedAt,
  });
  const clashes = async () =>
    (await f.staff.list('/staff/matches?needs=clash')).map(match =>
      column(match.marks, 'kind').join(' '),
    );
  assert.deepEqual(await clashes(), []);
  const { id } = await f.homeDelegate.post(`/matches/${f.match.id}/date-changes`, { proposedAt });
  await f.awayDelegate.post(`/date-changes/${id}/accept`);
  assert.deepEqual(await clashes(), ['court official', 'court official']);
});

test('the week comes in pages, whose marks know the matches on other pages and days', async t => {
  const f = await openLeague(t);
  const at = (scheduledAt, venue) => f.schedule(f.league, f.home, f.third, { scheduledAt, venue });
  const later = [
    await at('2027-03-16T23:30:00+01:00', 'Court 2'),
    await at('2027-03-16T10:00:00+01:00', 'Court 10'),
    await at('2027-03-16T10:30:00+01:00', ''),
  ];
  await at('2027-03-17T00:15:00+01:00', 'Court 2');
  const read = cursor => f.staff.get(`/staff/calendar?from=2027-03-10&limit=3&cursor=${cursor}`);
  const first = await read(0);
  const last = await read(first.next);
  const matches = [...first.matches, ...last.matches];
  assert.deepEqual([column(matches, 'id'), last.next], [column([f.match, ...later], 'id'), null]);
  assert.deepEqual(
    matches.map(match => column(match.marks, 'kind').join(' ')),
    ['', 'court team team official', 'team team official', 'team team official'],
  );
});
