import { t, tn } from '@pelota/rules/language';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { selectUnsentChoices } from '../../../state/outboxSlice';
import { selectIsFamily, selectPeople, signedOut } from '../../../state/signInSlice';
import { selectUnsentCount } from '../../reports/drafts/useDeviceDrafts';

function selectWarning(state) {
  const family = selectIsFamily(state);
  const unsent = selectPeople(state).flatMap(({ user }) => {
    const reports = selectUnsentCount(state, user.id);
    const choices = selectUnsentChoices(state, user.id).length;
    const lines = [
      reports &&
        tn(
          reports,
          'This phone will keep {{count}} unsent report until you sign in again.',
          'This phone will keep {{count}} unsent reports until you sign in again.',
        ),
      choices &&
        tn(
          choices,
          'This phone will keep {{count}} unsent change until you sign in again.',
          'This phone will keep {{count}} unsent changes until you sign in again.',
        ),
    ].filter(Boolean);
    return lines.length ? [[...(family ? [user.fullName] : []), ...lines].join('\n')] : [];
  });
  return unsent.join('\n\n') || t('You will need a new link, and a signal, to sign in again.');
}

function Question({ onClose }) {
  const dispatch = useDispatch();
  return (
    <Dialog
      title={useSelector(selectIsFamily) ? t('Sign everyone out?') : t('Sign out?')}
      line={useSelector(selectWarning)}
      confirm={{ kind: 'danger', title: t('Yes, sign out'), onPress: () => dispatch(signedOut()) }}
      onClose={onClose}
    />
  );
}

export function SignOut() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" title={t('Sign out')} icon="logout" onPress={() => setAsking(true)} />
      {asking && <Question onClose={() => setAsking(false)} />}
    </>
  );
}
