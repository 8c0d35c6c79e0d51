import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, refused, titlesFor } from '../../../testing/checks.js';
import { openFederation } from '../../../testing/standIn.js';

const latestToken = async (f, email) =>
  new URL((await f.linksTo(email)).at(-1)).searchParams.get('token');

async function askLink(f, email = f.referee.email) {
  await f.guest.post('/auth/link', { email });
  return latestToken(f, email.trim().toLowerCase());
}

const application = (f, more) => ({
  email: 'new@example.org',
  fullName: 'Nahia Ugalde',
  birthDate: '2004-09-02',
  clubId: f.club.id,
  role: 'player',
  ...more,
});

test('a mail scanner opens the link twice, and the member can still sign in with it, once', async t => {
  const f = await openFederation(t);
  const token = await askLink(f, '  Referee@Example.ORG ');
  for (const visit of [1, 2])
    assert.match(
      await f.guest.get(`/auth/open?token=${token}`),
      /pelota:\/\/sign-in[^]*\/app\/sign-in/,
      `visit ${visit}`,
    );
  assert.equal((await f.guest.post('/auth/verify', { token })).user.id, f.referee.id);
  await refused(f.guest.post('/auth/verify', { token }), 401, /used or has expired/);
});

test('a link lasts 15 minutes, and a sign-in 90 days from its last use', async t => {
  const f = await openFederation(t);
  const token = await askLink(f);
  f.setClock(f.inDays(16 / 1440));
  await refused(f.guest.post('/auth/verify', { token }), 401);
  for (const day of [89, 178]) {
    f.setClock(f.inDays(day));
    assert.equal((await f.referee.get('/me')).id, f.referee.id);
  }
  f.setClock(f.inDays(269));
  await refused(f.referee.get('/me'), 401);
});

test('signing out ends the token', async t => {
  const f = await openFederation(t);
  await f.referee.post('/auth/sign-out');
  await refused(f.referee.get('/me'), 401);
});

test('known and unknown addresses get the same answers, and five links in 15 minutes', async t => {
  const f = await openFederation(t);
  for (const email of [f.referee.email, 'nobody@example.org']) {
    for (let count = 0; count < 5; count++)
      assert.deepEqual(await f.guest.post('/auth/link', { email }), { ok: true });
    await refused(f.guest.post('/auth/link', { email }), 429);
  }
  assert.deepEqual(await f.linksTo('nobody@example.org'), []);
});

test("a link is built from PUBLIC_URL, never from the request's headers", async t => {
  const f = await openFederation(t, { env: { PUBLIC_URL: 'https://pelota.example.org/' } });
  await f.guest.post(
    '/auth/link',
    { email: f.referee.email },
    { host: 'other.example', 'x-forwarded-host': 'other.example' },
  );
  assert.match(
    (await f.linksTo(f.referee.email))[0],
    /^https:\/\/pelota\.example\.org\/auth\/open\?token=/,
  );
});

test('of 30 links asked for at one instant, five are given', async t => {
  const f = await openFederation(t);
  const replies = await Promise.all(
    Array.from({ length: 30 }, () =>
      f.guest.send('POST', '/auth/link', { email: f.referee.email }),
    ),
  );
  assert.deepEqual(column(replies, 'status').sort(), [
    ...Array(5).fill(200),
    ...Array(25).fill(429),
  ]);
});

test('a sign-up needs a readable name, a deliverable address and, but for a referee, a club', async t => {
  const f = await openFederation(t);
  const signUp = more => f.guest.post('/users', application(f, more));
  for (const email of [
    'ane..goia@example.org',
    'jon.@example.org',
    '.jon@example.org',
    'jon@-example.org',
    'jon@example.o',
    'jon\u200b@example.org',
  ])
    await refused(signUp({ email }), 422, /e-mail address/);
  for (const fullName of ['\u200b\u200b', '\u3164', '\u2800', '...'])
    await refused(signUp({ fullName }), 422, /can be seen/);
  for (const fullName of ['IÃ±aki', 'I\ufffdaki', 'I–aki PŽrez', 'Ane\nGoia'])
    await refused(signUp({ fullName }), 422, /garbled/);
  await refused(signUp({ clubId: null }), 422, /Choose your club/);

  await signUp({ fullName: 'JOÃO Šarić-D’Ors', role: 'referee', clubId: undefined });
  const { user } = await f.guest.post('/auth/verify', {
    token: await latestToken(f, 'new@example.org'),
  });
  assert.deepEqual([user.roles, user.clubId], [['referee'], null]);
});

test('signing up with a known address, or as staff, changes no account', async t => {
  const f = await openFederation(t);
  assert.deepEqual(await f.guest.post('/users', application(f, { email: f.referee.email })), {
    validationStatus: 'pending',
  });
  assert.equal((await f.referee.get('/me')).fullName, f.referee.fullName);
  await refused(
    f.guest.post('/users', application(f, { role: 'staff' })),
    422,
    /Role must be one of/,
  );
  await refused(
    f.guest.post('/users', application(f, { birthDate: '2001-02-29' })),
    422,
    /real day/,
  );
});

test('validation and rejection take effect on the next call, and a rejection can be reversed', async t => {
  const f = await openFederation(t);
  const newcomer = await f.signUp('Nahia Ugalde');
  await f.staff.post(`/staff/users/${newcomer.id}/reject`);
  await refused(newcomer.get('/me/matches'), 403, /no access/);
  await f.staff.post(`/staff/users/${newcomer.id}/validate`);
  assert.deepEqual(await newcomer.list('/me/matches'), []);
  assert.deepEqual((await titlesFor(newcomer)).sort(), [
    'Registration not accepted',
    'Registration validated',
  ]);
});

test("correcting a member's address shuts out whoever has the old one", async t => {
  const f = await openFederation(t);
  const token = await askLink(f);
  await f.staff.patch(`/staff/users/${f.referee.id}`, { email: 'right@example.org' });
  await refused(f.referee.get('/me'), 401);
  await refused(f.guest.post('/auth/verify', { token }), 401);
  assert.equal(
    (await f.guest.post('/auth/verify', { token: await askLink(f, 'right@example.org') })).user.id,
    f.referee.id,
  );
});
