import { MARGIN } from '@pelota/rules/competition/drawing/layout';
import { mayReach, playsIn } from '@pelota/rules/competition/drawing/tree';
import { shortRoundTitle } from '@pelota/rules/competition/stageText';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { gap } from '../../../theme';
import { usePan } from '../usePan';
import { BracketLines } from './BracketLines';
import { ChampionCard, TieCard } from './TieCard';

/** The drawing itself, as a `view` from `useBracketView` has it. */
export function BracketCanvas({ view, rounds, frame, litId, champion }) {
  const navigation = useNavigation();
  const { room, drawing, first } = view;
  const { gesture, band, across, acrossAndDown, isDragging, onWheel } = usePan(view);
  const open = useCallback(
    (screen, id) => isDragging() || navigation.push(screen, { id }),
    [isDragging, navigation],
  );

  const near = drawing.cards.filter(
    ({ column, y, height }) =>
      column <= first + room.columns && y + height > band[0] && y < band[1],
  );
  const width = (first + room.columns + 1) * room.stride + MARGIN;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={frame} onWheel={onWheel}>
        <View
          style={[
            styles.scaled,
            { left: room.left, width: room.width, transform: [{ scale: room.scale }] },
          ]}
        >
          {room.headings > 0 && (
            <Animated.View aria-hidden style={[{ width, height: room.headings }, across]}>
              {rounds.map((round, column) => (
                <Text
                  key={column}
                  size={11}
                  tone="brand"
                  numberOfLines={1}
                  style={[
                    styles.heading,
                    { left: MARGIN + column * room.stride, width: room.cardWidth },
                  ]}
                >
                  {shortRoundTitle(round).toUpperCase()}
                </Text>
              ))}
            </Animated.View>
          )}
          <View testID="bracket-window" style={[styles.window, { height: room.height }]}>
            <Animated.View
              testID="bracket-drawing"
              style={[{ width, height: drawing.height }, acrossAndDown]}
            >
              <BracketLines
                lines={drawing.lines}
                litId={litId}
                shown={[first * room.stride, band[0], width, band[1]]}
              />
              {near.map(card => (
                <TieCard
                  key={card.match.matchId}
                  card={card}
                  litId={playsIn(litId, card.match) ? litId : null}
                  ahead={mayReach(litId, card.match)}
                  onOpen={open}
                />
              ))}
              {drawing.champion && (
                <ChampionCard
                  place={drawing.champion}
                  team={champion}
                  decided={view.decided}
                  onOpen={open}
                />
              )}
            </Animated.View>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // not-a-message
  scaled: { position: 'absolute', top: 0, transformOrigin: 'left top' },
  window: { overflow: 'hidden' },
  heading: {
    position: 'absolute',
    top: gap.x2,
    paddingLeft: gap.x2,
    letterSpacing: 0.8,
    userSelect: 'none',
  },
});
