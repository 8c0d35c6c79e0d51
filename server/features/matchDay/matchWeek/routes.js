import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { LINEUP_SLOTS } from '@pelota/rules/match/matchWeek';
import { TEAM_ROLES } from '@pelota/rules/people/accounts';
import { MARK_LABELS } from '@pelota/rules/report/eligibility';
import { wholeList } from '../../../db/rows.js';
import * as s from '../../../http/schema.js';
import { unorderedLists } from '../../../http/staleCheck.js';
import { formatSchema } from '../../competitions/facts/schemas.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { matchTime } from '../../competitions/matches/staleChecks.js';
import { answerSurvey, confirmCallUp, lockCallUp, lockSameDay, lockSurvey } from './answers.js';
import { lineupsOf, lockLineup, saveLineup } from './lineups.js';
import { listMyMatches } from './myMatches.js';
import { listStandIns } from './squads.js';
import { selectMemberships } from './teamSide.js';
import { getMyMatch } from './teamView.js';

const slot = s.choice(LINEUP_SLOTS);
const callUpStatus = s.choice(['called', 'confirmed', 'declined']);
const answerSchema = s.object({
  matchId: s.string,
  userId: s.string,
  available: s.boolean,
  reason: s.maybeString,
  answeredAt: s.string,
});
const callUpSchema = s.object({ matchId: s.string, userId: s.string, status: callUpStatus });
const entrySchema = s.object({
  matchId: s.string,
  teamId: s.string,
  userId: s.string,
  fullName: s.string,
  slot,
  position: s.string,
});
const lineupSchema = s.array(
  s.object({ userId: s.id, slot }, { position: s.nullable(s.text(LIMITS.label, 0)) }),
  LIMITS.rosterSize,
);
const myMatchSchema = s.extend(matchSchema, {
  begun: s.boolean,
  survey: s.nullable(answerSchema),
  callUp: s.nullable(callUpSchema),
});
const playerSchema = s.object({
  userId: s.string,
  fullName: s.string,
  marks: s.array(s.choice(Object.keys(MARK_LABELS))),
});
const sameDaySchema = s.array(s.object({ id: s.id, scheduledAt: s.instant }));
const ownTeamSchema = s.object({
  teamId: s.string,
  name: s.string,
  delegated: s.boolean,
  lineup: s.array(entrySchema),
  players: s.array(
    s.extend(playerSchema, { survey: s.nullable(answerSchema), callUp: s.nullable(callUpStatus) }),
  ),
});

const lineup = async ({ match }, { db, params, body }) => ({
  field: 'entries',
  ...unorderedLists(lineupSchema, {
    was: body.was,
    is: (await lineupsOf(db, match.id)).filter(entry => entry.teamId === params.teamId),
    wanted: body.entries,
  }),
  message: () => t('The lineup has changed meanwhile. Check it, then save again.'),
});

const sameDay = async ({ match }, call) =>
  call.body.sameDay && {
    field: 'sameDay',
    ...unorderedLists(sameDaySchema, {
      was: call.body.sameDay,
      is: await lockSameDay(call, match.id),
    }),
    message: () =>
      t(
        'Your matches of that day have changed, so nothing was saved. Check them, then answer again.',
      ),
  };

export default [
  {
    route: 'GET /me/teams',
    summary: 'The teams that the caller is in',
    access: TEAM_ROLES,
    reply: s.list(s.object({ teamId: s.string, role: s.string })),
    handler: async ({ db, user }) =>
      wholeList(await selectMemberships(db, user).select('role').execute()),
  },
  {
    route: 'GET /me/matches',
    summary: "The upcoming matches of the caller's teams and call-ups, soonest first",
    access: TEAM_ROLES,
    query: s.paged(),
    reply: s.list(myMatchSchema),
    handler: call => listMyMatches(call, call.query.cursor),
  },
  {
    route: 'GET /me/matches/:id',
    summary:
      "One of them, with the team's lineup and, for a delegate, its players' answers and marks",
    access: TEAM_ROLES,
    reply: s.extend(myMatchSchema, {
      format: formatSchema,
      teams: s.array(ownTeamSchema),
      sameDay: s.array(matchSchema),
    }),
    handler: call => getMyMatch(call, call.params.id),
  },
  {
    route: 'PUT /matches/:id/survey',
    summary: "Say whether one can come, to this match or with `sameDay` to a delegate's whole day",
    access: TEAM_ROLES,
    body: s.object(
      { available: s.boolean },
      { reason: s.maybeString, scheduledAt: s.instant, sameDay: sameDaySchema },
    ),
    staleCheck: { lock: call => lockSurvey(call, call.params.id), compare: [matchTime, sameDay] },
    reply: answerSchema,
    handler: call => answerSurvey(call, call.params.id, call.body),
  },
  {
    route: 'POST /matches/:id/call-up/confirm',
    summary: 'Confirm a call-up',
    access: ['player'],
    body: s.object({}, { scheduledAt: s.instant }),
    staleCheck: { lock: call => lockCallUp(call, call.params.id), compare: [matchTime] },
    reply: callUpSchema,
    handler: call => confirmCallUp(call, call.params.id),
  },
  {
    route: 'GET /matches/:id/lineups/:teamId/stand-ins',
    summary: "The club's other players whom the lineup can hold, with their marks",
    access: ['delegate'],
    reply: s.list(playerSchema),
    handler: async call => wholeList(await listStandIns(call, call.params)),
  },
  {
    route: 'PUT /matches/:id/lineups/:teamId',
    summary: "Save a team's lineup, which calls up its players",
    access: ['delegate'],
    body: s.object({ entries: lineupSchema }, { was: lineupSchema }),
    staleCheck: { lock: call => lockLineup(call, call.params), compare: [lineup] },
    reply: s.list(entrySchema),
    handler: async call => wholeList(await saveLineup(call, call.params, call.body)),
  },
];
