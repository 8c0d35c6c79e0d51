import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ROUTES } from '../app.js';
import { SIGNATURE } from '../demo/driver.js';
import { readSignature } from '../services/signatureReader.js';
import { competitionOf, openLeague, refused } from '../testing/checks.js';
import { openFederation } from '../testing/standIn.js';

const JSON_TYPE = { 'content-type': 'application/json' };
const ODD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\u0301',
  "'; drop table users; --",
  '__proto__',
  'constructor',
  '%',
  'x'.repeat(5000),
  '0000-00-00',
  '9999-12-31',
  '2027-06-30T23:59:60Z',
  '2199-12-31T00:00:00Z',
];
const ODD_VALUES = fc.constantFrom(
  ...ODD_TEXT,
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  1e300,
  [],
  [null],
  [[]],
  {},
  { length: 3 },
);
const RAW_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '7',
  '{"__proto__":{"a":1}}',
  '['.repeat(50000) + ']'.repeat(50000),
  JSON.stringify({ sets: Array(50000).fill(0) }),
  JSON.stringify({ name: 'x'.repeat(300000) }),
];

/** Values that mostly fit a schema, so that they get past it to the work behind. */
function nearly(schema, ids, name = '') {
  const within = (child, key) =>
    fc.oneof(
      { weight: 12, arbitrary: nearly(child, ids, key) },
      { weight: 1, arbitrary: ODD_VALUES },
    );
  const [type] = [schema.type].flat();
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (type === 'object')
    return fc.record(
      Object.fromEntries(
        Object.entries(schema.properties).map(([key, child]) => [key, within(child, key)]),
      ),
      { requiredKeys: schema.required },
    );
  if (type === 'array') return fc.array(within(schema.items, name), { maxLength: 3 });
  if (type === 'boolean') return fc.boolean();
  if (type !== 'string') return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 15, 1);
  if (/Id$|seeds|slots/.test(name)) return fc.constantFrom(...ids);
  const samples = {
    email: 'a@example.org',
    date: '2020-02-29',
    'date-time': '2027-04-01T10:00:00+02:00',
    signatureImage: SIGNATURE,
    category: 'Senior',
    cursor: '100',
  };
  return fc.constantFrom(
    samples[schema.format ?? name] ?? 'Name',
    samples[schema.format ?? name] ?? '\u0301<"\'>',
  );
}

test('malformed and oversized input to any route gives no 5xx', async t => {
  const f = await openLeague(t, {
    env: { PAYMENT_PAGE_URL: 'https://pay.example.org', PAYMENT_SECRET: 'secret' },
  });
  const cup = await competitionOf(f, 'cup', 'AB');
  const records = [
    f.league,
    cup,
    f.match,
    f.played,
    f.home,
    f.away,
    f.player,
    f.referee,
    f.club,
    await f.license(f.player, 5),
    await f.staff.post('/staff/news', { title: 'Title', body: 'Text' }),
    await f.staff.post('/staff/invoices', {
      userId: f.player.id,
      concept: 'Fee',
      amountCents: 100,
    }),
    await f.staff.post('/staff/receipts', {
      refereeId: f.referee.id,
      issuer: 'club',
      amountCents: 100,
    }),
    await f.awayDelegate.post(`/matches/${f.match.id}/date-changes`, { proposedAt: f.inDays(3) }),
  ];
  const ids = records.map(record => record.id);
  const deletesLast = ROUTES.toSorted(
    (a, b) => a.route.startsWith('DELETE') - b.route.startsWith('DELETE'),
  );

  for (const { route, access, query, body, consumes } of deletesLast) {
    const [method, pattern] = route.split(' ');
    const caller = await f.as(
      [f.referee, f.player, f.homeDelegate, f.staff].find(user => access.includes(user.roles[0])) ??
        f.player,
    );
    async function attempt(id, search, payload, headers = JSON_TYPE) {
      const url = `${pattern.replace(':teamId', f.home.id).replace(/:\w+/, encodeURIComponent(id.toWellFormed()))}?${new URLSearchParams(search)}`;
      const reply = await caller.send(method, url, method === 'GET' ? undefined : payload, headers);
      const seen = `${method} ${url.slice(0, 200)} ${String(payload).slice(0, 600)}: ${reply.status}`;
      assert.ok(
        reply.status < 400 || (reply.status < 500 && reply.body.code && reply.body.message),
        seen,
      );
    }
    const part = schema => (schema ? nearly(schema, ids) : fc.constant({}));
    const cases = fc.sample(fc.tuple(part(query), part(body)), {
      seed: 2027,
      numRuns: (body || query ? 4 : 1) * ids.length,
    });
    for (const [index, [search, payload]] of cases.entries())
      await attempt(ids[index % ids.length], search, JSON.stringify(payload));
    for (const id of pattern.includes(':') ? ODD_TEXT : []) await attempt(id, {}, '{}');
    for (const raw of method === 'GET' ? [] : RAW_BODIES) await attempt(f.match.id, {}, raw);
    for (const bytes of consumes
      ? [
          ...fc.sample(fc.uint8Array({ size: 'large' }), { seed: 2027, numRuns: 30 }),
          new Uint8Array(9e6),
        ]
      : []) {
      await attempt(ids.at(-4), {}, Buffer.from(bytes), { 'content-type': consumes[0] });
    }
  }
});

