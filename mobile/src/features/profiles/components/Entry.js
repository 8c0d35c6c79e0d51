import { t } from '@pelota/rules/language';
import { View } from 'react-native';
import { MatchCard } from '../../../components/match/MatchCard';
import { Awaiting } from '../../../components/ReadStates';
import { Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { useNextMatches } from '../useNextMatches';
import { FavoriteStar } from './FavoriteStar';

const MOST_MATCHES = 2;

/** A player's next matches in one singles competition, and the star that puts them on Home. */
export function Entry({ entry: { teamId, competitionName } }) {
  const read = useNextMatches(teamId);
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text kind="name">{competitionName}</Text>
          {read.data?.length === 0 && <Note>{t('No match to play for now.')}</Note>}
        </View>
        <FavoriteStar
          teamId={teamId}
          label={t('Favorite in {{competitionName}}', { competitionName })}
        />
      </View>
      {read.data
        ?.slice(0, MOST_MATCHES)
        .map(match => <MatchCard key={match.id} match={match} inCompetition />) ?? (
        <Awaiting read={read} />
      )}
    </>
  );
}
