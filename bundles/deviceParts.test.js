// The parts that have a twin in the browser, and that no screen shows until something is tapped.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLATFORMS } from './metro.js';
import { openScene } from './scene.js';

const PAYMENTS = { PAYMENT_PAGE_URL: 'https://pay.example.org', PAYMENT_SECRET: 'shared secret' };

for (const platform of PLATFORMS) {
  test(`${platform}: a newcomer signs up with the date picker`, async t => {
    const { f, phoneOf, appLinkTo } = await openScene(t, { platform });
    const phone = await phoneOf(null);
    phone.go('sign-up');
    await phone.type('Full name', 'Nahia Ugalde');
    await phone.type('E-mail address', 'nahia@example.org');
    await phone.tap(/^Date of birth/, ...(platform === 'ios' ? ['Done'] : []));
    await phone.tap(/^Club/, 'Aldapa Pilota', 'Player', 'Sign up');
    await phone.until(async () => (await f.linksTo('nahia@example.org')).length);
    phone.launch(await appLinkTo('nahia@example.org'));
    await phone.sees('Hello, Nahia', 'Pending validation');
  });

  test(`${platform}: an invoice is notified, and opens the payment page`, async t => {
    const { f, phoneOf } = await openScene(t, { platform }, PAYMENTS);
    const phone = await phoneOf(f.player);
    await f.staff.post('/staff/invoices', {
      userId: f.player.id,
      concept: 'Entry',
      amountCents: 1500,
    });
    phone.lock();
    await phone.settle();
    phone.unlock();
    await phone.until(() => phone.notified.some(({ body }) => body.includes('Entry')));
    phone.go('payments');
    await phone.tap('Pay');
    const page = await phone.until(() => phone.views.find(({ type }) => type === 'RNCWebView'));
    assert.match(page.props.newSource.uri, /^https:\/\/pay\.example\.org\/\?reference=/);
  });

  test(`${platform}: a signed report's PDF is fetched and shown`, async t => {
    const { f, phoneOf } = await openScene(t, { platform });
    const phone = await phoneOf(f.referee);
    phone.go(`reports/${f.played.id}/pdf`);
    const pages = await phone.until(() => phone.views.find(({ type }) => type === 'RNPDFPdfView'));
    assert.match(phone.files.get(pages.props.path.replace('file://', '')), /^%PDF/);
  });
}
