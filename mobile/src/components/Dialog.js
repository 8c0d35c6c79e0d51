import { t } from '@pelota/rules/language';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, layout, palette } from '../theme';
import { Button } from './Button';
import { ignoreSecondTap } from './doubleTap';
import { Overlay } from './Overlay';
import { Page } from './Screen';
import { Text } from './Text';

/** Tells something or, with the props of a `confirm` button, asks before a step that cannot be taken back. */
export function Dialog({ title, line, confirm, onClose }) {
  // Its answer may come up under the finger that opened it.
  useLayoutEffect(ignoreSecondTap, []);
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Page contentContainerStyle={styles.inside}>
            <Text kind="heading" role="heading" aria-level={2} centred>
              {title}
            </Text>
            <Text tone="muted" centred>
              {line}
            </Text>
            {confirm && <Button small {...confirm} />}
            <Button small kind="quiet" title={confirm ? t('Cancel') : t('OK')} onPress={onClose} />
          </Page>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, ...layout.centre, padding: gap.x4, backgroundColor: palette.scrim },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: corner.control,
    backgroundColor: palette.sheet,
  },
  inside: { padding: gap.x6, gap: gap.x3 },
});
