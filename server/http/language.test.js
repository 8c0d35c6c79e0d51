import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from '../../scripts/messages/scan.js';
import { openGroupsAndFinals } from '../testing/championship.js';
import { openFederation } from '../testing/standIn.js';

const asker = f => async (language, url, request) =>
  (
    await f.app.inject({
      url,
      headers: { 'accept-language': language, authorization: `Bearer ${f.staff.token}` },
      ...request,
    })
  ).json();

test("calls at one time each get their own language's message, and the same code", async t => {
  const ask = asker(await openFederation(t));
  const wanted = {
    'de, eu;q=0.8, es;q=0.5': 'eu',
    'fr-FR': 'fr',
    'es;q=0.2, ca-ES-valencia': 'ca',
  };
  for (const call of [['/teams/none'], ['/staff/clubs', { method: 'POST', body: {} }]]) {
    const [english, ...others] = await Promise.all(
      ['de', ...Object.keys(wanted)].map(accepted => ask(accepted, ...call)),
    );
    assert.equal(new Set([english, ...others].map(({ message }) => message)).size, 4);
    assert.deepEqual(
      others.map(({ code }) => code),
      Array(3).fill(english.code),
    );
  }
  for (const [accepted, language] of Object.entries(wanted))
    assert.equal(
      (await ask(accepted, '/teams/none')).message,
      readCatalogue(language)['There is no such team.'],
    );
});

test("the first caller's language does not reach a shared reply", async t => {
  const c = await openGroupsAndFinals(t);
  const { rounds } = await asker(c.f)('eu', `/competitions/${c.id}/bracket`);
  assert.deepEqual(
    [rounds[0].name, rounds[0].ties[0].title, rounds[0].ties[0].roundKey],
    ['Semi-finals', 'Semi-final 1', 'semi_finals'],
  );
});
