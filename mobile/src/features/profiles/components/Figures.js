import { StyleSheet, View } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';

function Counters({ of, style }) {
  return (
    <View style={[styles.strip, style]}>
      {of.map(([label, value, tone], index) => (
        <View
          key={label}
          role="group"
          accessible
          aria-label={`${label}: ${value}`}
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
  return (
    <>
      <Counters
        of={[
          ['Played', totals.played],
          ['Won', totals.won, 'good'],
          ['Lost', totals.lost, 'bad'],
        ]}
      />
      <View style={layout.wrap}>
        <Counters
          style={layout.grow}
          of={[
            ['Sets won', totals.setsWon, 'brand'],
            ['Sets lost', totals.setsLost],
          ]}
        />
        <Counters
          style={layout.grow}
          of={[
            ['Points for', totals.pointsFor, 'brand'],
            ['Points against', totals.pointsAgainst],
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingVertical: 14,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  counter: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: gap.x1 },
  divided: { borderLeftWidth: 1, borderColor: palette.line },
});
