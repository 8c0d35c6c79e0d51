import { DEFAULT_TABLE } from '@pelota/rules/competition/tableRules';
import { headed, t } from '@pelota/rules/language';
import { PRESETS, USUAL_CATEGORIES } from '@pelota/rules/match/formats';
import { DEFAULT_RANKING } from '@pelota/rules/ranking/seasonRanking';
import { KIND_TITLES, categoryTitle, disciplineTitle } from '@pelota/rules/text/terms';
import { Link, useNavigate } from 'react-router';
import { Select } from '../components/fields.jsx';
import { Action } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { Table } from '../components/Table.jsx';
import { GENDER_TITLES } from '../titles.js';
import { CompetitionFields, competitionBody } from './competition/CompetitionFields.jsx';
import { ImportTeamsButton } from './imports/ImportTeamsButton.jsx';

const COLUMNS = headed({
  Name: ({ id, name }) => <Link to={`/competitions/${id}`}>{name}</Link>,
  Kind: row => KIND_TITLES[row.kind],
  Season: 'season',
  Category: row => categoryTitle(row.category),
  Discipline: row => disciplineTitle(row.format.discipline),
  Gender: row => GENDER_TITLES[row.gender],
  Division: 'division',
  Entrants: 'teamCount',
  'Played|matches': row =>
    t('{{reportedCount}} of {{matchCount}}', {
      reportedCount: row.reportedCount,
      matchCount: row.matchCount,
    }),
});

export function Competitions() {
  const navigate = useNavigate();
  const initial = {
    kind: 'league',
    season: new Date().getFullYear(),
    category: USUAL_CATEGORIES[0],
    format: PRESETS[0].format,
    table: DEFAULT_TABLE,
    gender: 'open',
    ranking: DEFAULT_RANKING,
  };
  const create = (
    <Action
      main
      name={t('Create competition')}
      route="POST /staff/competitions"
      initial={initial}
      toBody={competitionBody}
      onDone={({ id }) => navigate(`/competitions/${id}`)}
    >
      <Select name="kind" label={t('Kind')} options={Object.entries(KIND_TITLES)} />
      <CompetitionFields />
    </Action>
  );
  return (
    <Section
      page
      title={t('Competitions')}
      actions={
        <>
          <ImportTeamsButton />
          {create}
        </>
      }
    >
      <Table url="/competitions" columns={COLUMNS} empty={t('No competitions yet.')} />
    </Section>
  );
}
