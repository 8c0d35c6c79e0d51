import { AsyncLocalStorage } from 'node:async_hooks';
import { bestLanguage, currentLanguage, followLanguage } from '@pelota/rules/language';
import Negotiator from 'negotiator';

import '@pelota/rules/languages/all';

const ofCall = new AsyncLocalStorage();
followLanguage(() => ofCall.getStore() ?? 'en');

/** Runs work whose outcome is shared between callers. */
export const forEveryone = work => (currentLanguage() === 'en' ? work() : ofCall.run('en', work));

/** Whatever is worded during a call is in the language that the call accepts. */
export function speakAsAsked(app) {
  app.decorateRequest('language', null);
  function enter(request, _, done) {
    request.language ??= bestLanguage(new Negotiator(request).languages());
    if (request.language === currentLanguage()) done();
    else ofCall.run(request.language, done);
  }
  app.addHook('onRequest', enter);
  // Reading a body leaves the call's context.
  app.addHook('preValidation', enter);
}
