import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { corner, gap, palette } from '../../../theme';

const SEAMS = 'M34 31Q54 54 34 77M74 31Q54 54 74 77';
const STITCHES =
  'M36 42L44 38M39 50L48 49M39 58L48 59M36 66L44 70M72 42L64 38M69 50L60 49M69 58L60 59M72 66L64 70';

export function Wordmark({ federation }) {
  return (
    <View style={styles.wordmark}>
      <View style={styles.tile} aria-hidden>
        <Svg width="100%" height="100%" viewBox="6 6 96 96">
          <Circle cx={54} cy={54} r={30} fill={palette.brand} />
          <Path
            d={SEAMS + STITCHES}
            fill="none"
            stroke={palette.raised}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text size={38} weight="ExtraBold">
        Pel
        <Text size={38} weight="ExtraBold" tone="brand">
          ota
        </Text>
      </Text>
      <Text tone="muted" centred>
        {federation ?? ' '}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: gap.x1, paddingBottom: gap.x3 },
  tile: {
    width: 88,
    height: 88,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
});
