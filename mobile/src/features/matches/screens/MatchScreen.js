import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { matchTitle, sideOf, teamIdsOf } from '@pelota/rules/match/matches';
import { useList, useRead } from '../../../api/hooks';
import { MatchCard } from '../../../components/match/MatchCard';
import { MatchHero } from '../../../components/match/MatchHero';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { PlayerRow } from '../../../components/player/PlayerRow';
import { ReadPage, readTogether } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShareButton } from '../../../components/ShareButton';
import { Note } from '../../../components/Text';
import { useMyTeams } from '../../../user/useUser';
import { ResultCallout } from '../../disputes/components/ResultCallout';
import { RunOfPoints } from '../components/RunOfPoints';
import { TieLink } from '../components/TieLink';
import { listMeetings, listRuns, readMatch } from '../endpoints';
import { useTie } from '../useTie';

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
          detail={
            player.started
              ? t('Started|player, as a starter')
              : t('Came on|player, as a substitute')
          }
        />
      ))}
    </Section>
  );
}

export function MatchScreen({ navigation, route }) {
  const { id } = route.params;
  const read = useRead(readMatch, id);
  const runs = useList(listRuns, id);
  const meetings = useList(listMeetings, id);
  const tie = useTie(read.data);
  const delegated = useMyTeams().filter(place => place.role === 'delegate');
  const isOwn = match => delegated.some(({ teamId }) => teamIdsOf(match).includes(teamId));
  return (
    <Screen
      title={t('Match')}
      actions={read.data && <ShareButton title={matchTitle(read.data)} path={`/matches/${id}`} />}
    >
      <ReadPage read={readTogether(read, runs, meetings, tie.data && tie)}>
        {match => (
          <>
            <MatchHero match={match} />
            <RulingNotice match={match} />
            {isOwn(match) ? (
              <ResultCallout matchId={id} />
            ) : (
              match.disputed && (
                <Note centred>{t('The result counts until the federation answers.')}</Note>
              )
            )}
            {!match.ending && !match.annulled && (
              <Note centred>{t('The result counts once the report is signed.')}</Note>
            )}
            <TieLink match={match} tie={tie.data} />
            <RowCard
              icon="trophy"
              title={match.competitionName}
              detail={t('Standings and results')}
              onPress={() => navigation.push('Competition', { id: match.competitionId })}
            />
            {match.signedScore && isOwn(match) && (
              <RowCard
                icon="file-document-outline"
                title={t('Match report')}
                detail={t('The signed PDF')}
                onPress={() => navigation.navigate('ReportPdf', { id: match.id })}
              />
            )}
            {runs.data?.length > 0 && (
              <Section title={t('Run of points')}>
                {runs.data.map(run => (
                  <RunOfPoints key={run.set} match={match} run={run} />
                ))}
              </Section>
            )}
            {SIDES.map(side => (
              <WhoPlayed key={side} match={match} side={side} />
            ))}
            {meetings.data?.length > 0 && (
              <Section title={t('Earlier meetings')}>
                {meetings.data.map(meeting => (
                  <MatchCard key={meeting.id} match={meeting} />
                ))}
              </Section>
            )}
          </>
        )}
      </ReadPage>
    </Screen>
  );
}
