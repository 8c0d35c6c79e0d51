import { buildApp } from '../app.js';
import { openDatabase } from '../db/open.js';
import { Driver } from '../demo/driver.js';
import { inProcess } from '../demo/inProcess.js';
import { readSettings } from '../settings.js';
import { asReleased, releasedDatabase, standInDatabase } from './database.js';
import { addFailureSwitch } from './failures.js';
import { FIXED_TIME } from './fixedTime.js';

/**
 * The real server with a fixed clock, kept mail and the failure switch, on an empty database or on
 * that of a `release`, which `beforeUpgrade(db)` may add to. `env` holds any settings. With a `port`
 * it also listens on loopback, and with `realMail` it sends its mail.
 */
export async function startStandIn({ port, env, realMail, release, beforeUpgrade } = {}) {
  let time = new Date(FIXED_TIME);
  const [sent, taken] = [[], new Set()];
  const database = await (release ? releasedDatabase(release) : standInDatabase());
  if (beforeUpgrade) await asReleased(release, database, beforeUpgrade);
  const settings = readSettings({ PORT: port && String(port), RATE_LIMIT: '1000000', ...env });
  const app = await buildApp({
    settings,
    db: await openDatabase(database),
    clock: () => time,
    sendMail: realMail ? undefined : async mail => sent.push(mail),
  });

  const controls = {
    ...addFailureSwitch(app),
    setClock(instant) {
      time = new Date(instant);
    },
    /** Loses a draft, as restoring an earlier backup would. */
    async forgetDraft(matchId) {
      await app.services.db.deleteFrom('reports').where('matchId', '=', matchId).execute();
    },
    /** The notifications' mails that have gone out since the last time that this was asked. */
    async newNoticeMails() {
      await app.services.noticeMailer.deliver();
      const fresh = sent.filter(mail => mail.headers && !taken.has(mail));
      for (const mail of fresh) taken.add(mail);
      return fresh;
    },
    /** The links mailed to an address, oldest first. */
    async linksTo(address) {
      await app.services.linkMailer.deliver();
      return sent
        .filter(mail => mail.to.address === address && !mail.headers)
        .map(mail => mail.text.match(/http\S+/)[0]);
    },
  };
  if (port) await app.listen({ host: '127.0.0.1', port });

  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await database.drop();
  }
  return { app, url: settings.publicUrl, transport: inProcess(app), controls, close };
}

/** A Driver on a new stand-in, with its controls, `app`, `db` and `url`. It ends with the test `t`. */
export async function openFederation(t, options) {
  const { app, url, transport, controls, close } = await startStandIn(options);
  t.after(close);
  return Object.assign(await new Driver(transport).found(), controls, {
    app,
    url,
    db: app.services.db,
  });
}
