import { t } from '@pelota/rules/language';
import { matchTitle, scoreLine, sideOf } from '@pelota/rules/match/matches';
import { countedResult } from '@pelota/rules/match/results';
import { isSigned } from '@pelota/rules/match/state';
import { signingErrors } from '@pelota/rules/report/checks';
import { eligibilityMarks } from '@pelota/rules/report/eligibility';
import { isFuture } from 'date-fns/isFuture';
import { isToday } from 'date-fns/isToday';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readAllAgain } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/RowCard';
import { Footer, Page, Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SigningSheet } from '../../../components/signature/SigningSheet';
import { Fault } from '../../../components/Text';
import { selectOnline } from '../../../state/deviceSlice';
import { showTime } from '../../../utils/dates';
import { LineupDifferences, Outcome } from '../components/BeforeSigning';
import { ReportGate, useReport } from '../components/ReportGate';
import { ReportNotices } from '../components/ReportNotices';
import { ReportWords, wordsOf } from '../components/ReportWords';
import { isStranded } from '../drafts/draft';
import { NOT_AS_SHOWN } from '../drafts/draftSync';
import { isOwnMatch } from '../ownMatch';
import { playersOf } from '../players';

function statementOf(result) {
  const [match, score] = [matchTitle(result), scoreLine(result)];
  return result.winner
    ? t('{{match}}: won by {{name}} ({{score}}). Once signed, it counts and cannot be changed.', {
        match,
        name: sideOf(result, result.winner).name,
        score,
      })
    : t('{{match}}: neither side came ({{score}}). Once signed, it counts and cannot be changed.', {
        match,
        score,
      });
}

function dayWarning(bundle) {
  const time = showTime(bundle.match.scheduledAt);
  return isOwnMatch(bundle) && isFuture(bundle.match.scheduledAt)
    ? t(
        'This match is set for {{time}}, and its teams cannot sign before that day. If it was played earlier, ask the federation to change its date.',
        { time },
      )
    : t('It is set for {{time}}. Check that it is the right one.', { time });
}

function Summary({ navigation, id }) {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const report = useReport(id);
  const { bundle, draft, draftSync } = report;
  const { content } = draft;
  const shown = { ...content, marks: eligibilityMarks(content, bundle.match, playersOf(report)) };
  // What was on screen when the pad opened is what gets signed, whatever arrives meanwhile.
  const [signing, setSigning] = useState(null);
  const [changed, setChanged] = useState(false);

  const settled =
    isStranded(draft) ||
    draft.signing === 'unanswered' ||
    (isSigned(draft.report) && !draft.problem);
  useEffect(() => {
    if (!settled) return;
    dispatch(readAllAgain());
    navigation.popTo('Report', { id });
  }, [settled, dispatch, navigation, id]);

  async function sign(image) {
    setSigning({ ...signing, busy: true, error: undefined });
    const error = await draftSync.sign(id, signing.shown, image);
    setChanged(error === NOT_AS_SHOWN);
    setSigning(open => open && error !== NOT_AS_SHOWN && { ...open, busy: false, error });
  }

  const missing = Object.entries(signingErrors(content, bundle.format, bundle.match));
  const result = !missing.length && {
    ...bundle.match,
    ...content,
    winner: countedResult(content, bundle.format).winner,
  };
  const begin = () => setSigning({ shown, statement: statementOf(result) });

  return (
    <>
      <Page>
        <ReportNotices {...report} />
        {result ? (
          <Outcome result={result} format={bundle.format} />
        ) : (
          <Section title={t('Before you can sign')}>
            {missing.map(([field, message]) => (
              <Callout
                key={field}
                tone="bad"
                title={message}
                onPress={() =>
                  navigation.popTo('Report', { id, view: 'form', field, checking: true })
                }
              />
            ))}
          </Section>
        )}
        {!isToday(bundle.match.scheduledAt) && (
          <Callout
            tone="caution"
            icon="calendar-alert"
            title={t("This is not today's match")}
            detail={dayWarning(bundle)}
          />
        )}
        <LineupDifferences {...report} />
        <Card>
          <ReportWords words={wordsOf(shown, report)} />
        </Card>
      </Page>
      <Footer>
        <Fault>{changed && NOT_AS_SHOWN.message}</Fault>
        <Fault>
          {!online && t('Connection needed to sign. The report is kept on this phone.')}
        </Fault>
        <Button
          title={t('Add my signature')}
          icon="draw-pen"
          disabled={!result || !online || Boolean(draft.problem || draft.clash)}
          onPress={begin}
        />
      </Footer>
      {signing && (
        <SigningSheet
          statement={signing.statement}
          busy={signing.busy}
          error={signing.error}
          onSign={sign}
          onClose={() => setSigning(null)}
        />
      )}
    </>
  );
}

export function ReportSigningScreen({ navigation, route }) {
  return (
    <ReportGate matchId={route.params.id}>
      {({ match }) => (
        <Screen title={t('Check and sign')} subtitle={matchTitle(match)}>
          <Summary navigation={navigation} id={match.id} />
        </Screen>
      )}
    </ReportGate>
  );
}
