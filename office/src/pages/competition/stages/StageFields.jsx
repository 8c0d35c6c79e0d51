// What any stage may have of its own: what it is for, and its format.
import { stageFormat } from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Whole } from '../../../components/fields.jsx';
import { SetFields } from '../SetFields.jsx';
import { ownFormat } from './plan.js';

/** The form's value stays null, and `byDefault` is shown, until staff choose. */
export function Purpose({ name, byDefault }) {
  const { field } = useController({ name, defaultValue: null });
  const choice = (forTitle, words) => (
    <label>
      <input
        type="radio"
        name={name}
        checked={(field.value ?? byDefault) === forTitle}
        onChange={() => field.onChange(forTitle)}
      />
      {words}
    </label>
  );
  return (
    <fieldset>
      <legend>{t('What is this stage for?')}</legend>
      {choice(true, t('The title: it decides the champion, or leads to the stage that does'))}
      {choice(false, t('Lower places, or staying up: it has no champion'))}
    </fieldset>
  );
}

/** The fields of a stage's own format, in a competition of this `format`. */
export function FormatFields({ name, format }) {
  const own = ownFormat(useWatch({ name }));
  const [hadOwn] = useState(Boolean(own));
  return (
    <details open={hadOwn}>
      <summary>{t('Other sets or points in this stage')}</summary>
      <p className="quiet">{t('What you leave empty is as in the rest of the competition.')}</p>
      <SetFields inherits name={name} format={stageFormat(format, { format: own })} />
      <Whole
        name={`${name}.startScore`}
        label={t('Each side starts with')}
        required={false}
        min={0}
        placeholder={format.startScore ?? 0}
      />
    </details>
  );
}
