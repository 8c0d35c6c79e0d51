import { t } from '@pelota/rules/language';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Fault, Note, Text } from '../../../components/Text';
import { selectAwake } from '../../../state/deviceSlice';
import { startPayment } from '../endpoints';
import { PaymentSheet } from './PaymentSheet';

const ASK_AGAIN_MS = 3000;

function Waiting({ busy, onPayAgain }) {
  const [asking, setAsking] = useState(false);
  function payAgain() {
    setAsking(false);
    onPayAgain();
  }
  return (
    <>
      <Text kind="name" tone="caution" role="status">
        {t('Waiting for confirmation')}
      </Text>
      <Note>{t('Your bank may take a few minutes. Retry only if you did not pay.')}</Note>
      <Button small kind="quiet" title={t('Retry')} busy={busy} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('Start a new payment?')}
          line={t('If the first one went through, you will be charged twice.')}
          confirm={{ title: t('Start a new payment'), onPress: payAgain }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Shown while an invoice is pending. Only the server's word, read by `refetch`, makes it paid or failed. */
export function PayButton({ invoice: { id, payment }, refetch }) {
  const { send, busy, error } = useWrite(startPayment);
  const [order, setOrder] = useState();
  const [leftEarly, setLeftEarly] = useState(false);
  const unconfirmed = payment === 'unconfirmed';

  const asking = useSelector(selectAwake) && unconfirmed;
  useEffect(() => {
    const timer = asking ? setInterval(() => refetch(), ASK_AGAIN_MS) : undefined;
    return () => clearInterval(timer);
  }, [asking, refetch]);

  const pay = async () => setOrder(await send({ id }));
  function close(early) {
    setOrder(undefined);
    setLeftEarly(early);
    refetch();
  }
  return (
    <>
      <Fault>
        {error?.message ??
          (payment === 'failed' && t('The payment failed, so this invoice is still pending.'))}
      </Fault>
      {unconfirmed && !leftEarly ? (
        <Waiting busy={busy} onPayAgain={pay} />
      ) : (
        <>
          {unconfirmed && (
            <Note tone="caution" role="status">
              {t(
                'The page closed early, so this invoice is still pending. If you did pay, wait here for confirmation.',
              )}
            </Note>
          )}
          <Button
            small
            title={payment ? t('Retry') : t('Pay')}
            icon="credit-card-outline"
            busy={busy}
            onPress={pay}
          />
        </>
      )}
      {order && (
        <PaymentSheet order={order} onReturn={() => close(false)} onLeave={() => close(true)} />
      )}
    </>
  );
}
