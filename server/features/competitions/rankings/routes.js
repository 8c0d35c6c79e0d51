import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { genderSchema, seasonSchema } from '../facts/schemas.js';
import { byCompetition } from '../facts/scopes.js';
import { findPlaces } from './places.js';
import { competitionRanking, rankingPage } from './rankings.js';
import { placeSchema, rankingSchema, seedsSchema } from './schemas.js';
import { seasonRanking } from './season.js';
import { seedsByRanking } from './seeds.js';

const picks = { search: s.search, userId: s.id };

export default [
  {
    route: 'GET /competitions/:id/rankings',
    summary:
      "A competition's table of players. With `asStandings`, an individual one's follows its standings.",
    access: ANYONE,
    cached: byCompetition,
    query: s.paged({ ...picks, asStandings: s.boolean }),
    reply: rankingSchema,
    handler: async call =>
      rankingPage(call.db, await competitionRanking(call, call.params.id, call.query), call.query),
  },
  {
    route: 'GET /rankings',
    summary: "The table of players over a season's competitions, by default the latest season's",
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    query: s.paged({
      season: seasonSchema,
      category: s.label,
      discipline: s.label,
      gender: genderSchema,
      ...picks,
    }),
    reply: rankingSchema,
    handler: async call =>
      rankingPage(call.db, await seasonRanking(call.db, call.query), call.query),
  },
  {
    route: 'GET /rankings/places',
    summary: 'The season rankings that one player is in, or those whom a search finds',
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    query: s.object({}, { ...picks, season: seasonSchema }),
    reply: s.list(placeSchema),
    handler: async ({ db, query }) => wholeList(await findPlaces(db, query)),
  },
  {
    route: 'GET /staff/competitions/:id/seeds',
    summary: "A competition's teams that have season ranking points, best first",
    access: STAFF,
    reply: seedsSchema,
    handler: ({ db, params }) => seedsByRanking(db, params.id),
  },
];
