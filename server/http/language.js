import { AsyncLocalStorage } from 'node:async_hooks';
import { bestLanguage, currentLanguage, followLanguage } from '@pelota/rules/language';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

import '@pelota/rules/languages/all';

const ofCall = new AsyncLocalStorage();
followLanguage(() => ofCall.getStore() ?? 'en');

/** Runs work whose outcome is shared between callers. */
export const forEveryone = work => (currentLanguage() === 'en' ? work() : ofCall.run('en', work));

const byHeader = new LRUCache({
  max: 100,
  memoMethod: header =>
    bestLanguage(new Negotiator({ headers: { 'accept-language': header } }).languages()),
});

/** The language that a request names, if it names any. */
export const namedLanguage = ({ headers, language }) =>
  (headers['accept-language'] || '*') === '*' ? null : language;

/** Whatever is worded during a call is in the language that the call accepts. */
export function speakAsAsked(app) {
  app.decorateRequest('language', null);
  function enter(request, _, done) {
    request.language ??= byHeader.memo(request.headers['accept-language'] ?? '');
    if (request.language === currentLanguage()) done();
    else ofCall.run(request.language, done);
  }
  app.addHook('onRequest', enter);
  // Reading a body leaves the call's context.
  app.addHook('preValidation', enter);
}
