import { t } from '@pelota/rules/language';
import { labelled } from '@pelota/rules/text/punctuation';
import { positionTitle } from '@pelota/rules/text/terms';
import { useNavigation } from '@react-navigation/native';
import { PlayerRow } from '../../../components/player/PlayerRow';
import { Section } from '../../../components/Section';
import { Note } from '../../../components/Text';
import { SLOT_TITLES } from '../slots';
import { AnswerBadges } from './AnswerBadges';
import { Marks } from './Marks';

/** A team's lineup and, for its delegate, each player's marks and answers. */
export function OwnTeam({ match, team: { teamId, name, delegated, lineup, players } }) {
  const navigation = useNavigation();
  const titled = title => (match.teams.length > 1 ? labelled(title, name) : title);
  const edit = {
    title: t('Edit lineup'),
    icon: 'pencil',
    onPress: () => navigation.navigate('Lineup', { id: match.id, teamId }),
  };
  return (
    <>
      <Section title={titled(t('Lineup'))} link={delegated && !match.begun && edit}>
        {!lineup.length && <Note>{t('The delegate has not set it yet.')}</Note>}
        {lineup.map(entry => (
          <PlayerRow
            key={entry.userId}
            player={entry}
            detail={[SLOT_TITLES[entry.slot], positionTitle(entry.position)]
              .filter(Boolean)
              .join(' · ')}
          >
            <Marks marks={players.find(player => player.userId === entry.userId)?.marks} />
          </PlayerRow>
        ))}
      </Section>
      {delegated && (
        <Section title={titled(t('Answers'))}>
          {players.map(player => (
            <PlayerRow key={player.userId} player={player} detail={player.survey?.reason}>
              <AnswerBadges {...player} />
            </PlayerRow>
          ))}
        </Section>
      )}
    </>
  );
}
