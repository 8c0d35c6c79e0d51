import { t } from '@pelota/rules/language';
import { GENDERS, GRADES, isRanked } from '@pelota/rules/seasonRanking';
import { plural } from '@pelota/rules/text';
import { useFormContext } from 'react-hook-form';
import { Input, Select, Whole } from '../../parts/fields.jsx';
import { wordOptions } from '../../parts/options.js';

function gradeNote({ win, places }) {
  if (!isRanked({ win, places })) return t('It is left out of the season ranking.');
  const points = plural(win ?? 0, 'point');
  return places.length
    ? t(
        'In the season ranking a win is {{points}}. Once it is finished, its first places add {{list}}.',
        { points, list: places.join(', ') },
      )
    : t('In the season ranking a win is {{points}}.', { points });
}

/** Which season ranking a competition counts for, and for how much. */
export function GradeFields() {
  const form = useFormContext();
  const ranking = form.watch('ranking');
  const grade = GRADES.find(
    ({ ranking: { win, places } }) =>
      win === ranking.win && String(places) === String(ranking.places),
  );
  function applyGrade({ target }) {
    for (const [key, value] of Object.entries(
      GRADES.find(({ name }) => name === target.value).ranking,
    ))
      form.setValue(`ranking.${key}`, value);
  }
  return (
    <>
      <div className="grid">
        <Select name="gender" label={t('Gender')} options={wordOptions(GENDERS)} />
        <div>
          <label htmlFor="grade">{t('Ranking grade')}</label>
          <select id="grade" value={grade?.name ?? ''} onChange={applyGrade}>
            <option value="" disabled>
              {t('Our own')}
            </option>
            {GRADES.map(({ name }) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </div>
      </div>
      <p className="quiet">{gradeNote(ranking)}</p>
      <details onInvalid={({ currentTarget }) => (currentTarget.open = true)}>
        <summary>{t('Change the ranking points')}</summary>
        <div className="grid">
          <Whole name="ranking.win" label={t('Each match won')} min={0} max={1000} />
          <Input
            name="ranking.places"
            label="1st, 2nd, 3rd and so on"
            optional
            empty={[]}
            pattern=" *\d{1,5}([ ,;]+\d{1,5})*[ ,;]*"
            title={t('Whole numbers, parted by commas')}
            show={places => places.join(', ')}
            read={typed => (typed.match(/\d+/g) ?? []).map(Number)}
          />
        </div>
      </details>
    </>
  );
}
