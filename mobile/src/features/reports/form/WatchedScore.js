import { t } from '@pelota/rules/language';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Fault } from '../../../components/Text';
import { gap } from '../../../theme';
import { ReportWords, wordsOf } from '../components/ReportWords';
import { TakeOver } from '../components/TakeOver';
import { SCORE } from '../drafts/places';

/** The sets, the ending and the times, to be read by an official who does not keep them. */
export function WatchedScore({ report, errors }) {
  const { Score, Games, Ending, Times } = wordsOf(report.draft.content, report.entry);
  const fault = Object.keys(errors).find(path => SCORE.includes(path.split('.')[0]));
  return (
    <Section title={t('Sets and games')}>
      <TakeOver {...report} style={{ padding: gap.x3 }} />
      <Card>
        <ReportWords words={{ Score, Games, Ending, Times }} />
        <Fault>{errors[fault]}</Fault>
      </Card>
    </Section>
  );
}
