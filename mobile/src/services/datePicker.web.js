import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { FieldFrame } from '../components/Field';
import { lettering, palette } from '../theme';

const INPUT = {
  ...lettering.body,
  flex: 1,
  minWidth: 0,
  height: 58,
  padding: 0,
  border: 0,
  background: 'none',
  color: palette.white,
};

export function DatePicker({ date, withTime, onPick, label, icon, error }) {
  return (
    <FieldFrame label={label} icon={icon} error={error}>
      <input
        aria-label={label}
        type={withTime ? 'datetime-local' : 'date'}
        max={withTime ? '2199-12-31T23:59' : '2199-12-31'}
        defaultValue={date ? format(date, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd') : ''}
        onChange={({ target }) => onPick(target.value ? parseISO(target.value) : null)}
        style={INPUT}
      />
    </FieldFrame>
  );
}
