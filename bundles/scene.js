import { openLeague } from '../server/testing/checks.js';
import { FIXED_TIME } from '../server/testing/fixedTime.js';
import { freePort } from '../server/testing/freePort.js';
import { Phone } from './device/phone.js';

process.env.TZ = 'Europe/Madrid';

/** The stand-in with its fixed records, and `phoneOf(user)`: a new phone, started by a mailed link or a guest's. */
export async function openScene(t, device, env) {
  const f = await openLeague(t, { port: await freePort(), env });

  /** Where "Open the app" leads, on the page of the latest link mailed to an address. */
  async function appLinkTo(email) {
    const page = await fetch((await f.linksTo(email)).at(-1));
    return (await page.text()).match(/href="(?!http)([^"]+:\/\/[^"]+)"/)[1];
  }

  async function phoneOf(user, more) {
    const phone = Phone.open(t, { url: f.url, time: FIXED_TIME, ...device, ...more });
    if (user) await f.guest.post('/auth/link', { email: user.email });
    phone.launch(user ? await appLinkTo(user.email) : null);
    await phone.sees(user ? new RegExp(user.fullName.split(' ')[0]) : /./);
    await phone.settle();
    return phone;
  }
  return { f, phoneOf, appLinkTo };
}
