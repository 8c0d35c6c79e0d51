import { messages, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { EmptyState } from '../../../components/EmptyState';
import { ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { showDay } from '../../../utils/dates';
import { PayButton } from '../components/PayButton';
import { Refunds } from '../components/Refunds';
import { refundsOf, useInvoices } from '../useInvoices';

const HEADINGS = messages({ pending: 'Pending|invoices', paid: 'Paid|invoices' });
const NONE = messages({ pending: 'Nothing to pay.', paid: 'Nothing has been paid yet.' });

function Invoices({ status, invoices, refetch }) {
  return (
    <Section title={HEADINGS[status]} testID={`${status}-invoices`}>
      {!invoices.length && <Note>{NONE[status]}</Note>}
      {invoices.map(invoice => (
        <RowCard
          key={invoice.id}
          edge={invoice.paidAt ? 'good' : 'caution'}
          title={invoice.concept}
          detail={
            invoice.paidAt
              ? t('Paid on {{day}}', { day: showDay(invoice.paidAt) })
              : t('Issued on {{day}}', { day: showDay(invoice.issuedAt) })
          }
          trail={<Text kind="heading">{showEuros(invoice.amountCents)}</Text>}
        >
          {status === 'pending' && <PayButton invoice={invoice} refetch={refetch} />}
        </RowCard>
      ))}
    </Section>
  );
}

export function PaymentsScreen() {
  const read = useInvoices();
  return (
    <Screen title={t('My Payments')}>
      <ReadPage read={read}>
        {all =>
          all.some(invoice => invoice.status in NONE || invoice.refunds?.length) ? (
            <>
              <Refunds title={t('Refund due')} refunds={refundsOf(all, 'due')} />
              {Object.keys(NONE).map(status => (
                <Invoices
                  key={status}
                  status={status}
                  invoices={all.filter(invoice => invoice.status === status)}
                  refetch={read.refetch}
                />
              ))}
              <Refunds title={t('Refunded|payments')} refunds={refundsOf(all, 'refunded')} />
            </>
          ) : (
            <EmptyState
              icon="credit-card-outline"
              title={t('No invoices')}
              line={t('License renewals and other charges appear here.')}
            />
          )
        }
      </ReadPage>
    </Screen>
  );
}
