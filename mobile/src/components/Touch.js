import { Pressable, StyleSheet } from 'react-native';
import { THUMB } from '../theme';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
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

const styles = StyleSheet.create({
  touch: { minHeight: THUMB, minWidth: THUMB, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
