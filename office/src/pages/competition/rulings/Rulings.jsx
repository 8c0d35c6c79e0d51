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
    reasonLabel={t('Reason, for the teams and officials who are told')}
  >
    <p>
      {RULING_TITLES[ruling.kind]}: {ruling.reason}
    </p>
  </RulingAction>
);

function stateOf({ revokedAt, revokerName, revokeReason, isReplaced }) {
  if (isReplaced) return t('Replaced by a later ruling');
  return revokedAt
    ? t('Revoked by {{revokerName}}: {{revokeReason}}', { revokerName, revokeReason })
    : t('Stands|is in force');
}

const COLUMNS = headed({
  When: ruling => <When at={ruling.madeAt} />,
  Ruling: describeRuling,
  Reason: 'reason',
  'By|author': 'authorName',
  State: stateOf,
});

const actions = ruling => !ruling.revokedAt && <Revoke ruling={ruling} />;

export function Rulings({ competitionId }) {
  const { data } = useList(`/staff/competitions/${competitionId}/rulings`);
  if (!data?.length) return null;
  const replaced = new Set(data.map(ruling => ruling.replaces));
  const rows = data.map(ruling => ({ ...ruling, isReplaced: replaced.has(ruling.id) }));
  // There can be one for every match, and they would bury the other rulings and the matches below.
  const onPaper = rows.filter(({ kind }) => kind === 'result');
  const others = rows.filter(({ kind }) => kind !== 'result');
  return (
    <Section title={t('Rulings')}>
      {others.length > 0 && <Rows rows={others} columns={COLUMNS} actions={actions} />}
      {onPaper.length > 0 && (
        <details>
          <summary>
            {t('Paper results and their corrections ({{number}})', { number: onPaper.length })}
          </summary>
          <Rows rows={onPaper} columns={COLUMNS} actions={actions} />
        </details>
      )}
    </Section>
  );
}
