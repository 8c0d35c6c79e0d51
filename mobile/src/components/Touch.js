import { Pressable, StyleSheet, View } from 'react-native';
import { THUMB, layout, palette } from '../theme';
import { unlessSecondTap } from './doubleTap';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ role = 'button', label, disabled, style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={unlessSecondTap(onPress)}
      style={({ pressed }) => [
        styles.touch,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

/** Figures or a drawing that can be tapped. A screen reader hears the `label`, a sentence, in their place. */
export function TouchPicture({ style, pictureStyle, children, ...props }) {
  return (
    <View style={style}>
      <View aria-hidden style={pictureStyle}>
        {children}
      </View>
      <Cover {...props} />
    </View>
  );
}

/** Makes all of its parent a button, lit while pressed. */
export const Cover = ({ label, onPress, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={unlessSecondTap(onPress)}
    style={({ pressed }) => [layout.cover, pressed && styles.lit]}
    {...props}
  />
);

const styles = StyleSheet.create({
  lit: { backgroundColor: palette.hairline },
  touch: { minHeight: THUMB, minWidth: THUMB, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
