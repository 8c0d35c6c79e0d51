import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const [NIGHT_FROM, NIGHT_UNTIL, NOON] = [22, 8, 12];

/** When a mail about matches at these `times` may go, if not now. At night only one that is before the coming noon does. */
export function quietUntil({ timeZone }, now, times) {
  const local = new TZDate(now, timeZone);
  const hour = local.getHours();
  if (hour >= NIGHT_UNTIL && hour < NIGHT_FROM) return null;
  const day = addDays(startOfDay(local), Number(hour >= NIGHT_FROM));
  const [morning, noon] = [NIGHT_UNTIL, NOON].map(at =>
    new Date(setHours(day, at).getTime()).toISOString(),
  );
  return times.some(time => time > now && time < noon) ? null : morning;
}
