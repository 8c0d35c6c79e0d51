import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { DatePicker } from '../services/datePicker';
import { showDay, showTime, toDay } from '../utils/dates';

/** A calendar day, whose `value` is YYYY-MM-DD or empty. The picker opens at the Date `startAt`. */
export function DayField({ value, onChange, ...props }) {
  const chosen = value ? { date: parseISO(value), title: showDay(value) } : {};
  return (
    <DatePicker
      icon="calendar"
      onPick={date => onChange(date ? toDay(date) : '')}
      {...chosen}
      {...props}
    />
  );
}

/** A day and time in the device's zone, whose `value` is an ISO instant or empty. */
export function TimeField({ value, onChange, ...props }) {
  const chosen = value ? { date: parseISO(value), title: showTime(value) } : {};
  return (
    <DatePicker
      withTime
      icon="calendar-clock"
      onPick={date => onChange(date ? startOfMinute(date).toISOString() : '')}
      {...chosen}
      {...props}
    />
  );
}
