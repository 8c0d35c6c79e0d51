import { messages, t } from '@pelota/rules/language';
import { SIDES, maxSets, setTarget } from '@pelota/rules/match/formats';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { hasQuinzes, hasVal, quinzeCall } from '@pelota/rules/match/quinzes';
import { scoreboard } from '@pelota/rules/match/scoring';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useAnnouncement } from '../../../services/screenReader';
import { THUMB, corner, gap, layout, palette, tint } from '../../../theme';
import { useReport } from '../components/ReportGate';
import { hasKeys } from '../drafts/draft';
import { redSideOf, swapColours } from '../drafts/edits';
import { hasQuinzesInPlay, quinzesOf } from '../drafts/quinzes';
import { OnCourt } from './OnCourt';
import { colourOf } from './sides';
import { TimeoutClock, runningTimeout } from './TimeoutClock';
import { useRoom } from './useRoom';

const CHANCES = messages({ set: 'Set point', match: 'Match point' });
const SHARED_CHANCES = messages({ set: 'Set point for both', match: 'Match point for both' });
const FIGURES = { least: 36, leading: 1.1 };

function callOf({ winner, chances, over }, quinzes, match) {
  if (winner) return t('Won by {{name}}', { name: sideOf(match, winner).name });
  if (over) return t('Check the sets in the full report');
  const close = SIDES.filter(side => chances[side] && (!quinzes || hasVal(quinzes, side)));
  if (close.length === 2 && chances.home === chances.away) return SHARED_CHANCES[chances.home];
  return close.map(side => `${CHANCES[chances[side]]}: ${sideOf(match, side).name}`).join(' · ');
}

/** "Sent" speaks of the report, so officials who share a match are told what it leaves out. */
function hintOf({ format, officials }, draft) {
  if (hasKeys(draft) && !draft.content.sets.length && !draft.quinzes && !draft.redSide)
    return t('Tap the side that scores');
  if (officials.length < 2 || !hasKeys(draft)) return null;
  if (hasQuinzes(format) && !draft.report.hasKeys && !hasQuinzesInPlay(draft))
    return t("Tap this game's quinzes so far.");
  return hasQuinzes(format)
    ? t('Quinzes and colors stay on this phone.')
    : t('Colors stay on this phone.');
}

const Caption = memo(({ call, hint }) => (
  <View style={[styles.call, Boolean(call) && styles.called]}>
    {call ? (
      <Text size={14} tone="brand" centred>
        {call}
      </Text>
    ) : (
      hint && (
        <Text size={13} weight="Regular" tone="muted" centred>
          {hint}
        </Text>
      )
    )}
  </View>
));

const SideTitles = memo(({ redSide }) => (
  <View aria-hidden style={styles.pair}>
    {SIDES.map(side => colourOf(side, redSide)).map(({ title, tone }) => (
      <Text key={title} size={12} tone={tone} centred style={[styles.heading, layout.fill]}>
        {t(title)}
      </Text>
    ))}
  </View>
));

const Points = memo(({ tone, points, size }) => (
  <View style={styles.side}>
    <Text size={size} tone={tone} numberOfLines={1} style={{ lineHeight: size * FIGURES.leading }}>
      {points}
    </Text>
  </View>
));

/** The score, in figures as large as the room that the rest of the panel leaves. */
function Score({ board, label, inSets, redSide, tall }) {
  const most = tall ? 88 : 64;
  const [size, setSize] = useState(FIGURES.least);
  const fit = ({ nativeEvent: { layout: room } }) =>
    room.height && setSize(Math.min(most, Math.floor(room.height / FIGURES.leading)));
  const [home, away] = SIDES.map(side => (
    <Points key={side} tone={colourOf(side, redSide).tone} points={board.set[side]} size={size} />
  ));
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.room, { maxHeight: most * FIGURES.leading + gap.x2 }]}
      onLayout={fit}
    >
      <View style={styles.score}>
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
    </View>
  );
}

function Quinzes({ quinzes, redSide, tall }) {
  const [home, away] = SIDES.map(side => quinzeCall(quinzes[side]));
  const label = t('Quinzes: {{home}}-{{away}}', { home, away });
  useAnnouncement(label, { interrupts: true });
  return (
    <View accessible role="status" aria-label={label} style={styles.pair}>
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
  const { sets, starters, substitutions } = draft.content;
  const board = scoreboard(format, sets);
  const { tall } = useRoom();
  const redSide = redSideOf(draft);
  const quinzes = hasQuinzes(format) && !board.over && hasKeys(draft) && quinzesOf(draft);
  const call = callOf(board, quinzes, match);
  const inSets = maxSets(format) > 1;
  const target = setTarget(format, board.index);
  const earlier = scoreLine({ sets: sets.slice(0, board.index) });
  const score = t('Score: {{home}}-{{away}}', { home: board.set.home, away: board.set.away });
  useAnnouncement(call ? `${score}. ${call}` : score, { interrupts: true });
  const timeout = runningTimeout(draft);
  const caption = <Caption call={call} hint={hintOf(bundle, draft)} />;
  return (
    <View style={[styles.panel, tall && styles.roomy]}>
      <Text size={12} tone="muted" centred style={[styles.heading, styles.besideSwap]}>
        {inSets
          ? t('Set {{number}}, to {{target}}|the score that wins', {
              number: board.index + 1,
              target,
            })
          : t('to {{target}}|the score that wins', { target })}
        {Boolean(earlier) && `  ·  ${t('after {{scores}}|of earlier sets', { scores: earlier })}`}
      </Text>
      <View style={styles.middle}>
        {tall && <SideTitles redSide={redSide} />}
        <Score label={score} {...{ board, inSets, redSide, tall }} />
        {quinzes && <Quinzes {...{ quinzes, redSide, tall }} />}
        {(tall || !timeout) && (
          <OnCourt
            named={!hasKeys(draft)}
            {...{ bundle, standIns: draft.standIns, starters, substitutions, tall }}
          />
        )}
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
    paddingHorizontal: gap.x2,
    paddingVertical: gap.x1,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  roomy: { paddingVertical: gap.x2, gap: gap.x1 },
  heading: { paddingTop: gap.x1, textTransform: 'uppercase', letterSpacing: 0.6 },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: gap.x1 },
  room: {
    flexGrow: 1,
    minHeight: FIGURES.least * FIGURES.leading,
  },
  score: { ...layout.cover, flexDirection: 'row', alignItems: 'center' },
  side: { ...layout.fill, alignItems: 'center' },
  sets: { ...layout.centre, width: THUMB },
  pair: { flexDirection: 'row', gap: THUMB },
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
