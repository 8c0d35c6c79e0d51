import { onwardLines, seatsFrom } from '@pelota/rules/onward';
import { groupTitle, sourceTitle } from '@pelota/rules/stageText';
import { signed } from '@pelota/rules/tableText';
import { pointDifference, setDifference } from '@pelota/rules/tiebreaks';
import { useList } from '../../../api.js';
import { Loaded } from '../../../parts/Loaded.jsx';
import { Rows } from '../../../parts/Table.jsx';

const columnsFor = ({ format }, seats) => ({
  Place: 'place',
  Name: 'name',
  Played: 'played',
  Won: 'won',
  Lost: 'lost',
  ...(format.setsToWin > 1 && { 'Set difference': row => signed(setDifference(row)) }),
  'Points difference': row => signed(pointDifference(row)),
  Points: 'points',
  ...(seats.length > 0 && {
    'Through to': row => seats.find(seat => seat.teamId === row.teamId)?.stage.name,
  }),
});

export function GroupTables({ competition, stages, stage }) {
  const seats = seatsFrom(stages, stage.id);
  const notesOf = (own, group) => {
    const awaited = own
      .filter(seat => !seat.teamId && seat.source)
      .map(seat => sourceTitle(seat.source));
    return [
      ...(awaited.length ? [`Waiting for: ${awaited.join('; ')}.`] : []),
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
              columns={columnsFor(competition, seats)}
              empty="The table begins with the first entrant."
            />
            <p className="quiet">{notesOf(own, index + 1).join(' ')}</p>
          </div>
        ))
      }
    </Loaded>
  );
}
