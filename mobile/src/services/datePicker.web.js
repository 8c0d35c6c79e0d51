import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef } from 'react';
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
  color: palette.bright,
};

export function DatePicker({ date, withTime, onPick, label, icon, error }) {
  const input = useRef(null);
  const spelt = date ? format(date, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd') : '';
  // Setting the value while it is being typed would clear the parts that are already there.
  useEffect(() => {
    if (document.activeElement !== input.current) input.current.value = spelt;
  }, [spelt]);
  return (
    <FieldFrame label={label} icon={icon} error={error}>
      <input
        aria-label={label}
        type={withTime ? 'datetime-local' : 'date'}
        max={withTime ? '2199-12-31T23:59' : '2199-12-31'}
        ref={input}
        onChange={({ target }) => onPick(target.value ? parseISO(target.value) : null)}
        style={INPUT}
      />
    </FieldFrame>
  );
}
