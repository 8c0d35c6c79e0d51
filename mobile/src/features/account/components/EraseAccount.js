import { ERASING_TERMS } from '@pelota/rules/accounts';
import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { signedOut } from '../../../state/signInSlice';
import { useDraftSync } from '../../reports/drafts/DraftSyncProvider';
import { eraseAccount } from '../endpoints';

export function EraseAccount({ onErased }) {
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const { send, busy, error, reset } = useWrite(eraseAccount);
  const { draftSync } = useDraftSync();

  async function erase() {
    const erased = await send();
    setAsking(false);
    if (!erased) return;
    await draftSync?.forgetSent();
    dispatch(signedOut());
    onErased();
  }
  return (
    <>
      <Button kind="link" title={t('Erase my account')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('Erase your account?')}
          line={ERASING_TERMS.map(term => t(term)).join('\n\n')}
          confirm={{ kind: 'danger', title: t('Yes, erase it'), busy, onPress: erase }}
          onClose={() => setAsking(false)}
        />
      )}
      {error && !asking && (
        <Dialog title={t('Your account is not erased')} line={error.message} onClose={reset} />
      )}
    </>
  );
}
