import { otherSide } from '@pelota/rules/match/formats';
import { StyleSheet, View } from 'react-native';
import { textScale } from '../../services/textSize';
import { corner, tint } from '../../theme';
import { Text } from '../Text';

/** One side's points in each set, in columns. The sets that it led stand out, as does one `inPlay`. */
export function SetScores({ sets, side, won, inPlay, size = 18 * Math.min(textScale, 1.4) }) {
  const bright = won ? 'brand' : 'bright';
  return (
    <View style={styles.scores}>
      {sets.map((set, index) => {
        const current = inPlay && index === sets.length - 1;
        const ahead = current || set[side] > set[otherSide(side)];
        return (
          <Text
            key={index}
            size={size}
            weight={ahead ? 'Bold' : 'Regular'}
            tone={ahead ? bright : 'faint'}
            centred
            style={[{ minWidth: size * (current ? 1.9 : 1.55) }, current && styles.current]}
          >
            {set[side]}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  current: {
    marginLeft: 2,
    paddingVertical: 3,
    borderRadius: corner.chip,
    backgroundColor: tint('bad', 0.2),
  },
});
