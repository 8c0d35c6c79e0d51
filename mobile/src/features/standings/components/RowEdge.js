import { edgeOfRow } from '@pelota/rules/screens/tableRow';
import { StyleSheet, View } from 'react-native';
import { layout, palette } from '../../../theme';

/** Marks a row whose `prospect` leads to a later stage, or whose `move` to another division. */
export function RowEdge(marks) {
  const edge = edgeOfRow(marks);
  if (!edge) return null;
  return (
    <View
      style={[styles.edge, { backgroundColor: palette[edge.tone] }, edge.faded && styles.faded]}
    />
  );
}

const styles = StyleSheet.create({
  edge: { ...layout.cover, right: undefined, width: 3 },
  faded: { opacity: 0.4 },
});
