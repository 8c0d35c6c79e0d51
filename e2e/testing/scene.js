import assert from 'node:assert/strict';
import { openLeague } from '../../server/testing/checks.js';
import { FIXED_TIME, shiftDate } from '../../server/testing/fixedTime.js';
import { freePort } from '../../server/testing/freePort.js';
import { launchBrowser } from './browser.js';
import { Phone } from './phone.js';

/** Gives a function that opens phones on `url`. The test `t` fails if any of their pages throws. */
export async function phoneShop(t, url, browserOptions) {
  const browser = await launchBrowser(browserOptions);
  const phones = [];
  t.after(() => browser.close());
  t.after(() =>
    assert.deepEqual(
      phones.flatMap(phone => phone.errors),
      [],
    ),
  );
  return async options => phones[phones.push(await Phone.open(browser, url, options)) - 1];
}

export async function followLink(phone, link) {
  await phone.page.goto(link);
  await phone.tap('Continue in this browser');
}

/** The stand-in with its fixed records, and `phoneOf(user)`: a new phone, signed in by mailed link or a guest's. */
export async function openScene(t, env) {
  const f = await openLeague(t, { port: await freePort(), env });
  const openPhone = await phoneShop(t, f.url);

  async function phoneOf(user, options, greeting = user ? /^Hello/ : 'Welcome') {
    const phone = await openPhone(options);
    await phone.context.addInitScript(shiftDate, FIXED_TIME);
    if (user) {
      await f.guest.post('/auth/link', { email: user.email });
      await followLink(phone, (await f.linksTo(user.email)).at(-1));
    } else {
      await phone.go();
    }
    await phone.sees(greeting);
    return phone;
  }
  const officeOf = user => phoneOf(user, { width: 1280, height: 800, isMobile: false }, 'To do');
  return { f, phoneOf, officeOf };
}

export async function typeSets(phone, names, sets) {
  await phone.tap('Full report');
  for (const [index, scores] of sets.entries()) {
    // Any sooner, it would be the second half of a double tap.
    if (index) await phone.page.waitForTimeout(500);
    await phone.tap('Add set');
    for (const [side, name] of names.entries())
      await phone.field(`Set ${index + 1}, ${name}`).fill(String(scores[side]));
  }
}

export async function signReport(phone) {
  await phone.tap('Sign', 'Add my signature');
  await phone.signAndConfirm();
  await phone.sees('Signed and recorded');
}
