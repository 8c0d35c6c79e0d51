import { SIDES } from '@pelota/rules/formats';
import { sideOf } from '@pelota/rules/matches';
import { ENDING_TITLES } from '@pelota/rules/reportText';
import { scoreboard } from '@pelota/rules/scoring';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note } from '../../../components/Text';
import { stayAwake } from '../../../services/stayAwake';
import { selectInFront } from '../../../state/deviceSlice';
import { gap, layout } from '../../../theme';
import { FaultNotice, ReportNotices } from '../components/ReportNotices';
import { UndoKey } from '../components/UndoKey';
import { addIncident, breakBall, callTimeout } from '../drafts/edits';
import { SubstitutionSheet } from '../form/Substitutions';
import { QuickKey, SignKey } from './Keys';
import { PointPad } from './PointPad';
import { RecentEvents } from './RecentEvents';
import { ScorePanel } from './ScorePanel';

const QuickKeys = memo(
  ({ timeouts, ballsBroken, substitutions, incidents, edit, onAsk, onField }) => (
    <View style={styles.quick}>
      <QuickKey
        icon="timer-pause-outline"
        title="Timeout"
        count={timeouts.length}
        onPress={() => onAsk('timeout')}
      />
      <QuickKey
        icon="baseball"
        title="Broken ball"
        count={ballsBroken}
        onPress={() => edit(breakBall)}
      />
      <QuickKey
        icon="swap-horizontal"
        title="Substitute"
        count={substitutions.length}
        onPress={() => onAsk('substitution')}
      />
      <QuickKey
        icon="flag-outline"
        title="Incident"
        count={incidents.length}
        onPress={() => {
          ignoreSecondTap();
          edit(addIncident(Date.now()));
          onField('incidents');
        }}
      />
    </View>
  ),
);

function TimeoutChoice({ bundle: { match }, edit, onClose }) {
  return (
    <Sheet title="Timeout for" onClose={onClose}>
      <Page>
        {SIDES.map(side => (
          <Button
            key={side}
            kind={side === 'home' ? 'main' : 'quiet'}
            title={sideOf(match, side).name}
            onPress={() => {
              edit(callTimeout(side));
              onClose();
            }}
          />
        ))}
      </Page>
    </Sheet>
  );
}

/** A rally can outlast the time that a phone waits before it locks. */
function useScreenOn() {
  const [focused, inFront] = [useIsFocused(), useSelector(selectInFront)];
  useEffect(() => (focused && inFront ? stayAwake() : undefined), [focused, inFront]);
}

export const Scoreboard = memo(({ report, onSign, onField }) => {
  const { bundle, draft, edit } = report;
  const { sets, ending, timeouts, ballsBroken, substitutions, incidents } = draft.content;
  const [asking, setAsking] = useState(null);
  useScreenOn();
  const board = scoreboard(bundle.format, sets);
  return (
    <>
      <Page contentContainerStyle={styles.top}>
        <ReportNotices {...report} />
        <FaultNotice {...report} onField={onField} />
        <ScorePanel matchId={bundle.match.id} />
        {ending === 'played' ? (
          <RecentEvents steps={draft.steps} />
        ) : (
          <Note centred>
            {ENDING_TITLES[ending]}. To score again, change the ending in the full report.
          </Note>
        )}
        <QuickKeys
          {...{ timeouts, ballsBroken, substitutions, incidents, edit, onField }}
          onAsk={setAsking}
        />
      </Page>
      <View style={styles.keys}>
        <UndoKey {...report} />
        {board.over || ending !== 'played' ? (
          <SignKey onPress={onSign} />
        ) : (
          <PointPad bundle={bundle} edit={edit} />
        )}
      </View>
      {asking === 'timeout' && <TimeoutChoice {...report} onClose={() => setAsking(null)} />}
      {asking === 'substitution' && (
        <SubstitutionSheet
          report={report}
          index={substitutions.length}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  top: { flexGrow: 1, paddingHorizontal: gap.x3, gap: gap.x2 },
  quick: { ...layout.row, gap: 6 },
  keys: { padding: gap.x3, paddingTop: gap.x2, gap: gap.x2 },
});
