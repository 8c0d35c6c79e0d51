import { CLUBS, EVERYTHING } from '../../../db/editions.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { createClub, deleteClub, listClubs, lockClub, renameClub } from './clubs.js';

const editable = { name: s.name };
const clubSchema = s.object({ id: s.string, name: s.string });

export default [
  {
    route: 'GET /clubs',
    summary: 'The clubs, by name',
    access: ANYONE,
    cached: CLUBS,
    query: s.paged(),
    reply: s.list(clubSchema),
    handler: ({ db, query }) => listClubs(db, query.cursor),
  },
  {
    route: 'POST /staff/clubs',
    summary: 'Add a club',
    access: STAFF,
    audited: true,
    publishes: [CLUBS],
    body: s.object(editable),
    status: 201,
    reply: clubSchema,
    handler: ({ db, body }) => createClub(db, body.name),
  },
  {
    route: 'PATCH /staff/clubs/:id',
    summary: 'Rename a club',
    access: STAFF,
    audited: true,
    publishes: [EVERYTHING],
    body: s.object(editable, { was: asSeen(editable) }),
    staleCheck: {
      lock: ({ db, params }) => lockClub(db, params.id),
      compare: [editedFields(editable)],
    },
    reply: clubSchema,
    handler: ({ db, params, body }) => renameClub(db, params.id, body.name),
  },
  {
    route: 'DELETE /staff/clubs/:id',
    summary: 'Delete a club that has no members or teams',
    access: STAFF,
    audited: true,
    publishes: [CLUBS],
    reply: s.done,
    handler: call => deleteClub(call, call.params.id),
  },
];
