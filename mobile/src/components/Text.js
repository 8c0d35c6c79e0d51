import { Text as NativeText, StyleSheet } from 'react-native';
import { fixedLettering, lettering, palette } from '../theme';

/** `kind` names the theme's lettering and `tone` a colour. A `size` is kept at any text setting. */
export function Text({ kind = 'body', tone = 'bright', size, weight, centred, style, ...props }) {
  return (
    <NativeText
      allowFontScaling={!size}
      maxFontSizeMultiplier={2}
      style={[
        size ? fixedLettering(size, weight) : lettering[kind],
        { color: palette[tone] },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

export const Note = props => <Text kind="note" tone="muted" {...props} />;

/** Says what went wrong, if anything did. */
export const Fault = ({ children }) =>
  children ? (
    <Text kind="cell" tone="bad" role="alert">
      {children}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  centred: { textAlign: 'center', maxWidth: '100%' },
});
