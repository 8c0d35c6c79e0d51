import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { TabStrip } from '../../../components/Choices';
import { Screen } from '../../../components/Screen';
import { FollowOthers } from '../components/FollowOthers';
import { ReportGate, useReport } from '../components/ReportGate';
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

function OpenReport({ navigation, route, tabs }) {
  const { id, view, field, checking } = route.params;
  const report = useReport(id);
  const goToField = useCallback(
    name => navigation.setParams({ view: 'form', field: name }),
    [navigation],
  );
  const onSign = useCallback(() => navigation.navigate('ReportSigning', { id }), [navigation, id]);
  // After a tap the score is painted first. What stands around it follows a few frames later.
  const [settled] = useDebounce(report, 100);

  if (isStranded(report.draft)) return <StrandedCopy {...report} />;
  if (isSigned(report.draft.report) && !report.draft.problem) return <SignedReport {...report} />;
  if (report.draft.signing) return <SigningUnanswered {...report} />;
  return (
    <>
      {tabs}
      <SyncLine entry={(view === 'form' ? report : settled).entry} />
      {view === 'form' ? (
        <ReportForm
          report={report}
          field={field}
          checking={checking}
          onReached={goToField}
          onSign={onSign}
        />
      ) : (
        <Scoreboard report={settled} onField={goToField} onSign={onSign} />
      )}
    </>
  );
}

export function ReportScreen({ navigation, route }) {
  const asSigned = useSelector(
    state => selectEntries(state)[route.params.id]?.draft.report.asSigned,
  );
  // Made here, so that a point does not draw the tabs again.
  const tabs = (
    <TabStrip
      options={views()}
      value={route.params.view ?? 'score'}
      onChange={view => navigation.setParams({ view })}
    />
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
          <OpenReport navigation={navigation} route={route} tabs={tabs} />
        </Screen>
      )}
    </ReportGate>
  );
}
