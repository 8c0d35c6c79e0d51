import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isMatch } from 'date-fns/isMatch';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { useList } from '../api.js';
import { Loaded } from '../components/Loaded.jsx';
import { Section } from '../components/Section.jsx';
import { ShowMore } from '../components/Table.jsx';
import { useClock } from '../time.js';
import { Days } from './matches/Days.jsx';
import { useAppointments } from './matches/useAppointments.js';

const DAY = 'yyyy-MM-dd';

const isDay = text => /^(19|2[01])\d\d-\d\d-\d\d$/.test(text) && isMatch(text, DAY);

const MATCHES_AT_ONCE = 150;

const join = pages => ({ ...pages[0], matches: pages.flatMap(page => page.matches) });

/** Pinned to the window, since the row that was refused may have left the page. */
function Refusal({ matches: [match, ...others], message, onClose }) {
  return (
    <div className="bar pinned">
      <p role="alert">
        <strong>
          {others.length
            ? t('No referee was changed at {{venue}}.', { venue: match.venue })
            : t('The referee of {{match}} was not changed.', { match: matchName(match) })}
        </strong>
        <br />
        {message}
      </p>
      <button className="outline" onClick={onClose}>
        {t('Close|verb')}
      </button>
    </div>
  );
}

export function Matches() {
  const [params, setParams] = useSearchParams();
  const today = useClock().format(Date.now(), DAY);
  const from = isDay(params.get('from')) ? params.get('from') : today;
  const [typed, setTyped] = useState(null);
  const week = useList('/staff/calendar', { from, limit: MATCHES_AT_ONCE }, { join });
  const { refusal, dismiss, ...appointments } = useAppointments(week.refetch);
  const show = day => setParams({ from: day }, { replace: true });
  function type({ target: { value } }) {
    setTyped(value);
    if (isDay(value)) show(value);
  }
  const step = (title, days) => (
    <button className="outline" onClick={() => show(format(addDays(parseISO(from), days), DAY))}>
      {title}
    </button>
  );
  const weeks = (
    <>
      {step(t('Previous week'), -7)}
      <input
        type="date"
        aria-label={t('Seven days from')}
        max="2199-12-31"
        value={typed ?? from}
        onChange={type}
        onBlur={() => setTyped(null)}
      />
      {step(t('Next week'), 7)}
    </>
  );
  return (
    <Section page title={t('Matches')} actions={weeks}>
      <Loaded read={week}>
        {days => <Days {...days} more={week.more} appointments={appointments} />}
      </Loaded>
      <ShowMore read={week} />
      {refusal && <Refusal {...refusal} onClose={dismiss} />}
    </Section>
  );
}
