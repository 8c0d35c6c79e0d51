// What the routes of every import have in common.
import { WORKBOOK_TYPE } from '@pelota/rules/importFiles';
import { LIMITS } from '@pelota/rules/limits';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';

const MOST_NAMES_LOGGED = 3;

export const TAKES_A_LIST = {
  access: STAFF,
  previews: ({ query }) => query.preview,
  consumes: ['text/csv', WORKBOOK_TYPE],
  bodyLimit: LIMITS.importBytes,
};

export const importReply = (rowSchema, more) =>
  s.extend(s.list(rowSchema), {
    preview: s.boolean,
    added: s.integer,
    known: s.integer,
    ...more,
    ignoredColumns: s.array(s.string),
    ignoredSheets: s.array(s.string),
  });

/** `titlesFor(call)` gives the headings. */
export const templateRoute = (route, titlesFor) => ({
  route,
  summary: 'An empty CSV file with the columns of the import',
  access: STAFF,
  produces: 'text/csv',
  handler: async call => `\ufeff${(await titlesFor(call)).join(';')}\r\n`,
});

/** The first few names, for the staff log. */
export const loggedNames = names =>
  (names.length > MOST_NAMES_LOGGED ? [...names.slice(0, MOST_NAMES_LOGGED), '…'] : names).join(
    ', ',
  );
