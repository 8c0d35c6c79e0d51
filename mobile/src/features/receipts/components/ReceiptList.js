import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useNavigation } from '@react-navigation/native';
import { useList } from '../../../api/hooks';
import { StatusBadge } from '../../../components/Badge';
import { ReadList } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { showDay } from '../../../utils/dates';
import { listReceipts } from '../endpoints';
import { matchOf } from '../matchOf';

export function ReceiptList() {
  const navigation = useNavigation();
  return (
    <ReadList
      read={useList(listReceipts)}
      empty={{
        icon: 'receipt-text-outline',
        title: t('No receipts'),
        line: t('Receipts from the federation or a club appear here for you to sign.'),
      }}
    >
      {({ id, amountCents, clubName, issuedAt, status, ...receipt }) => (
        <RowCard
          icon="receipt-text"
          title={showEuros(amountCents)}
          detail={[clubName, matchOf(receipt) || showDay(issuedAt)].filter(Boolean).join(' · ')}
          trail={<StatusBadge status={status} />}
          onPress={() => navigation.navigate('Receipt', { id })}
        />
      )}
    </ReadList>
  );
}
