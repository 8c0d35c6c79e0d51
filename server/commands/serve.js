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
  },
};
