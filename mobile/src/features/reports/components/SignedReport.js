import { t } from '@pelota/rules/language';
import { countedResult } from '@pelota/rules/match/results';
import { isSetAside } from '@pelota/rules/report/responses';
import { useRead } from '../../../api/hooks';
import { MatchHero } from '../../../components/match/MatchHero';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { SignatureImage } from '../../../components/signature/SignatureImage';
import { Note } from '../../../components/Text';
import { showTime } from '../../../utils/dates';
import { ResultCallout } from '../../disputes/components/ResultCallout';
import { readMatch } from '../../matches/endpoints';
import { ReportRecord } from './ReportRecord';
import { ReportWords, wordsOf } from './ReportWords';
import { WhereTheyStand } from './WhereTheyStand';

export function SignedReport({ entry, bundle, draft }) {
  const { report } = draft;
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
      <ReportRecord matchId={match.id}>
        <ReportWords words={wordsOf(report, entry)} />
        <SignatureImage svg={report.signatureImage} />
      </ReportRecord>
      <Note centred>
        {t('A signed report cannot be changed. To correct it, ask the federation to reopen it.')}
      </Note>
    </Page>
  );
}
