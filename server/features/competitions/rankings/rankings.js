import { FORM_LENGTH } from '@pelota/rules/table';
import { hasWords } from '@pelota/rules/text';
import { PAGE_SIZE, among } from '../../../db/rows.js';
import { getCompetition } from '../facts/competition.js';
import { selectRows } from '../tables/standings.js';
import { published, selectPlayerRows } from './season.js';

// A ranking has `rows`: table rows in order, each with its player's `id` and `nameKey`.

export async function competitionRanking({ db, remember }, competitionId, { asStandings }) {
  const { id, kind } = await getCompetition(db, competitionId);
  const rows = await remember(`ranking ${id}`, () =>
    selectPlayerRows(db, [id]).orderBy('position').execute(),
  );
  if (!asStandings || kind !== 'individual') return { rows };

  const entrants = await selectRows(db, 'standings')
    .innerJoin('users', 'users.id', 'playerId')
    .select(['users.id', 'users.clubId', 'nameKey'])
    .where('standings.competitionId', '=', id)
    .execute();
  const clubThen = new Map(rows.map(row => [row.id, row.clubId]));
  return { rows: entrants.map(row => ({ ...row, clubId: clubThen.get(row.id) ?? row.clubId })) };
}

/** Gives season rows the `form` and the `clubId` of their latest matches. */
async function addLatest(db, rows) {
  for (const row of rows) row.clubId ??= row.sources[0]?.clubId;
  const spread = new Map(rows.filter(row => row.sources.length > 1).map(row => [row.id, row]));
  const played = await db
    .selectFrom('appearances')
    .innerJoin('matches', 'matches.id', 'appearances.matchId')
    .innerJoin('results', 'results.matchId', 'matches.id')
    .select(['userId', 'teamId', 'competitionId', 'homeTeamId', 'awayTeamId', 'winner'])
    .where(among('userId', [...spread.keys()]))
    .orderBy('scheduledAt')
    .orderBy('id')
    .execute();
  for (const match of played) {
    const row = spread.get(match.userId);
    const source = row.sources.find(each => each.competitionId === match.competitionId);
    if (!source) continue;
    const letter = match[`${match.winner}TeamId`] === match.teamId ? 'W' : 'L';
    row.form = ((row.form ?? '') + letter).slice(-FORM_LENGTH);
    row.clubId = source.clubId;
  }
}

/** One page of a ranking, with clubs. A search or a `userId` picks rows, which keep their places. */
export async function rankingPage(db, { rows }, { search, userId, cursor = 0 }) {
  const isSought = hasWords(search ?? '');
  const picked =
    search || userId
      ? rows.filter(row => (!userId || row.id === userId) && isSought(row.nameKey))
      : rows;
  const end = Number(cursor) + PAGE_SIZE;
  const page = picked.slice(Number(cursor), end).map(published);

  await addLatest(db, page);
  const clubs = await db
    .selectFrom('clubs')
    .select(['id', 'name'])
    .where(among('id', [...new Set(page.flatMap(row => row.clubId ?? []))]))
    .execute();
  const clubNames = new Map(clubs.map(({ id, name }) => [id, name]));
  return {
    items: page.map(row =>
      Object.assign(row, { form: row.form ?? '', clubName: clubNames.get(row.clubId) ?? null }),
    ),
    next: end < picked.length ? String(end) : null,
    total: rows.length,
  };
}
