import { t } from '@pelota/rules/language';
import { sideOf } from '@pelota/rules/match/matches';
import { timeoutWarnings } from '@pelota/rules/match/timeouts';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { hasKeys } from '../drafts/draft';
import { redSideOf } from '../drafts/edits';
import { gameOf } from '../drafts/quinzes';
import { colourOf } from './sides';

const SECONDS = 60;
const LINGER_SECONDS = 30;

/** The timeout called since the last rally, if the report still has it. */
export function runningTimeout(draft) {
  const step = draft.steps.filter(each => each.side).pop();
  const stands = draft.content.timeouts.some(({ id }) => id === step?.timeout?.id);
  // A watcher has no step for a rally, and knows of one by the score.
  return stands && (hasKeys(draft) || step.game === gameOf(draft)) ? step : null;
}

/**
 * Counts a timeout's minute down from when it was called, so that a restart does not reset it.
 * It stands in for its `children` until it is over.
 */
export function TimeoutClock({ bundle: { match, format }, draft, step, tall, children }) {
  const { side, calledAt, timeout } = step;
  const [now, setNow] = useState(Date.now);
  const left = Math.min(SECONDS, SECONDS - Math.floor((now - calledAt) / 1000));
  const gone = left < -LINGER_SECONDS;
  useEffect(() => {
    const timer = gone ? undefined : setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, [gone]);
  if (gone) return children;

  const { tone } = colourOf(side, redSideOf(draft));
  const { teamId, name } = sideOf(match, side);
  const { timeouts } = draft.content;
  const warning = timeoutWarnings(timeouts, format, match).find(
    each => each.teamId === teamId && each.set === timeout.set,
  );
  const shown = Math.max(0, left);
  return (
    <View style={[styles.clock, tall && styles.roomy, { backgroundColor: tint(tone, 0.15) }]}>
      <View role="status" style={layout.fill}>
        {warning && shown ? (
          <Text size={13} weight="Regular" tone="caution">
            {warning.message}
          </Text>
        ) : (
          <Text size={14}>{shown ? t('Timeout for {{name}}', { name }) : t('Time is up')}</Text>
        )}
      </View>
      <Text role="timer" size={tall ? 30 : 20} tone={tone} style={styles.time}>
        {`${Math.floor(shown / 60)}:${String(shown % 60).padStart(2, '0')}`}
      </Text>
      <View
        style={[
          styles.bar,
          { width: `${(100 * shown) / SECONDS}%`, backgroundColor: palette[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    ...layout.row,
    minHeight: 30,
    paddingBottom: 3,
    paddingHorizontal: gap.x2,
    borderRadius: corner.key,
    overflow: 'hidden',
  },
  roomy: { paddingHorizontal: gap.x3, paddingTop: 6, paddingBottom: 6 },
  time: { fontVariant: ['tabular-nums'] },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3 },
});
