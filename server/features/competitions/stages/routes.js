import { paddedSlots } from '@pelota/rules/competition/draw';
import { STAGE_KINDS } from '@pelota/rules/competition/stages';
import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { getCompetition } from '../facts/competition.js';
import { byCompetition } from '../facts/scopes.js';
import { previewOf } from '../matches/preview.js';
import { calendarFields, calendarOptions } from '../matches/schemas.js';
import { addPlan, addStage, addingPlan, deleteStage, editStage } from './changes.js';
import { orderByLot } from './lot.js';
import {
  knockoutOptions,
  lotSchema,
  namedTeams,
  seatSchema,
  stageFormatSchema,
} from './schemas.js';
import { listStages, teamNames } from './stages.js';
import { lockStage, planCheck } from './staleChecks.js';

const number = s.whole(1, LIMITS.teamsPerCompetition);
const entrant = s.nullable(
  s.object(
    {},
    {
      teamId: s.id,
      stageId: s.id,
      group: number,
      place: number,
      rank: number,
      winnerOf: number,
      loserOf: number,
    },
  ),
);
const sides = {
  groups: s.array(s.array(entrant, LIMITS.teamsPerCompetition), LIMITS.teamsPerCompetition / 2),
  entrants: s.array(entrant, LIMITS.cupSlots),
};
const purpose = { format: stageFormatSchema, forTitle: s.nullable(s.boolean) };
const editable = { name: s.label, closed: s.boolean, ...purpose, ...sides };

const newStageSchema = s.object(
  { name: s.label, kind: s.choice(STAGE_KINDS), ...calendarFields },
  {
    ...sides,
    ...calendarOptions,
    legs: s.whole(1, 8),
    rounds: s.nullable(s.whole(1, 10)),
    keepApart: s.boolean,
    ...knockoutOptions,
    ...purpose,
  },
);

const stageSchema = s.object(
  {
    id: s.string,
    competitionId: s.string,
    name: s.string,
    stageKey: s.maybeString,
    kind: s.choice(STAGE_KINDS),
    begun: s.boolean,
    finished: s.boolean,
    legs: s.nullable(s.integer),
    closed: s.boolean,
    matchCount: s.integer,
    withoutMatches: namedTeams,
    rounds: s.nullable(s.integer),
    ...knockoutOptions,
    keepApart: s.boolean,
    format: stageFormatSchema,
    forTitle: s.boolean,
    groups: s.nullable(sides.groups),
    entrants: s.nullable(sides.entrants),
    seats: s.array(s.array(seatSchema)),
  },
  {
    calendar: s.nullable(
      s.object(
        {},
        {
          firstAt: s.string,
          daysBetweenRounds: s.integer,
          minutesBetweenMatches: s.integer,
          lastStart: s.string,
          skipDays: s.array(s.string),
        },
      ),
    ),
    lot: s.nullable(s.integer),
    seedCount: s.integer,
    clubsApart: s.boolean,
  },
);

const planRoute = {
  route: 'POST /staff/competitions/:id/plan',
  summary: 'Add several stages, all or none',
  access: STAFF,
  audited: true,
  body: s.object({
    follows: s.nullable(s.id),
    stages: s.array(s.extend(newStageSchema, { key: s.id }), LIMITS.stages),
  }),
  staleCheck: planCheck,
  status: 201,
  reply: s.list(stageSchema),
  handler: async call => wholeList(await addPlan(call, call.params.id, call.body)),
};

export default [
  {
    route: 'GET /competitions/:id/stages',
    summary: "A competition's stages, in order",
    access: ANYONE,
    cached: byCompetition,
    reply: s.list(stageSchema),
    handler: async ({ db, params }) => wholeList(await listStages(db, params.id)),
  },
  {
    route: 'POST /staff/competitions/:id/stages',
    summary: 'Add a stage, with its matches',
    access: STAFF,
    audited: true,
    body: newStageSchema,
    status: 201,
    reply: stageSchema,
    handler: call => addStage(call, call.params.id, call.body),
  },
  planRoute,
  previewOf(planRoute, addingPlan),
  {
    route: 'GET /staff/competitions/:id/lot',
    summary: "The ids of a competition's teams, in the order that a lot number draws them",
    access: STAFF,
    query: s.object({ number: lotSchema }),
    reply: s.list(s.string),
    async handler({ db, params, query }) {
      await getCompetition(db, params.id);
      return wholeList(orderByLot(await teamNames(db, params.id), query.number));
    },
  },
  {
    route: 'PATCH /staff/stages/:id',
    summary: 'Change a stage. Its entrants and format are fixed by its first result.',
    access: STAFF,
    audited: true,
    body: s.object({}, { ...editable, was: asSeen(editable) }),
    staleCheck: { lock: lockStage, compare: [editedFields(editable, { entrants: paddedSlots })] },
    reply: stageSchema,
    handler: call => editStage(call, call.params.id, call.body),
  },
  {
    route: 'DELETE /staff/stages/:id',
    summary: 'Delete the last stage, until it has a result',
    access: STAFF,
    audited: true,
    reply: s.done,
    handler: call => deleteStage(call, call.params.id),
  },
];
