import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { gap, layout, palette } from '../theme';
import { Fault, Text } from './Text';
import { Touch } from './Touch';

// Each of these takes `options` as `[{value, title}]`, the chosen `value` and `onChange`.

function Pill({ title, chosen, ...props }) {
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      style={[styles.pill, chosen && styles.chosenPill]}
      {...props}
    >
      <Text kind={chosen ? 'label' : 'cell'} tone={chosen ? 'onBrand' : 'muted'} centred>
        {title}
      </Text>
    </Touch>
  );
}

function Tab({ title, chosen, ...props }) {
  return (
    <Touch
      role="tab"
      aria-selected={chosen}
      style={[styles.tab, chosen && styles.chosenTab]}
      {...props}
    >
      <Text kind={chosen ? 'label' : 'cell'} tone={chosen ? 'brand' : 'muted'} centred>
        {title}
      </Text>
    </Touch>
  );
}

/** One line that scrolls sideways, and keeps the chosen option in view. */
function Strip({ Option, role, label, options, value, onChange, style, lineStyle }) {
  const scroller = useRef(null);
  const centres = useRef(new Map());
  const [width, setWidth] = useState(0);
  const [measured, setMeasured] = useState(0);
  useEffect(() => {
    if (width && centres.current.has(value))
      scroller.current.scrollTo({
        x: Math.max(0, centres.current.get(value) - width / 2),
        animated: false,
      });
  }, [value, width, measured]);

  function measure(option, box) {
    centres.current.set(option.value, box.x + box.width / 2);
    if (option.value === value) setMeasured(box.x);
  }
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={styles.grow}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View role={role} aria-label={label} style={[styles.line, lineStyle]}>
        {options.map(option => (
          <Option
            key={String(option.value)}
            title={option.title}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={event => measure(option, event.nativeEvent.layout)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export const PillStrip = props => (
  <Strip Option={Pill} role="radiogroup" lineStyle={styles.pills} {...props} />
);

export const TabStrip = props => (
  <Strip Option={Tab} role="tablist" style={styles.tabs} {...props} />
);

/** A form's choice among a few options, all in view. */
export function ChoiceField({ label, options, value, onChange, error }) {
  return (
    <View style={styles.field}>
      <Text kind="cell" tone="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(option => (
          <Pill
            key={String(option.value)}
            title={option.title}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <Fault>{error}</Fault>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  line: { flexDirection: 'row', flexGrow: 1 },
  pills: { gap: gap.x2, paddingHorizontal: gap.x4, paddingTop: gap.x2 },
  pill: {
    paddingHorizontal: gap.x4,
    maxWidth: '100%',
    borderRadius: 22,
    backgroundColor: palette.raised,
    borderWidth: 1,
    borderColor: palette.line,
  },
  chosenPill: { backgroundColor: palette.brand, borderColor: palette.brand },
  tabs: { backgroundColor: palette.raised },
  tab: {
    flexGrow: 1,
    minHeight: 48,
    paddingHorizontal: gap.x2,
    borderBottomWidth: 3,
    borderColor: palette.raised,
  },
  chosenTab: { borderColor: palette.brand },
  field: { gap: gap.x2 },
});
