import { moveLines } from '@pelota/rules/competition/divisions';
import { isForTitle, onwardLines } from '@pelota/rules/competition/qualifying';
import { groupTitle, sourceTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ReadList } from '../../../components/ReadPage';
import { Callout } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { orderNote } from '../orderNote';
import { useTable } from '../useTable';
import { BestPlaced } from './BestPlaced';
import { Footnotes, footnotesOf } from './Footnotes';
import { MOVE_TONES, toneOf } from './Prospect';
import { StandingsRow } from './StandingsRow';

const nobody = () => ({
  icon: 'format-list-numbered',
  title: t('Nobody is entered yet'),
  line: t('The table appears with the first entrant.'),
});

const Awaited = ({ source }) => (
  <View style={styles.awaited}>
    <Icon name="timer-sand" size={16} tone="faint" />
    <Text kind="cell" tone="muted" style={layout.shrink}>
      {source ? sourceTitle(source) : t('To be decided')}
    </Text>
  </View>
);

/** Each group as its title, its rows, the entrants that it still waits for, and where its places lead. */
function linesOf(rows, stage, seats, marksOf) {
  const rowLine = props => [props.row.teamId, <StandingsRow {...props} {...marksOf(props.row)} />];
  if (!stage) {
    const isOn = rows.some(({ row }) => row.stillIn);
    const titleLine = ({ row, count }) => [
      `title-${row.stillIn}`,
      <Section
        title={
          row.stillIn
            ? t('Still in ({{number}})|teams in a cup', { number: count })
            : t('Out ({{number}})|teams in a cup', { number: count })
        }
      />,
    ];
    return rows.flatMap(props =>
      isOn && !props.index ? [titleLine(props), rowLine(props)] : [rowLine(props)],
    );
  }
  return stage.seats.flatMap((own, index) => {
    const group = index + 1;
    const awaited = own.filter(seat => !seat.teamId && !seat.bye);
    return [
      ...(stage.seats.length > 1
        ? [[`title-${group}`, <Section title={groupTitle(group)} />]]
        : []),
      ...rows.filter(({ row }) => row.group === group).map(rowLine),
      ...awaited.map(({ source }, seat) => [`seat-${group}-${seat}`, <Awaited source={source} />]),
      ...[...new Set(seats.map(seat => seat.stage))].flatMap(next =>
        onwardLines(
          seats.filter(seat => seat.stage === next),
          group,
        ).map(line => [
          `onward-${group}-${next.id}-${line}`,
          <Note tone={toneOf(next)} style={styles.onward}>
            {line}
          </Note>,
        ]),
      ),
    ];
  });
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
  const changesWhoIsThrough = ({ kind, stageId }) =>
    ['replacement', 'withdrawal'].includes(kind) && seats.some(seat => seat.stage.id === stageId);
  const rulings = standing.filter(
    ruling =>
      ruling.kind !== 'result' &&
      (!stage || ruling.stageId === stage.id || changesWhoIsThrough(ruling)),
  );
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
      read={{ ...read, data: read.data && linesOf(read.data, stage, seats, marksOf) }}
      keyOf={([key]) => key}
      header={
        competition.championName &&
        (!stage || isForTitle(stage)) && (
          <Callout icon="trophy" title={competition.championName} detail={t('Champion')} />
        )
      }
      footer={footer}
      empty={nobody()}
    >
      {([, line]) => line}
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
