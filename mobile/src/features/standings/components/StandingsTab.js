import { useList } from '../../../api/hooks';
import { ReadList } from '../../../components/ReadPage';
import { Note } from '../../../components/Text';
import { listStandings } from '../endpoints';
import { orderNote } from '../orderNote';
import { StandingsRow } from './StandingsRow';

export function StandingsTab({ competition }) {
  const read = useList(listStandings, competition.id);
  const footer = (
    <>
      <Note>SD is set difference and PD points difference. Tap a row's figures for the rest.</Note>
      <Note tone="faint">{orderNote(competition.kind)}</Note>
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
      {(row, index) => <StandingsRow row={row} index={index} count={read.data.length} />}
    </ReadList>
  );
}
