import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { officialSchema } from '../../competitions/officials/schemas.js';
import { seatSchema } from '../../competitions/stages/schemas.js';
import { responseSchema } from '../../matchDay/disputes/schemas.js';
import { marksSchema } from '../calendar/schemas.js';
import { listLeftShort, listToReword } from './afterErasure.js';
import { TO_DO_KINDS, countToDo } from './counts.js';
import { listHeldUp } from './heldUp.js';
import { NEEDS, listForStaff } from './matches.js';

const inCompetition = { competitionId: s.string, competitionName: s.string };

export default [
  {
    route: 'GET /staff/to-do',
    summary: 'How much of each kind of work waits for staff. A count stops at `most`.',
    access: STAFF,
    reply: s.object({
      counts: s.object(Object.fromEntries(TO_DO_KINDS.map(kind => [kind, s.integer]))),
      most: s.integer,
    }),
    handler: countToDo,
  },
  {
    route: 'GET /staff/to-reword',
    summary: 'The team names, reasons and news that may name someone who was erased',
    access: STAFF,
    reply: s.list(
      s.object(
        {
          id: s.string,
          kind: s.choice(['team', 'ruling', 'news']),
          text: s.string,
          was: s.object(
            { erasures: s.integer },
            {
              name: s.string,
              reason: s.string,
              revokeReason: s.maybeString,
              title: s.string,
              body: s.string,
            },
          ),
        },
        {
          ...inCompetition,
          revokeReason: s.maybeString,
          title: s.string,
          passages: s.array(s.string),
        },
      ),
    ),
    handler: async ({ db }) => wholeList(await listToReword(db)),
  },
  {
    route: 'GET /staff/left-short',
    summary: 'The teams that an erasure has left with too few players for their matches to come',
    access: STAFF,
    reply: s.list(
      s.object({
        id: s.string,
        name: s.string,
        clubName: s.string,
        playerId: s.maybeString,
        ...inCompetition,
      }),
    ),
    handler: async ({ db }) => wholeList(await listLeftShort(db)),
  },
  {
    route: 'GET /staff/held-up',
    summary: 'The places in later stages that wait for staff',
    access: STAFF,
    reply: s.list(
      s.extend(seatSchema, {
        id: s.string,
        competitionId: s.string,
        competitionName: s.string,
        fromStageId: s.string,
        stageName: s.string,
        stageKey: s.maybeString,
      }),
    ),
    handler: async ({ db }) => wholeList(await listHeldUp(db)),
  },
  {
    route: 'GET /staff/matches',
    summary: 'Matches with their officials, or those that need staff for one reason',
    access: STAFF,
    query: s.paged({
      competitionId: s.id,
      stageId: s.id,
      round: s.label,
      needs: s.choice(NEEDS),
    }),
    reply: s.list(
      s.extend(matchSchema, {
        officials: s.array(s.extend(officialSchema, { unavailable: s.boolean })),
        marks: marksSchema,
        reportStatus: s.maybeString,
        teamsReport: s.boolean,
        disputes: s.array(responseSchema),
        review: s.nullable(s.object({ revision: s.integer, concerns: s.array(s.string) })),
      }),
    ),
    handler: call => listForStaff(call, call.query),
  },
];
