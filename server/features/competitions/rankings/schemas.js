import * as s from '../../../http/schema.js';
import { tableRowSchema } from '../tables/schemas.js';

export const scopeFields = {
  season: s.integer,
  category: s.string,
  discipline: s.string,
  gender: s.maybeString,
};

const sources = s.array(
  s.object({
    competitionId: s.string,
    competitionName: s.string,
    won: s.integer,
    winPoints: s.integer,
    finish: s.nullable(s.integer),
    placePoints: s.integer,
  }),
);

const maybeWhole = s.nullable(s.integer);

export const rankingSchema = s.extend(
  s.list(
    s.extend(
      tableRowSchema,
      { userId: s.string, clubName: s.maybeString, sources },
      { level: maybeWhole, provisional: s.boolean, levelChange: maybeWhole },
    ),
  ),
  { total: s.integer },
);

export const placeSchema = s.object({
  ...scopeFields,
  userId: s.string,
  name: s.string,
  place: s.integer,
  total: s.integer,
  points: s.integer,
  sources,
});

export const seedsSchema = s.extend(
  s.list(s.object({ teamId: s.string, name: s.string }, { points: s.integer, level: s.integer })),
  { ranking: s.nullable(s.object(scopeFields)) },
);

const score = s.object({ own: s.integer, other: s.integer });

export const levelStepSchema = s.object({
  matchId: s.string,
  playedAt: s.string,
  before: s.integer,
  after: s.integer,
  scored: score,
  expected: score,
});
