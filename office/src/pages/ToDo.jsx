import { headed, messages, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useList } from '../api.js';
import { Action } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Rows } from '../parts/Table.jsx';
import { ClashTable, MatchTable, ReviewTable } from './competition/MatchTable.jsx';
import { HeldUp } from './competition/stages/HeldUp.jsx';
import { LicenseTable } from './Licenses.jsx';
import { MemberTable } from './Members.jsx';
import { LeftShort, ToReword } from './members/AfterErasure.jsx';

const REFUND_REASONS = messages({
  paid_twice: 'The invoice was already paid.',
  cancelled: 'The invoice was cancelled.',
  merged: 'Two merged records each paid for this season.',
});

const refundAction = ({ id, fullName }) => (
  <Action name={t('Mark refunded')} route={`POST /staff/refunds/${id}/done`}>
    <p>{t('Has {{fullName}} been given the money back?', { fullName })}</p>
  </Action>
);

function Refunds() {
  const { data } = useList('/staff/refunds');
  if (!data?.length) return null;
  return (
    <Part title={t('Payments to refund')}>
      <p className="quiet">
        {t('Each payer sees that a refund is due. Give the money back, then mark it here.')}
      </p>
      <Rows
        rows={data}
        columns={headed({
          Member: 'fullName',
          Invoice: 'concept',
          Amount: row => showEuros(row.amountCents),
          Reason: row => REFUND_REASONS[row.reason],
          'Paid by': row => (row.byCard ? t('Card') : t('Transfer')),
          Reference: 'paymentRef',
        })}
        actions={refundAction}
      />
    </Part>
  );
}

export function ToDo() {
  return (
    <Part page title={t('To do')}>
      <HeldUp />
      <ToReword />
      <LeftShort />
      <Refunds />
      <Part title={t('Sign-ups waiting')}>
        <MemberTable params={{ validationStatus: 'pending' }} empty={t('Nobody is waiting.')} />
      </Part>
      <Part title={t('License requests')}>
        <LicenseTable params={{ decision: 'requested' }} empty={t('No request is waiting.')} />
      </Part>
      <Part title={t('Reports to look at')}>
        <ReviewTable />
      </Part>
      <Part title={t('Reports overdue')}>
        <MatchTable params={{ needs: 'report' }} empty={t('No report is overdue.')} />
      </Part>
      <Part title={t('Double bookings')}>
        <ClashTable />
      </Part>
      <Part title={t('Postponed matches with no new date')}>
        <MatchTable params={{ needs: 'date' }} empty={t('No match is waiting for a date.')} />
      </Part>
      <Part title={t('Matches with no referee')}>
        <MatchTable
          params={{ needs: 'referee' }}
          empty={t('Every match of the next three weeks has a referee.')}
        />
      </Part>
      <Part title={t('Matches whose referee is unavailable')}>
        <MatchTable
          params={{ needs: 'cover' }}
          empty={t('No referee has crossed out a match day.')}
        />
      </Part>
    </Part>
  );
}
