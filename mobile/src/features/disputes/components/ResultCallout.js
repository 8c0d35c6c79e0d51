import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../../api/hooks';
import { Callout } from '../../../components/RowCard';
import { readResult } from '../endpoints';
import { standingOf } from '../standing';

/** For a match's delegates and officials: where its result stands between the sides, and the way to it. */
export function ResultCallout({ matchId }) {
  const navigation = useNavigation();
  const { data } = useRead(readResult, matchId);
  const standing = data && standingOf(data);
  return (
    standing && (
      <Callout {...standing} onPress={() => navigation.navigate('Result', { id: matchId })} />
    )
  );
}
