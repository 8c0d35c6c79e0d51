import { completeTable } from '@pelota/rules/competition/tableRules';
import { completeRanking } from '@pelota/rules/ranking/seasonRanking';
import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { categoryKey, labelKey, listLabels } from '../../base/labels/labels.js';
import { lockCompetition } from '../facts/competition.js';
import {
  competitionOptions,
  competitionSchema,
  formatSchema,
  kindSchema,
  newCompetitionSchema,
  seasonSchema,
} from '../facts/schemas.js';
import { byCompetition } from '../facts/scopes.js';
import { createCompetition, deleteCompetition, editCompetition } from './changes.js';
import { describeCompetition, listCompetitions } from './competitions.js';

const editable = {
  name: s.name,
  season: seasonSchema,
  category: s.label,
  format: formatSchema,
  ...competitionOptions,
};

const AS_STORED = {
  category: categoryKey,
  format: ({ discipline = '', ...format }) => ({ ...format, discipline: labelKey(discipline) }),
  table: completeTable,
  ranking: completeRanking,
};

export default [
  {
    route: 'GET /competitions',
    summary: 'The competitions, newest season first',
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    query: s.paged({ kind: kindSchema, season: seasonSchema }),
    reply: s.list(competitionSchema),
    handler: ({ db, query }) => listCompetitions(db, query),
  },
  {
    route: 'GET /competitions/:id',
    summary: 'One competition',
    access: ANYONE,
    cached: byCompetition,
    reply: competitionSchema,
    handler: ({ db, params }) => describeCompetition(db, params.id),
  },
  {
    route: 'GET /categories',
    summary: 'The names of the age categories',
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    reply: s.list(s.string),
    handler: async ({ db }) => wholeList(await listLabels(db, 'category')),
  },
  {
    route: 'POST /staff/competitions',
    summary: 'Create a competition',
    access: STAFF,
    audited: true,
    body: newCompetitionSchema,
    status: 201,
    reply: competitionSchema,
    handler: call => createCompetition(call, call.body),
  },
  {
    route: 'PATCH /staff/competitions/:id',
    summary: 'Change a competition. Its format is fixed by the first point.',
    access: STAFF,
    audited: true,
    body: s.object({}, { ...editable, was: asSeen(editable) }),
    staleCheck: {
      lock: ({ db, params }) => lockCompetition(db, params.id),
      compare: [editedFields(editable, AS_STORED)],
    },
    reply: competitionSchema,
    handler: call => editCompetition(call, call.params.id, call.body),
  },
  {
    route: 'DELETE /staff/competitions/:id',
    summary: 'Delete a competition that has no signed report, with its teams and matches',
    access: STAFF,
    audited: true,
    reply: s.done,
    handler: call => deleteCompetition(call, call.params.id),
  },
];
