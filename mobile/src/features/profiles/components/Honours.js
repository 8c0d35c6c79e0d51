import { t } from '@pelota/rules/language';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/RowCard';
import { HONOURS } from '../runLine';
import { ShortList } from './ShortList';

const LOOKS = {
  champion: { icon: 'trophy', tone: 'brand', edge: 'brand' },
  runner_up: { icon: 'medal-outline', tone: 'muted', edge: 'outline' },
};

/** A player's titles and lost finals, of every season. */
export function Honours({ honours = [] }) {
  const navigation = useNavigation();
  return (
    <ShortList title={t('Honours')} items={honours}>
      {({ honour, competitionId, competitionName, teamName, ...scope }) => (
        <RowCard
          key={competitionId}
          role="link"
          {...LOOKS[honour]}
          title={`${HONOURS[honour]} · ${competitionName}`}
          detail={[scopeTitle(scope), teamName].filter(Boolean).join('\n')}
          onPress={() => navigation.push('Competition', { id: competitionId })}
        />
      )}
    </ShortList>
  );
}
