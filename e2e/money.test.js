import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { openLeague } from '../server/testing/checks.js';
import { FIXED_TIME, shiftDate } from '../server/testing/fixedTime.js';
import { freePort } from '../server/testing/freePort.js';
import { openToDo } from './testing/officePages.js';
import { followLink, openScene, phoneShop } from './testing/scene.js';

async function openOffice(t) {
  const { f, phoneOf } = await openScene(t);
  const office = await phoneOf(null, { width: 1280, height: 800, isMobile: false });
  await f.guest.post('/auth/link', { email: f.staff.email });
  await followLink(office, (await f.linksTo(f.staff.email)).at(-1));
  return { f, office };
}

async function downloadLines(office, page) {
  await office.tap(page);
  const button = office.control('Download CSV', office.page.getByRole('region', { name: page }));
  const [download] = await Promise.all([office.page.waitForEvent('download'), button.click()]);
  return (await buffer(await download.createReadStream())).toString().split('\r\n');
}

test('the office, with licenses and money', async t => {
  const { f, office } = await openOffice(t);
  const dialogCloses = () => office.page.getByRole('dialog').waitFor({ state: 'detached' });

  await t.test(
    "a refusal uses the form's words, and a retry after a lost reply issues one invoice",
    async () => {
      await office.tap('Invoices', 'Issue invoice');
      await office.field('Member').fill('Iñaki');
      await office.tap(/^Add Iñaki/);
      await office.field('Concept').fill('=1+1');
      await office.field('Amount in euros').fill('0');
      await office.tap('Issue invoice');
      await office.sees('This must be at least €0.01.', 'Check “Amount in euros”.');

      await office.field('Amount in euros').fill('35,50');
      f.fail('POST /staff/invoices', 'lost reply');
      await office.tap('Issue invoice');
      await office.sees(/cannot be reached/);
      f.recover();
      await office.tap('Issue invoice');
      await dialogCloses();
      assert.equal((await f.staff.list('/staff/invoices')).length, 1);
    },
  );

  await t.test('a download has every page of the list, as Spanish Excel reads it', async () => {
    const concepts = ['15-9', '00123', 'Fee; "late"', '@SUM(1)\n2', ...Array(100).fill('Entry')];
    for (const concept of concepts)
      await f.staff.post('/staff/invoices', { userId: f.player.id, concept, amountCents: 3550 });
    const [headings, ...lines] = await downloadLines(office, 'Invoices');
    assert.equal(headings, '\ufeffIssued;Member;Concept;Amount in euros;Status;Paid;Reference');
    const cells = [
      "'=1+1",
      '"=""15-9"""',
      '"=""00123"""',
      '"Fee; ""late"""',
      '"\'@SUM(1)\n2"',
      ...concepts.slice(4),
    ];
    assert.deepEqual(
      lines.sort(),
      ['', ...cells.map(cell => `2027-03-10;Iñaki Peña;${cell};35,5;Pending;;`)].sort(),
    );
  });

  await t.test('changing a category does not undo a renewal made meanwhile', async () => {
    const { id } = await f.license(f.player, 10);
    await office.tap('Licenses and fees', 'Change');
    await f.staff.patch(`/staff/licenses/${id}`, { expiresAt: '2028-03-20' });
    await office.field('Category').selectOption('Veteran');
    await office.tap('Save');
    await dialogCloses();
    const [, line] = await downloadLines(office, 'Licenses and fees');
    assert.equal(line, 'Iñaki Peña;Aldapa Pilota;Player;Veteran;10001;2028;2028-03-20;Active');
  });

  await t.test('approving warns of a rejected applicant and of a past expiry', async () => {
    const applicant = await f.signUp('Nahia Ugalde');
    await applicant.post('/licenses', { type: 'player', category: 'Senior' });
    await f.staff.post(`/staff/users/${applicant.id}/reject`);
    await office.field('Status').selectOption('Requested');
    await openToDo(office, 'License requests');
    await office.tap('Approve');
    await office.field('Last valid day').fill('2026-12-31');
    await office.sees(/registration of Nahia Ugalde was rejected/, /That day has passed/);
    await office.tap('Cancel');
  });

  await t.test(
    'merging two records that each paid for a season lists the later payment',
    async () => {
      await f.staff.put('/staff/fees/player', { amountCents: 4500 });
      const records = [
        await f.account(['player'], 'Ana Gil'),
        await f.account(['player'], 'Ana Gil'),
      ];
      for (const [day, ana] of records.entries()) {
        f.setClock(f.inDays(day / 24));
        const { id } = await ana.post(`/licenses/${(await f.license(ana, 10)).id}/renew`);
        await f.staff.post(`/staff/invoices/${id}/mark-paid`, { paymentRef: `Order ${day + 1}` });
      }
      await f.staff.post(`/staff/users/${records[0].id}/merge`, { intoId: records[1].id });
      await openToDo(office, 'Payments to refund');
      await office.sees('Two merged records each paid for this season.', 'Transfer', 'Order 2');
      await office.tap('Mark refunded', 'Mark refunded');
      await dialogCloses();
      assert.deepEqual(await f.staff.list('/staff/refunds'), []);
    },
  );

  await t.test('news whose image is refused is not published', async () => {
    await office.tap('News', 'Write news');
    await office.field('Title').fill('Final on Sunday');
    await office.field('Text').fill('At noon.');
    const image = office.field('Image (optional)');
    await image.setInputFiles({
      name: 'final.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('words'),
    });
    await office.tap('Publish');
    await office.sees(/must be a JPEG/);
    assert.deepEqual(await f.guest.list('/news'), []);

    await image.setInputFiles(`${import.meta.dirname}/../server/demo/images/cup.png`);
    await office.tap('Publish');
    await dialogCloses();
    assert.ok((await f.guest.list('/news'))[0].imageUrl);
  });
});

test('on a small phone, a double tap neither pays twice nor answers the question', async t => {
  const port = await freePort();
  const env = { PAYMENT_PAGE_URL: `http://localhost:${port}/bank`, PAYMENT_SECRET: 'secret' };
  const f = await openLeague(t, { port, env });
  await f.staff.post('/staff/invoices', {
    userId: f.player.id,
    concept: 'Entry',
    amountCents: 4500,
  });
  const phone = await (await phoneShop(t, f.url))({ width: 320, height: 568 });
  await phone.context.addInitScript(shiftDate, FIXED_TIME);
  await phone.context.route('**/bank?*', route => route.fulfill({ body: 'The bank' }));
  await f.guest.post('/auth/link', { email: f.player.email });
  await followLink(phone, (await f.linksTo(f.player.email)).at(-1));

  await phone.tap(/^Pay an invoice/);
  await phone.control('Pay').tap({ trial: true });
  await phone.doubleTap('Pay');
  await phone.tap('Close');
  await phone.control('Retry').tap({ trial: true });
  await phone.doubleTap('Retry');
  await phone.sees(/charged twice/);
  assert.equal((await f.player.list('/me/invoices'))[0].unanswered.length, 1);
});
