import { ActivityIndicator, StyleSheet } from 'react-native';
import { THUMB, circle, corner, gap, layout, palette } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const TONES = { main: 'onBrand', quiet: 'bright', danger: 'bad', link: 'brand' };

/** `kind` is 'main' (yellow), 'quiet', 'danger' or 'link'. */
export function Button({
  title,
  label = title,
  icon,
  kind = 'main',
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const tone = TONES[kind];
  const compact = small || kind === 'link';
  return (
    <Touch
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.small, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={compact ? 18 : 22} />
      )}
      <Text kind={compact ? 'label' : 'strong'} tone={tone} centred style={layout.shrink}>
        {title}
      </Text>
    </Touch>
  );
}

export function IconButton({ icon, tone = 'bright', ...props }) {
  return (
    <Touch style={styles.round} {...props}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const outlined = { backgroundColor: palette.raised, borderWidth: 1, borderColor: palette.line };

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    minHeight: 60,
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: gap.x4,
    paddingVertical: gap.x1,
  },
  small: { minHeight: THUMB, borderRadius: corner.card, paddingHorizontal: gap.x3 },
  main: { backgroundColor: palette.brand },
  quiet: outlined,
  danger: outlined,
  link: { paddingHorizontal: 0 },
  round: { ...circle(THUMB), ...outlined },
});
