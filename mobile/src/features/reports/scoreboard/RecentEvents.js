import { messages } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { corner, gap, palette } from '../../../theme';
import { colourOf } from './sides';

const SHOWN = 7;
const WORDS = messages({
  timeout: 'Timeout',
  ball: 'Ball',
  typed: 'Typed|score',
  'substitutions.added': 'Sub|short for substitution',
  'incidents.added': 'Incident',
});

function Event({ step, colour }) {
  const counts = step.kind === 'point';
  return (
    <View style={[styles.event, counts && { backgroundColor: palette[colour.fill] }]}>
      <Text size={13} tone={counts ? 'bright' : (colour?.tone ?? 'muted')}>
        {step.score ?? WORDS[step.kind]}
      </Text>
    </View>
  );
}

/** The latest steps, newest on the right, each in its side's colour. Those that count are filled. */
export function RecentEvents({ steps: all, redSide }) {
  const sinceChoice = all.slice(all.map(step => step.kind).lastIndexOf('version') + 1);
  const steps = sinceChoice.filter(step => step.score ?? WORDS[step.kind]);
  const from = Math.max(0, steps.length - SHOWN);
  return (
    <View aria-hidden style={styles.strip}>
      {steps
        .slice(from)
        .map((step, index) => (
          <Event
            key={from + index}
            step={step}
            colour={step.side && colourOf(step.side, redSide)}
          />
        ))
        .reverse()}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: gap.x1,
    height: 28,
    overflow: 'hidden',
  },
  event: {
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: gap.x2,
    borderRadius: corner.round,
    backgroundColor: palette.raised,
  },
});
