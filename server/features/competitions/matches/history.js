import { courseOf } from '@pelota/rules/match/games';
import { getCompetition } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { getFormat, getMatch, inState, selectMatches } from './matches.js';

const MOST_MEETINGS = 5;

/** How each set went by the signed report, unless a ruling has set that aside. Only figures are given. */
export async function listRuns(db, id) {
  const match = await getMatch(db, id);
  const signed = await db
    .selectFrom('signedReports')
    .select('content')
    .where(eb => eb.and({ matchId: id, stands: 1 }))
    .executeTakeFirst();
  if (!signed || ['award', 'result'].includes(match.ruling?.kind)) return [];
  const format = await getFormat(db, match);
  return JSON.parse(signed.content)
    .sets.map((set, index) => ({ set: index + 1, scores: courseOf(set, format, index) }))
    .filter(({ scores }) => scores.length > 1);
}

/** A team belongs to one competition. In another it is the same player, or its club's team of that name. */
const namesakesOf = (db, teamId) =>
  db
    .selectFrom(['teams as own', 'teams as other'])
    .select('other.id')
    .where('own.id', '=', teamId)
    .where(eb => {
      const same = column => eb(`other.${column}`, '=', eb.ref(`own.${column}`));
      return eb.or([
        same('playerId'),
        eb.and([eb('own.playerId', 'is', null), same('clubId'), same('name')]),
      ]);
    });

/**
 * The latest results between a match's sides before it, in its discipline and category.
 * Clubs' teams must be of its gender too: two players are the same people in an open competition.
 */
export async function listMeetings(db, id) {
  const match = await getMatch(db, id);
  if (!match.homeTeamId || !match.awayTeamId) return [];
  const { category, discipline, gender } = await getCompetition(db, match.competitionId);
  const [home, away] = [match.homeTeamId, match.awayTeamId].map(each => namesakesOf(db, each));
  const hosts = (eb, one, other) =>
    eb('matches.homeTeamId', 'in', one).and('matches.awayTeamId', 'in', other);
  const rows = await inState(selectMatches(db), 'reported')
    .where(eb => eb.or([hosts(eb, home, away), hosts(eb, away, home)]))
    .where('competitions.category', '=', category)
    .where('competitions.discipline', '=', discipline)
    .$if(!match.homePlayerId, q => q.where('competitions.gender', '=', gender))
    .where('matches.annulled', '=', 0)
    .where('matches.scheduledAt', '<', match.scheduledAt)
    .limit(MOST_MEETINGS)
    .execute();
  return rows.map(toMatch);
}
