import { ERASED_NAME } from '@pelota/rules/people/accounts';
import { isNamedAfterClub, surnameOf } from '@pelota/rules/text/surnames';

/** Gives `surnamesOf(team)`: those of its players, if its name is only its club's and they are no more than one side. */
export async function surnameFinder(db, { id, format }) {
  const players = await db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamId')
    .innerJoin('clubs', 'clubs.id', 'teams.clubId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['teamId', 'fullName', 'clubs.name as clubName'])
    .where('competitionId', '=', id)
    .where('role', '=', 'player')
    .where('playerId', 'is', null)
    .where('fullName', '!=', ERASED_NAME)
    .orderBy('users.sortKey')
    .orderBy('userId')
    .execute();
  const rosters = new Map();
  for (const player of players)
    rosters.set(player.teamId, [...(rosters.get(player.teamId) ?? []), player]);

  return ({ teamId, name }) => {
    const roster = rosters.get(teamId);
    return roster?.length <= format.playersPerSide && isNamedAfterClub(name, roster[0].clubName)
      ? roster.map(player => surnameOf(player.fullName))
      : [];
  };
}
