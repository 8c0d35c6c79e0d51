import { buildApp } from '../app.js';
import { openDatabase } from '../db/open.js';
import { listen } from '../http/listen.js';
import { readSettings } from '../settings.js';

export default {
  usage: 'serve',
  description: 'migrate the database and serve a real federation',
  async run() {
    const settings = readSettings(process.env);
    await listen(await buildApp({ settings, db: await openDatabase(settings) }), settings);
    console.log(`${settings.federationName} is served at ${settings.publicUrl}`);
    console.log('Its back office is at /office/, for accounts made with the staff-add command.');
    if (!settings.smtpUrl)
      console.log(`With no SMTP_URL, mail is written to ${settings.dataDir}/outbox`);
  },
};
