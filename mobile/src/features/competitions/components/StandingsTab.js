import { useList } from '../../../api/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { ReadPage } from '../../../components/ReadPage';
import { Note } from '../../../components/Text';
import { listStandings } from '../endpoints';
import { orderNote } from '../orderNote';
import { StandingsTable } from './StandingsTable';

export function StandingsTab({ competition }) {
  const read = useList(listStandings, competition.id);
  return (
    <ReadPage read={read}>
      {rows =>
        rows.length ? (
          <>
            <StandingsTable rows={rows} />
            <Note>
              SD is set difference and PD points difference. Tap a row's figures for the rest.
            </Note>
            <Note tone="faint">{orderNote(competition.kind)}</Note>
          </>
        ) : (
          <EmptyState
            icon="format-list-numbered"
            title="Nobody is entered yet"
            line="The table appears with the first entrant."
          />
        )
      }
    </ReadPage>
  );
}
