import { ANYONE, STAFF } from '../../http/access.js';
import * as s from '../../http/schema.js';
import { createClub, deleteClub, listClubs, renameClub } from './clubs.js';

const clubSchema = s.object({ id: s.string, name: s.string });

export default [
  {
    route: 'GET /clubs',
    summary: 'The clubs, by name',
    access: ANYONE,
    cached: true,
    query: s.paged(),
    reply: s.list(clubSchema),
    handler: ({ db, query }) => listClubs(db, query.cursor),
  },
  {
    route: 'POST /staff/clubs',
    summary: 'Add a club',
    access: STAFF,
    body: s.object({ name: s.name }),
    status: 201,
    reply: clubSchema,
    handler: ({ db, body }) => createClub(db, body.name),
  },
  {
    route: 'PATCH /staff/clubs/:id',
    summary: 'Rename a club',
    access: STAFF,
    body: s.object({ name: s.name }),
    reply: clubSchema,
    handler: ({ db, params, body }) => renameClub(db, params.id, body.name),
  },
  {
    route: 'DELETE /staff/clubs/:id',
    summary: 'Delete a club that has no members or teams',
    access: STAFF,
    reply: s.done,
    handler: ({ db, params }) => deleteClub(db, params.id),
  },
];
