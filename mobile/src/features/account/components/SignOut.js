import { t, tn } from '@pelota/rules/language';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { signedOut } from '../../../state/signInSlice';
import { useDraftSync } from '../../reports/drafts/DraftSyncProvider';
import { isOnlyHere, useDeviceDrafts } from '../../reports/drafts/useDeviceDrafts';

export function SignOut() {
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const { draftSync } = useDraftSync();
  const unsent = useDeviceDrafts().filter(isOnlyHere).length;

  async function signOut() {
    await draftSync?.forgetSent();
    dispatch(signedOut());
  }
  const line = unsent
    ? tn(
        unsent,
        'This phone will keep {{count}} unsent report until you sign in again.',
        'This phone will keep {{count}} unsent reports until you sign in again.',
      )
    : t('You will need a new link, and a signal, to sign in again.');
  return (
    <>
      <Button kind="danger" title={t('Sign out')} icon="logout" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('Sign out?')}
          line={line}
          confirm={{ kind: 'danger', title: t('Yes, sign out'), onPress: signOut }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
