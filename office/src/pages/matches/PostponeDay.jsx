import { t, tn } from '@pelota/rules/language';
import { sortKey } from '@pelota/rules/text/names';
import { labelled } from '@pelota/rules/text/punctuation';
import { useWatch } from 'react-hook-form';
import { Select } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';

const hasNotBegun = match => match.state === 'scheduled';

const chosenAmong = (matches, { venue, competitionId }) =>
  matches.filter(
    match =>
      match.booked &&
      (!venue || match.venueKey === sortKey(venue)) &&
      (!competitionId || match.competitionId === competitionId),
  );

function Reach({ matches }) {
  const chosen = chosenAmong(matches, useWatch());
  const count = chosen.filter(hasNotBegun).length;
  return (
    <p role="status">
      <strong>
        {tn(count, '{{count}} match will be postponed.', '{{count}} matches will be postponed.')}
      </strong>{' '}
      {count < chosen.length &&
        tn(
          chosen.length - count,
          '{{count}} has begun, and stays as it is.',
          '{{count}} have begun, and stay as they are.|matches',
        )}
    </p>
  );
}

/** `matches` are those of the day that the page holds, which are all of them if it `isWhole`. */
export function PostponeDay({ day, title, matches, isWhole }) {
  const unbegun = matches.filter(hasNotBegun);
  const optionsOf = (key, name) =>
    new Map(unbegun.filter(each => each[key]).map(each => [each[key], each[name]]));
  const venues = [...optionsOf('venueKey', 'venue').values()].map(venue => [venue, venue]);
  if (!unbegun.length) return null;
  return (
    <Action
      name={t('Postpone the day')}
      title={labelled(t('Postpone the day'), title)}
      button={t('Postpone')}
      route="POST /staff/matches/postpone"
      toBody={({ venue, competitionId }) => ({
        day,
        venue: venue ?? undefined,
        competitionId: competitionId ?? undefined,
        was: isWhole
          ? { matchCount: chosenAmong(unbegun, { venue, competitionId }).length }
          : undefined,
      })}
    >
      <div className="grid">
        <Select name="venue" label={t('Venue')} none={t('All venues')} options={venues} />
        <Select
          name="competitionId"
          label={t('Competition')}
          none={t('All competitions')}
          options={[...optionsOf('competitionId', 'competitionName')]}
        />
      </div>
      {isWhole && <Reach matches={matches} />}
      <p>
        {t(
          'Each player, delegate and official gets one notice. The matches then wait under To do for a new date, which their delegates can agree on.',
        )}
      </p>
    </Action>
  );
}
