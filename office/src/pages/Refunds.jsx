import { headed, messages, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { Action } from '../components/Form.jsx';
import { Table } from '../components/Table.jsx';

const REASONS = messages({
  paid_twice: 'The invoice was already paid.',
  cancelled: 'The invoice was cancelled.',
  merged: 'Two merged records each paid for this season.',
});

const COLUMNS = headed({
  Member: 'fullName',
  Invoice: 'concept',
  Amount: row => showEuros(row.amountCents),
  Reason: row => REASONS[row.reason],
  'Paid by': row => (row.byCard ? t('Card') : t('Transfer')),
  Reference: 'paymentRef',
});

const actions = ({ id, fullName }) => (
  <Action name={t('Mark refunded')} route={`POST /staff/refunds/${id}/done`}>
    <p>{t('Has {{fullName}} been given the money back?', { fullName })}</p>
  </Action>
);

export const Refunds = props => (
  <Table url="/staff/refunds" columns={COLUMNS} actions={actions} {...props} />
);
