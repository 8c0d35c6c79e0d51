import { t } from '@pelota/rules/language';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Fault } from '../../../components/Text';
import { ReportWords, scoreWordsOf } from '../components/ReportWords';
import { TakeOver } from '../components/TakeOver';
import { SCORE } from '../drafts/places';

/** The sets, the ending and the times, to be read by an official who does not keep them. */
export function WatchedScore({ report, errors }) {
  const fault = Object.keys(errors).find(path => SCORE.includes(path.split('.')[0]));
  return (
    <Section title={t('Sets and games')}>
      <Card>
        <ReportWords words={scoreWordsOf(report.draft.content, report.entry)} />
        <Fault>{errors[fault]}</Fault>
        <TakeOver {...report} />
      </Card>
    </Section>
  );
}
