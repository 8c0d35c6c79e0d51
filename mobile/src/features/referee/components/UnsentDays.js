import { t } from '@pelota/rules/language';
import { useChoices } from '../../../api/outbox';
import { Callout } from '../../../components/RowCard';
import { showShortDay } from '../../../utils/dates';
import { listAvailability } from '../endpoints';

/** Names the days that the federation has not heard of, once sending has failed. */
export function UnsentDays({ onPress }) {
  const unsent = useChoices(listAvailability).choices.filter(choice => !choice.sent);
  if (!unsent.some(choice => choice.delayed)) return null;
  const days = unsent
    .map(choice => choice.key)
    .sort()
    .map(showShortDay);
  return (
    <Callout
      tone="caution"
      icon="cellphone"
      title={t('Availability not sent yet')}
      detail={t('{{days}}: kept on this phone, and sent when the app has a signal.', {
        days: days.join(', '),
      })}
      onPress={onPress}
    />
  );
}
