// The first HTML of a shared link: the app's page, with the link's tags and the top of its screen.
import { createHash } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { inLanguage } from '@pelota/rules/language';
import { namedLanguage } from '../../../http/language.js';
import { readerFor } from '../../../http/ownReads.js';
import { competitionPage } from './competition.js';
import { documentOf } from './document.js';
import { matchPage, tiePage } from './match.js';
import { newsPage } from './news.js';
import { playerPage, teamPage } from './profiles.js';

/**
 * By the first part of the app's address. Each has `load(read, id, query)`, which makes the screen's
 * reads, and `draw(loaded, now)`, which gives the `title`, `description`, any `image` and the `body`.
 */
const PAGES = new Map(
  Object.entries({
    competitions: competitionPage,
    matches: matchPage,
    ties: tiePage,
    teams: teamPage,
    players: playerPage,
    news: newsPage,
  }),
);

async function drawPage(page, id, { request, root, address }) {
  const { settings, clock } = request.server.services;
  const { read, replies } = readerFor(request);
  const loaded = await page.load(read, id, request.query);
  // Whatever fetches a link for a chat's preview seldom asks for a language.
  return inLanguage(namedLanguage(request) ?? settings.language, () =>
    documentOf(root, {
      ...page.draw(loaded, new TZDate(clock(), settings.timeZone)),
      replies,
      site: settings.federationName,
      url: `${settings.publicUrl}/app/${address}`,
    }),
  );
}

/** The reply for an `address` under /app/. Null if it is no shared link, or its reads fail. */
export async function sharedPage(call) {
  const { request, reply, address } = call;
  const [, kind, id] = address.match(/^(\w+)\/([\w-]+)\/?$/) ?? [];
  if (!PAGES.has(kind)) return null;
  const html = await drawPage(PAGES.get(kind), id, call).catch(error => {
    // A read that failed has been logged by its route, and the app will say what is wrong.
    if (!error.status) request.log.error(error);
    return null;
  });
  if (!html) return null;

  const etag = `W/"${createHash('sha1').update(html).digest('base64url')}"`;
  // not-a-message
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-language, accept-encoding' });
  const isKnown = request.headers['if-none-match'] === etag;
  reply.code(isKnown ? 304 : 200).type('text/html; charset=utf-8');
  return isKnown ? '' : html;
}
