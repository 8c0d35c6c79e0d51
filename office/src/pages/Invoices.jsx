import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/money';
import { INVOICES_CSV } from '../downloads.js';
import { Euros, Input } from '../parts/fields.jsx';
import { Action } from '../parts/Form.jsx';
import { inWords, wordOptions } from '../parts/options.js';
import { Part } from '../parts/Part.jsx';
import { People } from '../parts/People.jsx';
import { Table } from '../parts/Table.jsx';
import { showDay } from '../time.js';

const COLUMNS = {
  Issued: row => showDay(row.issuedAt),
  Member: 'fullName',
  Concept: 'concept',
  Amount: row => showEuros(row.amountCents),
  Status: row => inWords(row.status),
  Reference: 'paymentRef',
};

const actions = ({ id, status, concept, fullName }) =>
  status === 'pending' && (
    <>
      <Action name={t('Mark paid')} route={`POST /staff/invoices/${id}/mark-paid`}>
        <p>{t('{{fullName}}: {{concept}}. This cannot be undone.', { fullName, concept })}</p>
        <Input name="paymentRef" label={t('Reference of the transfer')} />
      </Action>
      <Action name={t('Cancel invoice')} route={`POST /staff/invoices/${id}/cancel`}>
        <p>{t('{{fullName}}: {{concept}}. This cannot be undone.', { fullName, concept })}</p>
      </Action>
    </>
  );

const ISSUE = (
  <Action
    main
    name="Issue invoice"
    route="POST /staff/invoices"
    toBody={({ people: [{ userId }], ...invoice }) => ({ ...invoice, userId })}
  >
    <People one name="people" label="Member" />
    <Input name="concept" label="Concept" />
    <Euros />
  </Action>
);

export function Invoices() {
  return (
    <Part page title={t('Invoices')} actions={ISSUE}>
      <Table
        url="/staff/invoices"
        search={t("Member's name")}
        filters={{ status: [t('Status'), wordOptions(['pending', 'paid', 'cancelled'])] }}
        columns={COLUMNS}
        csv={INVOICES_CSV}
        actions={actions}
        empty={t('No invoices')}
      />
    </Part>
  );
}
