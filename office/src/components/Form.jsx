import { t } from '@pelota/rules/language';
import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { readAgain, useSend } from '../api.js';

const isSingleValue = value => value === null || ['string', 'number'].includes(typeof value);

/** A form of the fields in fields.jsx. It runs `submit(values, send, form)`, and shows what the server refuses. */
export function Form({ initial, submit, button, onCancel, children }) {
  const form = useForm({ defaultValues: initial });
  const send = useSend();
  const dispatch = useDispatch();
  const { errors, isSubmitting } = form.formState;

  // A refusal that marks a field is told by that field's label, which the server does not know.
  const element = useRef(null);
  const [refusal, setRefusal] = useState(null);
  useEffect(() => {
    const marked = errors.root && element.current.querySelector('[aria-invalid=true]');
    marked?.focus();
    setRefusal(
      marked
        ? t('Check “{{label}}”.', { label: marked.labels[0].textContent })
        : errors.root?.message,
    );
  }, [errors.root, isSubmitting]);

  // A moved match's row may leave the page with its dialog, so that waits until the form is closed.
  const moved = useRef(false);
  useEffect(() => () => moved.current && dispatch(readAgain()), [dispatch]);

  async function run(values) {
    try {
      await submit(values, send, form);
    } catch ({ code, message, fields = {}, hints = fields }) {
      if (code === 'changed_meanwhile') dispatch(readAgain());
      if (code === 'match_moved') moved.current = true;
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
      <form ref={element} onSubmit={onSubmit}>
        {children}
        {refusal && !isSubmitting && <p role="alert">{refusal}</p>}
        <div className="actions">
          {onCancel && (
            <button type="button" className="outline secondary" onClick={onCancel}>
              {t('Cancel')}
            </button>
          )}
          <button type="submit" aria-busy={isSubmitting} disabled={isSubmitting}>
            {button}
          </button>
        </div>
      </form>
    </FormProvider>
  );
}

function Dialog({ title, onClose, children }) {
  const dialog = useRef(null);
  useEffect(() => dialog.current.showModal(), []);
  return createPortal(
    <dialog ref={dialog} aria-label={title} onClose={onClose}>
      <article>
        <h2>{title}</h2>
        {children}
      </article>
    </dialog>,
    document.body,
  );
}

/**
 * A button that opens a form, or with no fields a question. The form's values go to `route`, such
 * as "POST /staff/clubs", through `toBody`; or else to a Form's `submit`.
 */
export function Action({
  name,
  title = name,
  button = name,
  main,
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
      <button className={main ? undefined : 'outline'} onClick={() => setOpen(true)}>
        {name}
      </button>
      {open && (
        <Dialog title={title} onClose={close}>
          <Form button={button} submit={finish} onCancel={close} {...form} />
        </Dialog>
      )}
    </>
  );
}

const differ = (one, other) => JSON.stringify(one) !== JSON.stringify(other);

const changedMeanwhile = () =>
  Object.assign(
    new Error(t('This has changed meanwhile, so nothing was saved. Cancel, and open it again.')),
    { code: 'changed_meanwhile' },
  );

/**
 * An Action that edits a record, and patches `path` with only the fields that were changed. A field
 * that holds several values is sent whole, so its form gives `reread(send)`: the `initial` values as
 * they are now. Someone else's change to the same field is then not overwritten.
 */
export function Edit({ path, toBody = values => values, reread, ...action }) {
  async function submit(values, send, form) {
    const [was, body] = await Promise.all(
      [form.formState.defaultValues, values].map(each => toBody(each)),
    );
    const changed = Object.keys(body).filter(field => differ(body[field], was[field]));
    if (!changed.length) return null;
    const now = reread ? await toBody((await reread(send)) ?? values) : was;
    if (changed.some(field => differ(now[field], was[field]) && differ(now[field], body[field])))
      throw changedMeanwhile();
    return send(`PATCH ${path}`, Object.fromEntries(changed.map(field => [field, body[field]])));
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
  <Action name={t('Delete')} title={title} route={`DELETE ${path}`} {...props}>
    <p>
      {children} {t('This cannot be undone.')}
    </p>
  </Action>
);
