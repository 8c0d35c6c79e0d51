import { RULING_KINDS } from '@pelota/rules/competition/rulings';
import { completeTable } from '@pelota/rules/competition/tableRules';
import { LIMITS } from '@pelota/rules/limits';
import { SIDES } from '@pelota/rules/match/formats';
import { ENDINGS } from '@pelota/rules/report/content';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { erasureOfText, erasuresSeen } from '../../base/names/erasureCheck.js';
import { lockCompetition } from '../../competitions/facts/competition.js';
import { tableRulesSchema } from '../../competitions/facts/schemas.js';
import { byCompetition } from '../../competitions/facts/scopes.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { lockMatches } from '../../competitions/matches/staleChecks.js';
import { startersField } from '../reports/schemas.js';
import { previewChange } from './preview.js';
import {
  adding,
  competitionOfRuling,
  forThePublic,
  listRulings,
  lockRuling,
  makeRuling,
  removing,
  revokeRuling,
  rewordRuling,
} from './rulings.js';
import { previewedEffects, teamsOfMatch } from './staleChecks.js';

const kind = s.choice(Object.keys(RULING_KINDS));
const reason = s.text(LIMITS.comment);
const reasons = { reason, revokeReason: reason };
const score = { type: 'number' };

const terms = {
  stageId: s.id,
  matchId: s.id,
  teamId: s.id,
  byTeamId: s.id,
  teamIds: { ...s.array(s.id, LIMITS.teamsPerCompetition), minItems: 1, uniqueItems: true },
  winner: s.nullable(s.choice(SIDES)),
  ending: s.choice(ENDINGS),
  sets: s.array(s.object({ home: score, away: score }), LIMITS.reportEntries),
  points: s.whole(1, 1000),
  results: s.choice(['keep', 'annul']),
  replaces: s.id,
};
/** What the sender saw. Where it is given and no longer holds, the ruling is refused. */
const seen = { digest: s.text(64), homeTeamId: s.id, awayTeamId: s.id };
const asked = { ...terms, ...seen, starters: startersField };

const rulingSchema = s.object(
  { id: s.string, competitionId: s.string, kind, reason: s.string, madeAt: s.string },
  {
    ...terms,
    homeTeamId: s.string,
    awayTeamId: s.string,
    homeName: s.string,
    awayName: s.string,
    teamName: s.string,
    byTeamName: s.string,
    teamNames: s.array(s.string),
    decidesTie: s.boolean,
  },
);
const staffRulingSchema = s.extend(rulingSchema, {
  reasonWithheld: s.boolean,
  authorName: s.string,
  revokedAt: s.maybeString,
  revokerName: s.maybeString,
  revokeReason: s.maybeString,
});

const figures = s.nullable(
  s.object({ place: s.integer, played: s.integer, points: s.integer, withdrawn: s.boolean }),
);
const outline = s.object(
  { calledOff: s.boolean },
  { ...matchSchema.properties, ruling: s.nullable(s.object({ id: s.string })) },
);
const unsignedScore = s.object({
  ending: matchSchema.properties.ending,
  sets: matchSchema.properties.sets,
});
const previewSchema = s.object({
  rows: s.array(
    s.object({
      name: s.string,
      stageName: s.string,
      group: s.nullable(s.integer),
      before: figures,
      after: figures,
    }),
  ),
  matches: s.array(
    s.object({ before: outline, after: outline, inPlay: s.nullable(unsignedScore) }),
  ),
  champion: s.nullable(s.object({ name: s.maybeString })),
  digest: s.string,
});

export default [
  {
    route: 'GET /competitions/:id/rulings',
    summary: 'The rulings that stand in a competition, oldest first',
    access: ANYONE,
    cached: byCompetition,
    reply: s.list(rulingSchema),
    handler: async ({ db, params }) =>
      wholeList((await listRulings(db, params.id)).map(forThePublic)),
  },
  {
    route: 'GET /staff/competitions/:id/rulings',
    summary: 'The same with their authors, and those that were revoked',
    access: STAFF,
    reply: s.list(staffRulingSchema),
    handler: async ({ db, params }) =>
      wholeList(await listRulings(db, params.id, { revokedToo: true })),
  },
  {
    route: 'POST /staff/competitions/:id/rulings',
    summary: 'Make a ruling, in place of any that it replaces',
    access: STAFF,
    audited: true,
    body: s.object({ kind, reason }, asked),
    staleCheck: {
      lock: lockMatches,
      compare: [
        teamsOfMatch,
        (_, call) => previewedEffects(call, call.params.id, adding(call, call.body)),
      ],
    },
    status: 201,
    reply: staffRulingSchema,
    handler: call => makeRuling(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/competitions/:id/rulings/preview',
    summary: 'What a ruling would change',
    access: STAFF,
    audited: false,
    body: s.object({ kind }, asked),
    staleCheck: { lock: lockMatches, compare: [teamsOfMatch] },
    reply: previewSchema,
    handler: call => previewChange(call, call.params.id, adding(call, call.body)),
  },
  {
    route: 'POST /staff/competitions/:id/table/preview',
    summary: 'What other table rules would change',
    access: STAFF,
    audited: false,
    body: tableRulesSchema,
    reply: previewSchema,
    handler: call =>
      previewChange(call, call.params.id, ({ competition }) => {
        competition.table = completeTable(call.body);
      }),
  },
  {
    route: 'PATCH /staff/rulings/:id',
    summary: "Reword a ruling's reason, which makes it public if it was withheld",
    access: STAFF,
    audited: true,
    body: s.object(
      { reason },
      { revokeReason: reason, was: asSeen({ ...reasons, ...erasuresSeen }) },
    ),
    staleCheck: {
      lock: ({ db, params }) => lockRuling(db, params.id),
      compare: [
        erasureOfText(Object.keys(reasons), ruling => ruling.reasonWithheld),
        editedFields(reasons),
      ],
    },
    reply: staffRulingSchema,
    handler: call => rewordRuling(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/rulings/:id/revoke',
    summary: 'Revoke a ruling',
    access: STAFF,
    audited: true,
    body: s.object({ reason }, { digest: seen.digest }),
    staleCheck: {
      lock: async ({ db, params }) => lockCompetition(db, await competitionOfRuling(db, params.id)),
      compare: [({ id }, call) => previewedEffects(call, id, removing(call.params.id))],
    },
    reply: staffRulingSchema,
    handler: call => revokeRuling(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/rulings/:id/revoke/preview',
    summary: 'What revoking a ruling would change',
    access: STAFF,
    audited: false,
    reply: previewSchema,
    handler: async call =>
      previewChange(
        call,
        await competitionOfRuling(call.db, call.params.id),
        removing(call.params.id),
      ),
  },
];
