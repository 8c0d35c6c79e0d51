import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barriers, inspect, openDemo, translationCheck } from './testing/inspect.js';
import { tour } from './testing/tour.js';

const SMALL = { width: 320, height: 568 };
const PHONES = {
  390: { width: 390, height: 844 },
  'large-text': { width: 390, height: 844, textScale: 2 },
  'basque-320': { ...SMALL, locale: 'eu' },
  'french-320': { ...SMALL, locale: 'fr' },
};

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
