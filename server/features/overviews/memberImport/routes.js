import { LIMITS } from '@pelota/rules/limits';
import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { importMembers } from './importing.js';
import { COLUMNS } from './memberFile.js';

const rowSchema = s.object({
  line: s.integer,
  outcome: s.choice(['new', 'known', 'address_added']),
  fullName: s.string,
  email: s.maybeString,
  birthDate: s.string,
  clubName: s.maybeString,
  roles: s.array(s.string),
  license: s.nullable(
    s.object({ type: s.string, number: s.maybeString, category: s.string, expiresAt: s.string }),
  ),
});

export default [
  {
    route: 'POST /staff/users/import',
    summary: 'Import members from a CSV file, all or none',
    access: STAFF,
    audited: true,
    publishes: [ALL_COMPETITIONS],
    consumes: ['text/csv'],
    bodyLimit: LIMITS.importBytes,
    query: s.object({}, { preview: s.boolean }),
    reply: s.extend(s.list(rowSchema), {
      preview: s.boolean,
      added: s.integer,
      known: s.integer,
      licenses: s.integer,
      ignoredColumns: s.array(s.string),
    }),
    handler: call => importMembers(call, call.body, call.query),
  },
  {
    route: 'GET /staff/users/import/template',
    summary: 'An empty CSV file with the columns of the import',
    access: STAFF,
    produces: 'text/csv',
    handler: () => `\ufeff${COLUMNS.join(';')}\r\n`,
  },
];
