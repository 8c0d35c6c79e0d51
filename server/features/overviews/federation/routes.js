import { t } from '@pelota/rules/language';
import { ANYONE } from '../../../http/access.js';
import { OPENING } from '../../../http/allowances.js';
import { Refusal } from '../../../http/errors.js';
import * as s from '../../../http/schema.js';

export default [
  {
    route: 'GET /health',
    summary: 'Answers 200 while the database takes writes, and 503 while it does not',
    access: ANYONE,
    allowance: OPENING,
    reply: s.done,
    async handler({ canWrite }) {
      if (await canWrite()) return { ok: true };
      throw new Refusal(
        503,
        'unhealthy',
        t('The database cannot be written. It may be down, or its disk full.'),
      );
    },
  },
  {
    route: 'GET /federation',
    summary: "The federation's name and time zone",
    access: ANYONE,
    allowance: OPENING,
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
