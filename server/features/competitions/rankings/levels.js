// The levels of each discipline, kept up with the results.
import { stageFormat } from '@pelota/rules/competition/stages';
import { startScoreOf } from '@pelota/rules/match/formats';
import { LevelHistory } from '@pelota/rules/ranking/levelHistory';
import { scoresOf } from '@pelota/rules/ranking/levels';
import { sql } from 'kysely';
import { among } from '../../../db/rows.js';
import { memoise } from '../../../services/memoise.js';
import { runningSum } from './runningSums.js';

async function stagesIn(db, competitionIds) {
  const rows = await db
    .selectFrom('stages')
    .innerJoin('competitions', 'competitions.id', 'stages.competitionId')
    .select(['stages.id', 'competitionId', 'position', 'plan', 'format', 'division'])
    .where(among('competitionId', competitionIds))
    .execute();
  return new Map(
    rows.map(row => [
      row.id,
      { ...row, format: stageFormat(JSON.parse(row.format), JSON.parse(row.plan)) },
    ]),
  );
}

const startersOf = teamId =>
  sql`(select string_agg("userId", ' ') from appearances
    where "matchId" = matches.id and "teamId" = ${sql.ref(teamId)} and started = 1)`;

/** Orders matches that have one time: by stage, then by round, then by leg. */
const orderOf = ({ bracketSlot, round, leg }, stage) =>
  1e6 * stage.position +
  (bracketSlot === null ? Number(round) || 0 : 4 * Math.clz32(bracketSlot || 1) + leg);

/** The matches that were played out and count, as rules/ranking/levels.js has them. */
async function playedMatches(db, competitionIds) {
  const stages = await stagesIn(db, competitionIds);
  const rows = await db
    .selectFrom('matches')
    .innerJoin('results', 'results.matchId', 'matches.id')
    .select([
      'id',
      'stageId',
      'scheduledAt',
      'round',
      'bracketSlot',
      'leg',
      'homePoints',
      'awayPoints',
    ])
    .select([
      sql`"homeSets" + "awaySets"`.as('setCount'),
      startersOf('homeTeamId').as('home'),
      startersOf('awayTeamId').as('away'),
    ])
    .where(among('competitionId', competitionIds))
    .where('ending', '=', 'played')
    .execute();
  // One copy of each id is kept, and not one for each match.
  const shared = memoise(id => id);
  return rows
    .filter(row => row.home && row.away && stages.has(row.stageId))
    .map(row => {
      const stage = stages.get(row.stageId);
      const { step } = stage.format;
      const headStart = row.setCount * startScoreOf(stage.format);
      const side = (ids, points) => ({
        userIds: ids.split(' ').sort().map(shared),
        rallies: (points - headStart) / step,
      });
      return {
        id: row.id,
        competitionId: stage.competitionId,
        at: Date.parse(row.scheduledAt),
        order: orderOf(row, stage),
        division: stage.division,
        step,
        headStart,
        home: side(row.home, row.homePoints),
        away: side(row.away, row.awayPoints),
      };
    });
}

class Levels extends LevelHistory {
  size = 0;
  #matchesIn = new Map();
  load = playedMatches;

  replace(competitionIds, fresh) {
    const former = [...competitionIds].flatMap(id => this.#matchesIn.get(id) ?? []);
    const gone = new Map(former.map(match => [JSON.stringify(match), match]));
    const added = [];
    for (const id of competitionIds) this.#matchesIn.set(id, []);
    for (const match of fresh) {
      const key = gone.size && JSON.stringify(match);
      this.#matchesIn.get(match.competitionId).push(gone.get(key) ?? match);
      if (!gone.delete(key)) added.push(match);
    }
    this.change([...gone.values()], added);
    this.size += added.length - gone.size;
  }
}

/** A discipline's LevelHistory. It is shared and changes: copy what is kept past an `await`. */
export const levelsIn = (db, discipline) => runningSum(db, Levels, { discipline });

/** What each match did to a player's level, oldest first. */
export const levelStepsOf = async (db, userId, discipline) =>
  (await levelsIn(db, discipline)).stepsOf(userId).map(step => ({
    matchId: step.match.id,
    playedAt: new Date(step.match.at).toISOString(),
    before: Math.round(step.before),
    after: Math.round(step.after),
    ...scoresOf(step),
  }));
