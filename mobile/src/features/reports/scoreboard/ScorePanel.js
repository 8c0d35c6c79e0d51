import { t } from '@pelota/rules/language';
import { SIDES, maxSets, setTarget } from '@pelota/rules/match/formats';
import { scoreLine } from '@pelota/rules/match/matches';
import { hasQuinzes } from '@pelota/rules/match/quinzes';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { THUMB, corner, gap, layout, palette, tint } from '../../../theme';
import { hasKeys } from '../drafts/draft';
import { redSideOf, swapColours } from '../drafts/edits';
import { hasQuinzesInPlay } from '../drafts/quinzes';
import { LiveScore } from './LiveScore';
import { OnCourt } from './OnCourt';
import { colourOf } from './sides';
import { standingOf } from './standing';
import { TimeoutClock, runningTimeout } from './TimeoutClock';
import { useRoom } from './useRoom';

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

const SwapKey = memo(({ edit }) => (
  <Touch label={t('Swap red and blue')} style={styles.swap} onPress={() => edit(swapColours)}>
    <Icon name="swap-horizontal" size={20} />
    <Text size={11} weight="Medium" tone="muted">
      {t('Swap')}
    </Text>
  </Touch>
));

export function ScorePanel({ report }) {
  const { bundle, draft, edit } = report;
  const { match, format } = bundle;
  const { sets, starters, substitutions } = draft.content;
  const { board, call } = standingOf(report);
  const { tall } = useRoom();
  const redSide = redSideOf(draft);
  const inSets = maxSets(format) > 1;
  const target = setTarget(format, board.index);
  const earlier = scoreLine({ sets: sets.slice(0, board.index) });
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
        <LiveScore matchId={match.id} {...{ inSets, redSide, tall }} />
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
}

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
  pair: { flexDirection: 'row', gap: THUMB },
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
