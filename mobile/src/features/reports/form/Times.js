import { messages, t } from '@pelota/rules/language';
import { TimeField } from '../../../components/DateFields';
import { Section } from '../../../components/Section';
import { type } from '../drafts/edits';

const TIMES = messages({
  startedAt: 'Started (optional)|time of a match',
  endedAt: 'Ended (optional)|time of a match',
});

export function Times({ report: { bundle, draft, edit }, errors }) {
  return (
    <Section title={t('Times')}>
      {Object.entries(TIMES).map(([field, label]) => (
        <TimeField
          key={field}
          label={label}
          value={draft.content[field]}
          startAt={new Date(draft.content.startedAt ?? bundle.match.scheduledAt)}
          error={errors[field]}
          onChange={time => edit(type({ [field]: time || null }, { kind: 'time', key: field }))}
        />
      ))}
    </Section>
  );
}
