import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { TabStrip } from '../../../components/Choices';
import { Screen } from '../../../components/Screen';
import { FollowOthers } from '../components/FollowOthers';
import { ReportGate, useReport, useTrailingReport } from '../components/ReportGate';
import { SignedReport } from '../components/SignedReport';
import { SigningUnanswered } from '../components/SigningUnanswered';
import { StrandedCopy } from '../components/StrandedCopy';
import { SyncLine } from '../components/SyncLine';
import { isStranded } from '../drafts/draft';
import { selectEntries } from '../drafts/draftsSlice';
import { ReportForm } from '../form/ReportForm';
import { Scoreboard } from '../scoreboard/Scoreboard';

const views = () => [
  { value: 'score', title: t('Scoreboard') },
  { value: 'form', title: t('Full report') },
];

/** What stands in for a report that cannot be edited. */
function closedViewOf(draft) {
  if (isStranded(draft)) return StrandedCopy;
  if (isSigned(draft.report) && !draft.problem) return SignedReport;
  return draft.signing ? SigningUnanswered : null;
}

const Closed = ({ id, View }) => <View {...useReport(id)} />;

function Form({ id, ...props }) {
  const report = useReport(id);
  return (
    <>
      <SyncLine entry={report.entry} />
      <ReportForm report={report} {...props} />
    </>
  );
}

function Board({ id, ...props }) {
  const report = useTrailingReport(id);
  return (
    <>
      <SyncLine entry={report.entry} />
      <Scoreboard report={report} {...props} />
    </>
  );
}

function OpenReport({ navigation, route }) {
  const { id, view = 'score', field, checking } = route.params;
  const ClosedView = useSelector(state => {
    const draft = selectEntries(state)[id]?.draft;
    return draft && closedViewOf(draft);
  });
  const goToField = useCallback(
    name => navigation.setParams({ view: 'form', field: name }),
    [navigation],
  );
  const onSign = useCallback(() => navigation.navigate('ReportSigning', { id }), [navigation, id]);

  if (ClosedView) return <Closed id={id} View={ClosedView} />;
  return (
    <>
      <TabStrip
        options={views()}
        value={view}
        onChange={next => navigation.setParams({ view: next })}
      />
      {view === 'form' ? (
        <Form {...{ id, field, checking, onSign }} onReached={goToField} />
      ) : (
        <Board {...{ id, onSign }} onField={goToField} />
      )}
    </>
  );
}

export function ReportScreen({ navigation, route }) {
  const asSigned = useSelector(
    state => selectEntries(state)[route.params.id]?.draft.report.asSigned,
  );
  return (
    <ReportGate matchId={route.params.id}>
      {bundle => (
        <Screen
          title={matchTitle(asSigned?.match ?? bundle.match)}
          titleLines={1}
          subtitle={(asSigned?.match ?? bundle.match).competitionName}
        >
          <FollowOthers bundle={bundle} />
          <OpenReport navigation={navigation} route={route} />
        </Screen>
      )}
    </ReportGate>
  );
}
