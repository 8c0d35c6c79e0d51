import { t } from '@pelota/rules/language';
import { matchSetting, matchTitle } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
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
import { isOwnMatch } from '../ownMatch';
import { Scoreboard } from '../scoreboard/Scoreboard';

const viewsOf = bundle => [
  ...(isOwnMatch(bundle) ? [{ value: 'brief', title: t('Final score') }] : []),
  { value: 'score', title: t('Scoreboard') },
  { value: 'form', title: t('Full report') },
];

/** How long after its start a match that nobody has scored is taken to be over. */
const OVER_MS = 30 * 60000;

const firstViewOf = ({ bundle, draft }) =>
  isOwnMatch(bundle) &&
  !draft.content.startedAt &&
  Date.now() - Date.parse(bundle.match.scheduledAt) > OVER_MS
    ? 'brief'
    : 'score';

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

function OpenReport({ navigation, route, bundle }) {
  const store = useStore();
  const [firstView] = useState(() => firstViewOf(selectEntries(store.getState())[bundle.match.id]));
  const { id, view = firstView, field, checking } = route.params;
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
        options={viewsOf(bundle)}
        value={view}
        onChange={next => navigation.setParams({ view: next })}
      />
      {view === 'score' ? (
        <Board {...{ id, onSign }} onField={goToField} />
      ) : (
        <Form
          key={view}
          brief={view === 'brief'}
          {...{ id, field, checking, onSign }}
          onReached={goToField}
        />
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
          subtitle={matchSetting(asSigned?.match ?? bundle.match)}
        >
          <FollowOthers bundle={bundle} />
          <OpenReport {...{ navigation, route, bundle }} />
        </Screen>
      )}
    </ReportGate>
  );
}
