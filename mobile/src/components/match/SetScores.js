import { otherSide } from '@pelota/rules/formats';
import { StyleSheet, View } from 'react-native';
import { textScale } from '../../services/textSize';
import { Text } from '../Text';

/** One side's points in each set, in columns. The sets that it led stand out. */
export function SetScores({ sets, side, won, size = 18 * Math.min(textScale, 1.4) }) {
  const bright = won ? 'brand' : 'bright';
  return (
    <View style={styles.scores}>
      {sets.map((set, index) => {
        const ahead = set[side] > set[otherSide(side)];
        return (
          <Text
            key={index}
            size={size}
            weight={ahead ? 'Bold' : 'Regular'}
            tone={ahead ? bright : 'faint'}
            centred
            style={{ minWidth: size * 1.55 }}
          >
            {set[side]}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', pointerEvents: 'none' },
});
