import { t } from '@pelota/rules/language';
import { KIND_TITLES, categoryTitle, disciplineTitle } from '@pelota/rules/text/terms';
import { useWatch } from 'react-hook-form';
import { useNavigate, useParams } from 'react-router';
import { Download } from '../../components/Download.jsx';
import { Input, Whole } from '../../components/fields.jsx';
import { Action, Delete, Edit } from '../../components/Form.jsx';
import { Section } from '../../components/Section.jsx';
import { CompetitionFields, competitionBody } from './CompetitionFields.jsx';
import { CompetitionTabs } from './CompetitionTabs.jsx';
import { Effects } from './rulings/Effects.jsx';
import { WithCompetition } from './WithCompetition.jsx';

function TableEffects({ competition }) {
  const table = useWatch({ name: 'table' });
  const isChanged = JSON.stringify(table) !== JSON.stringify(competition.table);
  return (
    <Effects
      route={`POST /staff/competitions/${competition.id}/table`}
      body={isChanged ? table : undefined}
    />
  );
}

function Details({ competition, teams, stages }) {
  const { id, name, kind, season, category, format } = competition;
  const navigate = useNavigate();
  const actions = (
    <>
      <Edit
        title={name}
        path={`/staff/competitions/${id}`}
        initial={competition}
        toBody={competitionBody}
        toRecord={values => values}
      >
        <CompetitionFields />
        {competition.reportedCount > 0 && <TableEffects competition={competition} />}
      </Edit>
      <Download url={`/competitions/${id}/pdf`}>{t('PDF for the notice board')}</Download>
    </>
  );
  const menu = (
    <>
      <Action
        name={t('Copy|verb')}
        title={t('Copy {{name}}', { name })}
        route={`POST /staff/competitions/${id}/copy`}
        initial={{ name, season: season + 1 }}
        onDone={copy => navigate(`/competitions/${copy.id}?tab=teams`)}
      >
        <p>
          {t(
            'The new competition starts with the same rules, teams and rosters, and no matches. Anyone who is no longer a validated player or delegate is left out.',
          )}
        </p>
        <Input name="name" label={t('Name')} />
        <Whole name="season" label={t('Season')} />
      </Action>
      {!competition.reportedCount && (
        <Delete
          what={name}
          path={`/staff/competitions/${id}`}
          onDone={() => navigate('/competitions')}
        >
          {t('Its teams and matches go with it.')}
        </Delete>
      )}
    </>
  );
  return (
    <Section page title={name} actions={actions} menu={menu}>
      <p className="quiet">
        {KIND_TITLES[kind]} · {disciplineTitle(format.discipline)} · {categoryTitle(category)} ·{' '}
        {season} ·{' '}
        <a href={`/app/competitions/${id}`} target="_blank" rel="noreferrer">
          {t('See it in the app')}
        </a>
      </p>
      {competition.championName && (
        <p>
          <strong>
            {t('Champion: {{championName}}', { championName: competition.championName })}
          </strong>
        </p>
      )}
      <CompetitionTabs competition={competition} teams={teams} stages={stages} />
    </Section>
  );
}

export function Competition() {
  return <WithCompetition id={useParams().id}>{loaded => <Details {...loaded} />}</WithCompetition>;
}
