import { MINUTES_BETWEEN_MATCHES } from '@pelota/rules/competition/calendar';
import { t } from '@pelota/rules/language';
import { useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { Time, Whole } from '../../components/fields.jsx';
import { AskedWarnings } from '../../components/Warnings.jsx';

export const WEEKLY = { daysBetweenRounds: 7, minutesBetweenMatches: MINUTES_BETWEEN_MATCHES };

export function RoundWarnings() {
  const { id } = useParams();
  const { firstAt, daysBetweenRounds, minutesBetweenMatches, legs, existing } = useWatch();
  return (
    <AskedWarnings
      url={`/staff/competitions/${id}/round-warnings`}
      params={{ firstAt, daysBetweenRounds, minutesBetweenMatches, legs, existing }}
      ready={firstAt}
    />
  );
}

export const DateFields = () => (
  <>
    <div className="grid">
      <Time name="firstAt" label={t('First round')} />
      <Whole name="daysBetweenRounds" label={t('Days between rounds')} />
    </div>
    <Whole name="minutesBetweenMatches" label={t('Minutes between matches at one venue')} />
    <RoundWarnings />
  </>
);
