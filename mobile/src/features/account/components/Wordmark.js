// not-a-message: the product's name is the same in every language.
import { StyleSheet, View } from 'react-native';
import { Ball } from '../../../components/Ball';
import { Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';

export function Wordmark({ federation }) {
  return (
    <View style={styles.wordmark}>
      <View style={styles.tile} aria-hidden>
        <Ball size={64} rebounding />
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
    ...layout.centre,
    width: 88,
    height: 88,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
});
