import { DIVISIONS, divisionTitle } from '@pelota/rules/competition/divisions';
import { t, tn } from '@pelota/rules/language';
import { GRADES, completeRanking, isRanked } from '@pelota/rules/ranking/seasonRanking';
import { useFormContext } from 'react-hook-form';
import { Input, Select, Whole } from '../../components/fields.jsx';
import { GENDER_TITLES } from '../../titles.js';

function gradeNote({ win, places }) {
  if (!isRanked({ win, places })) return t('It is left out of the season ranking.');
  return places.length
    ? tn(
        win ?? 0,
        'In the season ranking a win is {{count}} point. Once it is finished, its first places add {{list}}.',
        'In the season ranking a win is {{count}} points. Once it is finished, its first places add {{list}}.',
        { list: places.join(', ') },
      )
    : tn(
        win ?? 0,
        'In the season ranking a win is {{count}} point.',
        'In the season ranking a win is {{count}} points.',
      );
}

/** Which season ranking a competition counts for, and for how much. */
export function GradeFields() {
  const form = useFormContext();
  const [ranking, division] = form.watch(['ranking', 'division']);
  const pointsOf = grade => completeRanking(grade.ranking, division);
  const grade = GRADES.find(each => {
    const { win, places } = pointsOf(each);
    return win === ranking.win && String(places) === String(ranking.places);
  });
  function applyGrade({ target }) {
    const points = pointsOf(GRADES.find(({ name }) => name === target.value));
    for (const [key, value] of Object.entries(points)) form.setValue(`ranking.${key}`, value);
  }
  function followDivision(chosen) {
    if (ranking.win === completeRanking({}, division).win)
      form.setValue('ranking.win', completeRanking({}, chosen).win);
  }
  return (
    <>
      <div className="grid">
        <Select name="gender" label={t('Gender')} options={Object.entries(GENDER_TITLES)} />
        <Select
          name="division"
          label={t('Division')}
          optional
          options={DIVISIONS.map(number => [number, divisionTitle(number)])}
          onChoose={followDivision}
        />
        <div>
          <label htmlFor="grade">{t('Ranking grade')}</label>
          <select id="grade" value={grade?.name ?? ''} onChange={applyGrade}>
            <option value="" disabled>
              {t('Our own|rules, not a preset')}
            </option>
            {GRADES.map(({ name }) => (
              <option key={name} value={name}>
                {t(name)}
              </option>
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
            label={t('1st, 2nd, 3rd and so on')}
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
