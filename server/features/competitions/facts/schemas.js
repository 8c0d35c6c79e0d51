import { COMPETITION_KINDS } from '@pelota/rules/formats';
import { LIMITS } from '@pelota/rules/limits';
import * as s from '../../../http/schema.js';

export const kindSchema = s.choice(COMPETITION_KINDS);
export const seasonSchema = s.whole(1900, 2200);

export const formatSchema = s.object({
  discipline: s.label,
  setsToWin: s.whole(1, 5),
  pointsPerSet: s.whole(1, 200),
  decidingSetPoints: s.whole(1, 200),
  winBy: s.withDefault(s.whole(1, 2), 1),
  step: s.withDefault({ type: 'integer', enum: [1, 5] }, 1),
  playersPerSide: s.whole(1, LIMITS.playersPerSide),
  positions: s.withDefault(s.array(s.label, LIMITS.playersPerSide), []),
});

export const newCompetitionSchema = s.object({
  name: s.name,
  kind: kindSchema,
  season: seasonSchema,
  category: s.label,
  format: formatSchema,
});

export const competitionSchema = s.extend(newCompetitionSchema, {
  id: s.string,
  teamCount: s.integer,
  matchCount: s.integer,
  reportedCount: s.integer,
});
