// What staff see of a competition's entries. It rests on birth dates and licenses, so it is never public.
import { entryChecker, entryMarks } from '@pelota/rules/competition/entries';
import { among } from '../../../db/rows.js';
import { getCompetition } from '../facts/competition.js';
import { keptTeamIds } from '../facts/heldSides.js';

/** Adds to a query over `users` what `entryMarks` reads of a person. */
export const withEligibility = query =>
  query
    .leftJoin('licenses', join =>
      join.onRef('licenses.userId', '=', 'users.id').on('licenses.type', '=', 'player'),
    )
    .select([
      'users.id as userId',
      'fullName',
      'birthDate',
      'licenses.decision',
      'licenses.expiresAt',
    ]);

/** The teams of these competitions, whose members can be given to `entryMarks`. */
export async function loadEntries(db, competitionIds) {
  const theirs = db.selectFrom('teams').where(among('competitionId', competitionIds));
  const rows = await theirs.selectAll().orderBy('id').execute();
  const members = await theirs
    .innerJoin('teamMembers', 'teamMembers.teamId', 'teams.id')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .$call(withEligibility)
    .select(['teamId', 'role'])
    .orderBy('users.sortKey')
    .orderBy('users.id')
    .execute();
  const teams = new Map(rows.map(team => [team.id, { ...team, members: [] }]));
  for (const member of members) teams.get(member.teamId)?.members.push(member);
  return [...teams.values()];
}

/** Gives `notesOf(team)`, beside the competition's `teams`. */
export const entryNoter = (competition, teams, today) =>
  entryChecker(teams, player => entryMarks(player, competition, today));

export async function reviewEntries({ db, today }, competitionId) {
  const competition = await getCompetition(db, competitionId);
  const teams = await loadEntries(db, [competitionId]);
  const matches = await db
    .selectFrom('matches')
    .select(['homeTeamId', 'awayTeamId', 'homeHeldFor', 'awayHeldFor', 'replacedIds'])
    .where('competitionId', '=', competitionId)
    .execute();
  const [notesOf, playing] = [
    entryNoter(competition, teams, today),
    new Set(matches.flatMap(keptTeamIds)),
  ];
  return teams.map(team => ({
    teamId: team.id,
    notes: notesOf(team),
    hasMatches: playing.has(team.id),
  }));
}
