import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useAnnouncement } from '../services/screenReader';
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

/** Says what went wrong, if anything did, to a screen reader too. */
export function Fault({ children }) {
  const text = Children.toArray(children).join('');
  useAnnouncement(text);
  return text ? (
    <Text kind="cell" tone="bad" role="alert">
      {children}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center', maxWidth: '100%' },
});
