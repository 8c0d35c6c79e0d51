import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { Served } from '../server/testing/served.js';
import { allText, cutText, strayText } from './testing/layoutFaults.js';
import { phoneShop } from './testing/scene.js';
import { tour } from './testing/tour.js';
import { englishFinder, speaker } from './testing/words.js';

const SMALL = { width: 320, height: 568 };
const PHONES = {
  390: { width: 390, height: 844 },
  'large-text': { width: 390, height: 844, textScale: 2 },
  'basque-320': { ...SMALL, locale: 'eu' },
  'french-320': { ...SMALL, locale: 'fr' },
};

async function barriers(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

function translationCheck(language) {
  const englishIn = englishFinder(language);
  return async page => [
    ...(await page.evaluate(cutText)),
    ...(await page.evaluate(allText))
      .filter(text => englishIn(text).length)
      .map(text => `English (${englishIn(text)}): ${text}`),
  ];
}

/** Leaves a picture in screenshots/, and gives what is wrong with the page. */
async function inspect(page, name, check) {
  await page.screenshot({ path: path.join(import.meta.dirname, `../screenshots/${name}.png`) });
  return [...(await check(page)), ...(await page.evaluate(strayText))].map(
    fault => `${name}: ${fault}`,
  );
}

async function openDemo(t, { textScale, ...screen }) {
  const { url } = await (await Served.prepare(t)).start('demo');
  return (await phoneShop(t, url, { textScale }))(screen);
}

test(
  'every screen of the demo fits, with no serious barrier in English and no English in translation',
  { concurrency: 2 },
  t =>
    Promise.all(
      Object.entries(PHONES).map(([kind, screen]) =>
        t.test(kind, async own => {
          const phone = await openDemo(own, screen);
          const check = screen.locale ? translationCheck(screen.locale) : barriers;
          const faults = [];
          await tour(
            phone,
            async name => faults.push(...(await inspect(phone.page, `${kind}/${name}`, check))),
            screen.locale,
          );
          assert.ok(!faults.length, faults.join('\n'));
        }),
      ),
    ),
);

const OFFICE_STEPS = [
  'Try the demo as its made-up secretary',
  /^\d+ (Matches with no referee|Partidos sin)/,
  'Officials',
  'Cancel',
  'Matches',
  'Postpone the day',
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
  /^Cuatro y Medio/,
  { tab: 'teams' },
  { tab: 'stages' },
  { tab: 'matches' },
  'More actions',
  'Add a stage',
  'Competitions',
  /^Winter Singles Cup$/,
  { tab: 'matches' },
  / [v–] /,
];

for (const locale of ['en', 'es']) {
  test(`the same holds in the back office (${locale})`, async t => {
    const office = await openDemo(t, { width: 1280, height: 800, isMobile: false, locale });
    const [said, check] = [speaker(locale), locale === 'en' ? barriers : translationCheck(locale)];
    const faults = [];
    await office.page.goto(`${office.url}/office/`);
    for (const [index, step] of OFFICE_STEPS.entries()) {
      if (step.tab) await office.page.locator(`.tabs [href$=${step.tab}]`).tap();
      else await office.tap(step instanceof RegExp ? step : said(step));
      await office.page.waitForTimeout(300);
      faults.push(...(await inspect(office.page, `office-${locale}/${index}`, check)));
    }
    assert.ok(!faults.length, faults.join('\n'));
  });
}
