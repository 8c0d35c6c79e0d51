import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { nameLines } from '../../utils/nameLines';
import { Text } from '../Text';

/** A letter's usual width, as a share of the text's size. */
const LETTER = 0.52;
const LEAST_SIZE = 11;

/**
 * A name in a box of about this `width` that cannot grow. It takes two lines unless `oneLine`, then
 * smaller letters, and only then is shortened. No word is broken, and its ending stays.
 */
export function FittedName({ name, width, size, oneLine, centred, ...props }) {
  const lines = nameLines(name, oneLine ? Infinity : width / (size * LETTER));
  const longest = Math.max(...lines.map(({ body, ending }) => `${body} ${ending}`.trim().length));
  const fitted = Math.max(LEAST_SIZE, Math.min(size, Math.floor(width / (longest * LETTER))));
  const height = { lineHeight: fitted + 2 };
  return lines.map(({ body, ending }, index) => (
    <View key={index} style={[styles.line, centred && styles.centred]}>
      <Text {...props} size={fitted} numberOfLines={1} style={[layout.shrink, height]}>
        {body}
      </Text>
      {Boolean(ending) && (
        <Text {...props} size={fitted} style={[styles.ending, height]}>
          {ending}
        </Text>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 3, alignSelf: 'stretch' },
  centred: { justifyContent: 'center' },
  ending: { flexShrink: 0 },
});
