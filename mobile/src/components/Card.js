import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '../theme';
import { Touch } from './Touch';

/** `edge` is the tone of a stripe down its left side. */
export function Card({ edge, style, ...props }) {
  const Box = props.onPress ? Touch : View;
  return (
    <Box
      style={[styles.card, edge && [styles.edged, { borderLeftColor: palette[edge] }], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    padding: 14,
    gap: gap.x2,
  },
  edged: { borderLeftWidth: 3, borderRadius: corner.match },
});
