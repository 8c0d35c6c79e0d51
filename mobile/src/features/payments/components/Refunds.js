import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { showDay } from '../../../utils/dates';

function Refund({ invoice, status, refundedAt }) {
  const due = status === 'due';
  const given = refundedAt
    ? t('Refunded on {{day}}', { day: showDay(refundedAt) })
    : t('Payment refunded');
  return (
    <RowCard
      edge={due ? 'neutral' : 'good'}
      title={invoice.concept}
      detail={!due && given}
      trail={<Text kind="heading">{showEuros(invoice.amountCents)}</Text>}
    >
      {due && (
        <Note>
          {invoice.status === 'cancelled'
            ? t('You paid an invoice that was cancelled. The federation will give the money back.')
            : t('This was paid twice. The federation will give the extra payment back.')}
        </Note>
      )}
    </RowCard>
  );
}

export function Refunds({ title, refunds }) {
  if (!refunds.length) return null;
  return (
    <Section title={title}>
      {refunds.map(refund => (
        <Refund key={refund.id} {...refund} />
      ))}
    </Section>
  );
}
