import { t } from '@pelota/rules/language';
import { useRead, useWrite } from '../../../api/hooks';
import { Card } from '../../../components/Card';
import { MatchHero } from '../../../components/match/MatchHero';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fault, Note } from '../../../components/Text';
import { AnswerBadges } from '../components/AnswerBadges';
import { ConfirmButton } from '../components/ConfirmButton';
import { OwnTeam } from '../components/OwnTeam';
import { SurveyForm } from '../components/SurveyForm';
import { answerSurvey, readMyMatch } from '../endpoints';

export function MyMatchScreen({ navigation, route }) {
  const { id } = route.params;
  const { send, busy, error } = useWrite(answerSurvey, t('Your answer to the survey'));
  return (
    <Screen title={t('My match')}>
      <ReadPage read={useRead(readMyMatch, id)}>
        {match => (
          <>
            <MatchHero match={match} />
            <RulingNotice match={match} />
            <Section title={t('You')}>
              <Card>
                <AnswerBadges survey={match.survey} callUp={match.callUp?.status} />
                <ConfirmButton match={match} />
                {match.begun ? (
                  <Note>
                    {match.ruling
                      ? t('The survey is closed.')
                      : t('The survey closed when the match started.')}
                  </Note>
                ) : (
                  <SurveyForm
                    key={JSON.stringify(match.survey)}
                    match={match}
                    busy={busy}
                    onAnswer={body => send({ id, body })}
                  />
                )}
                <Fault>{error?.message}</Fault>
              </Card>
            </Section>
            {match.teams.map(team => (
              <OwnTeam key={team.teamId} match={match} team={team} />
            ))}
            {match.teams.some(team => team.delegated) && (
              <RowCard
                icon="calendar-sync"
                title={t('Date change')}
                detail={t('Agree on another date with the other side')}
                onPress={() => navigation.navigate('DateChange', { id })}
              />
            )}
          </>
        )}
      </ReadPage>
    </Screen>
  );
}
