import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from '../testing/freePort.js';
import { openFederation } from '../testing/standIn.js';

const NAME = 'Peña <script>"Pelota"</script>';

async function listenForMail(t, port) {
  const received = [];
  const onData = (stream, _, done) =>
    simpleParser(stream).then(mail => received.push(mail) && done(), done);
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData,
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
