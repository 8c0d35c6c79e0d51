import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused } from '../../../testing/checks.js';

async function openCourt(t) {
  const f = await openLeague(t);
  const other = await f.competition();
  const pair = [await f.team(other, 'Hosts'), await f.team(other, 'Guests')];
  const second = await f.schedule(other, ...pair, { scheduledAt: f.inDays(0.4) });
  const newcomer = await f.account(['referee'], 'Second Referee');
  const matches = [f.match, second].map(match => ({ ...match, refereeId: f.referee.id }));
  const appoint = refereeId => f.staff.put('/staff/matches/main-referee', { refereeId, matches });
  const officials = async () =>
    (await f.staff.get('/staff/calendar?from=2027-03-10')).matches.map(match =>
      column(match.officials, 'fullName').join(', '),
    );
  return { f, second, newcomer, appoint, officials };
}

test("a referee takes a court's day in one step, with one notice, and the other officials stay", async t => {
  const { f, second, newcomer, appoint, officials } = await openCourt(t);
  await f.appoint(second, { referees: [f.referee, newcomer], delegate: f.homeDelegate });
  f.setClock(f.inDays(0.01));
  await appoint(newcomer.id);
  await appoint(newcomer.id);
  assert.deepEqual(await officials(), ['Second Referee', 'Second Referee, Amaia Goikoa']);
  for (const [person, title] of [
    [newcomer, 'New assignment'],
    [f.referee, 'Assignment cancelled'],
  ]) {
    const notices = (await person.list('/me/notifications')).filter(
      each => each.createdAt > f.startedAt,
    );
    assert.deepEqual(column(notices, 'title'), [title]);
    assert.match(notices[0].body, /The same goes for 1 more/);
  }
  assert.match((await newcomer.list('/me/notifications'))[0].body, /17:00 · Frontón Aldapa\n/);
  await refused(appoint(f.player.id), 409);
});

const CHANGES = {
  'has another referee': (f, match) => f.appoint(match, { referees: [] }),
  'has moved': (f, { id }) => f.staff.patch(`/staff/matches/${id}`, { scheduledAt: f.inDays(1) }),
  'is at another venue': (f, { id }) => f.staff.patch(`/staff/matches/${id}`, { venue: 'Ogueta' }),
  'has begun': (f, match) => f.save(match, [[1, 0]]),
};

test('nobody is appointed if one of the matches has changed since it was seen', async t => {
  for (const [what, change] of Object.entries(CHANGES)) {
    const { f, second, newcomer, appoint, officials } = await openCourt(t);
    await refused(appoint(f.player.id), 422, /not a validated referee/);
    await change(f, second);
    await refused(appoint(newcomer.id), 409, /Hosts v Guests/);
    assert.doesNotMatch(String(await officials()), /Second Referee/, what);
  }
});
