import { MARK_LABELS } from '@pelota/rules/report/eligibility';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Note } from '../../../components/Text';
import { layout } from '../../../theme';

export const marksText = marks => marks.map(mark => MARK_LABELS[mark]).join(' · ');

/** The doubts about a player's eligibility that the match report will show. */
export function Marks({ marks }) {
  if (!marks?.length) return null;
  return (
    <View style={styles.marks}>
      <Icon name="alert-outline" size={16} tone="caution" />
      <Note tone="caution" style={layout.fill}>
        {marksText(marks)}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...layout.row, pointerEvents: 'none' },
});
