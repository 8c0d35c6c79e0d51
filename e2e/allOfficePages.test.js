import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barriers, inspect, openDemo, translationCheck } from './testing/inspect.js';
import { speaker } from './testing/words.js';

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
  /^Valdeora 4½/,
  { tab: 'teams' },
  { tab: 'stages' },
  { tab: 'matches' },
  'More actions',
  'Add a stage',
  'Competitions',
  /^San Blas$/,
  { tab: 'matches' },
  / [v–] /,
];

for (const locale of ['en', 'es']) {
  test(`every page of the back office has no serious barrier in English, and no English in translation (${locale})`, async t => {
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
