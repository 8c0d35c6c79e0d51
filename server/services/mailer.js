import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUTS = { connectionTimeout: 10000, greetingTimeout: 10000, socketTimeout: 20000 };

/** Gives `sendMail({to, subject, text})`: by SMTP, or without SMTP_URL to the outbox folder. */
export function createMailer({ smtpUrl, mailFrom: from, dataDir }) {
  if (smtpUrl) {
    const smtp = nodemailer.createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }, { from });
    return mail => smtp.sendMail(mail);
  }
  const composer = nodemailer.createTransport({ streamTransport: true, buffer: true }, { from });
  return async mail => {
    const file = path.join(dataDir, 'outbox', `${Date.now()}-${randomUUID()}`);
    await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    await fs.writeFile(file, (await composer.sendMail(mail)).message, { mode: 0o600 });
    await fs.rename(file, `${file}.eml`);
  };
}
