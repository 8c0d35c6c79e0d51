import { CARD_HEAD } from '@pelota/rules/competition/drawing/layout';
import { sidesDown } from '@pelota/rules/competition/drawing/tree';
import { t } from '@pelota/rules/language';
import { sideOf } from '@pelota/rules/match/matches';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveScore } from '../../../api/live';
import { Icon } from '../../../components/Icon';
import { MatchCard } from '../../../components/match/MatchCard';
import { SetScores } from '../../../components/match/SetScores';
import { FittedName } from '../../../components/player/FittedName';
import { Text } from '../../../components/Text';
import { Touch, TouchPicture } from '../../../components/Touch';
import { corner, gap, layout, palette, tint } from '../../../theme';
import { useToday } from '../../../utils/useToday';
import { TieSummary } from '../../matches/components/TieSummary';
import { asMatch, matchInPlay } from '../../matches/tie';
import { WIDE_FROM, faceOf } from './tieFace';

export { asMatch };

/** A card this tall has room for two lines of surnames. */
const TALL_FROM = 110;
// not-a-message
const SCREENS = { match: 'Match', player: 'Player', team: 'Team', tie: 'Tie' };

const boxOf = ({ x, y, width, height }) => ({ left: x, top: y, width, height });

function Side({ match, side, lit, width, height, scores, wins, hosts }) {
  const team = match[side];
  const won = match.winner === side;
  const undimmed = team && !match.ending ? 'bright' : 'muted';
  const scoreSize = scores.length > (width < WIDE_FROM ? 1 : 3) ? 11 : 14;
  const marks = [team?.seeded, hosts, wins].filter(Boolean).length;
  const taken = 20 + 20 * marks + Math.max(scores.length, Number(won && !wins)) * 1.55 * scoreSize;
  const under = team?.replaces
    ? t('In place of {{replaces}}', { replaces: team.replaces })
    : team?.players?.join(' / ');
  return (
    <View style={[styles.side, lit && styles.litSide]}>
      <View style={layout.fill}>
        <FittedName
          name={sideOf(match, side).name}
          width={width - taken}
          size={team ? 14 : 12}
          oneLine={Boolean(under)}
          weight={won ? 'Bold' : 'Regular'}
          tone={won ? 'brand' : undimmed}
        />
        {Boolean(under) && (
          <FittedName
            oneLine={height < TALL_FROM || Boolean(team.replaces)}
            name={under}
            width={width - taken}
            size={11}
            weight={team.replaces ? 'Medium' : 'Regular'}
            tone={team.replaces ? 'caution' : 'faint'}
          />
        )}
      </View>
      {team?.seeded && <Text size={11} weight="Regular" tone="muted">{` (${team.seed})`}</Text>}
      {hosts && <Icon name="home" size={14} tone="faint" />}
      {won && !scores.length && !wins && <Icon name="check" size={16} tone="brand" />}
      <SetScores sets={scores} side={side} won={won} size={scoreSize} />
      {wins && (
        <Text
          size={14}
          tone={won ? 'onBrand' : 'bright'}
          centred
          style={[styles.wins, won && styles.winning]}
        >
          {wins[side]}
        </Text>
      )}
    </View>
  );
}

/** `litId` is the followed team's id, if it plays in this tie. One that it may yet reach is `ahead`. */
export const TieCard = memo(({ card, litId, ahead, onOpen }) => {
  useToday();
  const { match: tie, width, height } = card;
  const match = asMatch(tie);
  const live = useLiveScore(matchInPlay(tie) ?? match);
  const { label, title, head, host, scores, wins } = faceOf(match, live, width);
  return (
    <TouchPicture
      label={label}
      style={[styles.card, ahead && styles.ahead, Boolean(litId) && styles.lit, boxOf(card)]}
      pictureStyle={layout.fill}
      onPress={() => onOpen(tie.matches ? SCREENS.tie : SCREENS.match, tie.matchId)}
    >
      <View style={styles.head}>
        <Text size={11} tone="faint" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text size={11} weight="Medium" tone={head.tone} numberOfLines={1} style={layout.shrink}>
          {head.title}
        </Text>
      </View>
      {sidesDown(tie).map(side => (
        <Side
          key={side}
          {...{ match, side, width, height, scores, wins }}
          hosts={side === host}
          lit={Boolean(litId) && tie[side]?.teamId === litId}
        />
      ))}
    </TouchPicture>
  );
});

/** A tie in a list, with the surnames of any side that has them. */
export const TieListCard = ({ tie, followedId }) =>
  tie.matches ? (
    <TieSummary tie={tie} followedId={followedId} />
  ) : (
    <MatchCard match={asMatch(tie)} inCompetition followedId={followedId} />
  );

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
  wins: {
    minWidth: 20,
    marginLeft: 2,
    paddingVertical: 1,
    borderRadius: corner.chip,
    backgroundColor: palette.hairline,
    overflow: 'hidden',
  },
  winning: { backgroundColor: palette.brand },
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
