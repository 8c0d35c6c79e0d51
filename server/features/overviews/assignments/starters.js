import { teamIdsOf } from '@pelota/rules/match/matches';
import { followLineup, prefilledStarters } from '@pelota/rules/report/starters';
import { among } from '../../../db/rows.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { roleChecker } from '../../people/accounts/users.js';

const distinct = (rows, valuesOf) => [...new Set(rows.flatMap(valuesOf))].filter(Boolean);

const rowsOf = (db, table, matches) =>
  db.selectFrom(table).where(
    among(
      'matchId',
      matches.map(match => match.id),
    ),
  );

/** Gives `prefillOf(match)`: the starters that its lineups and rosters give it. */
async function prefiller(db, matches) {
  const lineups = await rowsOf(db, 'lineupEntries', matches).selectAll().execute();
  const members = await membersOfTeams(db, distinct(matches, teamIdsOf));
  const rosters = members.filter(member => member.role === 'player');
  const holds = await roleChecker(
    db,
    distinct([...lineups, ...rosters], player => player.userId),
  );
  const formats = new Map();
  for (const id of distinct(matches, match => match.competitionId))
    formats.set(id, (await getCompetition(db, id)).format);
  return match =>
    prefilledStarters(
      {
        lineups: lineups.filter(entry => entry.matchId === match.id),
        rosters,
        mayPlay: userId => holds(userId, 'player'),
      },
      match,
      formats.get(match.competitionId),
    );
}

/** Gives `startersOf(match)`, as its report lists them. */
async function starterFinder(db, matches) {
  const isSigned = match => match.reportStatus === 'signed';
  const unsigned = matches.filter(match => !isSigned(match));
  const prefillOf = await prefiller(db, unsigned);
  const drafts = await rowsOf(db, 'reports', unsigned)
    .select(['matchId', 'content', 'prefill'])
    .execute();
  const signed = await rowsOf(db, 'signedReports', matches.filter(isSigned))
    .select(['matchId', 'content'])
    .where('stands', '=', 1)
    .execute();
  return match => {
    const { content, prefill } = [...signed, ...drafts].find(row => row.matchId === match.id) ?? {};
    if (!content) return prefillOf(match);
    const saved = JSON.parse(content);
    return (prefill ? followLineup(saved, match, JSON.parse(prefill), prefillOf(match)) : saved)
      .starters;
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
