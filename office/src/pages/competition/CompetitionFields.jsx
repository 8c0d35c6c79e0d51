import { t } from '@pelota/rules/language';
import { PRESETS, presetFormat } from '@pelota/rules/match/formats';
import {
  categoryTitle,
  disciplineNamed,
  disciplineTitle,
  positionNamed,
  positionTitle,
} from '@pelota/rules/text/terms';
import { useFormContext } from 'react-hook-form';
import { useList } from '../../api.js';
import { Input, Select, Tick, Whole } from '../../components/fields.jsx';
import { GradeFields } from './GradeFields.jsx';
import { SetFields } from './SetFields.jsx';
import { splitNames } from './splitNames.js';
import { TableRuleFields } from './TableRuleFields.jsx';

/** A match of one set has one target, which the form asks for once. */
export const competitionBody = ({
  name,
  kind,
  season,
  category,
  gender,
  division,
  ranking,
  table,
  format,
  delegatesReport,
}) => ({
  name,
  kind,
  season,
  category,
  gender,
  division,
  ranking,
  table,
  delegatesReport,
  format: {
    ...format,
    ...(format.setsToWin === 1 && { pointsPerSet: format.decidingSetPoints }),
    startScore: format.startScore ?? undefined,
    timeoutsPerSet: format.timeoutsPerSet ?? undefined,
  },
});

export function CompetitionFields() {
  const form = useFormContext();
  const format = form.watch('format');
  const inSets = format.setsToWin !== 1;
  const preset = PRESETS.find(each =>
    Object.entries(each.format).every(([key, value]) => String(format[key]) === String(value)),
  );
  const applyPreset = ({ target }) =>
    Object.entries({ startScore: null, ...presetFormat(target.value) }).forEach(([key, value]) =>
      form.setValue(`format.${key}`, value),
    );
  return (
    <>
      <Input name="name" label={t('Name')} />
      <div className="grid">
        <Whole name="season" label={t('Season')} />
        <Input name="category" label={t('Category')} list="categories" show={categoryTitle} />
      </div>
      <datalist id="categories">
        {useList('/categories').data?.map(name => (
          <option key={name} value={categoryTitle(name)} />
        ))}
      </datalist>
      <label htmlFor="preset">{t('Format preset')}</label>
      <select id="preset" value={preset?.name ?? ''} onChange={applyPreset}>
        <option value="" disabled>
          {t('Our own|rules, not a preset')}
        </option>
        {PRESETS.map(({ name }) => (
          <option key={name} value={name}>
            {t(name)}
          </option>
        ))}
      </select>
      <div className="grid">
        <Input
          name="format.discipline"
          label={t('Discipline')}
          show={disciplineTitle}
          read={disciplineNamed}
        />
        <Whole name="format.playersPerSide" label={t('Players a side')} />
        <Select
          name="format.step"
          label={t('Counted in|ones or fives')}
          options={[
            [1, t('Ones|points counted one by one')],
            [5, t('Fives|points counted five by five')],
          ]}
        />
      </div>
      <SetFields name="format" format={format} />
      <div className="grid">
        <Whole name="format.startScore" label={t('Each side starts with')} optional min={0} />
        <Whole
          name="format.timeoutsPerSet"
          label={inSets ? t('Timeouts a side in each set') : t('Timeouts a side')}
          optional
          min={0}
        />
      </div>
      <Input
        name="format.positions"
        label={t('Positions, parted by commas')}
        optional
        empty={[]}
        show={names => names.map(positionTitle).join(', ')}
        read={typed => splitNames(typed).map(positionNamed)}
      />
      <Tick
        name="delegatesReport"
        label={t("Where a match has no referee, its teams' delegates report it")}
      />
      <TableRuleFields />
      <GradeFields />
    </>
  );
}
