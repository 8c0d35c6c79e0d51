import { useEffect, useState } from 'react';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Fault } from '../../../components/Text';
import { PaymentPage } from '../../../services/paymentPage';
import { startPayment } from '../endpoints';

/** The page's confirmation may reach the server a little after the payer is back. */
const LATER_LOOKS_MS = [2000, 6000, 15000];

/** Shown while an invoice is pending. Only the server's word, read by `refetch`, makes it paid. */
export function PayButton({ invoice, refetch }) {
  const { send, busy, error } = useWrite(startPayment);
  const [order, setOrder] = useState();
  const [stage, setStage] = useState('untried');

  async function close() {
    setOrder(undefined);
    setStage('checking');
    await refetch();
    setStage('unpaid');
  }
  useEffect(() => {
    const timers =
      stage === 'unpaid' ? LATER_LOOKS_MS.map(delay => setTimeout(() => refetch(), delay)) : [];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [stage, refetch]);

  return (
    <>
      <Fault>
        {error?.message ??
          (stage === 'unpaid' &&
            'No payment has been confirmed, so this invoice is still pending.')}
      </Fault>
      <Button
        small
        title={stage === 'unpaid' ? 'Retry' : 'Pay'}
        icon="credit-card-outline"
        busy={busy || stage === 'checking'}
        onPress={async () => setOrder(await send({ id: invoice.id }))}
      />
      {order && (
        <Sheet tall title="Card payment" onClose={close}>
          <PaymentPage url={order.url} returnUrl={order.returnUrl} onReturn={close} />
        </Sheet>
      )}
    </>
  );
}
