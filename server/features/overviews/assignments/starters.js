import { among } from '../../../db/rows.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { currentContent, prefiller } from '../../matchDay/reports/prefill.js';

const distinct = (rows, valuesOf) => [...new Set(rows.flatMap(valuesOf))].filter(Boolean);

const rowsOf = (db, table, matches) =>
  db.selectFrom(table).where(
    among(
      'matchId',
      matches.map(match => match.id),
    ),
  );

/** Gives `startersOf(match)`, as its report lists them. */
async function starterFinder(db, matches) {
  const isSigned = match => match.reportStatus === 'signed';
  const unsigned = matches.filter(match => !isSigned(match));
  const prefillOf = await prefiller(db, unsigned);
  const formats = new Map();
  for (const id of distinct(matches, match => match.competitionId))
    formats.set(id, (await getCompetition(db, id)).format);
  const drafts = await rowsOf(db, 'reports', unsigned)
    .select(['matchId', 'content', 'prefill'])
    .execute();
  const signed = await rowsOf(db, 'signedReports', matches.filter(isSigned))
    .select(['matchId', 'content'])
    .where('stands', '=', 1)
    .execute();
  return match => {
    const stored = [...signed, ...drafts].find(row => row.matchId === match.id) ?? {};
    const prefill = prefillOf(match, formats.get(match.competitionId));
    return currentContent(stored, match, prefill).starters;
  };
}

/** Adds to each assignment its `starters` by name, in a few queries for the whole page. */
export async function withStarters(db, matches) {
  const starters = matches.map(await starterFinder(db, matches));
  const people = await db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where(
      among(
        'id',
        distinct(starters.flat(), player => player.userId),
      ),
    )
    .execute();
  const names = new Map(people.map(({ id, fullName }) => [id, fullName]));
  return matches.map((match, index) => ({
    ...match,
    starters: starters[index].map(({ teamId, userId }) => ({
      teamId,
      fullName: names.get(userId),
    })),
  }));
}
