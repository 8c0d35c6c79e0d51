import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { quinzeCall } from '@pelota/rules/match/quinzes';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../services/screenReader';
import { THUMB, corner, gap, layout, palette } from '../../../theme';
import { useReport } from '../components/ReportGate';
import { colourOf } from './sides';
import { standingOf } from './standing';

const FIGURES = { least: 36, leading: 1.1 };

const Points = memo(({ tone, points, size }) => (
  <Text
    size={size}
    tone={tone}
    centred
    numberOfLines={1}
    style={[layout.fill, { lineHeight: size * FIGURES.leading }]}
  >
    {points}
  </Text>
));

const SetsWon = memo(({ home, away, inSets }) => (
  <View style={styles.sets}>
    <Text size={20}>{inSets ? `${home}–${away}` : '–'}</Text>
    {inSets && (
      <Text size={11} weight="Medium" tone="faint">
        {t('sets')}
      </Text>
    )}
  </View>
));

/** The score, in figures as large as the room that the rest of the panel leaves. */
function Score({ board, label, inSets, redSide, tall }) {
  const most = tall ? 88 : 64;
  const [size, setSize] = useState(FIGURES.least);
  const fit = ({ nativeEvent: { layout: room } }) =>
    room.height && setSize(Math.min(most, Math.floor(room.height / FIGURES.leading)));
  const [home, away] = SIDES.map(side => (
    <Points key={side} tone={colourOf(side, redSide).tone} points={board.set[side]} size={size} />
  ));
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.room, { maxHeight: most * FIGURES.leading + gap.x2 }]}
      onLayout={fit}
    >
      <View style={styles.score}>
        {home}
        <SetsWon {...board.won} inSets={inSets} />
        {away}
      </View>
    </View>
  );
}

function Quinzes({ quinzes, redSide, tall }) {
  const [home, away] = SIDES.map(side => quinzeCall(quinzes[side]));
  const label = t('Quinzes: {{home}}-{{away}}', { home, away });
  useAnnouncement(label, { interrupts: true });
  return (
    <View accessible role="status" aria-label={label} style={styles.pair}>
      {SIDES.map(side => (
        <View key={side} style={styles.side}>
          <Text
            size={tall ? 30 : 20}
            centred
            style={[styles.quinze, { backgroundColor: palette[colourOf(side, redSide).fill] }]}
          >
            {quinzeCall(quinzes[side])}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The figures, which are all that a tap draws before its first frame. Whatever is added here delays that frame. */
export const LiveScore = memo(({ matchId, inSets, redSide, tall }) => {
  const { board, quinzes, call } = standingOf(useReport(matchId));
  const label = t('Score: {{home}}-{{away}}', { home: board.set.home, away: board.set.away });
  useAnnouncement(call ? `${label}. ${call}` : label, { interrupts: true });
  return (
    <>
      <Score {...{ board, label, inSets, redSide, tall }} />
      {quinzes && <Quinzes {...{ quinzes, redSide, tall }} />}
    </>
  );
});

const styles = StyleSheet.create({
  room: {
    flexGrow: 1,
    minHeight: THUMB,
  },
  score: { ...layout.cover, flexDirection: 'row', alignItems: 'center' },
  side: { ...layout.fill, alignItems: 'center' },
  sets: { ...layout.centre, width: THUMB },
  pair: { flexDirection: 'row', gap: THUMB },
  quinze: { width: 80, borderRadius: corner.key },
});
