import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { spanOfDay } from '../../../services/calendar.js';
import { genderSchema, seasonSchema } from '../facts/schemas.js';
import { byCompetition, inCategories } from '../facts/scopes.js';
import { byLevel, byPoints } from './orders.js';
import { findPlaces } from './places.js';
import { competitionRanking, rankingPage } from './rankings.js';
import { placeSchema, rankingSchema, seedsSchema } from './schemas.js';
import { seasonRanking } from './season.js';
import { seedsByLevel, seedsByRanking } from './seeds.js';

const orderField = s.choice(['points', 'level']);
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
    // A level is carried across categories.
    cached: ({ query: { by, category } }) =>
      category && by !== 'level' ? inCategories([category]) : ALL_COMPETITIONS,
    query: s.paged({
      season: seasonSchema,
      category: s.label,
      discipline: s.label,
      gender: genderSchema,
      ...picks,
      by: orderField,
      since: s.day,
    }),
    reply: rankingSchema,
    async handler({ db, settings, query }) {
      const ranking = await seasonRanking(db, query);
      const since = query.since && spanOfDay(settings.timeZone, query.since)[0];
      const order =
        query.by === 'level'
          ? await byLevel(db, ranking, { ...query, since })
          : byPoints(ranking, since);
      return rankingPage(db, order, query);
    },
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
    summary: "A competition's teams that have season ranking points or a level, best first",
    access: STAFF,
    query: s.object({}, { by: orderField }),
    reply: seedsSchema,
    handler: ({ db, params, query }) =>
      (query.by === 'level' ? seedsByLevel : seedsByRanking)(db, params.id),
  },
];
