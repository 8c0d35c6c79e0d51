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
      title="Leave without saving?"
      line="What you entered here will be lost."
      confirm={{ kind: 'danger', title: 'Leave', onPress: () => navigation.dispatch(leaving) }}
      onClose={() => setLeaving(null)}
    />
  );
}
