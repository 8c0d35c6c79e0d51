// Every follower asks for the live scores every few seconds, so each reply is made once and shared.
// A route's `cached` cannot do it, since this reply depends on two scopes and on the clock.
import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { ALL_COMPETITIONS, competitionScope, editionReader } from '../../../db/editions.js';
import { LIVE_SCORES } from '../reports/drafts.js';
import { liveSince, readLiveScores } from './scores.js';

const KEPT_REPLIES = 500;

function openReplies(db) {
  const readEdition = editionReader(db);
  const replies = new LRUCache({ max: KEPT_REPLIES });
  let latest;

  /** All live scores, the stalest first. Calls share one reading until a score or a match changes. */
  function scoresAt(key, call) {
    if (latest?.key !== key) {
      latest = { key, reading: readLiveScores(call) };
      latest.reading.catch(() => (latest = undefined));
    }
    return latest.reading;
  }

  return async call => {
    const { competitionId } = call.query;
    const scope = competitionId ? competitionScope(competitionId) : ALL_COMPETITIONS;
    const key = String(await Promise.all([LIVE_SCORES, ALL_COMPETITIONS].map(readEdition)));
    const since = liveSince(call.now);
    const kept = replies.get(scope);
    if (kept?.key === key && !(kept.stalest <= since)) return kept;

    const edition = await readEdition(scope);
    const items = (await scoresAt(key, call)).filter(
      score => score.updatedAt > since && (!competitionId || score.competitionId === competitionId),
    );
    const plain = call.reply.serialize({ items, next: null, edition });
    const encoded =
      plain === kept?.plain
        ? kept
        : { plain, gzip: gzipSync(plain, { level: 1 }), etag: `W/"${hash('sha1', plain)}"` };
    const reply = { ...encoded, key, stalest: items[0]?.updatedAt };
    replies.set(scope, reply);
    return reply;
  };
}

const byDatabase = new WeakMap();

export async function sendLiveScores(call) {
  const { db, request, reply } = call;
  if (!byDatabase.has(db)) byDatabase.set(db, openReplies(db));
  const { plain, gzip, etag } = await byDatabase.get(db)(call);
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (request.headers['if-none-match'] === etag) return reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  if (!negotiate(request.headers['accept-encoding'], ['gzip'])) return plain;
  reply.header('content-encoding', 'gzip');
  return gzip;
}
