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
    [['new@example.org', `Confirm a sign-up to ${NAME}`, false]],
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

/** An SMTP reply, as smtp-server takes it. */
const smtpError = reply =>
  Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply, 10) });

// The step at which a mail server refuses, what it says, and whether the mail must still arrive.
const REFUSALS = [
  ['onRcptTo', '550 5.1.1 Recipient address rejected: User unknown', false],
  ['onRcptTo', '550 5.1.2 Host unknown', false],
  ['onRcptTo', '501 5.1.3 Bad recipient address syntax', false],
  ['onRcptTo', '556 5.1.10 Domain does not accept mail', false],
  ['onRcptTo', '550 5.2.1 The account is disabled', false],
  ['onData', '550 5.1.1 No such user', false],
  ['onRcptTo', '553 5.7.1 Sender address rejected: not owned by user', true],
  ['onRcptTo', '550 5.1.0 Sender address rejected: User unknown', true],
  ['onRcptTo', '553 5.1.8 Sender address rejected: Domain not found', true],
  ['onRcptTo', '554 5.7.1 Relay access denied', true],
  ['onRcptTo', '530 5.7.0 Authentication required', true],
  ['onRcptTo', '550 relay not permitted', true],
  ['onRcptTo', '550 Client host 5.1.1.9 is blocked', true],
  ['onRcptTo', '552 5.2.2 Mailbox full', true],
  ['onRcptTo', '450 4.1.1 Recipient address rejected: unverified address', true],
  ['onMailFrom', '550 5.1.1 Sender unknown', true],
  ['onData', '554 Message rejected: Email address is not verified', true],
  ['onData', '550 5.4.5 Daily sending quota exceeded', true],
];

test("a refused mail is dropped only for its recipient's fault, and else arrives once that is mended", async t => {
  const port = await freePort();
  const received = [];
  let refusal = {};
  let refusals = 0;
  function answerAt(step, done) {
    if (refusal.step !== step) return done();
    refusals++;
    done(smtpError(refusal.reply));
  }
  await listenForMail(t, port, {
    onMailFrom: (_, __, done) => answerAt('onMailFrom', done),
    onRcptTo: (_, __, done) => answerAt('onRcptTo', done),
    async onData(stream, _, done) {
      const mail = await simpleParser(stream);
      if (!refusal.step) received.push(mail);
      answerAt('onData', done);
    },
  });
  const f = await openFederation(t, {
    realMail: true,
    env: { SMTP_URL: `smtp://127.0.0.1:${port}` },
  });
  const { deliver } = f.app.services.linkMailer;

  for (const [index, [step, reply, arrives]] of REFUSALS.entries()) {
    refusal = { step, reply };
    await f.guest.post('/auth/link', { email: f.referee.email });
    await deliver();
    assert.equal(refusals, index + 1, reply);
    refusal = {};
    f.setClock(f.inDays((index + 1) / 10));
    await deliver();
    assert.equal(received.length, Number(arrives), reply);
    if (!arrives) continue;
    const [, token] = received.pop().text.match(/token=([\w-]+)/);
    assert.equal((await f.guest.post('/auth/verify', { token })).user.id, f.referee.id);
  }
});

test('the pause between tries grows from one minute to fifteen, and they end after three days', async t => {
  let tries = 0;
  const { f, signUp, deliver } = await openWithMail(t, (_, answer) => {
    tries++;
    answer(smtpError('553 5.7.1 Sender address rejected'));
  });
  await signUp('new@example.org');
  await deliver();
  const triedAt = [];
  for (const minute of [0.9, 1, 2, 20, 24.9, 25, 600, 614.9, 615, 72 * 60 - 20, 72 * 60 + 1]) {
    const before = tries;
    f.setClock(Date.parse(f.startedAt) + minute * 60000);
    await deliver();
    if (tries > before) triedAt.push(minute);
  }
  assert.deepEqual(triedAt, [1, 2, 20, 25, 600, 615, 72 * 60 - 20]);
});

test("the mail for a second person's sign-up says whom it is for", async t => {
  const { f, received, signUp, deliver } = await openWithMail(t, (_, answer) => answer());
  await signUp(f.referee.email, 'Jon Etxarri');
  await deliver();
  assert.match(received[0].text, /is for "Jon Etxarri"/);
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

test("a notification's mail reaches the mail server with its one-click unsubscribe", async t => {
  const { f, received } = await openWithMail(t, (_, answer) => answer());
  const { id } = await f.member('Ane Lasa', ['player'], { email: 'ane@example.org' });
  await f.staff.post('/staff/invoices', {
    userId: id,
    concept: 'Fee\r\nBcc: x@example.org',
    amountCents: 100,
  });
  f.setClock(f.inDays(0.1));
  await f.app.services.noticeMailer.deliver();
  const [{ headers, to, bcc }] = received.filter(mail => mail.subject.startsWith('New invoice'));
  const { unsubscribe, 'unsubscribe-post': post } = headers.get('list');
  assert.deepEqual(
    [to.text, bcc, post.name],
    ['ane@example.org', undefined, 'List-Unsubscribe=One-Click'],
  );
  assert.equal((await f.guest.send('POST', unsubscribe.url.replace(f.url, ''))).status, 200);
});
