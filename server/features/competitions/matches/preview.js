import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { roundWarnings } from './warnings.js';

/** The preview of a route that adds matches to a competition, by the change that `changeOf(call, body)` gives. */
export const previewOf = ({ route, body }, changeOf) => ({
  route: `${route}/preview`,
  summary:
    'What speaks against its dates, such as matches that go to a later day. Nothing is stored.',
  access: STAFF,
  audited: false,
  body,
  reply: s.list(s.string),
  handler: async call =>
    wholeList(await roundWarnings(call, call.params.id, changeOf(call, call.body))),
});
