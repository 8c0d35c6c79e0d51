import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { seasonSchema } from '../facts/schemas.js';
import { byCompetition } from '../facts/scopes.js';
import { tableRowSchema } from '../tables/schemas.js';
import { competitionRanking, rankingPage, seasonRanking } from './rankings.js';

const picks = { search: s.search, userId: s.id };
const rankingSchema = s.extend(
  s.list(s.extend(tableRowSchema, { userId: s.string, clubName: s.maybeString })),
  { total: s.integer },
);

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
    query: s.paged({ season: seasonSchema, category: s.label, discipline: s.label, ...picks }),
    reply: rankingSchema,
    handler: async call => rankingPage(call.db, await seasonRanking(call, call.query), call.query),
  },
];
