import { t } from '@pelota/rules/language';
import { Select, Whole } from '../../components/fields.jsx';

/** The sets and targets of the format called `name`, which now come to `format`. With `inherits`, an empty field shows what holds instead. */
export function SetFields({ name, format, inherits }) {
  const inSets = format.setsToWin !== 1;
  const figure = (field, label) => (
    <Whole
      name={`${name}.${field}`}
      label={label}
      {...(inherits && { required: false, min: 1, placeholder: format[field] })}
    />
  );
  return (
    <div className="grid">
      {figure('setsToWin', t('Sets to win'))}
      {inSets && figure('pointsPerSet', t('A set is to|so many points scored'))}
      {figure(
        'decidingSetPoints',
        inSets
          ? t('The last set is to|so many points scored')
          : t('The match is to|so many points scored'),
      )}
      <Select
        name={`${name}.winBy`}
        label={t('Lead needed')}
        none={inherits && t('As usual|as in the rest of the competition')}
        options={[
          [1, t('One')],
          [2, t('Two')],
        ]}
      />
    </div>
  );
}
