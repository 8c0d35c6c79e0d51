import { SIDES } from '@pelota/rules/formats';
import { ENDING_MARKS, sideOf } from '@pelota/rules/matches';
import { rulingMark } from '@pelota/rules/rulings';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { describeMatch } from '../../../components/match/describeMatch';
import { SetScores } from '../../../components/match/SetScores';
import { Text } from '../../../components/Text';
import { Touch, TouchPicture } from '../../../components/Touch';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { showTime } from '../../../utils/dates';
import { CARD } from '../geometry';

/** A bracket's tie in the shape of any other match.   */
export function asMatch(tie) {
  const sides = SIDES.flatMap(side => [
    [`${side}TeamId`, tie[side]?.teamId],
    [`${side}PlayerId`, tie[side]?.playerId],
    [`${side}Name`, tie[side]?.name],
  ]);
  const winner = SIDES.find(side => tie[side] && tie[side].teamId === tie.winnerId);
  return { ...tie, ...Object.fromEntries(sides), id: tie.matchId, round: tie.title, winner };
}

function stateOf({ status, ending, ruling, scheduledAt }) {
  if (ending && ruling && ruling.kind !== 'replacement') return [rulingMark({ ruling }), 'caution'];
  if (status === 'in_progress') return ['In progress', 'bad'];
  if (status === 'postponed') return ['Postponed', 'caution'];
  return ending ? [ENDING_MARKS[ending], 'caution'] : [showTime(scheduledAt), 'muted'];
}

function Side({ match, side, lit }) {
  const team = match[side];
  const won = match.winner === side;
  const undimmed = team && !match.ending ? 'bright' : 'muted';
  return (
    <View style={[styles.side, lit && styles.litSide]}>
      <Text size={11} tone="muted" style={styles.seed}>
        {team?.seeded && team.seed}
      </Text>
      <View style={layout.fill}>
        <Text
          size={14}
          weight={won ? 'Bold' : 'Regular'}
          tone={won ? 'brand' : undimmed}
          numberOfLines={team?.replaces ? 1 : 2}
          style={styles.name}
        >
          {sideOf(match, side).name}
        </Text>
        {team?.replaces && (
          <Text size={11} weight="Medium" tone="caution" numberOfLines={1}>
            In place of {team.replaces}
          </Text>
        )}
      </View>
      {won && !match.sets.length && <Icon name="check" size={16} tone="brand" />}
      <SetScores sets={match.sets} side={side} won={won} size={match.sets.length > 3 ? 11 : 14} />
    </View>
  );
}

/** `litId` is the followed team's id, if it plays in this tie. */
export const TieCard = memo(({ card: { match: tie, x, y }, litId, onOpen }) => {
  const match = asMatch(tie);
  const [state, tone] = stateOf(tie);
  return (
    <TouchPicture
      label={`${tie.title}, ${describeMatch(match)}`}
      style={[styles.card, Boolean(litId) && styles.lit, { left: x, top: y }]}
      onPress={() => onOpen('Match', tie.matchId)}
    >
      <View style={styles.head}>
        <Text size={11} tone="faint" numberOfLines={1} style={layout.fill}>
          {tie.title}
        </Text>
        <Text size={11} weight="Medium" tone={tone}>
          {state}
        </Text>
      </View>
      {SIDES.map(side => (
        <Side
          key={side}
          match={match}
          side={side}
          lit={Boolean(litId) && tie[side]?.teamId === litId}
        />
      ))}
    </TouchPicture>
  );
});

export function ChampionCard({ place: { x, y }, team, decided, onOpen }) {
  const unknown = decided ? 'Nobody' : 'To be decided';
  return (
    <Touch
      role={team ? 'link' : 'none'}
      focusable={Boolean(team)}
      style={[styles.card, styles.champion, team && styles.crowned, { left: x, top: y }]}
      onPress={() =>
        team && onOpen(team.playerId ? 'Player' : 'Team', team.playerId ?? team.teamId)
      }
    >
      <Icon name="trophy" size={44} tone={team ? 'onBrand' : 'faint'} />
      <View style={layout.fill}>
        <Text size={11} tone={team ? 'onBrand' : 'faint'}>
          CHAMPION
        </Text>
        <Text size={18} weight="ExtraBold" tone={team ? 'onBrand' : 'muted'} numberOfLines={3}>
          {team?.name ?? unknown}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: CARD.width,
    height: CARD.height,
    justifyContent: 'flex-start',
    borderRadius: corner.match,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    overflow: 'hidden',
  },
  lit: { borderColor: palette.brand },
  head: {
    ...layout.row,
    gap: gap.x1,
    height: CARD.head,
    paddingHorizontal: gap.x2,
    backgroundColor: palette.card,
  },
  side: {
    ...layout.row,
    gap: gap.x1,
    height: CARD.row,
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  litSide: { backgroundColor: tint('brand', 0.15) },
  seed: { minWidth: 12, textAlign: 'center' },
  name: { lineHeight: 16 },
  champion: {
    ...layout.row,
    gap: gap.x3,
    paddingHorizontal: gap.x4,
    borderStyle: 'dashed',
    backgroundColor: palette.page,
  },
  crowned: { borderStyle: 'solid', borderColor: palette.brand, backgroundColor: palette.brand },
});
