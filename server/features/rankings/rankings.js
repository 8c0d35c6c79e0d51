import { fold } from '@pelota/rules/text';
import { PAGE_SIZE, among } from '../../db/rows.js';
import { getCompetition } from '../competitions/competitions.js';
import { labelKey } from '../competitions/labels.js';
import { loadAppearances, loadMatches, playerTable } from '../tables/derive.js';

// A ranking is a list of table rows in order, each with its `userId` and `nameKey`.

export const competitionRanking = ({ db, remember }, competitionId) =>
  remember(`ranking ${competitionId}`, async () => {
    await getCompetition(db, competitionId);
    return db
      .selectFrom('rankings')
      .innerJoin('users', 'users.id', 'rankings.userId')
      .selectAll('rankings')
      .select(['fullName as name', 'nameKey'])
      .where('competitionId', '=', competitionId)
      .orderBy('position')
      .execute();
  });

/** Summed when it is read, so that signing costs the same however many competitions there are. */
export async function seasonRanking({ db, remember }, { season, category, discipline }) {
  const latest = db.selectFrom('competitions').select(eb => eb.fn.max('season').as('season'));
  const ofSeason = await db
    .selectFrom('competitions')
    .select(['id', 'category', 'discipline'])
    .where('season', '=', season ?? latest)
    .orderBy('id')
    .execute();
  const fits = (label, wanted) => !wanted || labelKey(label) === labelKey(wanted);
  const ids = ofSeason
    .filter(each => fits(each.category, category) && fits(each.discipline, discipline))
    .map(each => each.id);

  return remember(`season ${ids}`, async () => {
    const results = (await loadMatches(db, ids)).filter(match => match.ending);
    return playerTable(await loadAppearances(db, ids), results).map(row =>
      Object.assign(row, { userId: row.id, nameKey: fold(row.name) }),
    );
  });
}

/** One page of a ranking, with clubs. A search or a `userId` picks rows, which keep their places. */
export async function rankingPage(db, ranking, { search = '', userId, cursor = 0 }) {
  const words = fold(search).split(' ');
  const rows = ranking.filter(
    row => (!userId || row.userId === userId) && words.every(word => row.nameKey.includes(word)),
  );
  const end = Number(cursor) + PAGE_SIZE;
  const page = rows.slice(Number(cursor), end);

  const clubs = await db
    .selectFrom('users')
    .innerJoin('clubs', 'clubs.id', 'users.clubId')
    .select(['users.id', 'clubs.name'])
    .where(
      among(
        'users.id',
        page.map(row => row.userId),
      ),
    )
    .execute();
  const clubOf = new Map(clubs.map(({ id, name }) => [id, name]));
  return {
    items: page.map(row => ({ ...row, clubName: clubOf.get(row.userId) ?? null })),
    next: end < rows.length ? String(end) : null,
    total: ranking.length,
  };
}
