import { LIMITS } from '@pelota/rules/limits';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { changeCompetition } from '../facts/change.js';
import { byCompetition, byOwnerOf } from '../facts/scopes.js';
import { getMatch } from '../matches/matches.js';
import { previewOf } from '../matches/preview.js';
import {
  calendarFields,
  calendarOptions,
  matchSchema,
  matchesSeen,
  sourceSchema,
} from '../matches/schemas.js';
import { matchesCheck } from '../matches/staleChecks.js';
import { readBracket, readTie } from './bracket.js';
import { drawingCup } from './draw.js';
import { drawOptions, lotSchema } from './schemas.js';

const side = s.nullable(
  s.object(
    {},
    {
      teamId: s.string,
      name: s.string,
      seed: s.nullable(s.integer),
      seeded: s.boolean,
      playerId: s.maybeString,
      players: s.array(s.string),
      bye: s.boolean,
      replaces: s.string,
    },
  ),
);

const { scheduledAt, status, state, ending, sets, ruling, disputed } = matchSchema.properties;
const bySide = s.object({ home: s.integer, away: s.integer });
const tie = s.object(
  {
    matchId: s.maybeString,
    matchIds: s.array(s.string),
    wins: bySide,
    turned: s.boolean,
    title: s.string,
    roundKey: s.string,
    stageKey: s.maybeString,
    number: s.nullable(s.integer),
    home: side,
    away: side,
    homeSource: sourceSchema,
    awaySource: sourceSchema,
    winnerId: s.maybeString,
  },
  {
    ...{ scheduledAt, status, state, ending, sets, ruling, disputed },
    matches: s.array(matchSchema),
    totals: s.object({ wins: bySide, sets: bySide, points: bySide }),
    decidedBy: s.nullable(s.choice(['wins', 'sets', 'points', 'withdrawal', 'ruling'])),
    level: s.boolean,
  },
);

const bracketSchema = s.object({
  stageId: s.maybeString,
  forTitle: s.boolean,
  championId: s.maybeString,
  lot: s.nullable(s.integer),
  rounds: s.array(s.object({ name: s.string, ties: s.array(tie) })),
  thirdPlace: s.nullable(tie),
});

const drawRoute = {
  route: 'POST /staff/competitions/:id/draw',
  summary: 'Draw a cup, by seeds and lot or slot by slot',
  access: STAFF,
  audited: true,
  body: s.object(calendarFields, {
    ...calendarOptions,
    seeds: s.array(s.id, LIMITS.cupTeams),
    lot: lotSchema,
    slots: s.array(s.nullable(s.id), LIMITS.cupSlots),
    ...drawOptions,
    legs: s.whole(1, 8),
    was: matchesSeen,
  }),
  staleCheck: matchesCheck,
  status: 201,
  reply: bracketSchema,
  async handler(call) {
    await changeCompetition(call, call.params.id, drawingCup(call, call.body));
    return readBracket(call.db, call.params.id);
  },
};

export default [
  {
    route: 'GET /competitions/:id/bracket',
    summary:
      'Every tie of a knockout, by default the last for the title, round by round and top to bottom',
    access: ANYONE,
    cached: byCompetition,
    query: s.object({}, { stageId: s.id }),
    reply: bracketSchema,
    handler: ({ db, params, query }) => readBracket(db, params.id, query.stageId),
  },
  {
    route: 'GET /matches/:id/tie',
    summary: "The tie that a knockout's match belongs to, as its bracket gives it",
    access: ANYONE,
    cached: byOwnerOf('matches'),
    reply: tie,
    handler: async ({ db, params }) => readTie(db, await getMatch(db, params.id)),
  },
  drawRoute,
  previewOf(drawRoute, drawingCup),
];
