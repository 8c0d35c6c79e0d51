import { BYE } from '@pelota/rules/competition/bracket';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { inEnglish } from '@pelota/rules/language';
import { found } from '../../../http/errors.js';
import { getCompetition, selectStages, toStage } from '../facts/competition.js';

export const teamNames = (db, competitionId) =>
  db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('competitionId', '=', competitionId)
    .execute();

export const competitionOfStage = async (db, id) =>
  found(
    await db.selectFrom('stages').select('competitionId').where('id', '=', id).executeTakeFirst(),
    'stage',
  ).competitionId;

/** A competition's stages in order, each with who holds its `seats`. */
export async function listStages(db, competitionId) {
  await getCompetition(db, competitionId);
  const rows = await selectStages(db, competitionId)
    .selectAll()
    .select(eb =>
      eb
        .exists(
          eb
            .selectFrom('matches')
            .innerJoin('results', 'results.matchId', 'matches.id')
            .select('id')
            .whereRef('stageId', '=', 'stages.id'),
        )
        .as('begun'),
    )
    .select(eb =>
      eb
        .selectFrom('matches')
        .select(eb.fn.countAll().as('count'))
        .whereRef('stageId', '=', 'stages.id')
        .as('matchCount'),
    )
    .execute();
  const teams = await teamNames(db, competitionId);
  const names = new Map(teams.map(({ id, name }) => [id, name]));
  const named = teamIds => teamIds.map(id => ({ id, name: names.get(id) }));
  const toSeat = ({ teamId, source, heldUp }) => ({
    teamId: teamId ?? null,
    name: names.get(teamId) ?? null,
    bye: teamId === BYE,
    source,
    heldUp: heldUp && {
      why: heldUp.why,
      teams: named(heldUp.teamIds),
      levelOnPoints: named(heldUp.levelOnPoints ?? []),
    },
  });
  return rows.map(row => {
    const { seats, forTitle, levelTies, withoutMatches = [] } = JSON.parse(row.derived);
    return {
      closed: false,
      ...row,
      ...toStage(row),
      name: inEnglish(() => stageTitle(row)),
      stageKey: row.name,
      seats: seats.map(own => own.map(toSeat)),
      withoutMatches: named(withoutMatches),
      forTitle,
      levelTies: levelTies.map(named),
    };
  });
}
