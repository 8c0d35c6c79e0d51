import { t } from '@pelota/rules/language';
import { Section } from '../../../components/Section';
import { AssignmentCard, useAssignments } from '../../reports/components/Assignments';
import { ofToday } from '../ofToday';

/** An official's matches of today. */
export function TodaysAssignments() {
  const matches = ofToday(useAssignments().data);
  return (
    matches.length > 0 && (
      <Section title={t('Yours to report today')}>
        {matches.map(match => (
          <AssignmentCard key={match.id} match={match} />
        ))}
      </Section>
    )
  );
}
