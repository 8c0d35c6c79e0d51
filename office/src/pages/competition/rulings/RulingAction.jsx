import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useWatch } from 'react-hook-form';
import { Input } from '../../../components/fields.jsx';
import { Action } from '../../../components/Form.jsx';
import { Effects } from './Effects.jsx';
import { rulingsRoute } from './terms.js';

export const rulingBody = termsOf => values => ({
  ...termsOf(values),
  reason: values.reason,
  digest: values.digest,
});

/** A ruling's own fields, then its reason and its effects. `termsOf(values)` gives what to send, and `isBegun(values)` whether there is yet enough to show. */
export function RulingFields({
  route,
  termsOf,
  isBegun = termsOf,
  reasonLabel = t('Reason, which everyone can read'),
  children,
}) {
  const values = useWatch();
  return (
    <>
      {children}
      <Input name="reason" label={reasonLabel} maxLength={LIMITS.comment} />
      <Effects route={route} body={isBegun(values) ? termsOf(values) : undefined} />
    </>
  );
}

/** An Action whose form is RulingFields. */
export function RulingAction({
  competitionId,
  route = rulingsRoute(competitionId),
  termsOf,
  reasonLabel,
  children,
  ...action
}) {
  return (
    <Action route={route} toBody={rulingBody(termsOf)} {...action}>
      <RulingFields route={route} termsOf={termsOf} reasonLabel={reasonLabel}>
        {children}
      </RulingFields>
    </Action>
  );
}
