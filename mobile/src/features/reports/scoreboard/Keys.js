import { SIDES } from '@pelota/rules/formats';
import { sideOf } from '@pelota/rules/matches';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { corner, gap, layout, palette } from '../../../theme';

export const SIDE_TONES = { home: 'brand', away: 'bright' };

const useKeyHeight = () => Math.max(96, Math.min(240, (useWindowDimensions().height - 380) / 2));

/** The two large keys, under the thumb. */
export const PointKeys = memo(({ bundle: { match, format }, onPoint }) => {
  const height = useKeyHeight();
  return (
    <View style={layout.row}>
      {SIDES.map(side => (
        <Touch
          key={side}
          label={`+${format.step} ${sideOf(match, side).name}`}
          style={[styles.point, { height, backgroundColor: palette[SIDE_TONES[side]] }]}
          onPress={() => onPoint(side)}
        >
          <Text size={34} weight="ExtraBold" tone="onBrand">
            +{format.step}
          </Text>
          <Text size={16} tone="onBrand" centred numberOfLines={height > 120 ? 3 : 2}>
            {sideOf(match, side).name}
          </Text>
        </Touch>
      ))}
    </View>
  );
});

/** Takes the place of both keys once the match is over, so that Undo does not move under the thumb. */
export function SignKey({ onPress }) {
  return (
    <Touch style={[styles.sign, { height: useKeyHeight() }]} onPress={onPress}>
      <Icon name="draw-pen" size={36} tone="onBrand" />
      <Text size={28} weight="ExtraBold" tone="onBrand">
        Sign
      </Text>
    </Touch>
  );
}

export function QuickKey({ icon, title, label = title, count, onPress }) {
  return (
    <Touch label={label} style={styles.quick} onPress={onPress}>
      <View style={styles.counted}>
        <Icon name={icon} size={20} tone="brand" />
        {count > 0 && <Text size={14}>{count}</Text>}
      </View>
      <Text size={11} weight="Medium" tone="muted">
        {title}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  point: {
    ...layout.fill,
    alignItems: 'center',
    paddingHorizontal: gap.x1,
    borderRadius: corner.key,
    touchAction: 'manipulation',
  },
  sign: { ...layout.row, borderRadius: corner.key, backgroundColor: palette.brand },
  quick: {
    ...layout.fill,
    alignItems: 'center',
    minHeight: 52,
    gap: 2,
    borderRadius: corner.key,
    backgroundColor: palette.raised,
  },
  counted: { ...layout.row, gap: gap.x1 },
});
