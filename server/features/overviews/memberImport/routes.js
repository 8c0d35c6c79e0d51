import { LIMITS } from '@pelota/rules/limits';
import { MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { WORKBOOK_TYPE } from '@pelota/rules/people/memberFiles';
import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { templateCsv } from './columns.js';
import { importMembers, importSubject, prepareImport } from './importing.js';

const licenseSchema = s.nullable(
  s.object({ type: s.string, number: s.maybeString, category: s.string, expiresAt: s.string }),
);

const rowSchema = s.object({
  line: s.integer,
  outcome: s.choice(['new', 'known', 'address_added', 'address_changed']),
  fullName: s.string,
  email: s.maybeString,
  birthDate: s.string,
  clubName: s.maybeString,
  roles: s.array(s.string),
  license: licenseSchema,
  licenseUpdate: licenseSchema,
  hasLookalike: s.boolean,
  notes: s.array(s.string),
  notedIds: s.array(s.string),
});

export default [
  {
    route: 'POST /staff/users/import',
    summary: 'Import members from a workbook or a CSV file, all or none',
    access: STAFF,
    previews: ({ query }) => query.preview,
    audited: importSubject,
    publishes: [ALL_COMPETITIONS],
    consumes: ['text/csv', WORKBOOK_TYPE],
    bodyLimit: LIMITS.importBytes,
    query: s.object({}, { preview: s.boolean, clubId: s.id, role: s.choice(MEMBER_ROLES) }),
    reply: s.extend(s.list(rowSchema), {
      preview: s.boolean,
      added: s.integer,
      known: s.integer,
      licenses: s.integer,
      licensesUpdated: s.integer,
      newCategories: s.array(s.string),
      ignoredColumns: s.array(s.string),
      ignoredSheets: s.array(s.string),
    }),
    prepare: prepareImport,
    handler: importMembers,
  },
  {
    route: 'GET /staff/users/import/template',
    summary: 'An empty CSV file with the columns of the import',
    access: STAFF,
    produces: 'text/csv',
    handler: templateCsv,
  },
];
