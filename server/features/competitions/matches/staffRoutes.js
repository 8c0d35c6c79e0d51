import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields } from '../../../http/staleCheck.js';
import { deleteMatch, editMatch } from './changes.js';
import { createFixtures, makingFixtures } from './fixtures.js';
import { lockMatch } from './matches.js';
import { postponeCheck, postponeDay } from './postponing.js';
import { previewOf } from './preview.js';
import { createMatch } from './scheduling.js';
import { calendarFields, calendarOptions, matchSchema, matchesSeen } from './schemas.js';
import { matchesCheck } from './staleChecks.js';
import { fixtureWarnings } from './warnings.js';

const fixture = { round: s.label, homeTeamId: s.id, awayTeamId: s.id, scheduledAt: s.instant };
const venue = s.text(LIMITS.name, 0);
const editable = { ...fixture, venue, postponed: s.boolean };
const legs = s.whole(1, 8);
const existing = s.choice(['replace', 'keep']);

const fixturesRoute = {
  route: 'POST /staff/competitions/:id/fixtures',
  summary: 'Make the matches in which everyone meets everyone, anew or beside the `existing` ones',
  access: STAFF,
  audited: true,
  body: s.object({ legs, ...calendarFields }, { ...calendarOptions, existing, was: matchesSeen }),
  staleCheck: matchesCheck,
  status: 201,
  reply: s.list(matchSchema),
  handler: async call => wholeList(await createFixtures(call, call.params.id, call.body)),
};

export default [
  {
    route: 'PATCH /staff/matches/:id',
    summary: 'Move, change or postpone a match',
    access: STAFF,
    audited: true,
    body: s.object({}, { ...editable, was: asSeen(editable) }),
    staleCheck: {
      lock: async ({ db, params }) => (await lockMatch(db, params.id)).match,
      compare: [editedFields(editable)],
    },
    reply: matchSchema,
    handler: call => editMatch(call, call.params.id, call.body),
  },
  {
    route: 'GET /staff/competitions/:id/round-warnings',
    summary:
      'What speaks against the dates of a draw or of fixtures. Staff may use them all the same.',
    access: STAFF,
    query: s.object(calendarFields, { ...calendarOptions, legs, existing }),
    reply: s.list(s.string),
    handler: async call => wholeList(await fixtureWarnings(call, call.params.id, call.query)),
  },
  {
    route: 'DELETE /staff/matches/:id',
    summary: 'Delete a match that has no signed report',
    access: STAFF,
    audited: true,
    reply: s.done,
    handler: call => deleteMatch(call, call.params.id),
  },
  {
    route: 'POST /staff/matches',
    summary: 'Add one match',
    access: STAFF,
    audited: true,
    body: s.object({ competitionId: s.id, ...fixture }, { stageId: s.id, venue }),
    status: 201,
    reply: matchSchema,
    handler: call => createMatch(call, call.body),
  },
  {
    route: 'POST /staff/matches/postpone',
    summary:
      "Postpone a day's matches that have not begun, or those at one venue or of one competition",
    access: STAFF,
    audited: (_, body) => ({ name: [body.day, body.venue].filter(Boolean).join(' · ') }),
    body: s.object(
      { day: s.day },
      { venue, competitionId: s.id, was: s.object({ matchCount: s.integer }) },
    ),
    staleCheck: postponeCheck,
    reply: s.object({ postponed: s.integer }),
    handler: async call => ({ postponed: await postponeDay(call) }),
  },
  fixturesRoute,
  previewOf(fixturesRoute, makingFixtures),
];
