import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';

export default [
  {
    route: 'GET /health',
    summary: 'Answers once the server and its database are ready',
    access: ANYONE,
    reply: s.done,
    handler: async ({ db }) => ({
      ok: Boolean(await db.selectFrom('editions').select('value').executeTakeFirst()),
    }),
  },
  {
    route: 'GET /federation',
    summary: "The federation's name and time zone",
    access: ANYONE,
    reply: s.object({
      name: s.string,
      timeZone: s.string,
      demo: s.boolean,
      privacyUrl: s.maybeString,
    }),
    handler: ({ settings }) => ({
      name: settings.federationName,
      timeZone: settings.timeZone,
      demo: settings.demo,
      privacyUrl: settings.privacyUrl,
    }),
  },
  {
    route: 'GET /openapi.json',
    summary: 'This description',
    access: ANYONE,
    reply: { type: 'object', additionalProperties: true },
    handler: ({ request }) => request.server.swagger(),
  },
];
