import { t } from '@pelota/rules/language';
import { seasonKey } from '@pelota/rules/screens/seasons';
import { useNavigation } from '@react-navigation/native';
import { Meter } from '../../../components/Meter';
import { PlayerRow } from '../../../components/player/PlayerRow';
import { ShortList } from './ShortList';

/** A player's record with each partner of the `shown` season and discipline. */
export function Partners({ partners = [], shown: { value, season, discipline } }) {
  const navigation = useNavigation();
  return (
    <ShortList title={t('Partners')} items={partners.filter(each => seasonKey(each) === value)}>
      {({ played, won, ...partner }) => (
        <PlayerRow
          key={partner.userId}
          player={partner}
          detail={t('{{played}} played, {{won}} won, {{lost}} lost|matches', {
            played,
            won,
            lost: played - won,
          })}
          onPress={() => navigation.push('Player', { id: partner.userId, season, discipline })}
        >
          <Meter share={won / played} />
        </PlayerRow>
      )}
    </ShortList>
  );
}
