import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useWatch } from 'react-hook-form';
import { Input } from '../../../components/fields.jsx';
import { Action } from '../../../components/Form.jsx';
import { Effects } from './Effects.jsx';

function Previewed({ route, termsOf, isBegun }) {
  const values = useWatch();
  return <Effects route={route} body={isBegun(values) ? termsOf(values) : undefined} />;
}

/** An Action that asks for a reason and shows its effects. `termsOf(values)` gives what to send, and `isBegun(values)` whether there is yet enough to show. */
export function RulingAction({
  competitionId,
  route = `POST /staff/competitions/${competitionId}/rulings`,
  termsOf,
  isBegun = termsOf,
  children,
  ...action
}) {
  return (
    <Action
      route={route}
      toBody={values => ({ ...termsOf(values), reason: values.reason, digest: values.digest })}
      {...action}
    >
      {children}
      <Input
        name="reason"
        label={t('Reason, which everyone can read')}
        maxLength={LIMITS.comment}
      />
      <Previewed route={route} termsOf={termsOf} isBegun={isBegun} />
    </Action>
  );
}
