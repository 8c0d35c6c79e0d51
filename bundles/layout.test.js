import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { presetFormat } from '@pelota/rules/match/formats';
import { speaker } from '../e2e/testing/words.js';
import { HOME_WIN, competitionOf } from '../server/testing/checks.js';
import { SCREENS } from './device/device.js';
import { shownBox } from './device/sight.js';
import { keyFaults } from './keyFaults.js';
import { PLATFORMS, linkTo } from './metro.js';
import { openScene } from './scene.js';

const NAMES = ['Larrazabal / Mariezkurrena II', "Pedreguer-L'Alcúdia de Crespins B"];
const FORMATS = {
  'in sets': presetFormat('Frontenis'),
  Valencian: { ...presetFormat('Escala i corda'), startScore: 15, timeoutsPerSet: 1 },
};

async function scoreboard({ f, phone, said, look }) {
  for (const [kind, format] of Object.entries(FORMATS)) {
    const league = await competitionOf(f, 'league', NAMES, { format });
    const match = await f.schedule(league, ...Object.values(league.teams));
    const figures = new RegExp(
      ['Score: {{home}}-{{away}}', 'Quinzes: {{home}}-{{away}}']
        .map(each => said(each).source)
        .join('|'),
    );
    const timeout = said('Timeout for {{name}}');
    phone.go(`reports/${match.id}`);
    await phone.sees(timeout);
    await look(`${kind}, at the start`, figures);

    await f.save(
      match,
      kind === 'in sets'
        ? [
            [12, 15],
            [15, 13],
            [8, 9],
          ]
        : [[50, 55]],
    );
    phone.launch(linkTo(`reports/${match.id}`));
    await phone.sees(said('Sent'));
    await phone.tap(timeout);
    await look(`${kind}, in a timeout`, figures);
    await phone.tap(timeout);
    await look(`${kind}, in a second timeout`, figures);

    await f.appoint(match, { delegate: f.homeDelegate });
    await phone.sees(said('Sent'));
    await f.save(match, [kind === 'in sets' ? [2, 1] : [20, 15]], { by: f.homeDelegate });
    phone.launch(linkTo(`reports/${match.id}`));
    await phone.sees(said('Take over the score'));
    await look(`${kind}, watching`, figures);
  }
}

async function signaturePad({ f, phone, said, look }) {
  await f.save(f.match, HOME_WIN);
  phone.launch(linkTo(`reports/${f.match.id}`));
  await phone.sees(said('Sent'));
  await look('a won match');
  await phone.tap(said('Sign'), said('Add my signature'), said('Continue'));
  await look('the pad, refusing no stroke');
  await phone.draw(said('Signature pad'), [
    [30, 150],
    [80, 30],
    [220, 160],
  ]);
  await phone.tap(said('Continue'));
  await look('the confirmation');
}

async function bracket({ f, phone, said, look }) {
  const names = [...NAMES, ...Array.from({ length: 11 }, (_, index) => `Pair ${index + 3}`)];
  const cup = await competitionOf(f, 'cup', names);
  await f.draw(cup, { lot: 1 });
  phone.launch(linkTo(`competitions/${cup.id}`));
  await phone.sees(said('Follow a team'));
  await look('the bracket');
  await phone.until(() => phone.controls(/Pair \d/).some(card => shownBox(card).height > 44));
}

for (const platform of PLATFORMS)
  for (const [size, screen] of Object.entries(SCREENS))
    test(`no key is cut, covered or small: ${platform}, ${size}`, { concurrency: true }, t =>
      Promise.all(
        ['en', 'eu', 'fr'].map(language =>
          t.test(language, async own => {
            const { f, phoneOf } = await openScene(own, { platform, screen, language });
            const phone = await phoneOf(f.referee);
            const faults = [];
            async function look(where, alsoWhole) {
              await phone.settle();
              // What stands around the score follows it, and the figures then fit themselves again.
              let found;
              for (let round = 0; round < 10 && found?.length !== 0; round++) {
                await sleep(150);
                await phone.settle();
                found = keyFaults(phone, alsoWhole);
              }
              faults.push(...found.map(fault => `${where}: ${fault}`));
            }
            for (const part of [scoreboard, signaturePad, bracket])
              await part({ f, phone, said: speaker(language), look });
            assert.ok(!faults.length, faults.join('\n'));
          }),
        ),
      ),
    );
