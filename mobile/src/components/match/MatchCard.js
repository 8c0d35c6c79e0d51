import { SIDES } from '@pelota/rules/formats';
import { ENDING_MARKS, sideOf, teamIdsOf } from '@pelota/rules/matches';
import { rulingMark } from '@pelota/rules/rulings';
import { roundTitle } from '@pelota/rules/stageText';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { THUMB, gap, layout, tint } from '../../theme';
import { showTime } from '../../utils/dates';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProfileLink } from '../player/ProfileLink';
import { Note, Text } from '../Text';
import { Cover } from '../Touch';
import { describeMatch } from './describeMatch';
import { SetScores } from './SetScores';

const EDGES = { in_progress: 'bad', reported: 'brand' };

export function MatchBadge({ match }) {
  if (match.ruling && !['in_progress', 'postponed'].includes(match.status))
    return <Badge title={rulingMark(match)} tone="caution" />;
  if (match.status === 'in_progress')
    return <Badge title={match.adjourned ? 'Unfinished' : 'In progress'} tone="bad" />;
  if (match.status === 'postponed') return <Badge title="Postponed" tone="caution" />;
  return ENDING_MARKS[match.ending] ? (
    <Badge title={ENDING_MARKS[match.ending]} tone="caution" />
  ) : null;
}

function SideLine({ match, side }) {
  const { teamId, playerId, name } = sideOf(match, side);
  const won = match.winner === side;
  return (
    <View style={styles.side}>
      {teamId ? (
        <ProfileLink teamId={teamId} playerId={playerId} style={styles.name}>
          <Text kind={won ? 'strong' : 'body'} tone={won ? 'brand' : 'bright'}>
            {name}
          </Text>
        </ProfileLink>
      ) : (
        <Text tone="faint" style={[layout.shrink, styles.inert]}>
          {name}
        </Text>
      )}
      <SetScores sets={match.sets} side={side} won={won} />
    </View>
  );
}

/**
 * A match in a list. A name opens its profile, and the rest of the card opens the match, or does
 * `onPress`. `children` go at its foot.
 */
export function MatchCard({ match, inCompetition, followedId, onPress, children }) {
  const navigation = useNavigation();
  const open = onPress ?? (() => navigation.push('Match', { id: match.id }));
  return (
    <Card
      edge={EDGES[match.status] ?? 'outline'}
      style={[
        styles.card,
        Boolean(followedId) && teamIdsOf(match).includes(followedId) && styles.followed,
      ]}
    >
      <Cover label={describeMatch(match)} onPress={open} />
      <View style={styles.head}>
        <Text kind="tag" tone="brand">
          {roundTitle(match)}
        </Text>
        <Note>{showTime(match.scheduledAt)}</Note>
      </View>
      {SIDES.map(side => (
        <SideLine key={side} match={match} side={side} />
      ))}
      <View style={[layout.row, styles.inert]}>
        <Note tone="faint" style={layout.fill}>
          {[!inCompetition && match.competitionName, match.venue].filter(Boolean).join(' · ')}
        </Note>
        <MatchBadge match={match} />
        <Icon name="chevron-right" size={18} tone="faint" />
      </View>
      {children && <View style={styles.foot}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  followed: { backgroundColor: tint('brand', 0.1) },
  inert: { pointerEvents: 'none' },
  head: { ...layout.wrap, justifyContent: 'space-between', pointerEvents: 'none' },
  side: {
    ...layout.row,
    justifyContent: 'space-between',
    minHeight: THUMB,
    pointerEvents: 'box-none',
  },
  name: { flexShrink: 1 },
  foot: { paddingTop: gap.x3, gap: gap.x2, pointerEvents: 'box-none' },
});
