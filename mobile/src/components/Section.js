import { StyleSheet, View } from 'react-native';
import { THUMB, gap, layout } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** A titled part of a screen. `link` holds the props of a yellow link beside the title. */
export function Section({ title, link, children, ...props }) {
  return (
    <View style={styles.section} {...props}>
      <View style={styles.head}>
        <Text kind="section" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </Text>
        {link && <Button kind="link" {...link} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: gap.x2 },
  head: {
    ...layout.wrap,
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: THUMB,
  },
});
