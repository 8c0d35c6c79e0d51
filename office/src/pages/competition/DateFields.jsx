import { MINUTES_BETWEEN_MATCHES } from '@pelota/rules/competition/bookings';
import { LAST_START } from '@pelota/rules/competition/calendar';
import { t, tn } from '@pelota/rules/language';
import { useWatch } from 'react-hook-form';
import { Days, Input, Time, Whole } from '../../components/fields.jsx';
import { AskedWarnings } from '../../components/Warnings.jsx';
import { useClock } from '../../time.js';

/** A season's competitions are made one after another, and mostly share these. */
let lastUsed = {};

export function rememberCalendar({ firstAt, lastStart, skipDays }) {
  lastUsed = { firstAt, lastStart, skipDays };
}

export const newCalendar = () => ({
  daysBetweenRounds: 7,
  minutesBetweenMatches: MINUTES_BETWEEN_MATCHES,
  lastStart: LAST_START,
  skipDays: [],
  ...lastUsed,
});

function Span({ count, firstAt, lastAt }) {
  const { show } = useClock();
  const days = { from: show(firstAt), to: show(lastAt) };
  return (
    <p>
      {tn(
        count,
        '{{count}} match, on {{from}}.',
        '{{count}} matches, from {{from}} to {{to}}.',
        days,
      )}
    </p>
  );
}
const summary = preview => preview.count > 0 && <Span {...preview} />;

/** What the server would do about the dates, if `body` were sent to `path`. */
export const RoundWarnings = ({ path, body, ready }) => (
  <AskedWarnings
    url={`${path}/preview`}
    request={{ method: 'POST', data: body }}
    ready={ready}
    summary={summary}
  />
);

export const CalendarFields = () => (
  <>
    <div className="grid">
      <Time name="firstAt" label={t('First round')} />
      <Whole name="daysBetweenRounds" label={t('Days between rounds')} min={0} />
    </div>
    <div className="grid ends">
      <Whole
        name="minutesBetweenMatches"
        label={t('Minutes between matches at one venue')}
        min={0}
      />
      <Input name="lastStart" type="time" label={t("A day's last start")} />
    </div>
    <Days name="skipDays" label={t('Days with no matches')} />
  </>
);

/** For a form whose values go to `path`, through any `toBody`. */
export function DateFields({ path, toBody = values => values }) {
  const values = useWatch();
  return (
    <>
      <CalendarFields />
      <RoundWarnings path={path} body={toBody(values)} ready={values.firstAt} />
    </>
  );
}
