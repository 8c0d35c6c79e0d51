import { t } from '@pelota/rules/language';
import { SIDES, otherSide } from '@pelota/rules/match/formats';
import { longestRun, spellScore } from '@pelota/rules/match/games';
import { sideOf } from '@pelota/rules/match/matches';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';

const HEIGHT = 120;
const MARGIN = 8;
const AXIS = 24;

/** The side that took a set. Nobody is marked in the last set of a match that was given up. */
function winnerOf(match, set, { home, away }) {
  if (match.ending !== 'played' && set === match.sets.length) return null;
  return home > away ? 'home' : 'away';
}

/** Yellow is the set's winner. In every set the home side's line is solid, and the other dashed. */
const toneOf = (winner, side) => (side === winner ? 'brand' : 'muted');
const strokeOf = (winner, side) => ({
  stroke: palette[toneOf(winner, side)],
  strokeWidth: 2.5,
  strokeLinejoin: 'round',
  strokeDasharray: side === 'home' ? undefined : '5 3',
});

function Chart({ winner, scores }) {
  const [width, setWidth] = useState(0);
  const [first, last] = [scores[0], scores[scores.length - 1]];
  const played = score => score.home + score.away - first.home - first.away;
  const rise = Math.max(last.home, last.away) - first.home;
  const x = score => AXIS + ((width - AXIS - MARGIN) * played(score)) / played(last);
  const level = share => HEIGHT - MARGIN - (HEIGHT - 2 * MARGIN) * share;
  const y = points => level((points - first.home) / rise);
  const marks = [...new Set([0, Math.round(rise / 2), rise])].map(up => first.home + up);
  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {marks.map(points => (
        <Text
          key={points}
          size={11}
          weight="Medium"
          tone="muted"
          style={[styles.mark, { top: y(points) - MARGIN }]}
        >
          {points}
        </Text>
      ))}
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {marks.map(y).map(at => (
            <Line
              key={at}
              x1={AXIS}
              x2={width}
              y1={at}
              y2={at}
              stroke={palette.line}
              strokeWidth={0.5}
            />
          ))}
          {SIDES.map(side => (
            <G key={side}>
              <Polyline
                points={scores.map(score => `${x(score)},${y(score[side])}`).join(' ')}
                fill="none"
                {...strokeOf(winner, side)}
              />
              <Circle cx={x(last)} cy={y(last[side])} r={4} fill={palette[toneOf(winner, side)]} />
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}

/** How one set went: each side's score as it rose, and the score at the end of each run. */
export function RunOfPoints({ match, run: { set, scores } }) {
  const last = scores[scores.length - 1];
  const winner = winnerOf(match, set, last);
  const scorer = (score, before) =>
    SIDES.find(side => score[otherSide(side)] === before[otherSide(side)]);
  return (
    <Card>
      {match.sets.length > 1 && (
        <Text kind="tag" tone="brand">
          {t('Set {{number}}', { number: set })}
        </Text>
      )}
      {SIDES.map(side => (
        <View key={side} style={layout.row}>
          <Svg width={21} height={4} aria-hidden>
            <Line x1={0} x2={21} y1={2} y2={2} {...strokeOf(winner, side)} />
          </Svg>
          <View style={layout.fill}>
            <Text kind="name">{sideOf(match, side).name}</Text>
            {longestRun(scores, side) > 0 && (
              <Note tone="faint">
                {t('Best run: {{points}}|points scored in a row', {
                  points: longestRun(scores, side),
                })}
              </Note>
            )}
          </View>
          <Text kind="figure" tone={toneOf(winner, side)}>
            {last[side]}
          </Text>
        </View>
      ))}
      <Chart winner={winner} scores={scores} />
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scores}
      >
        {scores.slice(1).map((score, index) => (
          <Text
            key={index}
            kind="cell"
            tone={toneOf(winner, scorer(score, scores[index]))}
            style={styles.score}
          >
            {spellScore(score)}
          </Text>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  mark: { position: 'absolute', width: AXIS - gap.x1, lineHeight: 2 * MARGIN, textAlign: 'right' },
  scores: { gap: gap.x1 },
  score: {
    paddingHorizontal: gap.x2,
    paddingVertical: gap.x1,
    borderRadius: corner.badge,
    backgroundColor: palette.sheet,
  },
});
