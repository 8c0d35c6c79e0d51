import { SIDES, maxSets, setTarget } from '@pelota/rules/formats';
import { scoreLine, sideOf } from '@pelota/rules/matches';
import { scoreboard } from '@pelota/rules/scoring';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { useReport } from '../components/ReportGate';
import { SIDE_TONES } from './Keys';

const CHANCES = { set: 'Set point', match: 'Match point' };
const TALL_SCREEN = 720;

function callOf({ winner, chances, over }, match) {
  if (winner) return `Won by ${sideOf(match, winner).name}`;
  if (over) return 'Check the sets in the full report';
  if (chances.home && chances.home === chances.away) return `${CHANCES[chances.home]} for both`;
  return SIDES.filter(side => chances[side])
    .map(side => `${CHANCES[chances[side]]}: ${sideOf(match, side).name}`)
    .join(' · ');
}

const SideScore = memo(({ side, name, points, tall }) => (
  <View style={styles.side}>
    <Text size={tall ? 88 : 56} tone={SIDE_TONES[side]} numberOfLines={1}>
      {points}
    </Text>
    {tall && (
      <Text size={14} weight="Medium" tone="muted" centred numberOfLines={2}>
        {name}
      </Text>
    )}
  </View>
));

export const ScorePanel = memo(({ matchId }) => {
  const {
    bundle: { match, format },
    draft,
  } = useReport(matchId);
  const { sets } = draft.content;
  const board = scoreboard(format, sets);
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const call = callOf(board, match);
  const inSets = maxSets(format) > 1;
  const earlier = scoreLine({ sets: sets.slice(0, board.index) });
  const [home, away] = SIDES.map(side => (
    <SideScore
      key={side}
      side={side}
      name={sideOf(match, side).name}
      points={board.set[side]}
      tall={tall}
    />
  ));
  return (
    <View style={styles.panel}>
      <Text size={12} tone="muted" centred style={styles.heading}>
        {inSets && `Set ${board.index + 1}, `}to {setTarget(format, board.index)}
        {Boolean(earlier) && `  ·  after ${earlier}`}
      </Text>
      <View
        accessible
        role="status"
        aria-label={`Score: ${board.set.home}-${board.set.away}`}
        style={styles.score}
      >
        {home}
        <View style={styles.sets}>
          <Text size={20}>{inSets ? `${board.won.home}–${board.won.away}` : '–'}</Text>
          {inSets && (
            <Text size={11} weight="Medium" tone="faint">
              sets
            </Text>
          )}
        </View>
        {away}
      </View>
      <View style={[styles.call, Boolean(call) && styles.called]}>
        {call ? (
          <Text kind="label" tone="brand" centred>
            {call}
          </Text>
        ) : (
          !sets.length && <Note centred>Tap the side that scores</Note>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: gap.x2,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  heading: { paddingTop: gap.x1, textTransform: 'uppercase', letterSpacing: 0.6 },
  score: { flexDirection: 'row' },
  side: { ...layout.fill, alignItems: 'center' },
  sets: { ...layout.centre, width: 44 },
  call: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: gap.x2,
    borderRadius: corner.badge,
  },
  called: { backgroundColor: tint('brand', 0.15) },
});
