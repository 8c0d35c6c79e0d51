import { t } from '@pelota/rules/language';
import { countedResult } from '@pelota/rules/match/results';
import { isSetAside } from '@pelota/rules/report/responses';
import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MatchHero } from '../../../components/match/MatchHero';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SignatureImage } from '../../../components/signature/SignatureImage';
import { Note } from '../../../components/Text';
import { showTime } from '../../../utils/dates';
import { ResultCallout } from '../../disputes/components/ResultCallout';
import { readMatch } from '../../matches/endpoints';
import { ReportWords, wordsOf } from './ReportWords';
import { WhereTheyStand } from './WhereTheyStand';

export function SignedReport({ entry, bundle, draft }) {
  const { report } = draft;
  const navigation = useNavigation();
  const current = useRead(readMatch, report.id).data;
  const ruled = current ?? bundle.match;
  const match = {
    ...bundle.match,
    ...report.asSigned?.match,
    ...countedResult(report, bundle.format),
    status: 'reported',
    ruling: null,
    ending: report.ending,
    sets: report.sets,
  };
  return (
    <Page>
      <Callout
        tone="good"
        icon="check-decagram"
        title={t('Signed and recorded')}
        detail={`${report.signerName} · ${showTime(report.signedAt)}`}
      />
      <ResultCallout matchId={report.id} />
      <RulingNotice match={ruled} />
      <MatchHero match={isSetAside(ruled) ? ruled : match} />
      <WhereTheyStand match={match} format={bundle.format} />
      <Section title={t('The record')}>
        <Card>
          <ReportWords words={wordsOf(report, entry)} />
          <SignatureImage svg={report.signatureImage} />
        </Card>
      </Section>
      <Button
        kind="quiet"
        title={t('Download PDF')}
        icon="file-download-outline"
        onPress={() => navigation.navigate('ReportPdf', { id: match.id })}
      />
      <Note centred>
        {t('A signed report cannot be changed. To correct it, ask the federation to reopen it.')}
      </Note>
    </Page>
  );
}
