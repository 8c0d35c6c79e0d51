import { groupTitle, stageTitle } from '@pelota/rules/competition/stageText';
import { bestPlacedNote, signed } from '@pelota/rules/competition/tableText';
import { pointDifference, setDifference } from '@pelota/rules/competition/tiebreaks';
import { currentLanguage, ordinal, t } from '@pelota/rules/language';
import { toneOf } from '@pelota/rules/screens/tableRow';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { textScale } from '../../../services/textSize';
import { corner, gap, layout, palette } from '../../../theme';
import { RowEdge } from './RowEdge';

const perMatch = (row, figure) => Math.round((100 * figure) / (row.played || 1)) / 100;
const spell = number => String(number).replace('.', currentLanguage() === 'en' ? '.' : ',');

function Row({ row, rank, stage, sure, striped, inSets }) {
  const difference = of => spell(signed(perMatch(row, of(row))));
  const details = [
    groupTitle(row.group),
    inSets && `${t('SD|set difference, in a table')} ${difference(setDifference)}`,
    `${t('PD|points difference, in a table')} ${difference(pointDifference)}`,
  ];
  return (
    <View accessible style={[styles.row, striped && styles.striped]}>
      {stage && <RowEdge prospect={{ stage, sure }} />}
      <Text kind="label" tone="muted" centred style={styles.rank}>
        {rank}
      </Text>
      <View style={layout.fill}>
        <Text kind="label">{row.name}</Text>
        <Note tone="faint">{details.filter(Boolean).join(' · ')}</Note>
        {sure === 'place' && <Note tone={toneOf(stage)}>{stageTitle(stage)}</Note>}
      </View>
      <Text kind="strong" tone="brand">
        {spell(perMatch(row, row.points))}
      </Text>
    </View>
  );
}

/** The `teams` that stand in one `place` of their groups, ranked as for the `seats` that the best of them take. */
export function BestPlaced({ place, teams, rows = [], seats, format }) {
  const ranked = teams
    .map(({ teamId, rank }) => ({ rank, row: rows.find(({ row }) => row.teamId === teamId)?.row }))
    .filter(({ row }) => row);
  if (!ranked.some(({ row }) => row.played)) return null;

  const stageAt = rank =>
    seats.find(({ entrant }) => entrant.place === place && entrant.rank === rank)?.stage;
  function prospectAt(rank) {
    const sharing = ranked.filter(each => each.rank === rank).length;
    const stage = stageAt(rank);
    return { stage, sure: stage && stage === stageAt(rank + sharing - 1) ? 'place' : 'maybe' };
  }
  return (
    <Section title={t('Best of those placed {{place}}', { place: ordinal(place) })}>
      <View style={styles.table}>
        <Text kind="tag" tone="onBrand" style={styles.head}>
          {t('Points per match|in a table')}
        </Text>
        {ranked.map(({ row, rank }, index) => (
          <Row
            key={row.teamId}
            {...{ row, rank, ...prospectAt(rank) }}
            striped={index % 2 === 1}
            inSets={format.setsToWin > 1}
          />
        ))}
      </View>
      <Note tone="faint">{bestPlacedNote(format)}</Note>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: {
    marginHorizontal: -gap.x1,
    borderRadius: corner.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  head: { padding: gap.x3, textAlign: 'right', backgroundColor: palette.brandDeep },
  row: {
    ...layout.row,
    gap: 2,
    paddingVertical: gap.x2,
    paddingLeft: gap.x1,
    paddingRight: gap.x3,
  },
  striped: { backgroundColor: palette.raised },
  rank: { width: 26 * textScale },
});
