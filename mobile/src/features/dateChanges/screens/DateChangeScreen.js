import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { useList, useRead } from '../../../api/hooks';
import { ReadPage, readTogether } from '../../../components/ReadPage';
import { Awaiting } from '../../../components/ReadStates';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { showTime } from '../../../utils/dates';
import { readMyMatch } from '../../matchWeek/endpoints';
import { ProposalForm } from '../components/ProposalForm';
import { RequestCard } from '../components/RequestCard';
import { listDateChanges } from '../endpoints';

function Thread({ match, requests }) {
  return (
    <>
      <Text kind="name">{matchName(match)}</Text>
      <RowCard
        icon="calendar"
        title={showTime(match.scheduledAt)}
        detail={
          match.status === 'postponed' ? t('Postponed from this date') : t('The date as it stands')
        }
      />
      {match.begun ? (
        <Note>{t('The match has started, so its date cannot change.')}</Note>
      ) : (
        <ProposalForm
          match={match}
          oneIsOpen={requests.some(request => request.status === 'open')}
        />
      )}
      <Section title={t('Requests')}>
        {!requests.length && <Note>{t('Neither side has asked for another date.')}</Note>}
        {requests.map(request => (
          <RequestCard key={request.id} match={match} request={request} />
        ))}
      </Section>
    </>
  );
}

export function DateChangeScreen({ route }) {
  const match = useRead(readMyMatch, route.params.id);
  return (
    <Screen title={t('Date change')}>
      <ReadPage read={readTogether(useList(listDateChanges, route.params.id), match)}>
        {requests =>
          match.data ? <Thread match={match.data} requests={requests} /> : <Awaiting read={match} />
        }
      </ReadPage>
    </Screen>
  );
}
