import { useList } from '../../../api/hooks';
import { ReadList } from '../../../components/ReadPage';
import { Note } from '../../../components/Text';
import { listStandings } from '../endpoints';
import { orderNote } from '../orderNote';
import { useTable } from '../useTable';
import { StandingsRow } from './StandingsRow';

export function StandingsTab({ competition }) {
  const read = useList(listStandings, { id: competition.id });
  const table = useTable(read, competition.format);
  const footer = (
    <>
      <Note>
        {competition.format.setsToWin > 1
          ? "SD is set difference and PD points difference. Tap a row's figures for the rest."
          : "PD is points difference. Tap a row's figures for the rest."}
      </Note>
      <Note tone="faint">{orderNote(competition, competition.kind === 'cup')}</Note>
    </>
  );
  return (
    <ReadList
      joined
      read={read}
      keyOf={row => row.teamId}
      footer={footer}
      empty={{
        icon: 'format-list-numbered',
        title: 'Nobody is entered yet',
        line: 'The table appears with the first entrant.',
      }}
    >
      {(row, index) => (
        <StandingsRow row={row} table={table} index={index} count={read.data.length} />
      )}
    </ReadList>
  );
}
