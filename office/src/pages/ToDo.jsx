import { headed, messages, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useList } from '../api.js';
import { Action } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { Rows } from '../components/Table.jsx';
import { ClashTable, MatchTable, ReviewTable } from './competition/MatchTable.jsx';
import { HeldUp } from './competition/stages/HeldUp.jsx';
import { LicenseTable } from './Licenses.jsx';
import { Disputes } from './matches/Disputes.jsx';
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
    <Section title={t('Payments to refund')}>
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
    </Section>
  );
}

export function ToDo() {
  return (
    <Section page title={t('To do')}>
      <Disputes />
      <HeldUp />
      <ToReword />
      <LeftShort />
      <Refunds />
      <Section title={t('Sign-ups waiting')}>
        <MemberTable params={{ validationStatus: 'pending' }} empty={t('Nobody is waiting.')} />
      </Section>
      <Section title={t('License requests')}>
        <LicenseTable params={{ decision: 'requested' }} empty={t('No request is waiting.')} />
      </Section>
      <Section title={t('Reports to look at')}>
        <ReviewTable />
      </Section>
      <Section title={t('Reports overdue')}>
        <MatchTable params={{ needs: 'report' }} empty={t('No report is overdue.')} />
      </Section>
      <Section title={t('Double bookings')}>
        <ClashTable />
      </Section>
      <Section title={t('Postponed matches with no new date')}>
        <MatchTable params={{ needs: 'date' }} empty={t('No match is waiting for a date.')} />
      </Section>
      <Section title={t('Matches with no referee')}>
        <MatchTable
          params={{ needs: 'referee' }}
          empty={t('Every match of the next three weeks has a referee.')}
        />
      </Section>
      <Section title={t('Matches whose referee is unavailable')}>
        <MatchTable
          params={{ needs: 'cover' }}
          empty={t('No referee has crossed out a match day.')}
        />
      </Section>
    </Section>
  );
}
