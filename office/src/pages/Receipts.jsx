import { headed, messages, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useWatch } from 'react-hook-form';
import { Euros, Select, SelectFrom } from '../components/fields.jsx';
import { Action, Delete } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { Signature } from '../components/Signature.jsx';
import { Table } from '../components/Table.jsx';
import { showDay } from '../time.js';

const STATUS_TITLES = messages({
  issued: 'Issued|receipt',
  signed: 'Signed|receipt',
  paid: 'Paid|receipt',
});
const ISSUER_TITLES = messages({ federation: 'Federation', club: 'Club' });

const COLUMNS = headed({
  Referee: 'fullName',
  Match: row =>
    [
      row.matchName,
      row.matchAt && showDay(row.matchAt),
      row.filledInAt && t('(names filled in on {{day}})', { day: showDay(row.filledInAt) }),
    ]
      .filter(Boolean)
      .join(' · '),
  Issuer: row => row.clubName ?? ISSUER_TITLES[row.issuer],
  Amount: row => showEuros(row.amountCents),
  Status: row => STATUS_TITLES[row.status],
  Signature: row => <Signature svg={row.signatureImage} height={36} />,
});

const actions = ({ id, status, fullName, amountCents }) => (
  <>
    {status === 'signed' && (
      <Action name={t('Mark paid')} route={`POST /staff/receipts/${id}/mark-paid`}>
        <p>
          {t('Has {{fullName}} been paid {{amount}}? This cannot be undone.', {
            fullName,
            amount: showEuros(amountCents),
          })}
        </p>
      </Action>
    )}
    {status === 'issued' && (
      <Delete title={t('Delete this receipt?')} path={`/staff/receipts/${id}`} />
    )}
  </>
);

const IssuingClub = () =>
  useWatch({ name: 'issuer' }) === 'club' && (
    <SelectFrom name="clubId" label={t('Club')} url="/clubs" />
  );

/** `initial` may name the `matchId` and the `refereeId`. */
export const IssueReceipt = ({ main, initial }) => (
  <Action
    main={main}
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

export function Receipts() {
  return (
    <Section page title={t('Receipts')} actions={<IssueReceipt main />}>
      <Table
        url="/staff/receipts"
        filters={{ status: [t('Status'), Object.entries(STATUS_TITLES)] }}
        columns={COLUMNS}
        actions={actions}
        empty={t("No receipts. To tie one to a match, issue it from that match's report.")}
      />
    </Section>
  );
}
