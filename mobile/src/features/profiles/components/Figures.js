import { countersOf } from '@pelota/rules/screens/profile';
import { labelled } from '@pelota/rules/text/punctuation';
import { StyleSheet, View } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { useNarrow } from '../../../utils/useNarrow';

// Chosen by width and not by wrapping: Yoga gives a row of growing children a whole line.
const SIDE_BY_SIDE_FROM = 340;

function Counters({ of, style }) {
  return (
    <View style={[styles.strip, style]}>
      {of.map(([label, value, tone], index) => (
        <View
          key={label}
          role="group"
          accessible
          aria-label={labelled(label, value)}
          style={[styles.counter, index > 0 && styles.divided]}
        >
          <Text kind="figure" tone={tone}>
            {value}
          </Text>
          <Note centred>{label}</Note>
        </View>
      ))}
    </View>
  );
}

/** A team's or a player's matches, sets and points. */
export function Figures({ totals }) {
  const narrow = useNarrow(SIDE_BY_SIDE_FROM);
  const { matches, sets, points } = countersOf(totals);
  return (
    <>
      <Counters of={matches} />
      <View style={[styles.pairs, !narrow && styles.sideBySide]}>
        <Counters style={!narrow && layout.fill} of={sets} />
        <Counters style={!narrow && styles.wider} of={points} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',

    paddingVertical: 14,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  wider: { flex: 1.35 },
  pairs: { gap: gap.x2 },
  sideBySide: { flexDirection: 'row' },
  counter: { ...layout.fill, alignItems: 'center', paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderColor: palette.line },
});
