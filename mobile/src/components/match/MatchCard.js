import { roundTitle } from '@pelota/rules/competition/stageText';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf, startersLine, teamIdsOf } from '@pelota/rules/match/matches';
import { stateOf } from '@pelota/rules/match/state';
import { edgeOf } from '@pelota/rules/screens/match';
import { matchMark } from '@pelota/rules/screens/matchMark';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLiveScore } from '../../api/live';
import { THUMB, gap, layout, tint } from '../../theme';
import { showTime } from '../../utils/dates';
import { useNarrow } from '../../utils/useNarrow';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProfileLink } from '../player/ProfileLink';
import { Note, Text } from '../Text';
import { Cover } from '../Touch';
import { describeMatch } from './describeMatch';
import { SetScores } from './SetScores';

export function MatchBadge({ match, live }) {
  const mark = matchMark(match, live);
  return mark && <Badge {...mark} />;
}

function SideLine({ match, side, live }) {
  const { teamId, playerId, name } = sideOf(match, side);
  const won = match.winner === side;
  const players = match[`${side}Players`] || startersLine(match, side, match.starters);
  const narrow = useNarrow();
  const plain = teamId ? 'bright' : 'faint';
  return (
    <>
      <View style={styles.side}>
        {teamId && !narrow && (
          <View style={styles.crest}>
            <Avatar name={name} size={34} />
            <ProfileLink teamId={teamId} playerId={playerId} label={name} style={layout.cover} />
          </View>
        )}
        <View style={styles.name}>
          <Text kind={won ? 'strong' : 'body'} tone={won ? 'brand' : plain}>
            {name}
          </Text>
        </View>
        <SetScores
          sets={(live ?? match).sets}
          side={side}
          won={won}
          inPlay={live?.state === 'playing'}
        />
      </View>
      {Boolean(players) && (
        <Note style={[styles.players, !narrow && styles.pastCrest]}>{players}</Note>
      )}
    </>
  );
}

/**
 * A match in a list. A crest opens its profile, and the rest of the card opens the match, or does
 * `onPress`. A `caption` stands in place of its venue, and `children` go at its foot. Only
 * an official's assignment has `starters`.
 */
export function MatchCard({ match, inCompetition, followedId, caption, onPress, children }) {
  const navigation = useNavigation();
  const live = useLiveScore(match);
  const state = stateOf(live ?? match);
  const open = onPress ?? (() => navigation.push('Match', { id: match.id }));
  return (
    <Card
      edge={edgeOf(state)}
      style={[
        styles.card,
        Boolean(followedId) && teamIdsOf(match).includes(followedId) && styles.followed,
      ]}
    >
      <Cover label={describeMatch(match, live)} onPress={open} />
      <View style={styles.head}>
        <Text kind="tag" tone="brand">
          {roundTitle(match)}
        </Text>
        {live ? <MatchBadge live={live} /> : <Note>{showTime(match.scheduledAt)}</Note>}
      </View>
      {SIDES.map(side => (
        <SideLine key={side} match={match} side={side} live={live} />
      ))}
      <View style={[layout.row, styles.inert]}>
        <View style={[layout.wrap, layout.fill]}>
          <Note
            tone={match.starters || caption ? 'bright' : 'faint'}
            style={[layout.grow, layout.shrink]}
          >
            {caption ||
              [!inCompetition && match.competitionName, match.venue].filter(Boolean).join(' · ')}
          </Note>
          {live?.state !== 'playing' && <MatchBadge match={{ ...match, state }} />}
        </View>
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
    gap: 0,
    minHeight: THUMB,
    pointerEvents: 'box-none',
  },
  name: { ...layout.fill, paddingVertical: gap.x1, pointerEvents: 'none' },
  players: { marginTop: -gap.x1, marginBottom: gap.x2, pointerEvents: 'none' },
  pastCrest: { marginLeft: THUMB },
  crest: { width: THUMB, height: THUMB, justifyContent: 'center' },
  foot: { paddingTop: gap.x3, gap: gap.x2, pointerEvents: 'box-none' },
});
