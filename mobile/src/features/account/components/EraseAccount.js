import { t } from '@pelota/rules/language';
import { ERASING_TERMS } from '@pelota/rules/people/accounts';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { selectIsFamily, selectOutcome } from '../../../state/signInSlice';
import { erase } from '../erasing';

export function EraseAccount({ user: { id, fullName } }) {
  const dispatch = useDispatch();
  const family = useSelector(selectIsFamily);
  // iOS shows one dialog at a time.
  const told = useSelector(selectOutcome);
  const [asking, setAsking] = useState(false);
  const [busy, setBusy] = useState(false);

  async function onPress() {
    setBusy(true);
    await dispatch(erase(id));
    setBusy(false);
    setAsking(false);
  }
  return (
    <>
      <Button
        kind="link"
        title={
          family ? t('Erase the account of {{fullName}}', { fullName }) : t('Erase my account')
        }
        onPress={() => setAsking(true)}
      />
      {asking && !told && (
        <Dialog
          title={family ? t('Erase {{fullName}}?', { fullName }) : t('Erase your account?')}
          line={[
            ...(family ? [t('The others at this address stay signed in.')] : []),
            ...ERASING_TERMS.map(term => t(term)),
          ].join('\n\n')}
          confirm={{ kind: 'danger', title: t('Yes, erase it'), busy, onPress }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
