import { TABLE_PRESETS } from '@pelota/rules/competition/tableRules';
import { tableNote, tiebreakWords } from '@pelota/rules/competition/tableText';
import { TIEBREAKS } from '@pelota/rules/competition/tiebreaks';
import { messages, t } from '@pelota/rules/language';
import { capitalise } from '@pelota/rules/text/names';
import { useController, useFormContext } from 'react-hook-form';
import { Whole } from '../../components/fields.jsx';

const POINTS = messages({
  win: 'A win',
  loss: 'A loss',
  noShow: 'Not coming',
  perSet: 'Each set won',
});
const NARROW = messages({
  narrowWin: 'A narrow win',
  narrowLoss: 'A narrow loss',
  narrowFrom: 'Narrow from|so many points scored by the loser',
});

function Tiebreaks() {
  const { field } = useController({ name: 'table.tiebreaks' });
  const choose = (index, name) =>
    field.onChange([...new Set(field.value.toSpliced(index, 1, name))].filter(Boolean));
  return [...field.value, ''].slice(0, Object.keys(TIEBREAKS).length).map((chosen, index) => (
    <label key={index}>
      {t('Tiebreak {{number}}', { number: index + 1 })}
      <select value={chosen} onChange={({ target }) => choose(index, target.value)}>
        <option value="">{t('None|in a list of choices')}</option>
        {Object.keys(TIEBREAKS).map(name => (
          <option key={name} value={name}>
            {capitalise(tiebreakWords(name))}
          </option>
        ))}
      </select>
    </label>
  ));
}

export function TableRuleFields() {
  const form = useFormContext();
  const [table, format] = form.watch(['table', 'format']);
  const preset = TABLE_PRESETS.find(
    ({ table: { points, tiebreaks } }) =>
      String(tiebreaks) === String(table.tiebreaks) &&
      Object.keys(points).every(key => points[key] === table.points[key]),
  );
  function applyPreset({ target }) {
    const { points, tiebreaks } = TABLE_PRESETS.find(({ name }) => name === target.value).table;
    for (const [key, value] of Object.entries(points)) form.setValue(`table.points.${key}`, value);
    form.setValue('table.tiebreaks', tiebreaks);
  }
  const figures = (labels, optional) => (
    <div className="grid">
      {Object.entries(labels).map(([key, label]) => (
        <Whole key={key} name={`table.points.${key}`} label={label} optional={optional} />
      ))}
    </div>
  );

  return (
    <>
      <label htmlFor="table-preset">{t('Table rules')}</label>
      <select id="table-preset" value={preset?.name ?? ''} onChange={applyPreset}>
        <option value="" disabled>
          {t('Our own|rules, not a preset')}
        </option>
        {TABLE_PRESETS.map(({ name }) => (
          <option key={name} value={name}>
            {t(name)}
          </option>
        ))}
      </select>
      <p className="quiet">{tableNote(table, format)}</p>
      <details>
        <summary>{t('Change the points and tiebreaks|in a table')}</summary>
        {figures(POINTS)}
        {figures(NARROW, true)}
        <Tiebreaks />
      </details>
      <details>
        <summary>{t('Promotion and relegation')}</summary>
        <div className="grid">
          <Whole name="table.promoted" label={t('Places that go up')} min={0} />
          <Whole name="table.relegated" label={t('Places that go down')} min={0} />
        </div>
      </details>
    </>
  );
}
