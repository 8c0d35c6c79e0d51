// What the forms for a ruling on a match have in common.
import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';

export const NEITHER = 'neither';
export const sideOptions = match => SIDES.map(side => [side, sideOf(match, side).name]);
export const winnerIn = ({ winner }) => (SIDES.includes(winner) ? winner : null);

export const rulingsRoute = competitionId => `POST /staff/competitions/${competitionId}/rulings`;

export const isPaperResult = match => match.ruling?.kind === 'result';

/**
 * The teams that an award or a result is meant for, and the one that it replaces. A form keeps this
 * from when it was begun, so that it cannot undo what a colleague has done since.
 */
export const asSeen = ({ id, homeTeamId, awayTeamId, ruling }) => ({
  matchId: id,
  homeTeamId,
  awayTeamId,
  replaces: ['award', 'result'].includes(ruling?.kind) ? ruling.id : undefined,
});

export const paperReason = ({ replaces }) =>
  replaces ? t('Corrected from the paper report.') : t('From the paper report.');
