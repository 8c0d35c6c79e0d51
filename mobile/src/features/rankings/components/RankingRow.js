import { signed } from '@pelota/rules/competition/tableText';
import { pointDifference, setDifference } from '@pelota/rules/competition/tiebreaks';
import { t, tn } from '@pelota/rules/language';
import { tiebreakLine } from '@pelota/rules/screens/orderNote';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ProfileLink } from '../../../components/player/ProfileLink';
import { Note, Text } from '../../../components/Text';
import { TouchPicture } from '../../../components/Touch';
import { FormCircles, Movement } from '../../../components/Trend';
import { corner, gap, layout, palette } from '../../../theme';
import { useNarrow } from '../../../utils/useNarrow';
import { LevelFigure } from './LevelFigure';
import { PointSources } from './PointSources';

const AVATAR_FROM_WIDTH = 360;

const DIFFERENCES = { sets: setDifference, points: pointDifference };

function Parted({ row, format }) {
  // Those who share a place may still have been parted from others on the same points.
  if (row.tiebreak === 'level')
    return (
      <Note tone="faint">
        {t('Shared place: set difference {{sets}}, points difference {{points}}', {
          sets: signed(setDifference(row)),
          points: signed(pointDifference(row)),
        })}
      </Note>
    );
  const figure = DIFFERENCES[row.tiebreak]?.(row);
  const line = tiebreakLine(row, format);
  return <Note tone="faint">{figure === undefined ? line : `${line} (${signed(figure)})`}</Note>;
}

const Points = ({ points, chevron }) => (
  <>
    <Text kind="figure" tone="brand">
      {points}
    </Text>
    <View style={styles.unit}>
      <Text size={11} weight="Medium" tone="faint">
        {t('pts|in a ranking')}{' '}
      </Text>
      {chevron && <Icon name={chevron} size={14} tone="faint" />}
    </View>
  </>
);

function PointsFigure({ row: { name, points, sources }, open, onPress }) {
  if (!sources?.length)
    return (
      <View style={styles.figure}>
        <Points points={points} />
      </View>
    );
  return (
    <TouchPicture
      label={tn(
        points,
        'Where the {{count}} point of {{name}} came from',
        'Where the {{count}} points of {{name}} came from|in a ranking',
        { name },
      )}
      aria-expanded={open}
      style={styles.figure}
      pictureStyle={layout.centre}
      onPress={onPress}
    >
      <Points points={points} chevron={open ? 'chevron-up' : 'chevron-down'} />
    </TouchPicture>
  );
}

/**
 * The name opens the player, with the `profileParams`. In a season ranking, the points open into where
 * they came from. Nobody has a place until the ranking has `begun`, or with a provisional level.
 */
export const RankingRow = memo(({ row, format, byLevel, begun, profileParams, own, pinned }) => {
  const wide = !useNarrow(AVATAR_FROM_WIDTH);
  const [open, setOpen] = useState(false);
  const Sources = pinned ? ScrollView : View;
  const brief = pinned && !wide;
  return (
    <View style={[styles.card, own && styles.own]}>
      <View style={styles.line}>
        <ProfileLink playerId={row.userId} params={profileParams} style={styles.player}>
          <View style={styles.place}>
            <Text kind="strong" tone="muted">
              {begun && !row.provisional ? row.place : '–'}
            </Text>
            <Movement places={row.movement} />
          </View>
          {wide && <Avatar name={row.name} />}
          <View style={styles.words}>
            <Text kind="name">{own ? t('{{name}} (you)', { name: row.name }) : row.name}</Text>
            {Boolean(row.clubName) && !pinned && <Note numberOfLines={1}>{row.clubName}</Note>}
            {!brief && (
              <View style={styles.record}>
                <Note tone="bright">
                  {t('{{won}} won, {{lost}} lost|matches', { won: row.won, lost: row.lost })}
                </Note>
                <FormCircles form={row.form} size={17} />
              </View>
            )}
            {row.provisional && (
              <View style={styles.mark}>
                <Badge
                  tone="muted"
                  icon="clock-outline"
                  title={row.level === null ? t('No level yet') : t('Provisional|level')}
                />
              </View>
            )}
            {Boolean(row.tiebreak && row.played) && !pinned && <Parted row={row} format={format} />}
          </View>
        </ProfileLink>
        {byLevel ? (
          <ProfileLink
            playerId={row.userId}
            params={profileParams}
            style={[styles.figure, styles.level]}
          >
            <LevelFigure row={row} style={layout.centre} />
          </ProfileLink>
        ) : (
          <PointsFigure row={row} open={open} onPress={() => setOpen(!open)} />
        )}
      </View>
      {open && !byLevel && row.sources?.length > 0 && (
        <Sources style={[styles.sources, pinned && styles.short]}>
          <PointSources sources={row.sources} />
        </Sources>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  own: { borderColor: palette.brand },
  line: { flexDirection: 'row' },
  player: { ...layout.row, ...layout.fill, padding: 10, paddingRight: 0 },
  place: { alignItems: 'center', minWidth: 28 },
  figure: { ...layout.centre, minWidth: 56, paddingHorizontal: gap.x2 },
  level: { minWidth: 72 },
  unit: { flexDirection: 'row', alignItems: 'center' },
  words: { ...layout.fill, gap: 2 },
  record: { ...layout.wrap, rowGap: 2 },
  mark: { flexDirection: 'row', marginTop: gap.x1 },
  sources: { margin: gap.x2, marginTop: 0 },
  short: { maxHeight: 180 },
});
