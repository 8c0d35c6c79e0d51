import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { THUMB, corner, fixedLettering, layout, palette } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';

/** A box for a whole number of up to three digits. Left empty, it is 0, and with no `value` it is blank. */
export function CountBox({ label, value, onChange, wrong, ref }) {
  const [cleared, setCleared] = useState(false);
  function type(text) {
    if (!/^\d*$/.test(text.trim())) return;
    setCleared(!text.trim());
    onChange(Number(text), { cleared: !text.trim() });
  }
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      inputMode="numeric"
      keyboardAppearance="dark"
      returnKeyType="done"
      maxLength={3}
      selectTextOnFocus
      allowFontScaling={false}
      value={cleared && value === 0 ? '' : String(value ?? '')}
      onChangeText={type}
      onBlur={() => setCleared(false)}
      style={[styles.box, wrong && styles.wrong]}
    />
  );
}

export function Stepper({ label, value, onChange, wrong }) {
  return (
    <View style={styles.stepper}>
      <Text kind="name">{label}</Text>
      <View style={layout.row}>
        <IconButton
          icon="minus"
          label={t('{{label}}: one fewer', { label })}
          disabled={value <= 0}
          onPress={() => onChange(value - 1)}
        />
        <CountBox label={label} value={value} onChange={onChange} wrong={wrong} />
        <IconButton
          icon="plus"
          label={t('{{label}}: one more', { label })}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...fixedLettering(22),
    width: 60,
    height: THUMB + 4,
    padding: 0,
    textAlign: 'center',
    color: palette.bright,
    borderRadius: corner.key,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
    outlineColor: palette.brand,
  },
  wrong: { borderColor: palette.bad },
  stepper: { ...layout.wrap, justifyContent: 'space-between' },
});
