import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { quinzeCall } from '@pelota/rules/match/quinzes';
import { createContext, memo, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../services/screenReader';
import { THUMB, corner, gap, layout, palette } from '../../../theme';
import { useReport } from '../components/ReportGate';
import { colourOf } from './sides';
import { standingOf } from './standing';

const FIGURES = { least: 36, leading: 1.1 };

const Standing = createContext(null);

// Only the bare figure follows the score, so that a point works out no style.
const Figure = ({ side }) => useContext(Standing).board.set[side];

const Points = memo(({ side, redSide, size }) => (
  <Text
    size={size}
    tone={colourOf(side, redSide).tone}
    centred
    numberOfLines={1}
    style={[layout.fill, { lineHeight: size * FIGURES.leading }]}
  >
    <Figure side={side} />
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

function Spoken({ inSets, redSide, size }) {
  const { board, call } = useContext(Standing);
  const label = t('Score: {{home}}-{{away}}', { home: board.set.home, away: board.set.away });
  useAnnouncement(call ? `${label}. ${call}` : label, { interrupts: true });
  return (
    <View accessible role="status" aria-label={label} style={styles.score}>
      <Points side="home" {...{ redSide, size }} />
      <SetsWon {...board.won} inSets={inSets} />
      <Points side="away" {...{ redSide, size }} />
    </View>
  );
}

/** The score, in figures as large as the room that the rest of the panel leaves. */
const Score = memo(({ inSets, redSide, tall }) => {
  const most = tall ? 88 : 64;
  const [size, setSize] = useState(FIGURES.least);
  const fit = ({ nativeEvent: { layout: room } }) =>
    room.height && setSize(Math.min(most, Math.floor(room.height / FIGURES.leading)));
  return (
    <View style={[styles.room, { maxHeight: most * FIGURES.leading + gap.x2 }]} onLayout={fit}>
      <Spoken {...{ inSets, redSide, size }} />
    </View>
  );
});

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
  const standing = standingOf(useReport(matchId));
  const { quinzes } = standing;
  return (
    <Standing value={standing}>
      <Score {...{ inSets, redSide, tall }} />
      {quinzes && <Quinzes {...{ quinzes, redSide, tall }} />}
    </Standing>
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
