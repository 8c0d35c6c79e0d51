import { seatsFrom } from '@pelota/rules/competition/qualifying';
import { sql } from 'kysely';
import { listStages } from '../../competitions/stages/stages.js';

/** Each cause that keeps seats of a later stage empty, once, with the first seat that waits for it. */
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
      for (const seat of seatsFrom(stages, from.id).filter(each => each.heldUp)) {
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
