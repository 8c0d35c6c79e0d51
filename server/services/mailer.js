import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUTS = { connectionTimeout: 10000, greetingTimeout: 10000, socketTimeout: 20000 };

/** A 5xx for the recipient or the message. One for our password or sender is mended in the settings. */
export const isRefusedForGood = ({ responseCode, command }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

/** A mail in plain UTF-8, so that its link can be copied from the file. Nodemailer would encode and fold it. */
const readableMail = ({ to, subject, text }) =>
  // not-a-message
  [
    `To: ${to.address}`,
    `Subject: ${subject}`,
    `Date: ${new Date().toUTCString()}`,
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: 8bit',
    '',
    `${text}\n`,
  ].join('\n');

/** Gives `sendMail({to, subject, text})`: by SMTP, or without SMTP_URL to the outbox folder. */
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
