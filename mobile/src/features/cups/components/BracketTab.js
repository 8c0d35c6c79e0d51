import { t } from '@pelota/rules/language';
import { View } from 'react-native';
import { useRead } from '../../../api/hooks';
import { EmptyState } from '../../../components/EmptyState';
import { ReadPage } from '../../../components/ReadPage';
import { OfflineCopyNotice } from '../../../components/ReadStates';
import { layout } from '../../../theme';
import { useMyTeams } from '../../../user/useUser';
import { readBracket } from '../endpoints';
import { Bracket } from './Bracket';

export function BracketTab({ competition, stage, followedId, onFollow }) {
  const read = useRead(readBracket, { id: competition.id, stageId: stage?.id });
  const mine = useMyTeams();
  if (!read.data?.rounds.some(({ ties }) => ties.some(tie => tie.matchId))) {
    return (
      <View style={[layout.fill, layout.column]}>
        <ReadPage read={read}>
          {() => (
            <EmptyState
              icon="tournament"
              title={stage ? t('No match to play') : t('Not drawn yet')}
              line={
                stage
                  ? t('Too few teams reached this stage.')
                  : t('The bracket appears once the federation makes the draw.')
              }
            />
          )}
        </ReadPage>
      </View>
    );
  }
  return (
    <>
      <View style={layout.column}>
        <OfflineCopyNotice read={read} />
      </View>
      <Bracket
        read={read}
        followedId={followedId}
        onFollow={onFollow}
        myTeamIds={mine.map(place => place.teamId)}
      />
    </>
  );
}
