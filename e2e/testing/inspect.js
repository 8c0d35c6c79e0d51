import path from 'node:path';
import axe from 'axe-core';
import { Served } from '../../server/testing/served.js';
import { allText, cutText, strayText } from './layoutFaults.js';
import { phoneShop } from './scene.js';
import { englishFinder } from './words.js';

export async function barriers(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

export function translationCheck(language) {
  const englishIn = englishFinder(language);
  return async page => [
    ...(await page.evaluate(cutText)),
    ...(await page.evaluate(allText))
      .filter(text => englishIn(text).length)
      .map(text => `English (${englishIn(text)}): ${text}`),
  ];
}

/** Leaves a picture in screenshots/, and gives what is wrong with the page. */
export async function inspect(page, name, check) {
  await page.screenshot({ path: path.join(import.meta.dirname, `../../screenshots/${name}.png`) });
  return [...(await check(page)), ...(await page.evaluate(strayText))].map(
    fault => `${name}: ${fault}`,
  );
}

export async function openDemo(t, { textScale, ...screen }) {
  const { url } = await (await Served.prepare(t)).start('demo');
  return (await phoneShop(t, url, { textScale }))(screen);
}
