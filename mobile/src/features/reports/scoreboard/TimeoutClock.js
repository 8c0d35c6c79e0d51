import { sideOf } from '@pelota/rules/matches';
import { timeoutWarnings } from '@pelota/rules/timeouts';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { redSideOf } from '../drafts/edits';
import { colourOf } from './sides';

const SECONDS = 60;
const LINGER_SECONDS = 30;

/** The timeout called since the last rally, if any. */
export function runningTimeout({ steps }) {
  const step = steps.filter(each => each.side).pop();
  return step?.calledAt ? step : null;
}

/** Counts a timeout's minute down from when it was called, so that a restart does not reset it. */
export function TimeoutClock({ bundle: { match, format }, draft, step: { side, calledAt } }) {
  const [now, setNow] = useState(Date.now);
  const left = Math.min(SECONDS, SECONDS - Math.floor((now - calledAt) / 1000));
  const gone = left < -LINGER_SECONDS;
  useEffect(() => {
    const timer = gone ? undefined : setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, [gone]);
  if (gone) return null;

  const { tone } = colourOf(side, redSideOf(draft));
  const { teamId, name } = sideOf(match, side);
  const { timeouts } = draft.content;
  const warning = timeoutWarnings(timeouts, format, match).find(
    each => each.teamId === teamId && each.set === timeouts[timeouts.length - 1].set,
  );
  const shown = Math.max(0, left);
  return (
    <View style={[styles.clock, { backgroundColor: tint(tone, 0.15) }]}>
      <View role="status" style={layout.fill}>
        {warning && shown ? (
          <Note tone="caution">{warning.message}</Note>
        ) : (
          <Text kind="label">{shown ? `Timeout for ${name}` : 'Time is up'}</Text>
        )}
      </View>
      <Text role="timer" size={30} tone={tone} style={styles.time}>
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
    paddingHorizontal: gap.x3,
    paddingVertical: 6,
    borderRadius: corner.key,
    overflow: 'hidden',
  },
  time: { fontVariant: ['tabular-nums'] },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3 },
});
