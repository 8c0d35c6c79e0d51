import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Fault } from '../../../components/Text';
import { PaymentPage } from '../../../services/paymentPage';
import { layout } from '../../../theme';

/** The page of an `order`. It ends in `onReturn` if the payer got to its end, and else in `onLeave`. */
export function PaymentSheet({ order, onReturn, onLeave }) {
  const [appMissing, setAppMissing] = useState(false);
  return (
    <Sheet tall title={t('Card payment')} onClose={onLeave}>
      {appMissing && (
        <View style={layout.page}>
          <Fault>{t("Your bank's app did not open. Open it yourself, then come back here.")}</Fault>
        </View>
      )}
      <PaymentPage
        url={order.url}
        returnUrl={order.returnUrl}
        onReturn={onReturn}
        onFail={onLeave}
        onNoApp={() => setAppMissing(true)}
      />
    </Sheet>
  );
}
