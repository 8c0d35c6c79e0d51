import { t } from '@pelota/rules/language';
import { useContext, useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { readAgain, useSend } from '../api.js';
import { CancelDialog, Dialog } from './Dialog.jsx';
import { Guard } from './Guard.jsx';

const isSingleValue = value => value === null || ['string', 'number'].includes(typeof value);

/** A field that is folded away can be neither seen nor focused. */
const unfold = field => field?.closest('details')?.setAttribute('open', '');

/** A form of the fields in fields.jsx. It runs `submit(values, send, form)`, and shows what the server refuses. */
export function Form({ initial, submit, button, danger, onCancel, children }) {
  const cancel = useContext(CancelDialog) ?? onCancel;
  const form = useForm({ defaultValues: initial });
  const send = useSend();
  const dispatch = useDispatch();
  const { errors, isSubmitting } = form.formState;

  // A refusal that marks a field is told by that field's label, which the server does not know.
  const element = useRef(null);
  const [refusal, setRefusal] = useState(null);
  useEffect(() => {
    const marked = errors.root && element.current.querySelector('[aria-invalid=true]');
    unfold(marked);
    marked?.focus();
    setRefusal(
      marked
        ? t('Check “{{label}}”.', { label: marked.labels[0].textContent })
        : errors.root?.message,
    );
  }, [errors.root, isSubmitting]);

  // After a stale page is refused, it is read again only once the form is closed: its row may leave
  // the page, and would take the dialog and its typed text along.
  const isStale = useRef(false);
  useEffect(() => () => isStale.current && dispatch(readAgain()), [dispatch]);

  async function run(values) {
    try {
      await submit(values, send, form);
    } catch ({ message, stale, fields = {}, hints = fields }) {
      if (stale) isStale.current = true;
      const shown = Object.keys(fields).filter(name => isSingleValue(form.getValues(name)));
      for (const name of shown) form.setError(name, { message: hints[name] });
      form.setError('root', { message });
    }
  }
  function onSubmit(event) {
    form.clearErrors();
    return form.handleSubmit(run)(event);
  }
  return (
    <FormProvider {...form}>
      <form ref={element} onSubmit={onSubmit} onInvalid={({ target }) => unfold(target)}>
        <Guard>{children}</Guard>
        {refusal && !isSubmitting && <p role="alert">{refusal}</p>}
        <div className="actions">
          {cancel && (
            <button type="button" className="outline secondary" onClick={cancel}>
              {t('Cancel')}
            </button>
          )}
          <button
            type="submit"
            className={danger ? 'danger' : undefined}
            aria-busy={isSubmitting}
            disabled={isSubmitting}
          >
            {button}
          </button>
        </div>
      </form>
    </FormProvider>
  );
}

/**
 * A button that opens a form, or with no fields a question. The form's values go to `route`, such
 * as "POST /staff/clubs", through `toBody`; or else to a Form's `submit`. One that destroys or
 * refuses something is marked `danger`, and belongs in a Menu.
 */
export function Action({
  name,
  title = name,
  button = name,
  main,
  danger,
  route,
  toBody = values => values,
  submit,
  onDone,
  ...form
}) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  async function finish(values, send, ...rest) {
    const answer = await (submit ? submit(values, send, ...rest) : send(route, toBody(values)));
    close();
    onDone?.(answer);
  }
  return (
    <>
      <button
        className={[!main && 'outline', danger && 'danger'].filter(Boolean).join(' ')}
        onClick={() => setOpen(true)}
      >
        {name}
      </button>
      {open && (
        <Dialog title={title} onClose={close}>
          <Form button={button} danger={danger} submit={finish} {...form} />
        </Dialog>
      )}
    </>
  );
}

const differ = (one, other) => JSON.stringify(one) !== JSON.stringify(other);

/**
 * An Action that edits a record. It sends `path` only the fields that were changed, with what each
 * `was` when the form opened, so that the server can refuse to undo someone else's change. Where
 * `toBody` rewrites what was read, `toRecord(initial)` gives it as the server sent it.
 * `sentWith` maps a field to the others that the server would work out anew if it came alone.
 */
export function Edit({
  path,
  method = 'PATCH',
  toBody = values => values,
  toRecord = toBody,
  sentWith = {},
  ...action
}) {
  async function submit(values, send, form) {
    const initial = form.formState.defaultValues;
    const [before, body, record] = await Promise.all([
      toBody(initial),
      toBody(values),
      toRecord(initial),
    ]);
    const changed = Object.keys(body)
      .filter(field => differ(body[field], before[field]))
      .flatMap(field => [field, ...(sentWith[field] ?? [])]);
    if (!changed.length) return null;
    return send(`${method} ${path}`, {
      ...Object.fromEntries(changed.map(field => [field, body[field]])),
      was: Object.fromEntries(changed.map(field => [field, record[field] ?? null])),
    });
  }
  return <Action name={t('Edit')} button={t('Save')} submit={submit} {...action} />;
}

/** `what` is the record's own name. One that has none is given a whole `title` instead. */
export const Delete = ({
  what,
  title = t('Delete {{name}}?', { name: what }),
  path,
  children,
  ...props
}) => (
  <Action danger name={t('Delete')} title={title} route={`DELETE ${path}`} {...props}>
    <p>
      {children} {t('This cannot be undone.')}
    </p>
  </Action>
);