test('the signature reader refuses with 422, or gives nothing but lines', () => {
  const pieces = [
    '<svg viewBox="0 0 300 120">',
    '</svg>',
    '<path d="',
    '"/>',
    '<path>',
    '<g>',
    'M 1 1',
    ' L 90 90',
    ' Q',
    ' 1e999',
    ' -',
    'NaN',
    '<!DOCTYPE a [<!ENTITY b "c">]>',
    '&b;',
    '<![CDATA[',
    '<__proto__/>',
    '"',
    '9'.repeat(9000),
  ];
  const soup = fc.array(fc.constantFrom(...pieces), { maxLength: 10 }).map(parts => parts.join(''));
  const spliced = fc
    .tuple(fc.nat(SIGNATURE.length), soup)
    .map(([at, text]) => SIGNATURE.slice(0, at) + text + SIGNATURE.slice(at));
  const outcomes = fc.sample(fc.oneof(soup, spliced), { seed: 2027, numRuns: 2000 }).map(image => {
    try {
      return readSignature(image).replace(/<path d="[MLQ\d .e+-]+"\/>|viewBox="[\d .-]+"/g, '');
    } catch (error) {
      return error.statusCode;
    }
  });
  assert.deepEqual(
    new Set(outcomes),
    new Set([422, '<svg xmlns="http://www.w3.org/2000/svg" ></svg>']),
  );
});

test('each limit is refused with its figure', async t => {
  const f = await openFederation(t);
  await refused(f.staff.post('/staff/clubs', { name: 'x'.repeat(300000) }), 413, /256 KB/);
  await refused(f.staff.post('/staff/clubs', { name: 'x'.repeat(121) }), 422, /120 characters/);
  await refused(f.staff.post('/staff/clubs', { name: Array(2049).fill(0) }), 422, /2048 entries/);
  await refused(f.staff.post('/staff/clubs', RAW_BODIES[6], JSON_TYPE), 422, /8 deep/);
});

test('a client past RATE_LIMIT gets 429, whatever it says its address is', async t => {
  const f = await openFederation(t, { env: { RATE_LIMIT: '20', TRUST_PROXY: 'off' } });
  for (let call = 0; call < 20; call++)
    await f.guest.send('GET', '/me', undefined, { 'x-forwarded-for': `192.0.2.${call}` });
  for (const url of ['/openapi.json', '/me', '/no-such-route'])
    await refused(f.guest.get(url), 429, /Too many requests/);
});
