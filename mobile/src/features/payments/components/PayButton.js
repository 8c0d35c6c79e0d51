import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Fault } from '../../../components/Text';
import { startPayment } from '../endpoints';
import { isAwaited } from '../useConfirmations';
import { PaymentSheet } from './PaymentSheet';
import { Waiting } from './Waiting';

/** Shown while an invoice is pending. Only the server's word, read by `refetch`, makes it paid or failed. */
export function PayButton({ invoice, refetch }) {
  const { id, payment, paymentOverdue, unanswered } = invoice;
  const { send, busy, error, reset } = useWrite(startPayment, t('Opening the payment page'));
  const [order, setOrder] = useState();
  const [warning, setWarning] = useState();
  const awaited = isAwaited(invoice);

  // The server knows of attempts that this phone does not, and then its refusal is the question.
  const refusal = error?.code === 'payment_unanswered' ? error : undefined;
  const question = refusal ?? warning;

  async function pay(despite) {
    setWarning(undefined);
    const given = await send({ id, body: { despite } });
    if (given) setOrder(given);
  }
  function begin() {
    if (!unanswered?.length) return pay([]);
    const message = t('If the first one went through, you will be charged twice.');
    return setWarning({ unanswered, message });
  }
  function dropQuestion() {
    setWarning(undefined);
    reset();
  }
  function closePage() {
    setOrder(undefined);
    dropQuestion();
    refetch();
  }
  return (
    <>
      <Fault>
        {(!refusal && error?.message) ||
          (payment === 'failed' && t('The payment failed, so this invoice is still pending.'))}
      </Fault>
      {awaited && (
        <Waiting
          overdue={paymentOverdue}
          advice={
            paymentOverdue
              ? t(
                  'Your bank has not answered, so the invoice is still pending. Retry only if you were not charged.',
                )
              : t('Your bank may take a few minutes. Retry only if you did not pay.')
          }
        />
      )}
      <Button
        small
        kind={awaited ? 'quiet' : 'main'}
        title={payment ? t('Retry') : t('Pay')}
        icon="credit-card-outline"
        busy={busy}
        onPress={begin}
      />
      {question && !order && (
        <Dialog
          title={t('Start a new payment?')}
          line={question.message}
          confirm={{ title: t('Start a new payment'), onPress: () => pay(question.unanswered) }}
          onClose={dropQuestion}
        />
      )}
      {order && <PaymentSheet order={order} onClose={closePage} />}
    </>
  );
}
