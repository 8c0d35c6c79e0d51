import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { takeOver } from '../drafts/edits';

/** Stands where the score would be changed, for an official who is watching it. */
export function TakeOver({ draft, edit, style }) {
  return (
    <View style={[styles.panel, style]}>
      <Text role="status" size={14} weight="Medium" tone="muted" centred numberOfLines={2}>
        {t('{{name}} keeps the score', { name: draft.report.keeperName })}
      </Text>
      <Button
        small
        kind="quiet"
        title={t('Take over the score')}
        onPress={() => {
          ignoreSecondTap();
          edit(takeOver);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...layout.centre,
    gap: gap.x1,
    padding: gap.x2,
    borderRadius: corner.key,
    backgroundColor: palette.card,
  },
});
