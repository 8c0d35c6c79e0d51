import { mayReach, playsIn, sidesDown } from '@pelota/rules/competition/drawing/tree';
import { t } from '@pelota/rules/language';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { FittedName } from '../../../components/player/FittedName';
import { Text } from '../../../components/Text';
import { TouchPicture } from '../../../components/Touch';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { nearestCard, wholeShape } from '../wholeShape';
import { Lines } from './BracketLines';

const CAPTION = 28;
const NAMED_FROM = { width: 56, height: 32 };

const isNamed = box => box.width >= NAMED_FROM.width && box.height >= NAMED_FROM.height;
const placeOf = ({ x, y, width, height }) => ({
  left: x,
  top: y,
  width,
  height,
  borderRadius: Math.min(corner.chip, height / 4),
});

function Tie({ card, litId }) {
  const { match } = card;
  const [named, lit] = [isNamed(card), playsIn(litId, match)];
  function toneOf({ teamId }) {
    if (teamId === litId) return 'brand';
    return match.ending && teamId !== match.winnerId ? 'faint' : 'bright';
  }
  return (
    <View
      style={[
        styles.box,
        !named && match.ending && styles.played,
        mayReach(litId, match) && styles.ahead,
        lit && (named ? styles.lit : styles.filled),
        placeOf(card),
      ]}
    >
      {named &&
        sidesDown(match).map((side, index) => (
          <View key={side} style={[styles.side, index > 0 && styles.lower]}>
            {match[side] && (
              <FittedName
                name={match[side].name}
                oneLine={card.height < 54}
                width={card.width - gap.x2}
                size={11}
                weight="Medium"
                tone={toneOf(match[side])}
              />
            )}
          </View>
        ))}
    </View>
  );
}

/** A whole cup in one frame, with names where they fit. A tap picks the nearest match. */
export function BracketMap({ cup, frame, litId, champion, onPick }) {
  const [width, height] = [frame.width, frame.height - CAPTION];
  const shape = useMemo(() => wholeShape(cup, { width, height }), [cup, width, height]);
  const touched = useRef(null);
  const lit = shape.lines.filter(line => litId && line.teamId === litId);
  return (
    <TouchPicture
      label={t('Tap a match to go to it')}
      pictureStyle={frame}
      onPressIn={({ nativeEvent: { locationX = 0, locationY = 0 } }) => {
        touched.current = nearestCard(shape.cards, { x: locationX, y: locationY });
      }}
      onPress={() => onPick((touched.current ?? shape.cards[0]).match)}
    >
      <Svg width={width} height={height}>
        <Lines lines={shape.lines} stroke={palette.outline} strokeWidth={1} />
        <Lines lines={lit} stroke={palette.brand} strokeWidth={2} />
      </Svg>
      {shape.cards.map(card => (
        <Tie key={card.match.matchId} card={card} litId={litId} />
      ))}
      {shape.champion && (
        <View
          style={[styles.box, layout.centre, champion && styles.filled, placeOf(shape.champion)]}
        >
          <Icon
            name="trophy"
            size={Math.min(18, shape.champion.height - 2)}
            tone={champion ? 'onBrand' : 'faint'}
          />
          {champion && isNamed(shape.champion) && (
            <FittedName centred oneLine name={champion.name} width={0} size={11} tone="onBrand" />
          )}
        </View>
      )}
      <Text size={12} weight="Regular" tone="faint" centred style={styles.caption}>
        {t('Tap a match to go to it')}
      </Text>
    </TouchPicture>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    overflow: 'hidden',
  },
  played: { backgroundColor: palette.outline },
  ahead: { borderStyle: 'dashed', borderColor: tint('brand', 0.6) },
  lit: { borderStyle: 'solid', borderColor: palette.brand, backgroundColor: tint('brand', 0.15) },
  filled: { borderStyle: 'solid', borderColor: palette.brand, backgroundColor: palette.brand },
  side: { flex: 1, justifyContent: 'center', paddingHorizontal: 3 },
  lower: { borderTopWidth: 1, borderColor: palette.line },
  caption: { lineHeight: CAPTION },
});
