import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { previewRounds } from './warnings.js';

/** The preview of a route that adds matches to a competition, by the change that `changeOf(call, body)` gives. */
export const previewOf = ({ route, body }, changeOf) => ({
  route: `${route}/preview`,
  summary: 'How many matches it would add, when, and what speaks against that. Nothing is stored.',
  access: STAFF,
  audited: false,
  body,
  reply: s.object({
    count: s.integer,
    firstAt: s.maybeString,
    lastAt: s.maybeString,
    items: s.array(s.string),
  }),
  handler: call => previewRounds(call, call.params.id, changeOf(call, call.body)),
});
