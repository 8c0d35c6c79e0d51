import { bracketTieTitle } from '@pelota/rules/competition/stageText';
import { isNeedless } from '@pelota/rules/competition/ties';
import { tieLine } from '@pelota/rules/competition/tieText';
import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/RowCard';
import { Note } from '../../../components/Text';

/** On a match's page: where its `tie` stands, if it has one, and the way to the other matches. */
export function TieLink({ match, tie }) {
  const navigation = useNavigation();
  return (
    <>
      {isNeedless(match) && (
        <Note centred>{t('The first two legs decided the tie, so there is no third.')}</Note>
      )}
      {tie && (
        <RowCard
          icon="tournament"
          title={tieLine(tie) || bracketTieTitle(tie)}
          detail={t('All the matches of this tie')}
          onPress={() => navigation.push('Tie', { id: tie.matchId })}
        />
      )}
    </>
  );
}
