import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../testing/freePort.js';
import { openFederation } from '../testing/standIn.js';

const NAME = 'Peña <script>"Pelota"</script>';

async function listenForMail(t, port, options) {
  const received = [];
  const onData = (stream, _, done) =>
    simpleParser(stream).then(mail => received.push(mail) && done(), done);
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData,
    ...options,
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return received;
}

test('a sign-up made while the mail server is down gets its link once it is back, as plain text', async t => {
  const port = await freePort();
  const f = await openFederation(t, {
    realMail: true,
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, FEDERATION_NAME: NAME },
  });
  await f.guest.post('/users', {
    email: 'new@example.org',
    fullName: 'Nahia Ugalde',
    birthDate: '2004-09-02',
    clubId: f.club.id,
    role: 'player',
  });
  await f.app.services.linkMailer.deliver();

  const received = await listenForMail(t, port);
  f.setClock(f.inDays(0.5));
  await f.app.services.linkMailer.deliver();
  assert.deepEqual(
    received.map(mail => [mail.to.text, mail.subject, mail.html]),
    [['new@example.org', `Sign in to ${NAME}`, false]],
  );

  const [, token] = received[0].text.match(/token=([\w-]+)/);
  assert.doesNotMatch(await f.guest.get(`/auth/open?token=${token}`), /<script>/);
  assert.equal((await f.guest.post('/auth/verify', { token })).user.fullName, 'Nahia Ugalde');
});

/** A federation whose mail server asks `onRecipient(address, answer)` about each mail. */
async function openWithMail(t, onRecipient) {
  const port = await freePort();
  const received = await listenForMail(t, port, {
    onRcptTo: ({ address }, _, answer) => onRecipient(address, answer),
  });
  const f = await openFederation(t, {
    realMail: true,
    env: { SMTP_URL: `smtp://127.0.0.1:${port}` },
  });
  const signUp = (email, fullName = 'Nahia Ugalde') =>
    f.guest.post('/users', { email, fullName, birthDate: '2004-09-02', role: 'referee' });
  return { f, received, signUp, deliver: f.app.services.linkMailer.deliver };
}

test("a member's link overtakes sign-ups on which the mail server hangs, and those that wait behind them", async t => {
  const [order, hanging] = [[], []];
  const { f, signUp, deliver } = await openWithMail(t, (address, answer) => {
    order.push(address);
    hanging.push(answer);
    if (order.includes(f.referee.email)) hanging.splice(0).forEach(release => release());
  });
  for (let count = 0; count < 20; count++) await signUp(`hang${count}@example.org`);
  await f.guest.post('/auth/link', { email: f.referee.email });
  await deliver();
  assert.equal(order.length, 21);
  assert.ok(order.indexOf(f.referee.email) < 16, String(order));
});

test('a mail that is refused for good is not tried again, and one that is put off is', async t => {
  const tried = [];
  const { f, signUp, deliver } = await openWithMail(t, (address, answer) => {
    tried.push(address);
    answer(Object.assign(new Error('No'), { responseCode: parseInt(address, 10) }));
  });
  await signUp('550@example.org');
  await signUp('451@example.org');
  await deliver();
  f.setClock(f.inDays(0.1));
  await deliver();
  assert.deepEqual(tried.sort(), ['451@example.org', '451@example.org', '550@example.org']);
});

test("the mail for a second person's sign-up says whom it is for, and whose account it opens", async t => {
  const { f, received, signUp, deliver } = await openWithMail(t, (_, answer) => answer());
  await signUp(f.referee.email, 'Jon Etxarri');
  await deliver();
  assert.match(
    received[0].text,
    /is for "Jon Etxarri".*"Maite Etxarri", whose account the link opens/,
  );
});

test('the link in an outbox file works as it is copied from there', async t => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pelota-'));
  t.after(() => fs.rmSync(folder, { recursive: true }));
  const f = await openFederation(t, {
    realMail: true,
    env: { DATA_DIR: folder, FEDERATION_NAME: NAME },
  });
  await f.guest.post('/auth/link', { email: f.referee.email });
  await f.app.services.linkMailer.deliver();
  const [file] = fs.readdirSync(`${folder}/outbox`);
  const [, token] = fs
    .readFileSync(`${folder}/outbox/${file}`, 'utf8')
    .match(/^http\S+token=(\S+)$/m);
  assert.equal((await f.guest.post('/auth/verify', { token })).user.id, f.referee.id);
});
