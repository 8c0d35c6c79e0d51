import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { rebuildAll } from '../features/competitions/facts/rebuild.js';
import { RELEASES, releasedRows } from '../testing/database.js';
import { startStandIn } from '../testing/standIn.js';
import { countOf } from './rows.js';

const MOVED_TO = { draws: 'stages', publicRevision: 'editions' };
/** Fields of released replies that the changelog says are gone. */
const RETIRED = ['overruled'];

/** A notification names its match with the competition, which 0.2.0 left out. */
const COMPETITION_NAMED = /(?<= v \w+) · [\w ]+?(?=:| \()/;

/** A team that withdrew from its group shared 5th with one that had not, and now comes after it. */
const corrected = body =>
  body?.items?.some(row => row.withdrawn && row.group === null)
    ? {
        ...body,
        items: body.items.map(row => (row.withdrawn ? { ...row, place: 6, finish: 6 } : row)),
      }
    : body;

/** A reply without the fields, and the name, that have been added since the `old` one. */
function asOf(old, reply) {
  if (typeof reply === 'string' && reply !== old) return reply.replace(COMPETITION_NAMED, '');
  if (!old || !reply || typeof old !== 'object') return reply;
  return Array.isArray(reply)
    ? reply.map((item, index) => asOf(old[index], item))
    : Object.fromEntries(
        Object.keys(old).map(key => [
          key,
          RETIRED.includes(key) ? old[key] : asOf(old[key], reply[key]),
        ]),
      );
}

for (const release of fs.readdirSync(RELEASES)) {
  test(`the database of ${release} opens whole, and answers as it did`, async t => {
    const { app, transport, close } = await startStandIn({ release });
    t.after(close);
    for (const { url, token, body } of JSON.parse(
      fs.readFileSync(`${RELEASES}/${release}/replies.json`),
    )) {
      const reply = await transport.send({ url, headers: { authorization: `Bearer ${token}` } });
      assert.deepEqual(asOf(body, reply.body), corrected(body), url);
    }
    assert.deepEqual(await rebuildAll(app.services), []);
  });

  test(`no table of ${release} loses a row in the upgrade`, async t => {
    const { app, close } = await startStandIn({ release });
    t.after(close);
    for (const [table, rows] of Object.entries(releasedRows(release)))
      assert.ok(
        (await countOf(app.services.db.selectFrom(MOVED_TO[table] ?? table))) >= rows.length,
        table,
      );
  });
}
