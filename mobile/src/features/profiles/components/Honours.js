import { t } from '@pelota/rules/language';
import { honourCard } from '@pelota/rules/screens/runLine';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/RowCard';
import { ShortList } from './ShortList';

/** A player's titles and lost finals, of every season. */
export function Honours({ honours = [] }) {
  const navigation = useNavigation();
  return (
    <ShortList title={t('Honours')} items={honours}>
      {honour => (
        <RowCard
          key={honour.competitionId}
          role="link"
          {...honourCard(honour)}
          onPress={() => navigation.push('Competition', { id: honour.competitionId })}
        />
      )}
    </ShortList>
  );
}
