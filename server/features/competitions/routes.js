import { wholeList } from '../../db/rows.js';
import { ANYONE, STAFF } from '../../http/access.js';
import * as s from '../../http/schema.js';
import { changeCompetition, deleteCompetition } from './changes.js';
import { createCompetition, describeCompetition, listCompetitions } from './competitions.js';
import { listLabels } from './labels.js';
import {
  competitionSchema,
  formatSchema,
  kindSchema,
  newCompetitionSchema,
  seasonSchema,
} from './schemas.js';

export default [
  {
    route: 'GET /competitions',
    summary: 'The competitions, newest season first',
    access: ANYONE,
    cached: true,
    query: s.paged({ kind: kindSchema, season: seasonSchema }),
    reply: s.list(competitionSchema),
    handler: ({ db, query }) => listCompetitions(db, query),
  },
  {
    route: 'GET /competitions/:id',
    summary: 'One competition',
    access: ANYONE,
    cached: true,
    reply: competitionSchema,
    handler: ({ db, params }) => describeCompetition(db, params.id),
  },
  {
    route: 'GET /categories',
    summary: 'The names of the age categories',
    access: ANYONE,
    cached: true,
    reply: s.list(s.string),
    handler: async ({ db }) => wholeList(await listLabels(db, 'category')),
  },
  {
    route: 'POST /staff/competitions',
    summary: 'Create a competition',
    access: STAFF,
    body: newCompetitionSchema,
    status: 201,
    reply: competitionSchema,
    handler: ({ db, body }) => createCompetition(db, body),
  },
  {
    route: 'PATCH /staff/competitions/:id',
    summary: 'Change a competition. Its format is fixed by the first point.',
    access: STAFF,
    body: s.object(
      {},
      { name: s.name, season: seasonSchema, category: s.label, format: formatSchema },
    ),
    reply: competitionSchema,
    handler: ({ db, params, body }) => changeCompetition(db, params.id, body),
  },
  {
    route: 'DELETE /staff/competitions/:id',
    summary: 'Delete a competition that has no signed report, with its teams and matches',
    access: STAFF,
    reply: s.done,
    handler: ({ db, params }) => deleteCompetition(db, params.id),
  },
];
