import { subHours } from 'date-fns/subHours';
import { pageOf } from '../../db/rows.js';
import { found } from '../../http/errors.js';
import { lockCompetition } from '../competitions/competitions.js';

/** How long after its start a match with no result still counts as upcoming. */
const LINGER_HOURS = 12;

/** Matches with their names and any standing result. Pass each row through `toMatch`. */
export const selectMatches = db =>
  db
    .selectFrom('matches')
    .innerJoin('competitions', 'competitions.id', 'matches.competitionId')
    .leftJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .leftJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .selectAll('matches')
    .select([
      'competitions.name as competitionName',
      'competitions.kind as competitionKind',
      'home.name as homeName',
      'away.name as awayName',
      'home.playerId as homePlayerId',
      'away.playerId as awayPlayerId',
      'results.ending',
      'results.winner',
      'results.sets',
      'results.homeSets',
      'results.awaySets',
    ])
    .where('matches.calledOff', '=', 0);

function statusOf({ ending, postponed, underway }) {
  if (ending) return 'reported';
  if (postponed) return 'postponed';
  return underway ? 'in_progress' : 'scheduled';
}

export const toMatch = row => ({
  ...row,
  status: statusOf(row),
  adjourned: Boolean(row.adjourned),
  sets: JSON.parse(row.sets ?? '[]'),
});

/** A condition on `matches`: one of the teams plays. `teamIds` is a list or a subquery. */
export const playedBy = teamIds => eb =>
  eb.or([eb('matches.homeTeamId', 'in', teamIds), eb('matches.awayTeamId', 'in', teamIds)]);

/** Narrows to 'open' matches, soonest first, or 'reported' ones, latest first. Else all, by date. */
export const inState = (query, state) =>
  query
    .$if(Boolean(state), q => q.where('results.matchId', state === 'open' ? 'is' : 'is not', null))
    .orderBy('matches.scheduledAt', state === 'reported' ? 'desc' : 'asc')
    .orderBy('matches.id');

/** Narrows to the matches still to be played, soonest first. */
export const upcoming = (query, now) =>
  inState(query, 'open').where(eb =>
    eb.or([
      eb('scheduledAt', '>', subHours(now, LINGER_HOURS).toISOString()),
      eb('postponed', '=', 1),
    ]),
  );

export const getMatch = async (db, id) =>
  toMatch(found(await selectMatches(db).where('matches.id', '=', id).executeTakeFirst(), 'match'));

/** A match with those who played in it. */
export async function describeMatch(db, id) {
  const players = await db
    .selectFrom('appearances')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .select(['teamId', 'userId', 'fullName', 'started'])
    .where('matchId', '=', id)
    .orderBy('started', 'desc')
    .orderBy('nameKey')
    .execute();
  return { ...(await getMatch(db, id)), players };
}

/** The match as it is once its competition is locked. */
export async function lockMatch(db, id) {
  const { competitionId } = found(
    await db.selectFrom('matches').select('competitionId').where('id', '=', id).executeTakeFirst(),
    'match',
  );
  const competition = await lockCompetition(db, competitionId);
  return { competition, match: await getMatch(db, id) };
}

export function listMatches(db, { competitionId, round, teamId, state, cursor }) {
  const query = selectMatches(db)
    .$if(Boolean(competitionId), q => q.where('matches.competitionId', '=', competitionId))
    .$if(Boolean(round), q => q.where('round', '=', round))
    .$if(Boolean(teamId), q => q.where(playedBy([teamId])));
  return pageOf(inState(query, state), cursor, toMatch);
}
