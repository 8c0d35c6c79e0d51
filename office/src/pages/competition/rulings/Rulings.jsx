import { RULING_TITLES, describeRuling } from '@pelota/rules/competition/rulings';
import { headed, t } from '@pelota/rules/language';
import { useList } from '../../../api.js';
import { Section } from '../../../components/Section.jsx';
import { Rows } from '../../../components/Table.jsx';
import { When } from '../../../components/When.jsx';
import { RulingAction } from './RulingAction.jsx';

export const Revoke = ({ ruling }) => (
  <RulingAction
    name={t('Revoke ruling')}
    route={`POST /staff/rulings/${ruling.id}/revoke`}
    termsOf={() => ({})}
  >
    <p>
      {RULING_TITLES[ruling.kind]}: {ruling.reason}
    </p>
  </RulingAction>
);

const COLUMNS = headed({
  When: ruling => <When at={ruling.madeAt} />,
  Ruling: describeRuling,
  Reason: 'reason',
  'By|author': 'authorName',
  State: ruling =>
    ruling.revokedAt
      ? t('Revoked by {{revokerName}}: {{revokeReason}}', {
          revokerName: ruling.revokerName,
          revokeReason: ruling.revokeReason,
        })
      : t('Stands|is in force'),
});

const actions = ruling => !ruling.revokedAt && <Revoke ruling={ruling} />;

export function Rulings({ competitionId }) {
  const { data } = useList(`/staff/competitions/${competitionId}/rulings`);
  if (!data?.length) return null;
  return (
    <Section title={t('Rulings')}>
      <Rows rows={data} columns={COLUMNS} actions={actions} />
    </Section>
  );
}
