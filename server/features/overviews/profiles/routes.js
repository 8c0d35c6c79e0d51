import { ALL_COMPETITIONS } from '../../../db/editions.js';
import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { seasonSchema } from '../../competitions/facts/schemas.js';
import { byOwnerOf, byPlayer } from '../../competitions/facts/scopes.js';
import { matchSchema } from '../../competitions/matches/schemas.js';
import { levelStepSchema, placeSchema, scopeFields } from '../../competitions/rankings/schemas.js';
import { standingSchema, totalsSchema } from '../../competitions/tables/schemas.js';
import { teamSchema } from '../../competitions/teams/schemas.js';
import { playerLevels, playerMatches, playerStats, teamProfile } from './profiles.js';

const honourSchema = s.object({
  ...scopeFields,
  honour: s.string,
  competitionId: s.string,
  competitionName: s.string,
  teamName: s.maybeString,
});

const partnerSchema = s.object({
  userId: s.string,
  fullName: s.string,
  season: s.integer,
  discipline: s.string,
  played: s.integer,
  won: s.integer,
});

const runSchema = s.object({
  state: s.maybeString,
  outIn: s.nullable(s.object({ roundKey: s.string, stageKey: s.maybeString })),
  table: s.nullable(
    s.object({
      place: s.integer,
      points: s.integer,
      group: s.nullable(s.integer),
      stage: s.nullable(s.object({ name: s.maybeString, kind: s.string })),
    }),
  ),
});

const statsSchema = s.extend(
  s.list(
    s.extend(
      totalsSchema,
      {
        ...scopeFields,
        userId: s.string,
        clubName: s.maybeString,
        competitionId: s.string,
        competitionName: s.string,
        kind: s.string,
        place: s.integer,
        form: s.string,
      },
      { run: runSchema },
    ),
  ),
  {
    userId: s.string,
    fullName: s.string,
    clubName: s.maybeString,
    totals: totalsSchema,
    seasonPlaces: s.array(placeSchema),
    honours: s.array(honourSchema),
    partners: s.array(partnerSchema),
    entries: s.array(
      s.object({ teamId: s.string, competitionId: s.string, competitionName: s.string }),
    ),
  },
);

export default [
  {
    route: 'GET /teams/:id',
    summary: 'A team, with its roster, its row in the standings and how far it has gone',
    access: ANYONE,
    cached: byOwnerOf('teams'),
    reply: s.extend(teamSchema, {
      ...standingSchema.properties,
      ...scopeFields,
      competitionName: s.string,
      competitionKind: s.string,
      run: runSchema,
    }),
    handler: ({ db, params }) => teamProfile(db, params.id),
  },
  {
    route: 'GET /players/:id/stats',
    summary:
      "A player's figures, in total and for each competition, with their honours and partners",
    access: ANYONE,
    cached: byPlayer,
    reply: statsSchema,
    handler: call => playerStats(call, call.params.id),
  },
  {
    route: 'GET /players/:id/levels',
    summary: "What each match has done to a player's level in a discipline, oldest first",
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    query: s.object({ discipline: s.label }),
    reply: s.list(levelStepSchema),
    handler: ({ db, params, query }) => playerLevels(db, params.id, query.discipline),
  },
  {
    route: 'GET /players/:id/matches',
    summary: 'The matches that a player is credited with, latest first',
    access: ANYONE,
    cached: ALL_COMPETITIONS,
    query: s.paged({ competitionId: s.id, season: seasonSchema, discipline: s.label }),
    reply: s.list(s.extend(matchSchema, { playedForTeamId: s.string })),
    handler: ({ db, params, query }) => playerMatches(db, params.id, query),
  },
];
