import { t } from '@pelota/rules/language';
import { useRulings } from '../rulings/useRulings.js';

export function DrawNote({ lot, stage, teams }) {
  const rulings = useRulings(stage.competitionId);
  const placed = new Set([
    ...stage.seats.flat().map(seat => seat.teamId),
    ...rulings.map(ruling => ruling.byTeamId),
  ]);
  const late = teams.filter(team => !placed.has(team.id)).map(team => team.name);
  const list = late.join(', ');
  const canDrawAgain = !stage.begun && !rulings.length;
  return (
    <>
      <p className="quiet">
        {lot === null ? t('Drawn slot by slot.') : t('Drawn with lot number {{lot}}.', { lot })}{' '}
        {lot !== null &&
          stage.clubsApart &&
          t("One club's teams were kept apart, as far as the seeds allowed.")}{' '}
        {list && !canDrawAgain && t('Not in the draw: {{list}}.', { list })}
      </p>
      {list && canDrawAgain && (
        <p role="alert">
          {t(
            'Entered after the draw, and not in it: {{list}}. Draw again before the first result, unless they are reserves.',
            { list },
          )}
        </p>
      )}
    </>
  );
}
