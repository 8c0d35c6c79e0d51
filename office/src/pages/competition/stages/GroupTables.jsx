import { onwardLines, seatsFrom } from '@pelota/rules/competition/qualifying';
import { stageFormat } from '@pelota/rules/competition/stages';
import { groupTitle, sourceTitle, stageTitle } from '@pelota/rules/competition/stageText';
import { signed } from '@pelota/rules/competition/tableText';
import { pointDifference, setDifference } from '@pelota/rules/competition/tiebreaks';
import { headed, t, tn } from '@pelota/rules/language';
import { withSemicolons } from '@pelota/rules/text/punctuation';
import { useList } from '../../../api.js';
import { Loaded } from '../../../components/Loaded.jsx';
import { Rows } from '../../../components/Table.jsx';
import { Deduct, Order } from '../rulings/TeamRulings.jsx';
import { useRulings } from '../rulings/useRulings.js';

function onwardColumn(seats) {
  function cell(row) {
    const seat = seats.find(({ teamId }) => teamId === row.teamId);
    return seat && stageTitle(seat.stage);
  }
  return seats.every(seat => seat.stage.forTitle)
    ? headed({ 'Through to|a later stage': cell })
    : headed({ 'Next stage': cell });
}

const columnsFor = (format, seats) =>
  headed({
    'Place|in a table': row => (row.played ? row.place : '–'),
    Name: row => (row.withdrawn ? t('{{name}} (withdrawn)', { name: row.name }) : row.name),
    'Played|matches': 'played',
    'Won|matches': 'won',
    'Lost|matches': 'lost',
    ...(format.setsToWin > 1 && headed({ 'Set difference': row => signed(setDifference(row)) })),
    'Points difference|scored': row => signed(pointDifference(row)),
    'Points|in a table': row =>
      row.deducted
        ? tn(
            row.deducted,
            '{{points}} ({{count}} deducted)',
            '{{points}} ({{count}} deducted)|points in a table',
            { points: row.points },
          )
        : row.points,
    ...(seats.length > 0 && onwardColumn(seats)),
  });

function orderAction(row, stage, rows) {
  const level = rows.filter(
    ({ group, points, withdrawn }) => group === row.group && points === row.points && !withdrawn,
  );
  if (!stage.begun || level.length < 2 || level[0].teamId !== row.teamId) return null;
  return (
    <Order
      competitionId={stage.competitionId}
      stageId={stage.id}
      teams={level.map(({ teamId, name }) => ({ id: teamId, name }))}
    />
  );
}

export function GroupTables({ competition, stages, stage }) {
  const seats = seatsFrom(stages, stage.id, useRulings(competition.id));
  const deduction = row => <Deduct stage={stage} row={row} />;
  const notesOf = (own, group) => {
    const awaited = own
      .filter(seat => !seat.teamId && seat.source)
      .map(seat => sourceTitle(seat.source));
    return [
      ...(awaited.length ? [t('Waiting for: {{list}}.', { list: withSemicolons(awaited) })] : []),
      ...onwardLines(seats, group),
    ];
  };
  return (
    <Loaded read={useList(`/competitions/${competition.id}/standings`, { stageId: stage.id })}>
      {rows =>
        stage.seats.map((own, index) => (
          <div key={index}>
            {stage.seats.length > 1 && <h3>{groupTitle(index + 1)}</h3>}
            <Rows
              rows={rows
                .filter(row => row.group === index + 1)
                .map(row => ({ ...row, id: row.teamId }))}
              columns={columnsFor(stageFormat(competition.format, stage), seats)}
              actions={competition.matchCount > 0 && (row => orderAction(row, stage, rows))}
              menu={competition.matchCount > 0 && deduction}
              empty={t('The table begins with the first entrant.')}
            />
            <p className="quiet">{notesOf(own, index + 1).join(' ')}</p>
          </div>
        ))
      }
    </Loaded>
  );
}
