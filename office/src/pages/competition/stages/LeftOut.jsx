import { teamsLeftOut } from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';

/** Names any of the `teams` that will not play, because none of the `stages` has them. */
export function LeftOut({ stages, teams }) {
  const list = teamsLeftOut(stages, teams)
    .map(team => team.name)
    .join(', ');
  return (
    <div role="status">
      {list && (
        <p className="warning">
          {t('In no group or tie, and so with no matches: {{list}}.', { list })}
        </p>
      )}
    </div>
  );
}
