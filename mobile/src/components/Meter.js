import { StyleSheet, View } from 'react-native';
import { corner, palette } from '../theme';

/** A bar filled to `share`, from 0 to 1. The figure that it pictures is always written beside it. */
export function Meter({ share, tone = 'brand' }) {
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corner.round, backgroundColor: palette.line, overflow: 'hidden' },
  bar: { height: 5 },
});
