import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { hasQuinzes } from '@pelota/rules/match/quinzes';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { unlessSecondTap } from '../../../components/doubleTap';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { pressOnLift } from '../../../services/pressOnLift';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { colourOf, splitName } from './sides';
import { useRoom } from './useRoom';

/** The two large keys, under the thumb. */
export const PointKeys = memo(({ bundle: { match, format }, redSide, onRally }) => {
  const height = useRoom().keyHeight;
  const tall = height > 180;
  const title = hasQuinzes(format) ? t('Quinze') : '+1';
  return (
    <View style={layout.row}>
      {SIDES.map(side => {
        const { stem, ending } = splitName(match, side);
        const score = () => onRally(side);
        return (
          <Touch
            key={side}
            label={`${title} ${sideOf(match, side).name}`}
            style={[
              styles.point,
              { height, backgroundColor: palette[colourOf(side, redSide).fill] },
            ]}
            onPress={score}
            {...pressOnLift(unlessSecondTap(score))}
          >
            <Text size={tall ? 34 : 22} weight="ExtraBold">
              {title}
            </Text>
            <Text size={tall ? 17 : 14} centred numberOfLines={tall ? 3 : 2}>
              {stem}
            </Text>
            {ending && (
              <Text
                size={tall && ending.length < 5 ? 30 : 16}
                weight="ExtraBold"
                tone={colourOf(side, redSide).fill}
                centred
                style={styles.ending}
              >
                {ending}
              </Text>
            )}
          </Touch>
        );
      })}
    </View>
  );
});

/** Gives a side a whole game, whatever the quinzes are. */
export function GameKey({ match, side, redSide, onPress }) {
  const { tone } = colourOf(side, redSide);
  return (
    <Touch
      label={t('+5 Game {{name}}', { name: sideOf(match, side).name })}
      style={[styles.game, { borderColor: palette[tone] }]}
      onPress={onPress}
    >
      <Text size={15} tone={tone}>
        +5
      </Text>
      <Text size={11} weight="Medium" tone={tone}>
        {t('Game')}
      </Text>
    </Touch>
  );
}

/** Takes the place of both keys once the match is over, so that Undo does not move under the thumb. */
export function SignKey({ onPress }) {
  return (
    <Touch style={[styles.sign, { height: useRoom().keyHeight }]} onPress={onPress}>
      <Icon name="draw-pen" size={36} tone="onBrand" />
      <Text size={28} weight="ExtraBold" tone="onBrand">
        {t('Sign|verb')}
      </Text>
    </Touch>
  );
}

/** `icon` is a glyph's name or a drawing. A key that belongs to a side has its `tone`. */
export function QuickKey({ icon, tone, title, label = title, count, onPress }) {
  // Each key is as wide as its longest word needs, in any language.
  const flex = 1 + Math.max(...title.split(' ').map(word => word.length));
  return (
    <Touch
      label={label}
      style={[styles.quick, { flex }, tone && { backgroundColor: tint(tone, 0.15) }]}
      onPress={onPress}
    >
      <View style={styles.counted}>
        {typeof icon === 'string' ? <Icon name={icon} size={20} tone={tone ?? 'brand'} /> : icon}
        {Boolean(count) && <Text size={14}>{count}</Text>}
      </View>
      <Text size={11} weight="Medium" tone={tone ?? 'muted'} centred>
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
  ending: {
    minWidth: 44,
    marginTop: gap.x1,
    paddingHorizontal: gap.x2,
    borderRadius: corner.badge,
    backgroundColor: palette.bright,
  },
  game: { minWidth: 56, alignItems: 'center', borderRadius: corner.key, borderWidth: 1 },
  sign: { ...layout.row, borderRadius: corner.key, backgroundColor: palette.brand },
  quick: {
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 2,
    gap: 2,
    borderRadius: corner.key,
    backgroundColor: palette.raised,
  },
  counted: { ...layout.row, gap: gap.x1 },
});
