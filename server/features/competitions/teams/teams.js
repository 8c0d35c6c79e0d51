import { compareText, sortKey } from '@pelota/rules/text/names';
import { found } from '../../../http/errors.js';
import { getCompetition, lockCompetition } from '../facts/competition.js';
import { membersOfTeams } from './rosters.js';

const selectTeams = db =>
  db
    .selectFrom('teams')
    .innerJoin('clubs', 'clubs.id', 'teams.clubId')
    .selectAll('teams')
    .select('clubs.name as clubName');

export async function getTeam(db, id) {
  const team = found(await selectTeams(db).where('teams.id', '=', id).executeTakeFirst(), 'team');
  return { ...team, members: await membersOfTeams(db, [id]) };
}

/** The team as it is once its competition is locked. */
export async function lockTeam(db, id) {
  const { competitionId } = await getTeam(db, id);
  await lockCompetition(db, competitionId);
  const team = await getTeam(db, id);
  // It may have been moved while the lock was awaited.
  return team.competitionId === competitionId ? team : lockTeam(db, id);
}

export async function listTeams(db, competitionId) {
  await getCompetition(db, competitionId);
  const rows = await selectTeams(db).where('competitionId', '=', competitionId).execute();
  const teams = new Map(
    rows.map(team => [team.id, { ...team, key: sortKey(team.name), members: [] }]),
  );
  for (const member of await membersOfTeams(db, [...teams.keys()]))
    teams.get(member.teamId).members.push(member);
  return [...teams.values()].sort((a, b) => compareText(a.key, b.key));
}
