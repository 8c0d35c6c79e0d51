import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { THUMB, corner, gap, layout, lettering, palette } from '../theme';
import { Icon } from './Icon';
import { Fault, Text } from './Text';

/** The label, box, icon and error that every kind of field shares. */
export function FieldFrame({ label, icon, error, focused, children }) {
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Text kind="cell" tone="muted">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>
        {icon && <Icon name={icon} tone={focused ? 'brand' : 'faint'} />}
        {children}
      </View>
      <Fault>{error}</Fault>
    </View>
  );
}

/** A text field. A `slim` one, such as a search, shows its label as its placeholder. */
export function Field({ label, icon, error, slim, onChange, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={slim ? null : label} icon={icon} error={error} focused={focused}>
      <TextInput
        aria-label={label}
        placeholder={slim ? label : undefined}
        placeholderTextColor={palette.faint}
        selectionColor={palette.brand}
        keyboardAppearance="dark"
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.tall, slim && styles.slim]}
        {...props}
      />
    </FieldFrame>
  );
}

export const SearchField = props => (
  <Field slim icon="magnify" autoCorrect={false} enterKeyHint="search" maxLength={100} {...props} />
);

const styles = StyleSheet.create({
  field: { gap: gap.x2 },
  box: {
    ...layout.row,
    gap: gap.x3,
    paddingHorizontal: gap.x4,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.brand },
  wrong: { borderColor: palette.bad },
  input: {
    ...layout.fill,
    ...lettering.body,
    minHeight: 58,
    color: palette.bright,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  slim: { minHeight: THUMB, paddingVertical: gap.x2 },
  tall: { minHeight: 96, paddingVertical: gap.x4, textAlignVertical: 'top' },
});
