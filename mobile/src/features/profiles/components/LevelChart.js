import { t } from '@pelota/rules/language';
import { PROVISIONAL_MATCHES } from '@pelota/rules/ranking/levels';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { palette, tint } from '../../../theme';
import { showDay } from '../../../utils/dates';

export const CHART_HEIGHT = 132;
const [AXIS, INSET] = [34, 8];
const MOST_DOTS = 20;

/** Three to five round levels that enclose the given ones. */
function rulesFor(low, high) {
  const spacing = [10, 20, 50, 100, 200].find(each => 3 * each >= high - low) ?? 500;
  const first = Math.floor(low / spacing);
  const length = Math.max(3, Math.ceil(high / spacing) - first + 1);
  return Array.from({ length }, (_, index) => (first + index) * spacing);
}

/** A level after each match, oldest first and evenly spaced. The line is dashed while it was provisional. */
export function LevelChart({ steps }) {
  const [width, setWidth] = useState(0);
  const levels = [steps[0].before, ...steps.map(step => step.after)];
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const [from, to] = [steps[0], steps[steps.length - 1]].map(step => showDay(step.playedAt));
  const rules = rulesFor(low, high);
  const span = rules[rules.length - 1] - rules[0];
  const x = index => AXIS + ((width - AXIS - INSET) * index) / steps.length;
  const y = level => INSET + (CHART_HEIGHT - 2 * INSET) * (1 - (level - rules[0]) / span);
  const points = levels.map((level, index) => `${x(index)} ${y(level)}`);
  const through = some => `M${some.join('L')}`;
  const line = { fill: 'none', stroke: palette.brand, strokeWidth: 2, strokeLinejoin: 'round' };
  return (
    <View
      role="img"
      accessible
      aria-label={t(
        'Level over time: from {{first}} on {{from}} to {{last}} on {{to}}. Highest {{high}}, lowest {{low}}.',
        { first: levels[0], last: levels[steps.length], from, to, high, low },
      )}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {rules.map(level => (
          <Text
            key={level}
            size={11}
            weight="Regular"
            tone="faint"
            style={[styles.rule, { top: y(level) - INSET }]}
          >
            {level}
          </Text>
        ))}
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Path
              d={rules.map(level => `M${AXIS} ${y(level)}H${width}`).join('')}
              stroke={tint('bright', 0.1)}
            />
            <Path d={`${through(points)}V${y(rules[0])}H${AXIS}Z`} fill={tint('brand', 0.1)} />
            <Path
              d={through(points.slice(0, PROVISIONAL_MATCHES + 1))}
              strokeDasharray="4 4"
              {...line}
            />
            {steps.length > PROVISIONAL_MATCHES && (
              <Path d={through(points.slice(PROVISIONAL_MATCHES))} {...line} />
            )}
            {steps.map(({ matchId, after }, index) => {
              const isLast = index === steps.length - 1;
              return (
                (isLast || steps.length <= MOST_DOTS) && (
                  <Circle
                    key={matchId}
                    cx={x(index + 1)}
                    cy={y(after)}
                    r={isLast ? 5 : 3}
                    fill={palette.brand}
                  />
                )
              );
            })}
          </Svg>
        )}
      </View>
      <View style={styles.days}>
        {[...new Set([from, to])].reverse().map(day => (
          <Text key={day} size={11} weight="Regular" tone="faint">
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  rule: { position: 'absolute', lineHeight: 2 * INSET },
  days: { flexDirection: 'row-reverse', justifyContent: 'space-between', marginLeft: AXIS },
});
