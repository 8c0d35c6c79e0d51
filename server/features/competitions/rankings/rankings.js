import { hasWords } from '@pelota/rules/text/names';
import { PAGE_SIZE, among } from '../../../db/rows.js';
import { getCompetition } from '../facts/competition.js';
import { selectRows } from '../tables/standings.js';
import { published, selectPlayerRows } from './season.js';

// A ranking has `rows`: table rows in order, each with its player's `id` and `nameKey`.

export async function competitionRanking({ db }, competitionId, { asStandings }) {
  const { id, kind } = await getCompetition(db, competitionId);
  const rows = await selectPlayerRows(db, [id]).orderBy('position').execute();
  if (!asStandings || kind !== 'individual') return { rows };

  const entrants = await selectRows(db, 'standings')
    .innerJoin('users', 'users.id', 'playerId')
    .select(['users.id', 'users.clubId', 'nameKey'])
    .where('standings.competitionId', '=', id)
    .execute();
  const clubThen = new Map(rows.map(row => [row.id, row.clubId]));
  return { rows: entrants.map(row => ({ ...row, clubId: clubThen.get(row.id) ?? row.clubId })) };
}

/** One page of a ranking in some order (see orders.js), with clubs. A search or a `userId` picks rows, which keep their places. */
export async function rankingPage(db, { rows, about }, { search, userId, cursor = 0 }) {
  const isSought = hasWords(search ?? '');
  const picked =
    search || userId
      ? rows.filter(row => (!userId || row.id === userId) && isSought(row.nameKey))
      : rows;
  const end = Number(cursor) + PAGE_SIZE;
  const page = picked
    .slice(Number(cursor), end)
    .map(row => Object.assign(published(row), about?.(row)));

  const clubs = await db
    .selectFrom('clubs')
    .select(['id', 'name'])
    .where(among('id', [...new Set(page.flatMap(row => row.clubId ?? []))]))
    .execute();
  const clubNames = new Map(clubs.map(({ id, name }) => [id, name]));
  return {
    items: page.map(row => Object.assign(row, { clubName: clubNames.get(row.clubId) ?? null })),
    next: end < picked.length ? String(end) : null,
    total: rows.length,
  };
}
