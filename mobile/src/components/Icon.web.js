import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet, Text } from 'react-native';
import { palette } from '../theme';

/** The library's own component requires `react-native` whole, which would put all of it in the first download. */
export function Icon({ name, size = 22, tone = 'muted' }) {
  return (
    <Text aria-hidden style={[styles.icon, { fontSize: size, color: palette[tone] }]}>
      {name in GLYPHS ? String.fromCodePoint(GLYPHS[name]) : name && '?'}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});
