import { t } from '@pelota/rules/language';
import { scoreboard } from '@pelota/rules/match/scoring';
import { endingLine } from '@pelota/rules/report/reportText';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Page } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { stayAwake } from '../../../services/stayAwake';
import { selectInFront } from '../../../state/deviceSlice';
import { gap } from '../../../theme';
import { useReport } from '../components/ReportGate';
import { FaultNotice, ReportNotices } from '../components/ReportNotices';
import { redSideOf } from '../drafts/edits';
import { SubstitutionSheet } from '../form/Substitutions';
import { PointPad } from './PointPad';
import { QuickKeys } from './QuickKeys';
import { RecentEvents } from './RecentEvents';
import { ScorePanel } from './ScorePanel';
import { Stakes } from './Stakes';
import { useRoom } from './useRoom';

/** A rally can outlast the time that a phone waits before it locks. */
function useScreenOn() {
  const [focused, inFront] = [useIsFocused(), useSelector(selectInFront)];
  useEffect(() => (focused && inFront ? stayAwake() : undefined), [focused, inFront]);
}

/** The scoreboard's own report trails the last tap, so what starts an entry reads the latest. */
function NewSubstitution({ matchId, onClose }) {
  return <SubstitutionSheet report={useReport(matchId)} onClose={onClose} />;
}

export const Scoreboard = memo(({ report, onSign, onField }) => {
  const { bundle, draft, edit } = report;
  const { sets, ending, timeouts, ballsBroken, substitutions, incidents } = draft.content;
  const [substituting, setSubstituting] = useState(false);
  useScreenOn();
  const { showsEvents } = useRoom();
  const board = scoreboard(bundle.format, sets);
  const redSide = redSideOf(draft);
  return (
    <>
      <Page contentContainerStyle={styles.top}>
        <ReportNotices {...report} />
        <FaultNotice {...report} onField={onField} />
        <ScorePanel report={report} />
        <Stakes bundle={bundle} />
        {ending === 'played' ? (
          showsEvents && <RecentEvents steps={draft.steps} redSide={redSide} />
        ) : (
          <Note centred>
            {t('{{ending}}. To score again, change the ending in the full report.', {
              ending: endingLine(draft.content, bundle.match),
            })}
          </Note>
        )}
      </Page>
      <View style={styles.keys}>
        <QuickKeys
          {...{ bundle, redSide, timeouts, ballsBroken, substitutions, incidents, edit, onField }}
          set={board.index + 1}
          onSubstitute={setSubstituting}
        />
        <PointPad report={report} over={board.over || ending !== 'played'} onSign={onSign} />
      </View>
      {substituting && (
        <NewSubstitution matchId={bundle.match.id} onClose={() => setSubstituting(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  top: { flexGrow: 1, paddingHorizontal: gap.x3, gap: gap.x2 },
  keys: { paddingHorizontal: gap.x3, paddingVertical: 6, gap: 6 },
});
