import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { corner, gap, palette } from '../../../theme';
import { SIDE_TONES } from './Keys';

const SHOWN = 7;
const WORDS = {
  timeout: 'Timeout',
  ball: 'Ball',
  typed: 'Typed',
  'substitutions.added': 'Sub',
  'incidents.added': 'Incident',
};

/** The latest steps, newest on the right, each in the colour of its side's key. */
export function RecentEvents({ steps: all }) {
  const steps = all.filter(step => step.score ?? WORDS[step.kind]);
  const from = Math.max(0, steps.length - SHOWN);
  return (
    <View aria-hidden style={styles.strip}>
      {steps
        .slice(from)
        .map((step, index) => (
          <View key={from + index} style={styles.event}>
            <Text size={13} tone={SIDE_TONES[step.side] ?? 'muted'}>
              {step.score ?? WORDS[step.kind]}
            </Text>
          </View>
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
