import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touch } from '../components/Touch';
import { corner, gap, palette } from '../theme';
import { Lift } from './Lift';

function TabKey({ title, icon, active, onPress }) {
  const tone = active ? 'brand' : 'faint';
  return (
    <Touch role="tab" label={title} aria-selected={active} style={styles.key} onPress={onPress}>
      <Lift by={active ? 2 : 0}>
        <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
      </Lift>
      <Text size={11} weight={active ? 'Bold' : 'Medium'} tone={tone} centred>
        {title}
      </Text>
      <View style={[styles.dash, active && styles.lit]} />
    </Touch>
  );
}

/** A tab's `title` is a message's key, since the navigator outlasts a change of language. */
export function BottomBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title, icon } = descriptors[key].options;
        return (
          <TabKey
            key={key}
            title={t(title)}
            icon={icon}
            active={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  key: { flex: 1, alignItems: 'center', gap: 2, paddingTop: gap.x3, paddingBottom: gap.x1 },
  dash: { width: 18, height: 3, borderRadius: corner.round },
  lit: { backgroundColor: palette.brand },
});
