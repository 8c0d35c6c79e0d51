import { headed, t } from '@pelota/rules/language';
import { tiebreakLine } from '@pelota/rules/screens/orderNote';
import {
  columnsOf,
  entrantHead,
  hasSets,
  placeOf,
  qualifiedLine,
  toneOf,
} from '@pelota/rules/screens/tableRow';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Icon } from '../../../components/Icon';
import { ProfileLink } from '../../../components/player/ProfileLink';
import { Note, Text } from '../../../components/Text';
import { TouchPicture } from '../../../components/Touch';
import { FormCircles, Movement, describeMovement } from '../../../components/Trend';
import { textScale } from '../../../services/textSize';
import { THUMB, corner, gap, layout, palette, tint } from '../../../theme';
import { useNarrow } from '../../../utils/useNarrow';
import { RulingMarks } from './Footnotes';
import { RowEdge } from './RowEdge';
import { TieExplanation } from './TieExplanation';

const cellStyle = ({ width }, narrow) =>
  narrow ? { flexGrow: width } : { width: width * textScale };

function Row({ row, table, prospect, move, footnotes, followed, onFollow, striped, narrow }) {
  const columns = columnsOf(table);
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.row, striped && styles.striped, followed && styles.followed]}>
      <RowEdge prospect={prospect} move={move} />
      <View style={!narrow && styles.line}>
        <View style={[styles.line, !narrow && layout.fill]}>
          <Text kind="label" tone="muted" centred style={styles.place}>
            {placeOf(row, table)}
          </Text>
          <ProfileLink teamId={row.teamId} playerId={row.playerId} style={styles.name}>
            <Text kind="label" tone={followed ? 'brand' : 'bright'}>
              {row.name}
            </Text>
            {prospect?.sure === 'qualified' && (
              <Note tone={toneOf(prospect.stage)}>{qualifiedLine(prospect.stage)}</Note>
            )}
            <RulingMarks row={row} footnotes={footnotes} />
          </ProfileLink>
        </View>
        <TouchPicture
          label={t('{{name}}: place {{place}}, {{figures}}', {
            name: row.name,
            place: row.place,
            figures: columns.map(column => column.spoken(column.of(row))).join(', '),
          })}
          aria-expanded={open}
          pictureStyle={[styles.line, styles.figures]}
          onPress={() => setOpen(!open)}
        >
          {columns.map(column => (
            <Text
              key={column.head}
              kind={column.kind ?? 'cell'}
              tone={column.tone}
              centred
              style={cellStyle(column, narrow)}
            >
              {column.of(row)}
            </Text>
          ))}
        </TouchPicture>
      </View>
      {row.played > 0 && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.trend}
          onPress={() => setOpen(!open)}
        >
          <View style={styles.place}>
            <Movement places={row.movement} />
          </View>
          <FormCircles form={row.form} />
          {row.tiebreak && (
            <View style={styles.tiebreak}>
              <Note tone="faint" style={layout.shrink}>
                {tiebreakLine(row, table.format)}
              </Note>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="faint" />
            </View>
          )}
        </Pressable>
      )}
      {open && (
        <View style={styles.more}>
          <TieExplanation row={row} table={table} />
          <Facts
            of={headed({
              ...(hasSets(table) && headed({ 'Sets won': row.setsWon, 'Sets lost': row.setsLost })),
              'Points for': row.pointsFor,
              'Points against': row.pointsAgainst,
              'Since the last round': row.movement ? describeMovement(row.movement) : null,
            })}
          />
          {onFollow && (
            <Button
              small
              kind="quiet"
              title={followed ? t('Stop following') : t('Follow in this competition')}
              onPress={() => onFollow(followed ? null : row.teamId)}
            />
          )}
        </View>
      )}
    </View>
  );
}

function Head({ table, entrant, narrow }) {
  return (
    <View style={styles.head} aria-hidden>
      {!narrow && (
        <>
          <Text kind="tag" tone="onBrand" centred style={styles.place}>
            #
          </Text>
          <Text kind="tag" tone="onBrand" style={layout.fill}>
            {entrant}
          </Text>
        </>
      )}
      {columnsOf(table).map(column => (
        <Text key={column.head} kind="tag" tone="onBrand" centred style={cellStyle(column, narrow)}>
          {t(column.head)}
        </Text>
      ))}
    </View>
  );
}

/** One of a table's `count` rows. The first carries the heading. `table` is `{format, rows, ties}`, and a `prospect` or `move` marks a place that leads somewhere. */
export const StandingsRow = memo(({ row, table, index, count, ...marks }) => {
  const narrow = useNarrow();
  return (
    <View style={[styles.table, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index === 0 && <Head table={table} entrant={entrantHead(row)} narrow={narrow} />}
      <Row {...marks} row={row} table={table} striped={index % 2 === 1} narrow={narrow} />
    </View>
  );
});

const PLACE_WIDTH = 26 * textScale;

const styles = StyleSheet.create({
  table: {
    marginHorizontal: -gap.x1,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  head: {
    flexDirection: 'row',
    paddingVertical: gap.x3,
    paddingHorizontal: gap.x1,
    backgroundColor: palette.brandDeep,
  },
  row: { paddingHorizontal: gap.x1 },
  name: { ...layout.fill, paddingVertical: gap.x1 },
  figures: { minHeight: THUMB },
  striped: { backgroundColor: palette.raised },
  followed: { backgroundColor: tint('brand', 0.05) },
  line: { flexDirection: 'row', alignItems: 'center' },
  place: { width: PLACE_WIDTH, marginRight: 2, alignItems: 'center' },
  trend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: 10 },
  tiebreak: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginLeft: 'auto',
    paddingRight: gap.x1,
  },
  more: { gap: gap.x1, paddingHorizontal: gap.x3, paddingBottom: gap.x3 },
});
