// Where a competition has `delegatesReport`, a match with no appointed official has both teams'
// delegates as its match delegates. Nothing is stored for that.
import { sql } from 'kysely';
import { validatedAs } from '../../people/accounts/users.js';

const SIDES = ['matches.homeTeamId', 'matches.awayTeamId'];

/** A condition on `matches`: its teams are left to report it. */
const isLeftToTeams = eb =>
  eb.and([
    eb(
      'matches.competitionId',
      'in',
      eb
        .selectFrom('competitions as own')
        .select('own.id')
        .where(sql`"delegatesReport" = 1`),
    ),
    eb.not(
      eb.exists(
        eb
          .selectFrom('officials as appointed')
          .innerJoin('users as official', 'official.id', 'appointed.userId')
          .select('appointed.userId')
          .whereRef('appointed.matchId', '=', 'matches.id')
          .where('official.validationStatus', '<>', 'rejected'),
      ),
    ),
  ]);

const isItsDelegate = eb =>
  eb.and([
    eb.or(SIDES.map(side => eb(side, '=', eb.ref('teamMembers.teamId')))),
    eb('teamMembers.role', '=', 'delegate'),
    validatedAs('delegate')(eb),
  ]);

/** Each such match with each of its delegates, from `matches`, `teamMembers` and `users`. */
export const selectTeamDuties = db =>
  db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .innerJoin('matches', join => join.on(isItsDelegate))
    .where(isLeftToTeams);

/** A condition on `matches`: it is left to its teams, and they have a delegate or are not yet known. */
export const needsNoReferee = eb =>
  eb.and([
    isLeftToTeams(eb),
    eb.or([
      ...SIDES.map(side => eb(side, 'is', null)),
      eb.exists(
        eb
          .selectFrom('teamMembers')
          .innerJoin('users', 'users.id', 'teamMembers.userId')
          .select('teamId')
          .where(isItsDelegate),
      ),
    ]),
  ]);

/** A match's team delegates, if they are its match delegates, as officials who are `forOwnTeam`. */
export async function teamOfficialsOf(db, matchId) {
  const delegates = await selectTeamDuties(db)
    .select(['userId', 'fullName', 'role', 'sortKey'])
    .distinct()
    .where('matches.id', '=', matchId)
    .orderBy('sortKey')
    .execute();
  return delegates.map(delegate => ({ ...delegate, forOwnTeam: true }));
}
