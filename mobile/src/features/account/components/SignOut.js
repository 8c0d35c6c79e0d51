import { plural } from '@pelota/rules/text';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { signedOut } from '../../../state/signInSlice';
import { useDraftSync } from '../../reports/drafts/DraftSyncProvider';
import { isOnlyHere, useDeviceDrafts } from '../../reports/drafts/useDeviceDrafts';
import { endSignIn } from '../endpoints';

export function SignOut() {
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const { send, busy } = useWrite(endSignIn);
  const { draftSync } = useDraftSync();
  const unsent = useDeviceDrafts().filter(isOnlyHere).length;

  // With no signal the server cannot end the token, but this phone, which alone has it, forgets it.
  async function signOut() {
    await send();
    await draftSync?.forgetSent();
    dispatch(signedOut());
  }
  const line = unsent
    ? `This phone will keep ${plural(unsent, 'unsent report')} until you sign in again.`
    : 'You will need a new link, and a signal, to sign in again.';
  return (
    <>
      <Button kind="danger" title="Sign out" icon="logout" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Sign out?"
          line={line}
          confirm={{ kind: 'danger', title: 'Yes, sign out', busy, onPress: signOut }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
