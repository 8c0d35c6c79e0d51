import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { takeOver } from '../drafts/edits';

/** Stands where the score would be changed, for an official who is watching it. */
export function TakeOver({ draft: { report, lostKeysAt }, edit, style }) {
  return (
    <View style={[styles.panel, style]}>
      <View role="status">
        <Text
          size={13}
          weight="Medium"
          tone={lostKeysAt ? 'caution' : 'muted'}
          centred
          numberOfLines={lostKeysAt ? 1 : 2}
        >
          {report.hasKeys
            ? t('Your other phone keeps the score')
            : t('{{name}} keeps the score', { name: report.keeperName })}
        </Text>
        {Boolean(lostKeysAt) && (
          <Text size={13} tone="caution" centred numberOfLines={1}>
            {t('This phone had {{score}}', { score: lostKeysAt })}
          </Text>
        )}
      </View>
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
    padding: gap.x1,
    borderRadius: corner.key,
    backgroundColor: palette.card,
  },
});
