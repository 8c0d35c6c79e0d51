import { t } from '@pelota/rules/language';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Fault } from '../../../components/Text';
import { confirmCallUp } from '../endpoints';

/** Confirms a call-up with one tap, while there is one to confirm. */
export function ConfirmButton({ match: { id, callUp, begun, scheduledAt } }) {
  const { send, busy, error } = useWrite(confirmCallUp, t('Your answer to the call-up'));
  return (
    <>
      <Fault>{error?.message}</Fault>
      {callUp?.status === 'called' && !begun && (
        <Button
          small
          title={t('Confirm')}
          icon="check"
          busy={busy}
          onPress={() => send({ id, body: { scheduledAt } })}
        />
      )}
    </>
  );
}
