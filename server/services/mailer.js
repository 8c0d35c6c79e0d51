import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUTS = { connectionTimeout: 10000, greetingTimeout: 10000, socketTimeout: 20000 };

/**
 * The enhanced status codes (RFC 3463, RFC 7505) that blame the recipient's address: no such mailbox,
 * no such domain, bad syntax, moved away, a domain that takes no mail, and a disabled mailbox.
 */
const BAD_RECIPIENT = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];

/**
 * Whether the mail server says that this recipient can never be reached. The three-digit code cannot
 * tell: servers put off refusing our sender, password or relaying until RCPT or DATA, and use the
 * same 550 and 553 for it. All that is not known to be the recipient's fault may yet be mended.
 */
export const isRefusedForGood = ({ response = '', command }) =>
  ['RCPT TO', 'DATA'].includes(command) &&
  BAD_RECIPIENT.includes(response.match(/^5\d\d[ -]#?(5\.\d+\.\d+)/)?.[1]);

/** A mail in plain UTF-8, so that its link can be copied from the file. Nodemailer would encode and fold it. */
const readableMail = ({ to, subject, text, headers = {} }) =>
  // not-a-message
  [
    `To: ${to.address}`,
    `Subject: ${subject}`,
    `Date: ${new Date().toUTCString()}`,
    ...Object.entries(headers).map(([name, { value }]) => `${name}: ${value}`),
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: 8bit',
    '',
    `${text}\n`,
  ].join('\n');

/** Gives `sendMail({to, subject, text, headers})`: by SMTP, or without SMTP_URL to the outbox folder. */
export function createMailer({ smtpUrl, mailFrom: from, dataDir }) {
  if (smtpUrl) {
    const smtp = nodemailer.createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }, { from });
    return mail => smtp.sendMail(mail);
  }
  return async mail => {
    const file = path.join(dataDir, 'outbox', `${Date.now()}-${randomUUID()}`);
    await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await fs.writeFile(file, readableMail(mail), { mode: 0o600 });
    await fs.rename(file, `${file}.eml`);
  };
}
