import { bracketTieTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { stateOf } from '@pelota/rules/match/state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveScore } from '../../../api/live';
import { Icon } from '../../../components/Icon';
import { describeMatch } from '../../../components/match/describeMatch';
import { matchMark } from '../../../components/match/matchMark';
import { SetScores } from '../../../components/match/SetScores';
import { FittedName } from '../../../components/player/FittedName';
import { Text } from '../../../components/Text';
import { Touch, TouchPicture } from '../../../components/Touch';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { showShortDay, showTime } from '../../../utils/dates';
import { useToday } from '../../../utils/useToday';
import { CARD_HEAD } from '../geometry';

/** A narrower card gives each side its sets won, and has their scores in its head. */
const WIDE_FROM = 220;
// not-a-message
const SCREENS = { match: 'Match', player: 'Player', team: 'Team' };

const boxOf = ({ x, y, width, height }) => ({ left: x, top: y, width, height });

/** A bracket's tie in the shape of any other match. */
export function asMatch(tie) {
  const sides = SIDES.flatMap(side => [
    [`${side}TeamId`, tie[side]?.teamId],
    [`${side}PlayerId`, tie[side]?.playerId],
    [`${side}Name`, tie[side]?.name],
  ]);
  const winner = SIDES.find(side => tie[side] && tie[side].teamId === tie.winnerId);
  // Without its keys, a match card shows the tie's own title in place of its round's.
  const title = { round: bracketTieTitle(tie), roundKey: null, stageKey: null };
  return { ...tie, ...Object.fromEntries(sides), ...title, id: tie.matchId, winner };
}

/** What a card's head says of its tie. A side that was replaced says so itself. */
function headOf(match, live, narrow) {
  const ruling = match.ending && match.ruling?.kind !== 'replacement' ? match.ruling : null;
  const mark = matchMark({ ...match, ruling }, live);
  const time = showTime(match.scheduledAt);
  if (!mark) return { title: !match.ending && time, tone: 'muted' };
  const when = narrow ? showShortDay(match.scheduledAt) : time;
  return !live && stateOf(match) === 'stopped'
    ? { ...mark, title: `${mark.title} · ${when}` }
    : mark;
}

function Side({ match, side, lit, width, scores }) {
  const team = match[side];
  const won = match.winner === side;
  const undimmed = team && !match.ending ? 'bright' : 'muted';
  const scoreSize = scores.length > (width < WIDE_FROM ? 1 : 3) ? 11 : 14;
  const taken =
    20 + (team?.seeded ? 20 : 0) + Math.max(scores.length, Number(won)) * 1.55 * scoreSize;
  return (
    <View style={[styles.side, lit && styles.litSide]}>
      <View style={layout.fill}>
        <FittedName
          name={sideOf(match, side).name}
          width={width - taken}
          size={team ? 14 : 12}
          oneLine={Boolean(team?.replaces)}
          weight={won ? 'Bold' : 'Regular'}
          tone={won ? 'brand' : undimmed}
        />
        {team?.replaces && (
          <FittedName
            oneLine
            name={t('In place of {{replaces}}', { replaces: team.replaces })}
            width={width - taken}
            size={11}
            weight="Medium"
            tone="caution"
          />
        )}
      </View>
      {team?.seeded && <Text size={11} weight="Regular" tone="muted">{` (${team.seed})`}</Text>}
      {won && !scores.length && <Icon name="check" size={16} tone="brand" />}
      <SetScores sets={scores} side={side} won={won} size={scoreSize} />
    </View>
  );
}

function setsWonIn(sets) {
  const home = sets.filter(set => set.home > set.away).length;
  return { home, away: sets.length - home };
}

/** `litId` is the followed team's id, if it plays in this tie. One that it may yet reach is `ahead`. */
export const TieCard = memo(({ card, litId, ahead, onOpen }) => {
  useToday();
  const { match: tie, width } = card;
  const stored = asMatch(tie);
  const live = useLiveScore(stored);
  const match = { ...stored, ...(live && { sets: live.sets }) };
  const narrow = width < WIDE_FROM;
  const head = headOf(stored, live, narrow);
  // Under its round's heading, a narrow card needs only its number.
  const title = (narrow && tie.number) || match.round;
  const summed = narrow && tie.ending === 'played' && match.sets.length > 1;
  const scores = summed ? [setsWonIn(match.sets)] : match.sets;
  return (
    <TouchPicture
      label={`${match.round}, ${describeMatch(match, live)}`}
      style={[styles.card, ahead && styles.ahead, Boolean(litId) && styles.lit, boxOf(card)]}
      pictureStyle={layout.fill}
      onPress={() => onOpen(SCREENS.match, tie.matchId)}
    >
      <View style={styles.head}>
        <Text size={11} tone="faint" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text size={11} weight="Medium" tone={head.tone} numberOfLines={1} style={layout.shrink}>
          {head.title || (summed && scoreLine(match))}
        </Text>
      </View>
      {SIDES.map(side => (
        <Side
          key={side}
          {...{ match, side, width, scores }}
          lit={Boolean(litId) && tie[side]?.teamId === litId}
        />
      ))}
    </TouchPicture>
  );
});

export function ChampionCard({ place, team, decided, onOpen }) {
  const unknown = decided ? t('Nobody') : t('To be decided');
  return (
    <Touch
      role={team ? 'link' : 'none'}
      focusable={Boolean(team)}
      style={[styles.card, styles.champion, team && styles.crowned, boxOf(place)]}
      onPress={() =>
        team && onOpen(team.playerId ? SCREENS.player : SCREENS.team, team.playerId ?? team.teamId)
      }
    >
      <View style={styles.crown}>
        <Icon name="trophy" size={28} tone={team ? 'onBrand' : 'faint'} />
        <Text size={12} tone={team ? 'onBrand' : 'faint'}>
          {t('CHAMPION')}
        </Text>
      </View>
      <FittedName
        centred
        name={team?.name ?? unknown}
        width={place.width - 24}
        size={team ? 19 : 16}
        weight={team ? 'ExtraBold' : 'Medium'}
        tone={team ? 'onBrand' : 'muted'}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',

    justifyContent: 'flex-start',
    borderRadius: corner.match,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    overflow: 'hidden',
  },
  ahead: { borderStyle: 'dashed', borderColor: tint('brand', 0.6) },
  lit: { borderStyle: 'solid', borderColor: palette.brand },
  head: {
    ...layout.row,
    gap: gap.x1,
    height: CARD_HEAD,
    paddingHorizontal: gap.x2,
    backgroundColor: palette.card,
  },
  side: {
    ...layout.row,
    flex: 1,
    gap: 2,
    paddingLeft: gap.x2,
    paddingRight: gap.x1,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  litSide: { backgroundColor: tint('brand', 0.15) },
  title: { flex: 1, minWidth: 22 },
  crown: { ...layout.row, gap: gap.x1, marginBottom: gap.x1 },
  champion: {
    ...layout.centre,
    paddingHorizontal: gap.x2,
    borderStyle: 'dashed',
    backgroundColor: palette.page,
  },
  crowned: { borderStyle: 'solid', borderColor: palette.brand, backgroundColor: palette.brand },
});
