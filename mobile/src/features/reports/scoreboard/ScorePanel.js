import { SIDES, maxSets, setTarget } from '@pelota/rules/formats';
import { messages, t } from '@pelota/rules/language';
import { scoreLine, sideOf } from '@pelota/rules/matches';
import { hasQuinzes, hasVal, quinzeCall } from '@pelota/rules/quinzes';
import { scoreboard } from '@pelota/rules/scoring';
import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Note, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useAnnouncement } from '../../../services/screenReader';
import { THUMB, corner, gap, layout, palette, tint } from '../../../theme';
import { useReport } from '../components/ReportGate';
import { redSideOf, swapColours } from '../drafts/edits';
import { quinzesOf } from '../drafts/quinzes';
import { colourOf } from './sides';
import { TimeoutClock, runningTimeout } from './TimeoutClock';

const CHANCES = messages({ set: 'Set point', match: 'Match point' });
const SHARED_CHANCES = messages({ set: 'Set point for both', match: 'Match point for both' });
const TALL_SCREEN = 720;

function callOf({ winner, chances, over }, quinzes, match) {
  if (winner) return t('Won by {{name}}', { name: sideOf(match, winner).name });
  if (over) return t('Check the sets in the full report');
  const close = SIDES.filter(side => chances[side] && (!quinzes || hasVal(quinzes, side)));
  if (close.length === 2 && chances.home === chances.away) return SHARED_CHANCES[chances.home];
  return close.map(side => `${CHANCES[chances[side]]}: ${sideOf(match, side).name}`).join(' · ');
}

/** "Sent" speaks of the report, so officials who share a match are told what it leaves out. */
function hintOf({ format, officials }, draft) {
  if (!draft.content.sets.length && !draft.quinzes && !draft.redSide)
    return t('Tap the side that scores');
  if (officials.length < 2) return null;
  return hasQuinzes(format)
    ? t('Quinzes and colors stay on this phone.')
    : t('Colors stay on this phone.');
}

const Caption = memo(({ call, hint }) => (
  <View style={[styles.call, Boolean(call) && styles.called]}>
    {call ? (
      <Text kind="label" tone="brand" centred>
        {call}
      </Text>
    ) : (
      hint && <Note centred>{hint}</Note>
    )}
  </View>
));

const SideScore = memo(({ colour, points, tall }) => (
  <View style={styles.side}>
    {tall && (
      <Text size={12} tone={colour.tone} style={styles.heading}>
        {t(colour.title)}
      </Text>
    )}
    <Text size={tall ? 88 : 56} tone={colour.tone} numberOfLines={1} style={!tall && styles.tight}>
      {points}
    </Text>
  </View>
));

function Quinzes({ quinzes, redSide, tall }) {
  const [home, away] = SIDES.map(side => quinzeCall(quinzes[side]));
  const label = t('Quinzes: {{home}}-{{away}}', { home, away });
  useAnnouncement(label, { interrupts: true });
  return (
    <View accessible role="status" aria-label={label} style={styles.quinzes}>
      {SIDES.map(side => (
        <View key={side} style={styles.side}>
          <Text
            size={tall ? 30 : 20}
            centred
            style={[styles.quinze, { backgroundColor: palette[colourOf(side, redSide).fill] }]}
          >
            {quinzeCall(quinzes[side])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const SwapKey = memo(({ edit }) => (
  <Touch label={t('Swap red and blue')} style={styles.swap} onPress={() => edit(swapColours)}>
    <Icon name="swap-horizontal" size={20} />
    <Text size={11} weight="Medium" tone="muted">
      {t('Swap')}
    </Text>
  </Touch>
));

export const ScorePanel = memo(({ matchId }) => {
  const { bundle, draft, edit } = useReport(matchId);
  const { match, format } = bundle;
  const { sets } = draft.content;
  const board = scoreboard(format, sets);
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const redSide = redSideOf(draft);
  const quinzes = hasQuinzes(format) && !board.over && quinzesOf(draft);
  const call = callOf(board, quinzes, match);
  const inSets = maxSets(format) > 1;
  const target = setTarget(format, board.index);
  const earlier = scoreLine({ sets: sets.slice(0, board.index) });
  const score = t('Score: {{home}}-{{away}}', { home: board.set.home, away: board.set.away });
  useAnnouncement(call ? `${score}. ${call}` : score, { interrupts: true });
  const [home, away] = SIDES.map(side => (
    <SideScore key={side} colour={colourOf(side, redSide)} points={board.set[side]} tall={tall} />
  ));
  const timeout = runningTimeout(draft);
  const caption = <Caption call={call} hint={hintOf(bundle, draft)} />;
  return (
    <View style={styles.panel}>
      <Text size={12} tone="muted" centred style={[styles.heading, styles.besideSwap]}>
        {inSets
          ? t('Set {{number}}, to {{target}}|the score that wins', {
              number: board.index + 1,
              target,
            })
          : t('to {{target}}|the score that wins', { target })}
        {Boolean(earlier) && `  ·  ${t('after {{scores}}|of earlier sets', { scores: earlier })}`}
      </Text>
      <View>
        <View accessible role="status" aria-label={score} style={styles.score}>
          {home}
          <View style={styles.sets}>
            <Text size={20}>{inSets ? `${board.won.home}–${board.won.away}` : '–'}</Text>
            {inSets && (
              <Text size={11} weight="Medium" tone="faint">
                {t('sets')}
              </Text>
            )}
          </View>
          {away}
        </View>
        {quinzes && <Quinzes {...{ quinzes, redSide, tall }} />}
      </View>
      <SwapKey edit={edit} />
      {timeout ? (
        <>
          {tall && Boolean(call) && caption}
          <TimeoutClock key={timeout.calledAt} step={timeout} {...{ bundle, draft, tall }}>
            {!(tall && call) && caption}
          </TimeoutClock>
        </>
      ) : (
        caption
      )}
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
  tight: { lineHeight: 62 },
  side: { ...layout.fill, alignItems: 'center' },
  sets: { ...layout.centre, width: THUMB },
  quinzes: { flexDirection: 'row', gap: THUMB },
  quinze: { width: 80, borderRadius: corner.key },
  swap: { position: 'absolute', top: 0, right: gap.x1, alignItems: 'center' },
  besideSwap: { paddingHorizontal: THUMB - gap.x1 },
  call: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: gap.x2,
    borderRadius: corner.badge,
  },
  called: { backgroundColor: tint('brand', 0.15) },
});
