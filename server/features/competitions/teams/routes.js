import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { ANYONE, STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields, inAnyOrder } from '../../../http/staleCheck.js';
import { erasureOfText, erasuresSeen } from '../../base/names/erasureCheck.js';
import { byCompetition } from '../facts/scopes.js';
import { changeTeam, createTeam, deleteTeam } from './entries.js';
import { lockForMove, moveTeam } from './moving.js';
import { reviewEntries } from './review.js';
import { rosterSchema, teamSchema } from './schemas.js';
import { listTeams, lockTeam } from './teams.js';

const required = { clubId: s.id, members: rosterSchema };
const optional = { name: s.text(LIMITS.name, 0), venue: s.nullable(s.text(LIMITS.name, 0)) };
const editable = { ...required, ...optional };
const destination = { competitionId: s.id };

// Whoever read the club's name standing in is replacing that, and has not seen the withheld one.
const isRewording = (team, was) => team.withheldName && was.erasures;

export default [
  {
    route: 'GET /competitions/:id/teams',
    summary: "A competition's teams and their rosters, by name",
    access: ANYONE,
    cached: byCompetition,
    reply: s.list(teamSchema),
    handler: async ({ db, params }) => wholeList(await listTeams(db, params.id)),
  },
  {
    route: 'GET /staff/competitions/:id/entries',
    summary: "What looks wrong with each of a competition's teams, and whether it has matches",
    access: STAFF,
    reply: s.list(s.object({ teamId: s.string, notes: s.array(s.string), hasMatches: s.boolean })),
    handler: async call => wholeList(await reviewEntries(call, call.params.id)),
  },
  {
    route: 'POST /staff/teams',
    summary: 'Enter a team, or a single player, in a competition',
    access: STAFF,
    audited: true,
    body: s.object({ competitionId: s.id, ...required }, optional),
    status: 201,
    reply: teamSchema,
    handler: call => createTeam(call, call.body),
  },
  {
    route: 'PATCH /staff/teams/:id',
    summary: 'Change a team or its roster',
    access: STAFF,
    audited: true,
    body: s.object({}, { ...editable, was: asSeen({ ...editable, ...erasuresSeen }) }),
    staleCheck: {
      lock: ({ db, params }) => lockTeam(db, params.id),
      compare: [
        erasureOfText(['name'], isRewording),
        editedFields(editable, { members: inAnyOrder }),
      ],
    },
    reply: teamSchema,
    handler: call => changeTeam(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/teams/:id/move',
    summary: 'Move a team that has no match to another competition',
    access: STAFF,
    audited: true,
    body: s.object(destination, { was: asSeen(destination) }),
    staleCheck: {
      lock: ({ db, params, body }) => lockForMove(db, params.id, body.competitionId),
      compare: [editedFields(destination)],
    },
    reply: teamSchema,
    handler: call => moveTeam(call, call.params.id, call.body.competitionId),
  },
  {
    route: 'DELETE /staff/teams/:id',
    summary: 'Delete a team that no signed report refers to, with its matches',
    access: STAFF,
    audited: true,
    reply: s.done,
    handler: call => deleteTeam(call, call.params.id),
  },
];
