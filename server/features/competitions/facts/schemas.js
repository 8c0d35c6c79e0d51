import { DIVISIONS } from '@pelota/rules/competition/divisions';
import { TIEBREAKS } from '@pelota/rules/competition/tiebreaks';
import { LIMITS } from '@pelota/rules/limits';
import { COMPETITION_KINDS } from '@pelota/rules/match/formats';
import { GENDERS } from '@pelota/rules/ranking/seasonRanking';
import * as s from '../../../http/schema.js';

export const kindSchema = s.choice(COMPETITION_KINDS);
export const genderSchema = s.choice(GENDERS);
export const seasonSchema = s.whole(1900, 2200);

export const formatSchema = s.object(
  {
    discipline: s.label,
    setsToWin: s.whole(1, 5),
    pointsPerSet: s.whole(1, 200),
    decidingSetPoints: s.whole(1, 200),
    winBy: s.withDefault(s.whole(1, 2), 1),
    step: s.withDefault({ type: 'integer', enum: [1, 5] }, 1),
    playersPerSide: s.whole(1, LIMITS.playersPerSide),
    positions: s.withDefault(s.array(s.label, LIMITS.playersPerSide), []),
  },
  { startScore: s.whole(0, 199), timeoutsPerSet: s.whole(0, 20) },
);

const points = s.whole(0, 100);

export const tableRulesSchema = s.object(
  {},
  {
    points: s.object(
      {},
      {
        win: points,
        loss: points,
        noShow: s.whole(-100, 100),
        perSet: points,
        narrowWin: s.nullable(points),
        narrowLoss: s.nullable(points),
        narrowFrom: s.nullable(s.whole(0, LIMITS.score)),
      },
    ),
    tiebreaks: {
      ...s.array(s.choice(Object.keys(TIEBREAKS)), Object.keys(TIEBREAKS).length),
      uniqueItems: true,
    },
    promoted: s.whole(0, LIMITS.teamsPerCompetition),
    relegated: s.whole(0, LIMITS.teamsPerCompetition),
  },
);

const rankingSchema = s.object(
  {},
  { win: s.whole(0, 1000), places: s.array(s.whole(0, 100000), LIMITS.teamsPerCompetition) },
);

/** What a competition may be given, when it is made or later. */
export const competitionOptions = {
  table: tableRulesSchema,
  gender: genderSchema,
  ranking: rankingSchema,
  finished: s.boolean,
  delegatesReport: s.boolean,
  division: s.nullable(s.whole(1, DIVISIONS.length)),
};

export const newCompetitionSchema = s.object(
  {
    name: s.name,
    kind: kindSchema,
    season: seasonSchema,
    category: s.label,
    format: formatSchema,
  },
  competitionOptions,
);

export const competitionSchema = s.extend(newCompetitionSchema, {
  id: s.string,
  championId: s.maybeString,
  championName: s.maybeString,
  stageCount: s.integer,
  teamCount: s.integer,
  matchCount: s.integer,
  reportedCount: s.integer,
});
