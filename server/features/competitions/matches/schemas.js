import { LONGEST_TURN_MINUTES } from '@pelota/rules/competition/bookings';
import { RULING_KINDS } from '@pelota/rules/competition/rulings';
import { LIMITS } from '@pelota/rules/limits';
import { SIDES } from '@pelota/rules/match/formats';
import { STATES } from '@pelota/rules/match/state';
import { ENDINGS } from '@pelota/rules/report/content';
import * as s from '../../../http/schema.js';

export const openOrReported = s.choice(['open', 'reported']);

/** When the rounds of a league or a cup are played. */
export const calendarFields = { firstAt: s.instant, daysBetweenRounds: s.whole(0, 365) };
export const calendarOptions = {
  minutesBetweenMatches: s.whole(0, LONGEST_TURN_MINUTES),
  lastStart: s.hour,
  skipDays: s.array(s.day, LIMITS.skipDays),
};

/** A competition's matches as the sender saw them: how many, and any one of them. */
export const matchesSeen = s.object({ matchCount: s.integer }, { matchId: s.id });

/** Where an undecided side will come from: see rules/competition/stageText.js. */
export const sourceSchema = s.nullable(
  s.object(
    {
      kind: s.choice(['place', 'best', 'winner', 'loser']),
      stage: s.nullable(s.object({ name: s.maybeString, kind: s.string })),
    },
    {
      place: s.integer,
      group: s.nullable(s.integer),
      rank: s.integer,
      round: s.string,
      number: s.nullable(s.integer),
    },
  ),
);

export const matchSchema = s.object({
  id: s.string,
  competitionId: s.string,
  competitionName: s.string,
  competitionKind: s.string,
  stageId: s.string,
  stageName: s.maybeString,
  stageKey: s.maybeString,
  group: s.nullable(s.integer),
  round: s.string,
  roundKey: s.maybeString,
  homeTeamId: s.maybeString,
  awayTeamId: s.maybeString,
  homeName: s.maybeString,
  awayName: s.maybeString,
  homeSource: sourceSchema,
  awaySource: sourceSchema,
  homePlayerId: s.maybeString,
  awayPlayerId: s.maybeString,
  scheduledAt: s.string,
  venue: s.string,
  status: s.choice(['scheduled', 'in_progress', 'reported', 'postponed', 'annulled']),
  state: s.choice(Object.keys(STATES)),
  annulled: s.boolean,
  ruling: s.nullable(
    s.object({ id: s.string, kind: s.choice(Object.keys(RULING_KINDS)), reason: s.string }),
  ),
  adjourned: s.boolean,
  disputed: s.boolean,
  ending: s.nullable(s.choice(ENDINGS)),
  winner: s.nullable(s.choice(SIDES)),
  sets: s.array(s.object({ home: s.integer, away: s.integer })),
  homeSets: s.nullable(s.integer),
  awaySets: s.nullable(s.integer),
  bracketSlot: s.nullable(s.integer),
  leg: s.integer,
  legs: s.integer,
  nameInTie: s.maybeString,
});
