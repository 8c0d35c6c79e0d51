import { t, tn } from '@pelota/rules/language';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { FittedName } from '../../../components/player/FittedName';
import { ProfileLink } from '../../../components/player/ProfileLink';
import { Text } from '../../../components/Text';
import { PHONE_WIDTH, corner, gap, layout, palette, tint } from '../../../theme';

const STEPS = [
  { place: 2, plinth: 66, avatar: 64 },
  { place: 1, plinth: 90, avatar: 80 },
  { place: 3, plinth: 50, avatar: 64 },
];
const MOST_NAMED = 3;

/** Names that share a step stand too close together for a thumb, so their rows below open them. */
function Names({ players, width, profileParams }) {
  const names = players.map(({ userId, name }) => (
    <View key={userId}>
      <FittedName centred name={name} size={13} width={width} />
    </View>
  ));
  if (players.length > 1) return <View style={styles.names}>{names}</View>;
  return (
    <ProfileLink playerId={players[0].userId} params={profileParams} label={players[0].name}>
      {names}
    </ProfileLink>
  );
}

/** What a step says of its players, and the same with its place for a screen reader. */
function figureOf({ place, points, level }) {
  if (level)
    return {
      text: t('Level {{level}}', { level }),
      label: t('Place {{place}}, with level {{level}}', { place, level }),
    };
  return {
    text: t('{{points}} pts|in a ranking', { points }),
    label: tn(
      points,
      'Place {{place}}, with {{count}} point',
      'Place {{place}}, with {{count}} points|in a ranking',
      { place },
    ),
  };
}

function Step({ place, plinth, avatar, players, more, profileParams }) {
  const width = Math.min(useWindowDimensions().width, PHONE_WIDTH) / STEPS.length - gap.x4;
  const first = place === 1;
  const alone = players.length === 1;
  const figure = figureOf(players[0]);
  return (
    <View style={styles.step}>
      <View style={styles.faces}>
        {players.slice(0, MOST_NAMED).map(({ userId, name }) => (
          <Avatar
            key={userId}
            name={name}
            size={alone ? avatar : 92 / Math.min(players.length, MOST_NAMED)}
            ring={first ? 'brand' : 'outline'}
          />
        ))}
      </View>
      {players.length > MOST_NAMED ? (
        <Text size={13} centred style={styles.crowd}>
          {more
            ? t('{{number}}+ players level', { number: players.length })
            : t('{{number}} players level', { number: players.length })}
        </Text>
      ) : (
        <Names players={players} width={width} profileParams={profileParams} />
      )}
      <View
        role="img"
        accessible
        aria-label={figure.label}
        style={[styles.plinth, first && styles.top, { height: plinth }]}
      >
        <Text size={first ? 32 : 20} weight="ExtraBold" tone={first ? 'onBrand' : 'bright'}>
          {place}
        </Text>
        <Text size={11} tone={first ? 'onBrand' : 'brand'}>
          {figure.text}
        </Text>
      </View>
    </View>
  );
}

/**
 * The first three places. Those who share a place share its step, and a place that nobody holds has
 * none. Nobody stands on it before playing, or with a provisional level.
 */
export function Podium({ rows, total, profileParams }) {
  const steps = STEPS.map(step => ({
    ...step,
    players: rows.filter(row => row.played && !row.provisional && row.place === step.place),
  })).filter(step => step.players.length);
  if (!steps.length) return null;
  return (
    <View testID="podium" style={styles.podium}>
      {steps.map(step => (
        <Step
          key={step.place}
          {...step}
          profileParams={profileParams}
          more={total > rows.length && rows[rows.length - 1].place === step.place}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: gap.x1 },
  step: { ...layout.fill, maxWidth: 140 },
  faces: { flexDirection: 'row', justifyContent: 'center' },
  names: { gap: gap.x1, paddingVertical: gap.x2 },
  crowd: { paddingVertical: gap.x3 },
  plinth: {
    ...layout.centre,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    backgroundColor: tint('brand', 0.1),
  },
  top: { backgroundColor: palette.brand },
});
