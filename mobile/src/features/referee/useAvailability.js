import { t } from '@pelota/rules/language';
import { useList } from '../../api/hooks';
import { useChoices } from '../../api/outbox';
import { showDay } from '../../utils/dates';
import { listAvailability, markDay } from './endpoints';

/** The referee's days. A tap shows at once, and is kept until the server has it. */
export function useAvailability() {
  const read = useList(listAvailability);
  const { choices, choose } = useChoices(listAvailability);
  return {
    read,
    mark: (date, available) =>
      choose({
        key: date,
        value: available,
        subject: t('Your availability on {{day}}', { day: showDay(date) }),
        request: markDay(date, available),
      }),
    isAvailable: date =>
      choices.find(({ key }) => key === date)?.value ??
      read.data?.find(each => each.date === date)?.available ??
      true,
  };
}
