import { t } from '@pelota/rules/language';
import { parseEuros, showEuros } from '@pelota/rules/people/money';
import { useId, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useList } from '../api.js';
import { useClock } from '../time.js';
import { Loaded } from './Loaded.jsx';
import { namedOptions } from './options.js';

function Labelled({ label, optional, required = !optional, error, children }) {
  const id = useId();
  return (
    <div>
      <label htmlFor={id}>{optional ? t('{{label}} (optional)', { label }) : label}</label>
      {children({ id, required, 'aria-invalid': error ? true : undefined })}
      {error && <small>{error.message}</small>}
    </div>
  );
}

/** A typed field. `show` spells the form's value, and `read` turns what is typed back into one. */
export function Input({
  name,
  label,
  optional,
  as: Box = 'input',
  show = value => value,
  read = typed => typed,
  empty = '',
  ...props
}) {
  const { field, fieldState } = useController({ name, defaultValue: empty });
  const [typed, setTyped] = useState(null);
  const spelt = field.value === null || field.value === '' ? '' : show(field.value);
  function change({ target: { value: text } }) {
    const value = text ? read(text) : empty;
    setTyped({ text, meaning: String(value) });
    field.onChange(value);
  }
  return (
    <Labelled label={label} optional={optional} error={fieldState.error}>
      {frame => (
        <Box
          value={typed?.meaning === String(field.value) ? typed.text : spelt}
          onChange={change}
          {...frame}
          {...props}
        />
      )}
    </Labelled>
  );
}

export const Whole = props => (
  <Input type="number" step={1} read={Number} empty={null} {...props} />
);

export const Day = props => <Input type="date" max="2199-12-31" {...props} />;

/** Any number of days. There is always an empty box for one more, and clearing a box takes its day out. */
export function Days({ name, label }) {
  const { field } = useController({ name, defaultValue: [] });
  const [boxes, setBoxes] = useState(field.value);
  const shown = boxes.at(-1) === '' ? boxes : [...boxes, ''];
  function change(index, day) {
    setBoxes(shown.with(index, day));
    field.onChange(shown.with(index, day).filter(Boolean));
  }
  return (
    <fieldset>
      <legend>{t('{{label}} (optional)', { label })}</legend>
      <div className="days">
        {shown.map((day, index) => (
          <input
            key={index}
            type="date"
            min="1900-01-01"
            max="2199-12-31"
            aria-label={`${label} ${index + 1}`}
            value={day}
            onChange={({ target }) => change(index, target.value)}
          />
        ))}
      </div>
    </fieldset>
  );
}

export function Time(props) {
  const clock = useClock();
  return (
    <Input
      type="datetime-local"
      max="2199-12-31T23:59"
      show={instant => clock.format(instant, "yyyy-MM-dd'T'HH:mm")}
      read={clock.read}
      {...props}
    />
  );
}

export const Euros = () => (
  <Input
    name="amountCents"
    label={t('Amount in euros')}
    inputMode="decimal"
    empty={null}
    show={cents => showEuros(cents).replace('€', '').trim()}
    read={parseEuros}
    onInput={({ target }) =>
      target.setCustomValidity(
        parseEuros(target.value) === null
          ? t('Write an amount such as 45 or 1250,50, with no thousands separator.')
          : '',
      )
    }
  />
);

/** `none` names the choice of nothing, where that means something. */
export function Select({ name, label, optional, options, none, onChoose }) {
  const { field, fieldState } = useController({ name, defaultValue: null });
  function choose({ target }) {
    const value = options[target.selectedIndex - 1]?.[0] ?? null;
    onChoose?.(value);
    field.onChange(value);
  }
  return (
    <Labelled
      label={label}
      optional={optional}
      required={!optional && !none}
      error={fieldState.error}
    >
      {frame => (
        <select value={field.value ?? ''} onChange={choose} {...frame}>
          <option value="">
            {none ?? (optional ? t('None|in a list of choices') : t('Choose'))}
          </option>
          {options.map(([value, title]) => (
            <option key={value} value={value}>
              {title}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}

/** A choice among all that a list route gives. */
export function SelectFrom({ url, params, toOptions = namedOptions, ...props }) {
  return (
    <Loaded read={useList(url, params, { whole: true })}>
      {rows => <Select options={toOptions(rows)} {...props} />}
    </Loaded>
  );
}

export function Tick({ name, label }) {
  const { field } = useController({ name, defaultValue: false });
  return (
    <p>
      <label>
        <input
          type="checkbox"
          checked={Boolean(field.value)}
          onChange={({ target }) => field.onChange(target.checked)}
        />
        {label}
      </label>
    </p>
  );
}

export function Checks({ name, label, options }) {
  const { field } = useController({ name, defaultValue: [] });
  const toggle = value =>
    field.onChange(
      field.value.includes(value)
        ? field.value.filter(each => each !== value)
        : [...field.value, value],
    );
  return (
    <fieldset>
      <legend>{label}</legend>
      {options.map(([value, title]) => (
        <label key={value}>
          <input
            type="checkbox"
            checked={field.value.includes(value)}
            onChange={() => toggle(value)}
          />
          {title}
        </label>
      ))}
    </fieldset>
  );
}

/**
 * Puts a copy in memory in the place of an input's file. A browser cannot send a file that has been
 * saved again since it was chosen, and says nothing when the same one is chosen a second time.
 */
async function holdCopy(input, file) {
  const copy = new File([await file.arrayBuffer()], file.name, { type: file.type });
  const chosen = new DataTransfer();
  chosen.items.add(copy);
  if (input.files[0] === file) input.files = chosen.files;
}

/** A file of at most `mostBytes`, as it was when it was chosen. */
export function FileChoice({ name, label, optional, mostBytes, ...props }) {
  const { field } = useController({ name });
  const input = useRef(null);
  function remove() {
    input.current.value = '';
    input.current.setCustomValidity('');
    input.current.focus();
    field.onChange(null);
  }
  async function choose({ target }) {
    const [file] = target.files;
    const tooLarge = file?.size > mostBytes;
    target.setCustomValidity(
      tooLarge ? t('The file is larger than {{number}} MB.', { number: mostBytes / 2 ** 20 }) : '',
    );
    field.onChange(file);
    if (!file || tooLarge) return;
    await holdCopy(target, file).catch(() => (target.value = ''));
    field.onChange(target.files[0]);
  }
  return (
    <Labelled label={label} optional={optional}>
      {frame => (
        <div className="beside">
          <input ref={input} type="file" onChange={choose} {...frame} {...props} />
          {optional && field.value && (
            <button type="button" className="link" onClick={remove}>
              {t('Remove')}
            </button>
          )}
        </div>
      )}
    </Labelled>
  );
}
