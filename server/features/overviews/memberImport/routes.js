import { MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { ALL_COMPETITIONS, ALL_ENTRIES } from '../../../db/editions.js';
import * as s from '../../../http/schema.js';
import { TAKES_A_LIST, importReply, templateRoute } from '../imports/api.js';
import { templateTitles } from './columns.js';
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
    ...TAKES_A_LIST,
    audited: importSubject,
    publishes: [ALL_COMPETITIONS, ALL_ENTRIES],
    query: s.object({}, { preview: s.boolean, clubId: s.id, role: s.choice(MEMBER_ROLES) }),
    reply: importReply(rowSchema, {
      licenses: s.integer,
      licensesUpdated: s.integer,
      newCategories: s.array(s.string),
    }),
    prepare: prepareImport,
    handler: importMembers,
  },
  templateRoute('GET /staff/users/import/template', templateTitles),
];
