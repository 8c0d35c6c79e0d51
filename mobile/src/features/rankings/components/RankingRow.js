import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ProfileLink } from '../../../components/player/ProfileLink';
import { Note, Text } from '../../../components/Text';
import { FormCircles, Movement } from '../../../components/Trend';
import { corner, layout, palette } from '../../../theme';
import { useNarrow } from '../../../utils/useNarrow';

const AVATAR_FROM_WIDTH = 360;

export const RankingRow = memo(({ row, own, pinned }) => {
  const wide = !useNarrow(AVATAR_FROM_WIDTH);
  const brief = pinned && !wide;
  return (
    <ProfileLink playerId={row.userId} style={[styles.row, own && styles.own]}>
      <View style={styles.end}>
        <Text kind="strong" tone="muted">
          {row.place}
        </Text>
        <Movement places={row.movement} />
      </View>
      {wide && <Avatar name={row.name} />}
      <View style={styles.words}>
        <Text kind="name">
          {row.name}
          {own && ' (you)'}
        </Text>
        {Boolean(row.clubName) && !pinned && <Note numberOfLines={1}>{row.clubName}</Note>}
        {!brief && (
          <View style={styles.record}>
            <Note tone="bright">
              {row.won} won, {row.lost} lost
            </Note>
            <FormCircles form={row.form} size={17} />
          </View>
        )}
      </View>
      <View style={styles.end}>
        <Text kind="figure" tone="brand">
          {row.points}
        </Text>
        <Text size={11} weight="Medium" tone="faint">
          pts
        </Text>
      </View>
    </ProfileLink>
  );
});

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    padding: 10,
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  own: { borderColor: palette.brand },
  end: { alignItems: 'center', minWidth: 28 },
  words: { ...layout.fill, gap: 2 },
  record: { ...layout.wrap, rowGap: 2 },
});
