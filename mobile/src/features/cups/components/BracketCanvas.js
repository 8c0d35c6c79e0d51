import { useNavigation } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { gap } from '../../../theme';
import { CARD, playsIn } from '../geometry';
import { usePanZoom } from '../usePanZoom';
import { BracketLines } from './BracketLines';
import { ChampionCard, TieCard } from './TieCard';

/** With more cards than this in view, none could be read, and they are drawn as plain boxes. */
const MOST_CARDS = 48;

/** The drawing itself. Its `ref` gives `current()`, the view that fingers have moved it to. */
export function BracketCanvas({ ref, drawing, target, frame, litId, champion, decided }) {
  const navigation = useNavigation();
  const size = useMemo(() => ({ width: drawing.width, height: drawing.height }), [drawing]);
  const { gesture, style, shown, current, isDragging } = usePanZoom(target, size, frame);
  useImperativeHandle(ref, () => ({ current }));
  const open = useCallback(
    (screen, id) => isDragging() || navigation.push(screen, { id }),
    [isDragging, navigation],
  );

  const [left, top, right, bottom] = shown;
  const near = drawing.cards.filter(
    ({ x, y }) => x < right && x + CARD.width > left && y < bottom && y + CARD.height > top,
  );
  const readable = near.length <= MOST_CARDS;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={frame}>
        <Animated.View testID="bracket-drawing" style={[styles.drawing, size, style]}>
          <BracketLines
            lines={drawing.lines}
            outlines={readable ? [] : near}
            litId={litId}
            shown={shown}
          />
          {drawing.columns.map(({ name, x }) => (
            <Text key={name} size={12} tone="brand" style={[styles.heading, { left: x }]}>
              {name.toUpperCase()}
            </Text>
          ))}
          {readable &&
            near.map(card => (
              <TieCard
                key={card.match.matchId}
                card={card}
                litId={playsIn(litId, card.match) ? litId : null}
                onOpen={open}
              />
            ))}
          {drawing.champion && (
            <ChampionCard
              place={drawing.champion}
              team={champion}
              decided={decided}
              onOpen={open}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  heading: { position: 'absolute', top: gap.x4, letterSpacing: 0.8, userSelect: 'none' },
});
