import { levelOrder, seedOrder } from '@pelota/rules/ranking/seasonRanking';
import { wholeList } from '../../../db/rows.js';
import { getCompetition } from '../facts/competition.js';
import { listTeams } from '../teams/teams.js';
import { levelsIn } from './levels.js';
import { seasonRanking } from './season.js';

/**
 * A competition's teams by its own season ranking. Where none of them has points there, that of all
 * genders is used, and then those of the season before. Gives the `ranking` that was.
 */
export async function seedsByRanking(db, competitionId) {
  const { category, discipline, format, ...own } = await getCompetition(db, competitionId);
  const teams = await listTeams(db, competitionId);
  for (const season of [own.season, own.season - 1]) {
    for (const gender of [own.gender, undefined]) {
      const ranking = { season, category, discipline, gender };
      const { byPlayer } = await seasonRanking(db, ranking);
      const seeds = seedOrder(teams, userId => byPlayer.get(userId)?.points ?? 0, format);
      if (seeds.length)
        return { ...wholeList(seeds), ranking: { ...ranking, gender: gender ?? null } };
    }
  }
  return { ...wholeList([]), ranking: null };
}

export async function seedsByLevel(db, competitionId) {
  const { discipline, format } = await getCompetition(db, competitionId);
  const teams = await listTeams(db, competitionId);
  const { latest } = await levelsIn(db, discipline);
  return {
    ...wholeList(levelOrder(teams, userId => latest.get(userId)?.after, format)),
    ranking: null,
  };
}
