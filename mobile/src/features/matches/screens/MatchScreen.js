import { SIDES } from '@pelota/rules/formats';
import { sideOf, teamIdsOf } from '@pelota/rules/matches';
import { useRead } from '../../../api/hooks';
import { MatchHero } from '../../../components/match/MatchHero';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { PlayerRow } from '../../../components/player/PlayerRow';
import { ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Note } from '../../../components/Text';
import { useMyTeams } from '../../../user/useUser';
import { readMatch } from '../endpoints';

function WhoPlayed({ match, side }) {
  const { teamId, name } = sideOf(match, side);
  const players = match.players.filter(player => player.teamId === teamId);
  if (!players.length) return null;
  return (
    <Section title={name}>
      {players.map(player => (
        <PlayerRow
          key={player.userId}
          player={player}
          detail={player.started ? 'Started' : 'Came on'}
        />
      ))}
    </Section>
  );
}

export function MatchScreen({ navigation, route }) {
  const read = useRead(readMatch, route.params.id);
  const delegated = useMyTeams().filter(place => place.role === 'delegate');
  return (
    <Screen title="Match">
      <ReadPage read={read}>
        {match => (
          <>
            <MatchHero match={match} />
            <RulingNotice match={match} />
            {!match.ending && !match.annulled && (
              <Note centred>The sets and players appear once the report is signed.</Note>
            )}
            <RowCard
              icon="trophy"
              title={match.competitionName}
              detail="Standings and results"
              onPress={() => navigation.push('Competition', { id: match.competitionId })}
            />
            {match.signedScore &&
              delegated.some(({ teamId }) => teamIdsOf(match).includes(teamId)) && (
                <RowCard
                  icon="file-document-outline"
                  title="Match report"
                  detail="The signed PDF"
                  onPress={() => navigation.navigate('ReportPdf', { id: match.id })}
                />
              )}
            {SIDES.map(side => (
              <WhoPlayed key={side} match={match} side={side} />
            ))}
          </>
        )}
      </ReadPage>
    </Screen>
  );
}
