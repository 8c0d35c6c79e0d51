import { matchTitle } from '@pelota/rules/match/matches';
import { contentOf } from '@pelota/rules/report/content';
import { among } from '../../../db/rows.js';
import { nameParser } from '../../base/names/names.js';
import { getMatch } from '../../competitions/matches/matches.js';

export const selectSigned = (db, matchId) =>
  db.selectFrom('signedReports').selectAll().where('matchId', '=', matchId);

/** A signed version, as a report. */
export function toSigned(row) {
  const asSigned = JSON.parse(row.asSigned);
  return {
    ...row,
    ...contentOf(JSON.parse(row.content)),
    id: row.matchId,
    status: 'signed',
    marks: JSON.parse(row.marks),
    asSigned,
    signerName: asSigned.signerName,
    title: matchTitle(asSigned.match),
    stands: Boolean(row.stands),
  };
}

/** The signed version at `revision` or, without one, the one that stands. Undefined if there is none. */
export async function findSigned(db, matchId, revision) {
  const row = await selectSigned(db, matchId)
    .where(...(revision ? ['revision', '=', revision] : ['stands', '=', 1]))
    .executeTakeFirst();
  return row && toSigned(row);
}

/** Every signed version of a match's report and every archived draft, newest first. */
export async function listVersions(db, matchId) {
  await getMatch(db, matchId);
  const signed = await selectSigned(db, matchId).execute();
  const archived = await db
    .selectFrom('archivedDrafts')
    .selectAll()
    .where('matchId', '=', matchId)
    .execute();
  const parse = await nameParser(
    db,
    archived.map(row => row.sides),
  );
  return [
    ...signed.map(toSigned),
    ...archived.map(row => ({
      ...row,
      ...contentOf(JSON.parse(row.content)),
      status: 'archived',
      title: matchTitle(parse(row.sides)),
      stands: false,
    })),
  ].sort((a, b) => b.revision - a.revision);
}

/** What the sides have said of a match's signed versions, oldest first: see disputes/. */
export const responsesTo = (db, ...matchIds) =>
  db
    .selectFrom('reportResponses')
    .innerJoin('users', 'users.id', 'reportResponses.userId')
    .selectAll('reportResponses')
    .select('fullName')
    .where(among('matchId', matchIds))
    .orderBy('respondedAt')
    .orderBy('teamId')
    .execute();
