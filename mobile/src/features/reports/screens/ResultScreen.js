import { t } from '@pelota/rules/language';
import { reportInWords, settingOf } from '@pelota/rules/report/reportText';
import { useRead } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { MatchHero } from '../../../components/match/MatchHero';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { ReadPage } from '../../../components/ReadPage';
import { Callout } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { showTime } from '../../../utils/dates';
import { Respond } from '../../disputes/components/Respond';
import { Responses } from '../../disputes/components/Responses';
import { readResult } from '../../disputes/endpoints';
import { standingOf } from '../../disputes/standing';
import { ReportRecord } from '../components/ReportRecord';
import { ReportWords } from '../components/ReportWords';

function Result({ result, navigation }) {
  const { match, report, reopened, openTeamIds, pastDeadline, disputeUntil } = result;
  const standing = standingOf(result);
  return (
    <>
      {standing && <Callout {...standing} />}
      <RulingNotice match={match} />
      <MatchHero match={match} />
      {!report && <Note centred>{t('This match has no signed report.')}</Note>}
      {reopened && (
        <Note centred>
          {t('The report is open for correction. This result stands until it is signed again.')}
        </Note>
      )}
      {result.mayReport && (
        <Button
          title={reopened ? t('Correct the report') : t('Report the result')}
          icon="scoreboard-outline"
          onPress={() => navigation.navigate('Report', { id: match.id })}
        />
      )}
      {pastDeadline && openTeamIds.length > 0 && (
        <Note centred>
          {t(
            'This result could be disputed until {{time}}. If it is wrong, write to the federation.',
            { time: showTime(disputeUntil) },
          )}
        </Note>
      )}
      <Responses result={result} />
      {report && (
        <ReportRecord matchId={match.id}>
          <Note>{`${t('Signed by {{signerName}}', { signerName: report.signerName })} · ${showTime(report.signedAt)}`}</Note>
          <ReportWords
            words={reportInWords(report, { ...settingOf(report, { match }), showTime })}
          />
        </ReportRecord>
      )}
    </>
  );
}

/** A signed result as its sides see it, to be confirmed or disputed. */
export function ResultScreen({ navigation, route }) {
  const read = useRead(readResult, route.params.id);
  return (
    <Screen title={t('Result')}>
      <ReadPage read={read}>{result => <Result {...{ result, navigation }} />}</ReadPage>
      {read.data && <Respond result={read.data} />}
    </Screen>
  );
}
