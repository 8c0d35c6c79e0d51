import { t } from '@pelota/rules/language';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from './Dialog';

/** Asks before the screen is left `when` it holds something unsent. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      title={t('Leave without saving?')}
      line={t('What you entered here will be lost.')}
      confirm={{
        kind: 'danger',
        title: t('Leave|a screen'),
        onPress: () => navigation.dispatch(leaving),
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
