import { roundRobin } from '@pelota/rules/fixtures';
import { LIMITS } from '@pelota/rules/limits';
import { countOf, insertAll, newId } from '../../db/rows.js';
import { conflict, invalid } from '../../http/errors.js';
import { daysLater } from '../../services/calendar.js';
import { lockCompetition } from '../competitions/competitions.js';
import { getMatch, inState, selectMatches, toMatch } from '../matches/matches.js';
import { refreshCompetition } from '../tables/refresh.js';

export async function openCalendar(db, competitionId) {
  const competition = await lockCompetition(db, competitionId);
  if (competition.kind === 'cup')
    throw conflict('cup_needs_draw', "A cup's matches come from its draw.");
  return {
    competition,
    teams: await db
      .selectFrom('teams')
      .select(['id', 'venue'])
      .where('competitionId', '=', competitionId)
      .orderBy('name')
      .orderBy('id')
      .execute(),
    scheduled: await countOf(db.selectFrom('matches').where('competitionId', '=', competitionId)),
  };
}

function assertRoom(field, matches) {
  if (matches > LIMITS.matchesPerCompetition)
    throw invalid({
      [field]: `A competition has at most ${LIMITS.matchesPerCompetition} matches.`,
    });
}

/** The two of `teams` that a fixture names. */
export function pairingOf(teams, fixture) {
  const [home, away] = ['homeTeamId', 'awayTeamId'].map(field => {
    const entered = teams.find(({ id }) => id === fixture[field]);
    if (!entered) throw invalid({ [field]: 'This team is not in the competition.' });
    return entered;
  });
  if (away === home) throw invalid({ awayTeamId: 'A team cannot play itself.' });
  return [home, away];
}

export async function createMatch(call, fixture) {
  const { db } = call;
  const { competition, teams, scheduled } = await openCalendar(db, fixture.competitionId);
  assertRoom('competitionId', scheduled + 1);
  const [home] = pairingOf(teams, fixture);

  const id = newId();
  await db
    .insertInto('matches')
    .values({ ...fixture, id, venue: fixture.venue || home.venue })
    .execute();
  // A new date can change the order of the rounds, which movement is measured by.
  await refreshCompetition(call, competition);
  return getMatch(db, id);
}

export async function createFixtures(
  { db, settings },
  competitionId,
  { legs, firstAt, daysBetweenRounds },
) {
  const { teams, scheduled } = await openCalendar(db, competitionId);
  if (scheduled) throw conflict('fixtures_exist', 'This competition already has matches.');
  if (teams.length < 2) throw conflict('too_few_teams', 'Enter at least two teams first.');
  assertRoom('legs', (legs * teams.length * (teams.length - 1)) / 2);

  const venues = new Map(teams.map(team => [team.id, team.venue]));
  const rows = roundRobin([...venues.keys()], legs).flatMap((pairs, index) => {
    const scheduledAt = daysLater(settings.timeZone, firstAt, index * daysBetweenRounds);
    return pairs.map(([homeTeamId, awayTeamId]) => ({
      id: newId(),
      competitionId,
      round: String(index + 1),
      homeTeamId,
      awayTeamId,
      scheduledAt,
      venue: venues.get(homeTeamId),
    }));
  });
  await insertAll(db, 'matches', rows);
  return (
    await inState(selectMatches(db).where('matches.competitionId', '=', competitionId)).execute()
  ).map(toMatch);
}
