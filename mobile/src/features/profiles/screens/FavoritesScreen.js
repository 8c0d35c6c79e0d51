import { t } from '@pelota/rules/language';
import { View } from 'react-native';
import { useList } from '../../../api/hooks';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ProfileLink } from '../../../components/player/ProfileLink';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { FavoriteStar } from '../components/FavoriteStar';
import { listFavorites } from '../endpoints';

const noFavorites = () => ({
  icon: 'star-outline',
  title: t('No favorite teams yet'),
  line: t('Tap the star on a team to see its next matches on Home.'),
});

export function FavoritesScreen() {
  return (
    <Screen title={t('Favorites')}>
      <ReadList read={useList(listFavorites)} keyOf={team => team.teamId} empty={noFavorites()}>
        {({ teamId, playerId, name = '', competitionName, season }) => (
          <Card style={layout.row}>
            <ProfileLink teamId={teamId} playerId={playerId} style={[layout.row, layout.fill]}>
              <Avatar name={name} />
              <View style={layout.fill}>
                <Text kind="name">{name}</Text>
                <Note>
                  {competitionName} · {season}
                </Note>
              </View>
            </ProfileLink>
            <FavoriteStar teamId={teamId} label={t('Favorite: {{name}}', { name })} />
          </Card>
        )}
      </ReadList>
    </Screen>
  );
}
