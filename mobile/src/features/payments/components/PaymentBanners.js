import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useNavigation } from '@react-navigation/native';
import { Callout } from '../../../components/RowCard';
import { isAwaited } from '../useConfirmations';
import { refundsOf, useInvoices } from '../useInvoices';
import { waitingTitle } from './Waiting';

/** Money that is on its way, to the federation or back. */
export function PaymentBanners() {
  const navigation = useNavigation();
  const invoices = useInvoices().data ?? [];
  const about = ({ amountCents, concept }) => ({
    detail: `${showEuros(amountCents)} · ${concept}`,
    onPress: () => navigation.navigate('Payments'),
  });
  return (
    <>
      {invoices.filter(isAwaited).map(invoice => (
        <Callout
          key={invoice.id}
          tone="caution"
          icon="credit-card-clock-outline"
          title={waitingTitle(invoice.paymentOverdue)}
          {...about(invoice)}
        />
      ))}
      {refundsOf(invoices, 'due').map(({ id, invoice }) => (
        <Callout
          key={id}
          tone="neutral"
          icon="credit-card-refund-outline"
          title={t('Refund due')}
          {...about(invoice)}
        />
      ))}
    </>
  );
}
