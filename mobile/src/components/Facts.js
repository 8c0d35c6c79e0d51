import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { gap, layout } from '../theme';
import { Text } from './Text';

/** Labels beside their values, from `headed({Label: value})`. An empty value is left out. */
export function Facts({ of }) {
  return Object.entries(of)
    .filter(([, value]) => value || value === 0)
    .map(([label, value]) => (
      <View key={label} style={styles.fact}>
        <Text kind="cell" tone="muted">
          {t(label)}
        </Text>
        <Text kind="name" style={layout.shrink}>
          {value}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  fact: { ...layout.wrap, rowGap: 0, justifyContent: 'space-between', paddingVertical: gap.x1 },
});
