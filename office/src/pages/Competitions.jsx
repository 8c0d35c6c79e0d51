import { COMPETITION_KINDS, PRESETS } from '@pelota/rules/formats';
import { t } from '@pelota/rules/language';
import { DEFAULT_RANKING } from '@pelota/rules/seasonRanking';
import { DEFAULT_TABLE } from '@pelota/rules/tableRules';
import { Link, useNavigate } from 'react-router';
import { Select } from '../parts/fields.jsx';
import { Action } from '../parts/Form.jsx';
import { inWords, wordOptions } from '../parts/options.js';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';
import { CompetitionFields, competitionBody } from './competition/CompetitionFields.jsx';

const COLUMNS = {
  Name: ({ id, name }) => <Link to={`/competitions/${id}`}>{name}</Link>,
  Kind: row => inWords(row.kind),
  Season: 'season',
  Category: 'category',
  Discipline: row => row.format.discipline,
  Gender: row => inWords(row.gender),
  Entrants: 'teamCount',
  Played: row =>
    t('{{reportedCount}} of {{matchCount}}', {
      reportedCount: row.reportedCount,
      matchCount: row.matchCount,
    }),
};

export function Competitions() {
  const navigate = useNavigate();
  const initial = {
    kind: 'league',
    season: new Date().getFullYear(),
    category: t('Senior'),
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
      <Select name="kind" label={t('Kind')} options={wordOptions(COMPETITION_KINDS)} />
      <CompetitionFields />
    </Action>
  );
  return (
    <Part page title={t('Competitions')} actions={create}>
      <Table url="/competitions" columns={COLUMNS} empty={t('No competitions yet.')} />
    </Part>
  );
}
