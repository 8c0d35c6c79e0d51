import { moveLines } from '@pelota/rules/competition/divisions';
import { t } from '@pelota/rules/language';
import { orderNote } from '@pelota/rules/screens/orderNote';
import { rulingsUnder, showsChampion, tableLines } from '@pelota/rules/screens/table';
import { MOVE_TONES, footnotesOf } from '@pelota/rules/screens/tableRow';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ReadList } from '../../../components/ReadPage';
import { Callout } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { useTable } from '../useTable';
import { BestPlaced } from './BestPlaced';
import { Footnotes } from './Footnotes';
import { StandingsRow } from './StandingsRow';

const nobody = () => ({
  icon: 'format-list-numbered',
  title: t('Nobody is entered yet'),
  line: t('The table appears with the first entrant.'),
});

const Awaited = ({ name }) => (
  <View style={styles.awaited}>
    <Icon name="timer-sand" size={16} tone="faint" />
    <Text kind="cell" tone="muted" style={layout.shrink}>
      {name}
    </Text>
  </View>
);

function Line({ line: { title, entry, awaited, onward, tone }, marksOf }) {
  if (entry) return <StandingsRow {...entry} {...marksOf(entry.row)} />;
  if (title) return <Section title={title} />;
  if (awaited) return <Awaited name={awaited} />;
  return (
    <Note tone={tone} style={styles.onward}>
      {onward}
    </Note>
  );
}

export function StandingsTab({ competition, stages, stage: shown, followedId, onFollow }) {
  const stage = shown?.kind === 'groups' ? shown : undefined;
  const {
    read,
    seats,
    best,
    format,
    moves,
    rulings: standing = [],
  } = useTable(competition, stage, stages);
  const rulings = rulingsUnder(standing, stage, seats);
  const marksOf = ({ teamId }) => ({
    footnotes: footnotesOf(rulings, teamId),
    followed: teamId === followedId,
    onFollow: (stages.length > 1 || !stage) && onFollow,
  });
  const footer = (
    <>
      {moveLines(moves).map(([move, line]) => (
        <Note key={move} tone={MOVE_TONES[move]}>
          {line}
        </Note>
      ))}
      {best.map(each => (
        <BestPlaced key={each.place} {...each} {...{ seats, format }} rows={read.data} />
      ))}
      <Footnotes rulings={rulings} />
      <Note>
        {format.setsToWin > 1
          ? t("SD is set difference and PD points difference. Tap a row's figures for the rest.")
          : t("PD is points difference. Tap a row's figures for the rest.")}
      </Note>
      <Note tone="faint">
        {!stage && stages.length > 1
          ? t('Every team, by how far it went, with its figures from all stages.')
          : orderNote({ ...competition, format }, !stage)}
      </Note>
    </>
  );
  return (
    <ReadList
      joined
      read={{ ...read, data: read.data && tableLines(read.data, stage, seats) }}
      keyOf={line => line.key}
      header={
        showsChampion(competition, stage) && (
          <Callout icon="trophy" title={competition.championName} detail={t('Champion')} />
        )
      }
      footer={footer}
      empty={nobody()}
    >
      {line => <Line line={line} marksOf={marksOf} />}
    </ReadList>
  );
}

const styles = StyleSheet.create({
  awaited: {
    ...layout.row,
    marginTop: gap.x1,
    marginHorizontal: -gap.x1,
    padding: gap.x3,
    borderRadius: corner.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.line,
  },
  onward: { paddingVertical: gap.x2 },
});
