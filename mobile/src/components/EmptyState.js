import { StyleSheet, View } from 'react-native';
import { circle, gap, tint } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show, and what to do next. `action` holds a button's props. */
export function EmptyState({ icon, title, line, action }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={48} tone="brand" />
      </View>
      <Text kind="heading" centred>
        {title}
      </Text>
      <Text kind="cell" tone="muted" centred>
        {line}
      </Text>
      {action && <Button small style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: gap.x2,
    paddingVertical: gap.x8,
    paddingHorizontal: gap.x6,
  },
  disc: { ...circle(90), backgroundColor: tint('brand', 0.1), marginBottom: gap.x2 },
  action: { marginTop: gap.x2, paddingHorizontal: gap.x6 },
});
