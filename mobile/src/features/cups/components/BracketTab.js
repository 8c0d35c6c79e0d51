import { useRead } from '../../../api/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { ReadPage } from '../../../components/ReadPage';
import { OfflineCopyNotice } from '../../../components/ReadStates';
import { useMyTeams } from '../../../user/useUser';
import { readBracket } from '../endpoints';
import { Bracket } from './Bracket';

export function BracketTab({ competition }) {
  const read = useRead(readBracket, competition.id);
  const mine = useMyTeams();
  if (!read.data?.rounds.length) {
    return (
      <ReadPage read={read}>
        {() => (
          <EmptyState
            icon="tournament"
            title="Not drawn yet"
            line="The bracket appears once the federation makes the draw."
          />
        )}
      </ReadPage>
    );
  }
  return (
    <>
      <OfflineCopyNotice read={read} />
      <Bracket read={read} myTeamIds={mine.map(place => place.teamId)} />
    </>
  );
}
