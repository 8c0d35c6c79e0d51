import { bookingOf } from '@pelota/rules/competition/bookings';
import { t } from '@pelota/rules/language';
import { useRef, useState } from 'react';
import { mainOf } from './useAppointments.js';

// not-a-message
const [ENTER, ESCAPE, SEVERAL] = ['Enter', 'Escape', 'several'];

/** Appoints the main referee of the `matches` of one day, as soon as one is chosen. The `diary` tells who is busy. */
export function RefereeChoice({ label, matches, referees, diary, appoint, refereeIdOf }) {
  // Every referee in every row would be thousands of options, so they are listed on first use.
  const [isListed, setListed] = useState(false);
  // Keys step through a closed list one name at a time, and each of those would be appointed and
  // told. So a choice by key waits for Enter, or for the focus to leave, and Escape undoes it.
  const [stepped, setStepped] = useState(null);
  const isKeyDown = useRef(false);

  const [first, ...others] = new Set(matches.map(refereeIdOf));
  const present = others.length ? SEVERAL : (first ?? '');
  function choose(value) {
    setStepped(null);
    if (value !== present) appoint(matches, value || null);
  }
  const onChange = ({ target: { value } }) => (isKeyDown.current ? setStepped : choose)(value);
  function settle() {
    isKeyDown.current = false;
    if (stepped !== null) choose(stepped);
  }
  function onKeyDown({ key }) {
    if (key === ENTER) settle();
    else if (key === ESCAPE) setStepped(null);
    else isKeyDown.current = true;
  }

  const isElsewhere = ({ match: other }) => !matches.some(({ id }) => id === other.id);
  function titleOf({ id, fullName, daysOff }) {
    if (id === present) return fullName;
    if (daysOff.includes(matches[0].day)) return t('{{fullName}} (unavailable)', { fullName });
    return matches.some(match => diary.holderOf({ key: id }, bookingOf(match), isElsewhere))
      ? t('{{fullName}} (busy then)', { fullName })
      : fullName;
  }
  const isFormer = first && !others.length && !referees.some(({ id }) => id === first);
  return (
    <select
      aria-label={label}
      value={stepped ?? present}
      onChange={onChange}
      onFocus={() => setListed(true)}
      onKeyDown={onKeyDown}
      onKeyUp={({ key }) => (key === ENTER ? settle() : (isKeyDown.current = false))}
      onPointerDown={() => {
        isKeyDown.current = false;
        setListed(true);
      }}
      onBlur={settle}
    >
      {present === SEVERAL && (
        <option value={SEVERAL} disabled>
          {t('Not the same for all|referees')}
        </option>
      )}
      <option value="">
        {matches.every(match => match.teamsReport) ? t('The teams report') : t('Nobody')}
      </option>
      {isFormer && <option value={first}>{mainOf(matches[0])?.fullName}</option>}
      {referees
        .filter(({ id }) => isListed || id === present)
        .map(referee => (
          <option key={referee.id} value={referee.id}>
            {titleOf(referee)}
          </option>
        ))}
    </select>
  );
}
