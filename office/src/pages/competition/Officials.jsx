import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { withSemicolons } from '@pelota/rules/text/punctuation';
import { useList } from '../../api.js';
import { Select } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { People } from '../../components/People.jsx';
import { useClock } from '../../time.js';

function RefereeChoices({ matchId, assistants }) {
  const clock = useClock();
  function option({ id, fullName, unavailable, sameDay }) {
    const clashes = sameDay.map(({ scheduledAt, venue }) => {
      const time = clock.showHour(scheduledAt);
      return venue
        ? t('also at {{time}}, {{venue}}', { time, venue })
        : t('also at {{time}}', { time });
    });
    const notes = [...(unavailable ? [t('unavailable that day')] : []), ...clashes];
    return [id, notes.length ? `${fullName} (${withSemicolons(notes)})` : fullName];
  }
  const labels = [
    t('Referee'),
    ...Array.from({ length: assistants }, (_, index) =>
      t('Assistant {{number}}', { number: index + 1 }),
    ),
  ];
  return (
    <Loaded read={useList(`/staff/matches/${matchId}/referees`)}>
      {referees =>
        labels.map((label, index) => (
          <Select
            key={label}
            name={`refereeIds.${index}`}
            label={label}
            optional
            options={referees.map(option)}
          />
        ))
      }
    </Loaded>
  );
}

const toBody = ({ refereeIds, delegates, was, scheduledAt }) => ({
  was,
  scheduledAt,
  referees: refereeIds
    .map((refereeId, index) => ({ refereeId, role: index ? 'assistant' : 'main' }))
    .filter(referee => referee.refereeId),
  delegateId: delegates[0]?.userId ?? null,
});

export function Officials({ match }) {
  const named = role => match.officials.filter(official => official.role === role);
  const [main, ...others] = named('main');
  const refereeIds = [main, ...others, ...named('assistant')].map(
    official => official?.userId ?? null,
  );
  return (
    <Action
      name={t('Officials')}
      title={t('Officials of {{match}}', { match: matchName(match) })}
      button={t('Save')}
      route={`PUT /staff/matches/${match.id}/officials`}
      toBody={toBody}
      initial={{
        refereeIds,
        delegates: named('delegate'),
        was: match.officials,
        scheduledAt: match.scheduledAt,
      }}
    >
      <RefereeChoices matchId={match.id} assistants={refereeIds.length} />
      <People
        one
        optional
        name="delegates"
        label={t('Match delegate, who may also fill in the report (optional)')}
        memberRole="delegate"
      />
    </Action>
  );
}
