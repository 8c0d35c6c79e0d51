import { t } from '@pelota/rules/language';
import { isSingles } from '@pelota/rules/match/formats';
import { categoryTitle } from '@pelota/rules/text/terms';
import { SelectFrom } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';

export function MoveTeam({ team, competition }) {
  const toOptions = all =>
    all
      .filter(other => other.id !== competition.id && isSingles(other) === isSingles(competition))
      .map(({ id, name, category }) => [id, `${name} · ${categoryTitle(category)}`]);
  return (
    <Action
      name={t('Move|a team')}
      title={t('Move {{name}} to another competition', { name: team.name })}
      route={`POST /staff/teams/${team.id}/move`}
      toBody={({ competitionId }) => ({ competitionId, was: { competitionId: competition.id } })}
    >
      <p>{t('It keeps its name, its players, its delegates and its venue.')}</p>
      <p>{t('If that competition already has its fixtures, add the missing matches there.')}</p>
      <SelectFrom
        name="competitionId"
        label={t('Competition')}
        url="/competitions"
        params={{ season: competition.season }}
        toOptions={toOptions}
      />
    </Action>
  );
}
