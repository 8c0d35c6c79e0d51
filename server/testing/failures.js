import { conflict, invalid, noAccess } from '../http/errors.js';

const REFUSALS = {
  403: () => noAccess(),
  409: () => conflict('switched_on', 'The stand-in was told to refuse this.'),
  422: () => invalid({ body: 'The stand-in was told to find this invalid.' }),
};

/** Adds the stand-in's switch to an app, and a record of the calls that reach it. */
export function addFailureSwitch(app) {
  const seen = [];
  let failures = [];
  const lineOf = request => `${request.method} ${request.url}`;
  const failureOf = request =>
    failures.find(({ start }) => lineOf(request).startsWith(start))?.kind;

  app.addHook('onRequest', async (request, reply) => {
    seen.push(lineOf(request));
    const kind = failureOf(request);
    if (REFUSALS[kind]) throw REFUSALS[kind]();
    if (kind === 'timeout' || kind === 'lost request') reply.hijack();
    if (kind === 'lost request') request.raw.socket.destroy();
  });
  app.addHook('onSend', (request, _, payload, done) => {
    if (failureOf(request) === 'lost reply') request.raw.socket.destroy();
    done(null, payload);
  });

  return {
    /** Fails calls that begin like "PUT /reports": 'timeout', 'lost request', 'lost reply', 403, 409 or 422. */
    fail(start, kind) {
      failures.unshift({ start, kind });
    },
    recover() {
      failures = [];
    },
    /** The calls so far that begin with `start`, each like "PUT /reports/12". */
    calls: (start = '') => seen.filter(line => line.startsWith(start)),
  };
}
