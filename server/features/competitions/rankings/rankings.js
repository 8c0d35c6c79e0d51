import { FORM_LENGTH, sumTables } from '@pelota/rules/table';
import { fold } from '@pelota/rules/text';
import { PAGE_SIZE, among } from '../../../db/rows.js';
import { labelKey } from '../../base/labels/labels.js';
import { getCompetition } from '../facts/competition.js';
import { selectRows } from '../tables/standings.js';

// A ranking is `{competitionIds, rows}`: table rows in order, each with its `userId` and `nameKey`.

const storedRows = (db, competitionIds) =>
  db
    .selectFrom('rankings')
    .innerJoin('users', 'users.id', 'rankings.userId')
    .selectAll('rankings')
    .select(['users.id', 'fullName as name', 'nameKey'])
    .where(among('competitionId', competitionIds));

export async function competitionRanking({ db, remember }, competitionId, { asStandings }) {
  const { id, kind } = await getCompetition(db, competitionId);
  const competitionIds = [id];
  if (asStandings && kind === 'individual') {
    const rows = selectRows(db, 'standings')
      .innerJoin('users', 'users.id', 'playerId')
      .select(['users.id', 'users.id as userId', 'nameKey'])
      .where('standings.competitionId', '=', id);
    return { competitionIds, rows: await rows.execute() };
  }
  return {
    competitionIds,
    rows: await remember(`ranking ${competitionId}`, () =>
      storedRows(db, competitionIds).orderBy('position').execute(),
    ),
  };
}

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
  const competitionIds = ofSeason
    .filter(each => fits(each.category, category) && fits(each.discipline, discipline))
    .map(each => each.id);
  return {
    competitionIds,
    rows: await remember(`season ${competitionIds}`, async () =>
      sumTables(await storedRows(db, competitionIds).execute()),
    ),
  };
}

/** The players' latest results over several competitions. */
async function formsAcross(db, competitionIds, userIds) {
  const played = await db
    .selectFrom('appearances')
    .innerJoin('matches', 'matches.id', 'appearances.matchId')
    .innerJoin('results', 'results.matchId', 'matches.id')
    .select(['userId', 'teamId', 'competitionId', 'homeTeamId', 'awayTeamId', 'winner'])
    .where(among('userId', userIds))
    .orderBy('scheduledAt')
    .orderBy('id')
    .execute();
  const counted = new Set(competitionIds);
  const forms = new Map();
  for (const match of played.filter(each => counted.has(each.competitionId))) {
    const letter = match[`${match.winner}TeamId`] === match.teamId ? 'W' : 'L';
    forms.set(match.userId, ((forms.get(match.userId) ?? '') + letter).slice(-FORM_LENGTH));
  }
  return forms;
}

/** One page of a ranking, with clubs. A search or a `userId` picks rows, which keep their places. */
export async function rankingPage(
  db,
  { competitionIds, rows },
  { search = '', userId, cursor = 0 },
) {
  const words = fold(search).split(' ');
  const picked = rows.filter(
    row => (!userId || row.id === userId) && words.every(word => row.nameKey.includes(word)),
  );
  const end = Number(cursor) + PAGE_SIZE;
  const page = picked.slice(Number(cursor), end);

  const clubs = await db
    .selectFrom('users')
    .innerJoin('clubs', 'clubs.id', 'users.clubId')
    .select(['users.id', 'clubs.name'])
    .where(
      among(
        'users.id',
        page.map(row => row.id),
      ),
    )
    .execute();
  const clubOf = new Map(clubs.map(({ id, name }) => [id, name]));
  const forms = await formsAcross(
    db,
    competitionIds,
    page.filter(row => row.form === null).map(row => row.id),
  );
  return {
    items: page.map(row => ({
      ...row,
      form: row.form ?? forms.get(row.id) ?? '',
      clubName: clubOf.get(row.id) ?? null,
    })),
    next: end < picked.length ? String(end) : null,
    total: rows.length,
  };
}
