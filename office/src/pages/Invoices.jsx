import { headed, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { INVOICES_CSV } from '../downloads.js';
import { Euros, Input } from '../components/fields.jsx';
import { Action } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { People } from '../components/People.jsx';
import { Table } from '../components/Table.jsx';
import { showDay } from '../time.js';
import { INVOICE_STATUS_TITLES } from '../titles.js';

const COLUMNS = headed({
  'Issued|on a date': row => showDay(row.issuedAt),
  Member: 'fullName',
  Concept: 'concept',
  Amount: row => showEuros(row.amountCents),
  Status: row => INVOICE_STATUS_TITLES[row.status],
  Reference: 'paymentRef',
});

const Closing = ({ invoice: { fullName, concept, payment } }) => (
  <>
    <p>{t('{{fullName}}: {{concept}}. This cannot be undone.', { fullName, concept })}</p>
    {payment === 'unconfirmed' && (
      <p>
        {t(
          'A card payment of this invoice has no answer yet. If it went through, it will be listed for refund.',
        )}
      </p>
    )}
  </>
);

const actions = invoice =>
  invoice.status === 'pending' && (
    <Action name={t('Mark paid')} route={`POST /staff/invoices/${invoice.id}/mark-paid`}>
      <Closing invoice={invoice} />
      <Input name="paymentRef" label={t('Reference of the transfer')} />
    </Action>
  );

const menu = invoice =>
  invoice.status === 'pending' && (
    <Action danger name={t('Cancel invoice')} route={`POST /staff/invoices/${invoice.id}/cancel`}>
      <Closing invoice={invoice} />
    </Action>
  );

const IssueInvoice = () => (
  <Action
    main
    name={t('Issue invoice')}
    route="POST /staff/invoices"
    toBody={({ people: [{ userId }], ...invoice }) => ({ ...invoice, userId })}
  >
    <People one name="people" label={t('Member')} />
    <Input name="concept" label={t('Concept')} />
    <Euros />
  </Action>
);

export function Invoices() {
  return (
    <Section page title={t('Invoices')} actions={<IssueInvoice />}>
      <Table
        url="/staff/invoices"
        search={t("Member's name")}
        filters={{ status: [t('Status'), Object.entries(INVOICE_STATUS_TITLES)] }}
        columns={COLUMNS}
        csv={INVOICES_CSV}
        actions={actions}
        menu={menu}
        empty={t('No invoices')}
      />
    </Section>
  );
}
