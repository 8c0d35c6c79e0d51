// What routes about rulings compare with their sender's page: see http/staleCheck.js.
import { t } from '@pelota/rules/language';
import { findInStage } from '../../competitions/matches/staleChecks.js';
import { previewChange } from './preview.js';

/** A ruling on a match is meant for the teams that its sender saw. */
export function teamsOfMatch(matches, { body }) {
  const match = findInStage(matches, body.matchId);
  if (!match) return null;
  return ['homeTeamId', 'awayTeamId'].map(field => ({
    field,
    was: body[field],
    is: match[field],
    message: () => t('This match has other teams now. Cancel, and look at it again.'),
  }));
}

/** The `change` must still do what the preview with the request's `digest` showed. */
export async function previewedEffects(call, competitionId, change) {
  if (!call.body.digest) return null;
  return {
    field: 'digest',
    was: call.body.digest,
    is: (await previewChange(call, competitionId, change)).digest,
    message: () => t('The competition has changed meanwhile. Read again what this changes.'),
  };
}
