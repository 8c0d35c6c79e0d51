import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Fault } from '../../../components/Text';
import { PaymentPage } from '../../../services/paymentPage';
import { layout } from '../../../theme';

/** The page of an `order`. How it closes says nothing of whether the card was charged. */
export function PaymentSheet({ order, onClose }) {
  const [appMissing, setAppMissing] = useState(false);
  return (
    <Sheet tall title={t('Card payment')} onClose={onClose}>
      {appMissing && (
        <View style={layout.page}>
          <Fault>{t("Your bank's app did not open. Open it yourself, then come back here.")}</Fault>
        </View>
      )}
      <PaymentPage
        url={order.url}
        returnUrl={order.returnUrl}
        onReturn={onClose}
        onFail={onClose}
        onNoApp={() => setAppMissing(true)}
      />
    </Sheet>
  );
}
