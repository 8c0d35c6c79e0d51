import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { Served } from '../server/testing/served.js';
import { phoneShop } from './testing/scene.js';
import { tour } from './testing/tour.js';

const SIZES = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 568 },
  'large-text': { width: 390, height: 844, textScale: 2 },
};

/** Text that runs past a side of the screen, outside whatever is made to move sideways. */
function strayText() {
  const movable = element =>
    element &&
    (element.dataset.testid === 'bracket-frame' ||
      element.ariaHidden === 'true' ||
      getComputedStyle(element).overflowX === 'auto' ||
      movable(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > window.innerWidth + 1) && !movable(element);
    })
    .map(element => `off screen: ${element.textContent}`);
}

/** Leaves a picture in screenshots/, and gives what is seriously wrong with the page. */
async function inspect(page, name) {
  await page.screenshot({ path: path.join(import.meta.dirname, `../screenshots/${name}.png`) });
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  return [...serious, ...(await page.evaluate(strayText))].map(fault => `${name}: ${fault}`);
}

async function openDemo(t, { textScale, ...screen }) {
  const { url } = await (await Served.prepare(t)).start('demo');
  return (await phoneShop(t, url, { textScale }))(screen);
}

for (const [size, screen] of Object.entries(SIZES)) {
  test(`every screen of the demo fits, and axe-core finds nothing serious (${size})`, async t => {
    const phone = await openDemo(t, screen);
    const faults = [];
    await tour(phone, async name => faults.push(...(await inspect(phone.page, `${size}/${name}`))));
    assert.deepEqual(faults, []);
  });
}

test('axe-core finds nothing serious in the back office', async t => {
  const office = await openDemo(t, { width: 1280, height: 800, isMobile: false });
  const faults = [];
  await office.page.goto(`${office.url}/office/`);
  const steps = [
    /^Try the demo/,
    'Officials',
    'Cancel',
    'Clubs',
    'Members',
    'Add member',
    'Cancel',
    'Import members',
    'Licenses and fees',
    'Invoices',
    'Receipts',
    'News',
    'Staff log',
    'Competitions',
    'Create competition',
    'Cancel',
    'Winter Singles Cup',
    / v /,
  ];
  for (const [index, step] of steps.entries()) {
    await office.tap(step);
    await office.page.waitForTimeout(300);
    faults.push(...(await inspect(office.page, `office/${index}`)));
  }
  assert.deepEqual(faults, []);
});
