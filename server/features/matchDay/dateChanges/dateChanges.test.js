import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused, titlesFor } from '../../../testing/checks.js';

async function openThread(t) {
  const f = await openLeague(t);
  const url = `/matches/${f.match.id}/date-changes`;
  return {
    f,
    propose: (days = 3, delegate = f.homeDelegate) =>
      delegate.post(url, { proposedAt: f.inDays(days), comment: 'The court is taken' }),
    statuses: async () => column(await f.awayDelegate.list(url), 'status'),
    change: changes => f.staff.patch(`/staff/matches/${f.match.id}`, changes),
  };
}

test('two requests sent at the same instant leave one open', async t => {
  const { f, propose, statuses } = await openThread(t);
  const outcomes = await Promise.allSettled([propose(3), propose(4, f.awayDelegate)]);
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.status ?? []),
    [409],
  );
  assert.deepEqual(await statuses(), ['open']);
});

test('acceptance moves the match, tells everyone, and asks the survey and the call-up again', async t => {
  const { f, propose } = await openThread(t);
  const url = `/matches/${f.match.id}`;
  await f.homeDelegate.put(`${url}/lineups/${f.home.id}`, {
    entries: [{ userId: f.player.id, slot: 'starter' }],
  });
  await f.player.put(`${url}/survey`, { available: false, reason: 'Working' });
  const { id } = await propose();
  assert.ok(column((await f.awayDelegate.get('/me/home')).tasks, 'kind').includes('date_change'));

  const accepted = await f.awayDelegate.post(`/date-changes/${id}/accept`, { comment: 'Fine' });
  assert.deepEqual(column(accepted.comments, 'text'), ['The court is taken', 'Fine']);
  const [match] = await f.player.list('/me/matches');
  assert.deepEqual(
    [(await f.guest.get(url)).scheduledAt, match.survey, match.callUp.status],
    [f.inDays(3), null, 'called'],
  );
  for (const told of [f.player, f.homeDelegate, f.awayDelegate, f.referee])
    assert.ok((await titlesFor(told)).includes('New match date'));
});

test('only the other side answers, and only the requester withdraws', async t => {
  const { f, propose, statuses } = await openThread(t);
  await refused(propose(-1), 422, /future/);
  const { id } = await propose();
  for (const [delegate, verb] of [
    [f.homeDelegate, 'accept'],
    [f.homeDelegate, 'reject'],
    [f.awayDelegate, 'withdraw'],
    [await f.account(['delegate']), 'comments'],
  ]) {
    await refused(
      delegate.post(`/date-changes/${id}/${verb}`, { comment: 'Hello' }),
      403,
      /no access/,
    );
  }
  await refused(
    f.awayDelegate.post(`/date-changes/${id}/comments`, { comment: 'x'.repeat(501) }),
    422,
    /500/,
  );
  await f.homeDelegate.post(`/date-changes/${id}/withdraw`);
  await refused(f.awayDelegate.post(`/date-changes/${id}/accept`), 409, /withdrawn/);
  await f.awayDelegate.post(`/date-changes/${(await propose()).id}/reject`);
  assert.deepEqual(await statuses(), ['rejected', 'withdrawn']);
});

test('a request lapses when its time passes, staff move the match, or the match begins', async t => {
  const { f, propose, statuses, change } = await openThread(t);
  await propose(0.1);
  f.setClock(f.inDays(0.1));
  await propose(5);
  await change({ scheduledAt: f.inDays(1) });
  await propose(5);
  f.setClock(f.inDays(1));
  await refused(propose(5), 409, /has started/);
  await change({ postponed: true });
  assert.deepEqual(await statuses(), ['withdrawn', 'withdrawn', 'withdrawn']);
});

test('a match stopped and postponed keeps its draft, takes a new date, and is surveyed again', async t => {
  const { f, propose, change } = await openThread(t);
  await f.save(f.match, [[7, 3]]);
  assert.equal((await change({ postponed: true })).status, 'postponed');
  f.setClock(f.inDays(5));
  assert.equal((await f.player.list('/me/matches')).length, 1);
  await f.awayDelegate.post(`/date-changes/${(await propose(9)).id}/accept`);
  await f.player.put(`/matches/${f.match.id}/survey`, { available: true });
  assert.equal((await f.referee.get(`/reports/${f.match.id}`)).sets[0].home, 7);
});
