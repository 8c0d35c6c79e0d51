import { initialsOf } from '@pelota/rules/text/initials';
import { StyleSheet, View } from 'react-native';
import { circle, palette, tint } from '../theme';
import { Text } from './Text';

/** A person's or a team's initials. `ring` is the tone of a ring around them. */
export function Avatar({ name, size = 46, ring }) {
  return (
    <View
      aria-hidden
      style={[circle(size), styles.ground, ring && [styles.ringed, { borderColor: palette[ring] }]]}
    >
      <Text size={Math.round(size * 0.36)} tone="brand">
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: tint('brand', 0.1) },
  ringed: { borderWidth: 3 },
});
