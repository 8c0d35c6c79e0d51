import { seatsFrom } from '@pelota/rules/competition/qualifying';
import { sql } from 'kysely';
import { listStages } from '../../competitions/stages/stages.js';

/** The seats that wait for a stage. It is listed itself for a level tie, and if it feeds none, for a team with no matches. */
function waitingFor(stages, from) {
  const itself = heldUp => ({
    teamId: null,
    name: null,
    bye: false,
    source: null,
    heldUp,
    stage: from,
  });
  const seats = seatsFrom(stages, from.id).filter(seat => seat.heldUp);
  const tied = from.levelTies.map(teams => itself({ why: 'tied', teams, levelOnPoints: teams }));
  if (seats.length || !from.heldUp || from.closed || !from.withoutMatches.length)
    return [...seats, ...tied];
  return [itself({ why: 'unmatched', teams: from.withoutMatches, levelOnPoints: [] })];
}

/** Each cause that holds a stage up, once, with the first seat that waits for it. */
export async function listHeldUp(db) {
  const competitions = await db
    .selectFrom('competitions')
    .select(['id', 'name'])
    .where(
      'id',
      'in',
      db
        .selectFrom('stages')
        .select('competitionId')
        .where(sql`"heldUp" = 1`),
    )
    .orderBy('name')
    .execute();
  const causes = new Map();
  for (const { id: competitionId, name: competitionName } of competitions) {
    const stages = await listStages(db, competitionId);
    for (const from of stages) {
      for (const seat of waitingFor(stages, from)) {
        const id = [
          from.id,
          seat.heldUp.why,
          seat.heldUp.teams[0]?.id,
          seat.heldUp.teams.at(-1)?.id,
        ].join(' ');
        if (!causes.has(id))
          causes.set(id, {
            ...seat,
            id,
            competitionId,
            competitionName,
            fromStageId: from.id,
            stageName: seat.stage.name,
            stageKey: seat.stage.stageKey,
          });
      }
    }
  }
  return [...causes.values()];
}
