// What routes about stages compare with their sender's page: see http/staleCheck.js.
import { t } from '@pelota/rules/language';
import { found } from '../../../http/errors.js';
import { lockCompetition, selectStages } from '../facts/competition.js';
import { lockMatches } from '../matches/staleChecks.js';
import { competitionOfStage, listStages } from './stages.js';

export async function lockStage({ db, params }) {
  const { id } = await lockCompetition(db, await competitionOfStage(db, params.id));
  return found(
    (await listStages(db, id)).find(stage => stage.id === params.id),
    'stage',
  );
}

async function lastStageWithMatches(matches, { db, params, body }) {
  const stages = await selectStages(db, params.id).select('id').execute();
  return {
    field: 'follows',
    was: body.follows,
    is: stages.findLast(({ id }) => matches.some(match => match.stageId === id))?.id ?? null,
    code: 'stages_changed',
    message: () =>
      t("The competition's stages have changed meanwhile. Go back and look at them first."),
  };
}

/** A plan `follows` the last stage with matches, as its sender saw it. */
export const planCheck = { lock: lockMatches, compare: [lastStageWithMatches] };
