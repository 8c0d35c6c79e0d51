import { useNavigation } from '@react-navigation/native';
import { Touch } from '../Touch';

/** Opens a player's profile if there is a `playerId`, else the team's. */
export function ProfileLink({ teamId, playerId, ...props }) {
  const navigation = useNavigation();
  const open = () => navigation.push(playerId ? 'Player' : 'Team', { id: playerId ?? teamId });
  return <Touch role="link" onPress={open} {...props} />;
}
