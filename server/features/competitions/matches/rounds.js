import { roundsOf } from '@pelota/rules/competition/rounds';
import { roundName } from '@pelota/rules/competition/stageText';
import { inEnglish } from '@pelota/rules/language';
import { getCompetition, selectStages } from '../facts/competition.js';

/** The rounds of each stage, or of one. The current round is that of the last stage to have begun. */
export async function listRounds(db, competitionId, stageId) {
  await getCompetition(db, competitionId);
  const stages = await selectStages(db, competitionId)
    .select(['id', 'name', 'kind'])
    .$if(Boolean(stageId), q => q.where('id', '=', stageId))
    .execute();
  const matches = await db
    .selectFrom('matches')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .select(['stageId', 'round', 'scheduledAt', 'bracketSlot', 'ending'])
    .where('competitionId', '=', competitionId)
    .where('calledOff', '=', 0)
    .execute();
  const matchesOf = stage => matches.filter(match => match.stageId === stage.id);
  const inPlay =
    stages.findLast(stage => matchesOf(stage).some(match => match.ending)) ?? stages[0];
  return stages.flatMap(stage =>
    roundsOf(matchesOf(stage)).map(({ round, current }) => ({
      stageId: stage.id,
      round: stage.kind === 'knockout' ? inEnglish(() => roundName(round, stage.name)) : round,
      roundKey: stage.kind === 'knockout' ? round : null,
      stageKey: stage.name,
      current: current && stage === inPlay,
    })),
  );
}
