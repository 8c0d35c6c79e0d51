import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signMessage } from '../server/features/people/payments/protocol.js';
import { followLink, openScene } from './testing/scene.js';

const PAYMENTS = { PAYMENT_PAGE_URL: 'https://pay.example.org', PAYMENT_SECRET: 'shared secret' };
const EMAIL = 'urrutia@example.org';
const CHILDREN = [
  { name: 'Maddi', concept: 'Spring school', rival: 'Ribalta', answer: ['Yes'] },
  { name: 'Ekain', concept: 'Summer camp', rival: 'Haizpe', answer: ['No'] },
];

/** Notes every text that the page ever draws, under the name of whoever was last greeted. */
function recordTexts() {
  window.drawn = {};
  let name;
  new MutationObserver(() => {
    const text = document.body.textContent;
    name = text.match(/Hello, (\p{Lu}\p{Ll}+)/u)?.[1] ?? name;
    window.drawn[name] = (window.drawn[name] ?? '') + text;
  }).observe(document.body, { childList: true, subtree: true, characterData: true });
}

async function assertKeptApart(phone) {
  const drawn = await phone.page.evaluate(() => window.drawn);
  for (const child of CHILDREN)
    for (const { concept, name } of CHILDREN)
      for (const words of [concept, `${name}'s team`])
        assert.equal(
          drawn[child.name].includes(words),
          name === child.name,
          `"${words}" under ${child.name}`,
        );
}

/** Does what the federation's payment page does. */
async function payAtBank(f, route) {
  const order = Object.fromEntries(new URL(route.request().url()).searchParams);
  const { reference, amountCents, currency, returnUrl } = order;
  await f.guest.post(
    '/payments/confirm',
    signMessage(PAYMENTS.PAYMENT_SECRET, 'confirmation', {
      reference,
      amountCents: Number(amountCents),
      currency,
      result: 'paid',
    }),
  );
  await route.fulfill({ status: 303, headers: { location: returnUrl } });
}

/** A test cannot reach the tray, so the service worker is given the event that a tap would. */
const tapNotification = (phone, data) =>
  phone.context.serviceWorkers()[0].evaluate(given => {
    const tap = {
      notification: { data: given, close() {} },
      waitUntil: work => work.catch(() => {}),
    };
    globalThis.dispatchEvent(Object.assign(new Event('notificationclick'), tap));
  }, data);

async function switchTo(phone, { name }) {
  await phone.tap(/^Switch person/, new RegExp(`^${name}`));
  await phone.sees(`Hello, ${name}`);
}

/** Staff validate a child, invoice them, and give them a match to answer for. */
async function enrol(f, child) {
  const waiting = await f.staff.list('/staff/users?validationStatus=pending');
  const { id } = waiting.find(({ fullName }) => fullName.startsWith(child.name));
  await f.staff.post(`/staff/users/${id}/validate`);
  await f.staff.post('/staff/invoices', { userId: id, concept: child.concept, amountCents: 4500 });
  const team = await f.team(f.league, `${child.name}'s team`, { players: [{ id }] });
  const rival = [f.away, f.third].find(({ name }) => name === child.rival);
  await f.schedule(f.league, team, rival, { scheduledAt: f.inDays(3 + CHILDREN.indexOf(child)) });
  return f.as({ id, email: EMAIL });
}

test("a parent signs up twins, pays and answers for each, and sees neither's data under the other", async t => {
  const { f, phoneOf } = await openScene(t, PAYMENTS);
  const phone = await phoneOf(null);
  await phone.context.route(`${PAYMENTS.PAYMENT_PAGE_URL}/**`, route => payAtBank(f, route));

  await phone.tap('Profile', 'Sign up');
  await phone.field('E-mail address').fill(EMAIL);
  await phone.tap(/^Club/, 'Aldapa Pilota');
  for (const { name } of CHILDREN) {
    if (name !== 'Maddi') await phone.tap('Profile', 'Sign up a family member');
    await phone.field('Full name').fill(`${name} Urrutia`);
    await phone.field('Date of birth').fill('2014-02-21');
    await phone.tap('Sign up');
    await phone.sees('Check your mail');
    await followLink(phone, (await f.linksTo(EMAIL)).at(-1));
    await phone.sees(`Hello, ${name}`, 'Pending validation');
  }

  const accounts = [];
  for (const child of CHILDREN) accounts.push(await enrol(f, child));
  await phone.page.reload();
  await phone.page.evaluate(recordTexts);
  await phone.control('Switch person, 2 tasks').waitFor();
  for (const child of CHILDREN) {
    await switchTo(phone, child);
    await phone.tap(/^Pay an invoice/, 'Pay');
    await phone.sees('Nothing to pay.', child.concept, `${child.name} Urrutia`);
    await phone.tap('Back', /^Answer the survey/, ...child.answer);
    if (child.answer[0] === 'No')
      await phone.field('Reason (your delegate sees it)').fill('A school trip');
    await phone.tap('Send answer');
    await phone.sees(/^(Available|Not available)$/);
    await phone.tap('Back');
    await phone.sees('Nothing is waiting for you.');
    await phone.tap('My Matches');
    await phone.sees(`${child.name}'s team`);
    await phone.tap('Profile');
  }
  await assertKeptApart(phone);
  for (const [index, account] of accounts.entries()) {
    const [[invoice], [match]] = [
      await account.list('/me/invoices'),
      await account.list('/me/matches'),
    ];
    assert.deepEqual(
      [invoice.concept, invoice.status, match.survey.available],
      [CHILDREN[index].concept, 'paid', index === 0],
    );
  }

  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await tapNotification(phone, { userId: accounts[0].id, route: '/payments' });
  await phone.sees('Maddi Urrutia', CHILDREN[0].concept);
  assert.equal(phone.page.url(), `${f.url}/app/payments`);
  await phone.go(`/payments?for=${accounts[1].id}`);
  await phone.sees('Ekain Urrutia', CHILDREN[1].concept);

  await phone.page.waitForTimeout(500);
  await phone.context.setOffline(true);
  await phone.go();
  await phone.page.evaluate(recordTexts);
  for (const child of CHILDREN) {
    await switchTo(phone, child);
    await phone.tap('Profile', 'My Payments');
    await phone.sees(child.concept, /Offline copy/);
    await phone.tap('Back', 'My Matches');
    await phone.sees(`${child.name}'s team`);
    await phone.tap('Home');
  }
  await assertKeptApart(phone);
});

test('a double tap on Sign up stays on "Check your mail" on a small screen', async t => {
  const { f, phoneOf } = await openScene(t);
  const phone = await phoneOf(null, { width: 320, height: 568 });
  await phone.tap('Profile', 'Sign up');
  await phone.field('Full name').fill('Maddi Urrutia');
  await phone.field('E-mail address').fill(EMAIL);
  await phone.field('Date of birth').fill('2014-02-21');
  await phone.tap(/^Club/, 'Aldapa Pilota');
  await phone.page.waitForTimeout(600);
  await phone
    .control('Sign up')
    .last()
    .evaluate(key => key.scrollIntoView({ block: 'end' }));
  await phone.doubleTap('Sign up');
  await phone.page.waitForTimeout(600);
  assert.deepEqual(
    [await phone.text('Check your mail').count(), (await f.linksTo(EMAIL)).length],
    [1, 1],
  );
});
