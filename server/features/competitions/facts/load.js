import { whoPlayed } from '@pelota/rules/report/content';
import { sql } from 'kysely';
import { inBatches } from '../../../db/rows.js';
import { survivorParser } from '../../people/accounts/survivors.js';
import { selectStages } from './competition.js';

const rowsOf = (db, table, competitionId) =>
  db.selectFrom(table).selectAll().where('competitionId', '=', competitionId).execute();

const through = (db, table, parent, column, competitionId) =>
  db
    .selectFrom(parent)
    .innerJoin(table, `${table}.${column}`, `${parent}.id`)
    .where(`${parent}.competitionId`, '=', competitionId);

/** The rows that a change may rewrite, by table. */
export async function loadStored(db, id) {
  const ofMatches = table =>
    through(db, table, 'matches', 'matchId', id).selectAll(table).execute();
  return {
    teams: await rowsOf(db, 'teams', id),
    stages: await selectStages(db, id).selectAll().execute(),
    matches: await rowsOf(db, 'matches', id),
    results: await ofMatches('results'),
    appearances: await ofMatches('appearances'),
    standings: await rowsOf(db, 'standings', id),
    stageStandings: await through(db, 'stageStandings', 'stages', 'stageId', id)
      .selectAll('stageStandings')
      .execute(),
    rankings: await rowsOf(db, 'rankings', id),
  };
}

export async function loadSignedResults(db, id) {
  const rows = await through(db, 'signedReports', 'matches', 'matchId', id)
    .select(['matchId', 'content', 'signedReports.homeTeamId', 'signedReports.awayTeamId'])
    .where(sql`stands = 1`)
    .execute();
  const parse = await survivorParser(db);
  return rows.map(({ content: stored, ...match }) => {
    const content = parse(stored);
    return {
      ...match,
      ending: content.ending,
      winner: content.winner,
      sets: content.sets,
      players: whoPlayed(content, match),
    };
  });
}

export async function loadDrafts(db, id) {
  const rows = await through(db, 'reports', 'matches', 'matchId', id)
    .select(['matchId', 'content'])
    .where('status', '=', 'draft')
    .where('content', 'is not', null)
    .execute();
  return new Map(rows.map(({ matchId, content }) => [matchId, JSON.parse(content)]));
}

/** The sides that each draft was scored between: first those of the `drafts`, then of any that are set aside. */
export async function loadDraftSides(db, id, matches, drafts) {
  const setAside = await through(db, 'archivedDrafts', 'matches', 'matchId', id)
    .select(['matchId', 'setAsideFor'])
    .where('setAsideFor', 'is not', null)
    .orderBy('revision', 'desc')
    .execute();
  return [
    ...matches
      .filter(match => drafts.has(match.id))
      .map(({ id: matchId, homeTeamId, awayTeamId }) => ({ matchId, homeTeamId, awayTeamId })),
    ...setAside.map(({ matchId, setAsideFor }) => {
      const [homeTeamId, awayTeamId] = setAsideFor.split(' ');
      return { matchId, homeTeamId, awayTeamId };
    }),
  ];
}

/** The rulings that stand, oldest first. */
export async function loadRulings(db, id) {
  const rows = await db
    .selectFrom('rulings')
    .select(['id', 'kind', 'terms'])
    .where('competitionId', '=', id)
    .where('revokedAt', 'is', null)
    .orderBy('ordinal')
    .execute();
  return rows.map(({ terms, ...ruling }) => ({ ...JSON.parse(terms), ...ruling }));
}

/** Maps the players of these results to `{fullName, clubId}`. Those with a row in `settled` keep its club, unless erased. */
export async function loadPlayers(db, results, settled) {
  const players = new Map();
  const userIds = new Set(results.flatMap(result => result.players.map(player => player.userId)));
  await inBatches([...userIds], async some => {
    const users = await db
      .selectFrom('users')
      .select(['id', 'fullName', 'clubId', 'closedAt'])
      .where('id', 'in', some)
      .execute();
    for (const user of users) players.set(user.id, user);
  });
  for (const { userId, clubId } of settled) {
    const player = players.get(userId);
    if (clubId && player && !player.closedAt) player.clubId = clubId;
  }
  return players;
}
