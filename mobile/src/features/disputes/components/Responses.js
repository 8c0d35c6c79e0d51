import { t } from '@pelota/rules/language';
import { OUTCOME_LINES, responseLine } from '@pelota/rules/report/responses';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { showTime } from '../../../utils/dates';

/** What each side has said of a result, and what the federation answered. */
export function Responses({ result: { match, responses } }) {
  if (!responses.length) return null;
  return (
    <Section title={t('What the sides say')}>
      {responses.map(each => (
        <Card key={`${each.revision} ${each.teamId}`}>
          <Note>{responseLine(each, match, showTime)}</Note>
          {Boolean(each.reason) && <Text>{each.reason}</Text>}
          {each.outcome && <Note tone="brand">{OUTCOME_LINES[each.outcome]}</Note>}
          {Boolean(each.outcomeReason) && <Text>{each.outcomeReason}</Text>}
        </Card>
      ))}
    </Section>
  );
}
