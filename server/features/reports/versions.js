import { matchTitle } from '@pelota/rules/matches';
import { getMatch } from '../matches/matches.js';

export const selectSigned = (db, matchId) =>
  db
    .selectFrom('signedReports')
    .innerJoin('users', 'users.id', 'signedReports.signerId')
    .innerJoin('teams as home', 'home.id', 'signedReports.homeTeamId')
    .innerJoin('teams as away', 'away.id', 'signedReports.awayTeamId')
    .selectAll('signedReports')
    .select(['fullName as signerName', 'home.name as homeName', 'away.name as awayName'])
    .where('matchId', '=', matchId);

export const toSigned = row => ({
  ...row,
  ...JSON.parse(row.content),
  marks: JSON.parse(row.marks),
  title: matchTitle(row),
  stands: Boolean(row.stands),
});

/** Every signed version of a match's report and every archived draft, newest first. */
export async function listVersions(db, matchId) {
  await getMatch(db, matchId);
  const signed = await selectSigned(db, matchId).execute();
  const archived = await db
    .selectFrom('archivedDrafts')
    .selectAll()
    .where('matchId', '=', matchId)
    .execute();
  return [
    ...signed.map(row => ({ ...toSigned(row), status: 'signed' })),
    ...archived.map(row => ({
      ...row,
      ...JSON.parse(row.content),
      status: 'archived',
      stands: false,
    })),
  ].sort((a, b) => b.revision - a.revision);
}
