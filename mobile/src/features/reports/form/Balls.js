import { messages, t } from '@pelota/rules/language';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/Count';
import { Section } from '../../../components/Section';
import { Fault } from '../../../components/Text';
import { type } from '../drafts/edits';

const COUNTS = messages({ ballsUsed: 'Balls used', ballsBroken: 'Balls broken' });

export function Balls({ report: { draft, edit }, errors }) {
  return (
    <Section title={t('Balls')}>
      <Card>
        {Object.entries(COUNTS).map(([field, label]) => (
          <Stepper
            key={field}
            label={label}
            value={draft.content[field]}
            wrong={errors[field]}
            onChange={count => edit(type({ [field]: count }, { kind: 'balls', key: field }))}
          />
        ))}
        <Fault>{errors.ballsUsed ?? errors.ballsBroken}</Fault>
      </Card>
    </Section>
  );
}
