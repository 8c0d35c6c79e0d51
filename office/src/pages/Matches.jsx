import { headed, spellDate, t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isMatch } from 'date-fns/isMatch';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { useRead } from '../api.js';
import { Loaded } from '../components/Loaded.jsx';
import { Section } from '../components/Section.jsx';
import { Rows } from '../components/Table.jsx';
import { Warnings } from '../components/Warnings.jsx';
import { useClock } from '../time.js';
import { ChangeMatch, matchCell, stateCell } from './competition/MatchTable.jsx';
import { Officials } from './competition/Officials.jsx';
import { markLine } from './matches/marks.js';
import { RefereeChoice } from './matches/RefereeChoice.jsx';

const DAY = 'yyyy-MM-dd';

const isDay = text => /^(19|2[01])\d\d-\d\d-\d\d$/.test(text) && isMatch(text, DAY);

const withMarks = (content, { marks }, ...kinds) => (
  <>
    {content}
    <Warnings lines={marks.filter(({ kind }) => kinds.includes(kind)).map(markLine)} />
  </>
);

const actions = match => (
  <>
    <Officials match={match} />
    <ChangeMatch match={match} />
  </>
);

function Days({ matches, referees, onRefusal }) {
  const clock = useClock();
  if (!matches.length)
    return <p className="quiet">{t('No matches in these seven days. Try another week.')}</p>;
  const refereeCell = match =>
    match.booked ? (
      <RefereeChoice match={match} matches={matches} referees={referees} onRefusal={onRefusal} />
    ) : (
      <span className="quiet">
        {match.officials.find(({ role }) => role === 'main')?.fullName ?? t('Nobody')}
      </span>
    );
  const columns = headed({
    Venue: match =>
      withMarks(match.venue || <span className="quiet">{t('No venue')}</span>, match, 'court'),
    Time: match => clock.showHour(match.scheduledAt),
    Match: match => withMarks(matchCell(match), match, 'team'),
    State: stateCell,
    Referee: match => withMarks(refereeCell(match), match, 'official', 'unavailable', 'noReferee'),
  });
  return [...new Set(matches.map(match => match.day))].map(day => (
    <Section key={day} title={spellDate(parseISO(day), 'EEEE d MMMM')}>
      <div className="day">
        <Rows
          rows={matches.filter(match => match.day === day)}
          columns={columns}
          actions={actions}
        />
      </div>
    </Section>
  ));
}

export function Matches() {
  const [params, setParams] = useSearchParams();
  const today = useClock().format(Date.now(), DAY);
  const from = isDay(params.get('from')) ? params.get('from') : today;
  const [typed, setTyped] = useState(null);
  // Kept here, since the row that was refused may have left the page.
  const [refusal, setRefusal] = useState(null);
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
      <Loaded read={useRead(`/staff/calendar?from=${from}`)}>
        {week => <Days {...week} onRefusal={setRefusal} />}
      </Loaded>
      {refusal && (
        <div className="bar pinned">
          <p role="alert">
            <strong>
              {t('The referee of {{match}} was not changed.', { match: matchName(refusal.match) })}
            </strong>
            <br />
            {refusal.message}
          </p>
          <button className="outline" onClick={() => setRefusal(null)}>
            {t('Close|verb')}
          </button>
        </div>
      )}
    </Section>
  );
}
