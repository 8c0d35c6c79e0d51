import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../Avatar';
import { RowCard } from '../RowCard';

/** A player's name, which opens their profile. */
export function PlayerRow({ player: { userId, fullName }, ...props }) {
  const navigation = useNavigation();
  return (
    <RowCard
      role="link"
      lead={<Avatar name={fullName} size={36} />}
      title={fullName}
      onPress={() => navigation.push('Player', { id: userId })}
      {...props}
    />
  );
}
