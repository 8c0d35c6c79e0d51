import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused, titlesFor } from '../testing/checks.js';

const KEY = { 'idempotency-key': 'one' };

test('a POST repeated with its key, at once or later, gets the first answer and does nothing again', async t => {
  const f = await openLeague(t);
  const { id } = await f.awayDelegate.post(`/matches/${f.match.id}/date-changes`, {
    proposedAt: f.inDays(3),
  });
  const logged = (await f.staff.list('/staff/log')).length;
  for (const [caller, url, body] of [
    [f.staff, '/staff/invoices', { userId: f.referee.id, concept: 'Fine', amountCents: 100 }],
    [
      f.staff,
      '/staff/receipts',
      { refereeId: f.referee.id, issuer: 'federation', amountCents: 100 },
    ],
    [f.homeDelegate, `/date-changes/${id}/comments`, { comment: 'Noon?' }],
  ]) {
    const send = () => caller.send('POST', url, body, { 'idempotency-key': url });
    const [first, ...others] = [...(await Promise.all([send(), send(), send()])), await send()];
    assert.ok(first.status < 300, url);
    for (const other of others)
      assert.deepEqual([other.status, other.body], [first.status, first.body]);
  }
  const [{ comments }] = await f.homeDelegate.list(`/matches/${f.match.id}/date-changes`);
  assert.deepEqual(column(comments, 'text'), ['Noon?']);
  assert.equal((await f.referee.list('/me/invoices')).length, 1);
  assert.equal((await f.referee.list('/me/receipts')).length, 1);
  assert.equal((await titlesFor(f.referee)).filter(title => title === 'New invoice').length, 1);
  assert.equal((await f.staff.list('/staff/log')).length, logged + 2);
});

test("a key is its caller's own, fits one request, is not used up by a refusal, and lasts a day", async t => {
  const f = await openLeague(t);
  const apply = user => user.post('/licenses', { type: 'athlete', category: 'Senior' }, KEY);
  await apply(f.player);
  assert.equal((await apply(f.referee)).userId, f.referee.id);

  const issue = (changes, key = KEY) =>
    f.staff.post(
      '/staff/invoices',
      { userId: f.player.id, concept: 'Fine', amountCents: 100, ...changes },
      key,
    );
  await refused(issue({ userId: 'nobody' }), 404);
  const { id } = await issue();
  await refused(issue({ amountCents: 200 }), 422, /another request/);
  await refused(issue({}, { 'idempotency-key': 'k'.repeat(256) }), 422, /255 characters/);
  f.setClock(f.inDays(0.99));
  assert.equal((await issue()).id, id);
  f.setClock(f.inDays(1.01));
  assert.notEqual((await issue()).id, id);
});
