import { wholeList } from '../../../db/rows.js';
import { MEMBERS } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { addFavorite, listFavorites, removeFavorite } from './favorites.js';

export default [
  {
    route: 'GET /me/favorites',
    summary: "The caller's favorite teams",
    access: MEMBERS,
    reply: s.list(
      s.object({
        teamId: s.string,
        name: s.string,
        playerId: s.maybeString,
        competitionName: s.string,
        season: s.integer,
      }),
    ),
    handler: async ({ db, user }) => wholeList(await listFavorites(db, user.id)),
  },
  {
    route: 'PUT /me/favorites/:teamId',
    summary: 'Mark a team as a favorite',
    access: MEMBERS,
    reply: s.done,
    handler: ({ db, user, params }) => addFavorite(db, user.id, params.teamId),
  },
  {
    route: 'DELETE /me/favorites/:teamId',
    summary: 'Unmark a favorite team',
    access: MEMBERS,
    reply: s.done,
    handler: ({ db, user, params }) => removeFavorite(db, user.id, params.teamId),
  },
];
