import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/money';
import { useWatch } from 'react-hook-form';
import { Euros, Select, SelectFrom } from '../parts/fields.jsx';
import { Action, Delete } from '../parts/Form.jsx';
import { inWords, wordOptions } from '../parts/options.js';
import { Part } from '../parts/Part.jsx';
import { Signature } from '../parts/Signature.jsx';
import { Table } from '../parts/Table.jsx';
import { showDay } from '../time.js';

const COLUMNS = {
  Referee: 'fullName',
  Match: row =>
    [row.matchTitle, row.filledInAt && `(names filled in on ${showDay(row.filledInAt)})`]
      .filter(Boolean)
      .join(' '),
  Issuer: row => row.clubName ?? inWords(row.issuer),
  Amount: row => showEuros(row.amountCents),
  Status: row => inWords(row.status),
  Signature: row => <Signature svg={row.signatureImage} height={36} />,
};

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
    {status === 'issued' && <Delete what="this receipt" path={`/staff/receipts/${id}`} />}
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
    <Select name="issuer" label={t('Issuer')} options={wordOptions(['federation', 'club'])} />
    <IssuingClub />
    <Euros />
  </Action>
);

export function Receipts() {
  return (
    <Part page title={t('Receipts')} actions={<IssueReceipt main />}>
      <Table
        url="/staff/receipts"
        filters={{ status: [t('Status'), wordOptions(['issued', 'signed', 'paid'])] }}
        columns={COLUMNS}
        actions={actions}
        empty={t("No receipts. To tie one to a match, issue it from that match's report.")}
      />
    </Part>
  );
}
