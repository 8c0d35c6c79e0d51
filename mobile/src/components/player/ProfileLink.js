import { useNavigation } from '@react-navigation/native';
import { Touch } from '../Touch';

/** Opens a player's profile if there is a `playerId`, else the team's, with any further `params`. */
export function ProfileLink({ teamId, playerId, params, ...props }) {
  const navigation = useNavigation();
  const open = () =>
    navigation.push(playerId ? 'Player' : 'Team', { id: playerId ?? teamId, ...params });
  return <Touch role="link" onPress={open} {...props} />;
}
