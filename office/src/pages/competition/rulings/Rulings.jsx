import { RULING_TITLES, describeRuling } from '@pelota/rules/competition/rulings';
import { headed, t } from '@pelota/rules/language';
import { labelled } from '@pelota/rules/text/punctuation';
import { useList } from '../../../api.js';
import { Loaded } from '../../../components/Loaded.jsx';
import { Section } from '../../../components/Section.jsx';
import { Rows } from '../../../components/Table.jsx';
import { When } from '../../../components/When.jsx';
import { RulingAction } from './RulingAction.jsx';

export const Revoke = ({ ruling }) => (
  <RulingAction
    danger
    name={t('Revoke ruling')}
    route={`POST /staff/rulings/${ruling.id}/revoke`}
    termsOf={() => ({})}
    reasonLabel={t('Reason, for the teams and officials who are told')}
  >
    <p>{labelled(RULING_TITLES[ruling.kind], ruling.reason)}</p>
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

const menu = ruling => !ruling.revokedAt && <Revoke ruling={ruling} />;

function RulingTables({ data }) {
  const replaced = new Set(data.map(ruling => ruling.replaces));
  const rows = data.map(ruling => ({ ...ruling, isReplaced: replaced.has(ruling.id) }));
  // There can be one for every match, and they would bury the other rulings.
  const onPaper = rows.filter(({ kind }) => kind === 'result');
  const others = rows.filter(({ kind }) => kind !== 'result');
  return (
    <>
      {(others.length > 0 || !onPaper.length) && (
        <Rows
          rows={others}
          columns={COLUMNS}
          menu={menu}
          empty={t('No rulings yet. Make one beside a team, in a table or on the page of a match.')}
        />
      )}
      {onPaper.length > 0 && (
        <details open={!others.length}>
          <summary>
            {t('Paper results and their corrections ({{number}})', { number: onPaper.length })}
          </summary>
          <Rows rows={onPaper} columns={COLUMNS} menu={menu} />
        </details>
      )}
    </>
  );
}

export function Rulings({ competitionId }) {
  const read = useList(`/staff/competitions/${competitionId}/rulings`);
  return (
    <Section title={t('Rulings')}>
      <Loaded read={read}>{data => <RulingTables data={data} />}</Loaded>
    </Section>
  );
}
