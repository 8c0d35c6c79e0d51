import { headed, t, tn } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Euros, Select, SelectFrom } from '../components/fields.jsx';
import { Action, Delete } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { Signature } from '../components/Signature.jsx';
import { Table } from '../components/Table.jsx';
import { RECEIPTS_CSV } from '../downloads.js';
import { showDay, useClock } from '../time.js';
import { ISSUER_TITLES, RECEIPT_STATUS_TITLES, issuerOf } from '../titles.js';
import { IssuePeriod, countsLine } from './receipts/IssuePeriod.jsx';
import { WithdrawPeriod } from './receipts/WithdrawPeriod.jsx';

const DayOf = ({ at }) => showDay(useClock().format(at, 'yyyy-MM-dd'));

const COLUMNS = headed({
  'Issued|on a date': row => <DayOf at={row.issuedAt} />,
  Referee: 'fullName',
  Match: ({ matchName, matchAt, filledInAt }) => (
    <>
      {matchName}
      <small className="line quiet">
        <DayOf at={matchAt} />{' '}
        {filledInAt && t('(names filled in on {{day}})', { day: showDay(filledInAt) })}
      </small>
    </>
  ),
  Issuer: issuerOf,
  Amount: row => showEuros(row.amountCents),
  Status: row => RECEIPT_STATUS_TITLES[row.status],
  Signature: row => <Signature svg={row.signatureImage} height={36} />,
});

const actions = ({ id, status, fullName, amountCents }) =>
  status === 'signed' && (
    <Action name={t('Mark paid')} route={`POST /staff/receipts/${id}/mark-paid`}>
      <p>
        {t('Has {{fullName}} been paid {{amount}}? This cannot be undone.', {
          fullName,
          amount: showEuros(amountCents),
        })}
      </p>
    </Action>
  );

const menu = ({ id, status }) =>
  status === 'issued' && (
    <Delete title={t('Delete this receipt?')} path={`/staff/receipts/${id}`} />
  );

const IssuingClub = () =>
  useWatch({ name: 'issuer' }) === 'club' && (
    <SelectFrom name="clubId" label={t('Club')} url="/clubs" />
  );

/** `initial` may name the `matchId` and the `refereeId`. */
export const IssueReceipt = ({ initial }) => (
  <Action
    name={t('Issue receipt')}
    route="POST /staff/receipts"
    initial={{ issuer: 'federation', ...initial }}
    toBody={receipt => (receipt.issuer === 'club' ? receipt : { ...receipt, clubId: null })}
  >
    <SelectFrom
      name="refereeId"
      label={t('Referee')}
      url="/staff/users"
      params={{ role: 'referee', validationStatus: 'validated' }}
      toOptions={referees => referees.map(({ id, fullName }) => [id, fullName])}
    />
    <Select name="issuer" label={t('Issuer')} options={Object.entries(ISSUER_TITLES)} />
    <IssuingClub />
    <Euros />
  </Action>
);

const outcomeLine = ({ issued, withdrawn }) =>
  issued
    ? t('Issued: {{receipts}}.', { receipts: countsLine(issued) })
    : tn(withdrawn.receiptCount, '{{count}} receipt withdrawn', '{{count}} receipts withdrawn');

export function Receipts() {
  const [outcome, setOutcome] = useState(null);
  const ownActions = (
    <>
      <WithdrawPeriod onDone={withdrawn => setOutcome({ withdrawn })} />
      <IssueReceipt />
      <IssuePeriod onDone={issued => setOutcome({ issued })} />
    </>
  );
  return (
    <Section page title={t('Receipts')} actions={ownActions}>
      <div role="status">{outcome && <p>{outcomeLine(outcome)}</p>}</div>
      <Table
        url="/staff/receipts"
        search={t("Referee's name")}
        csv={RECEIPTS_CSV}
        filters={{ status: [t('Status'), Object.entries(RECEIPT_STATUS_TITLES)] }}
        columns={COLUMNS}
        actions={actions}
        menu={menu}
        empty={t("No receipts to show. Issue a period's together, or one match's from its report.")}
      />
    </Section>
  );
}
