import { t } from '@pelota/rules/language';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHONE_WIDTH, corner, gap, layout, palette } from '../theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A bottom sheet, open while it is rendered. Only its own button closes it, so no slip loses text. */
export function Sheet({ title, tall, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + gap.x6 }]}
      >
        <View style={[styles.sheet, tall && layout.grow, { paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <Text kind="heading" role="heading" aria-level={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('Close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PHONE_WIDTH + gap.x8,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.sheet,
  },
  head: { ...layout.row, paddingHorizontal: gap.x4, paddingTop: gap.x4 },
});
