import { messages, t } from '@pelota/rules/language';
import { useList } from '../../../api/hooks';
import { TabStrip } from '../../../components/Choices';
import { MatchCard } from '../../../components/match/MatchCard';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useUser } from '../../../user/useUser';
import { optionsFrom } from '../../../utils/options';
import { CalendarButton } from '../../matches/components/CalendarButton';
import {
  AssignmentCard,
  ReportButton,
  needsReport,
  useAssignments,
} from '../../reports/components/Assignments';
import { mayOfficiate } from '../../reports/drafts/DraftSyncProvider';
import { listAssignments } from '../../reports/endpoints';
import { AnswerBadges } from '../components/AnswerBadges';
import { ConfirmButton } from '../components/ConfirmButton';
import { listMyMatches } from '../endpoints';

const TABS = messages({ upcoming: 'Upcoming|matches', signed: 'Signed reports' });
const noMatches = () => ({
  icon: 'calendar-blank-outline',
  title: t('No assigned matches'),
  line: t('The matches of your teams appear here once the calendar is made.'),
});

export function MyMatchesScreen({ navigation, route }) {
  const read = useList(listMyMatches);
  const options = { skip: !mayOfficiate(useUser()) };
  const delegated = useAssignments(options);
  const signed = useList(listAssignments, { signed: true }, options);
  const hasSigned = signed.data?.length > 0;
  const tab = hasSigned && route.params?.tab === 'signed' ? 'signed' : 'upcoming';

  // A team's own match is reported from its own card, for as long as that is listed.
  const ownAssignment = match =>
    delegated.data?.find(({ id, forOwnTeam }) => forOwnTeam && id === match.id);
  const apart = (delegated.data ?? []).filter(
    match =>
      needsReport(match) && !(match.forOwnTeam && read.data?.some(({ id }) => id === match.id)),
  );
  const header = apart.length > 0 && (
    <>
      <Section title={t('As match delegate')}>
        {apart.map(match => (
          <AssignmentCard key={match.id} match={match} />
        ))}
      </Section>
      <Section title={t('Your teams')} />
    </>
  );
  return (
    <Screen tab title={t('My Matches')} actions={<CalendarButton />}>
      {hasSigned && (
        <TabStrip
          options={optionsFrom(TABS)}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      )}
      {tab === 'signed' ? (
        <ReadList key={tab} read={signed}>
          {match => <AssignmentCard match={match} />}
        </ReadList>
      ) : (
        <ReadList
          read={read}
          header={header}
          headerRead={!options.skip && delegated}
          empty={noMatches()}
        >
          {match => (
            <MatchCard
              match={match}
              onPress={() => navigation.navigate('MyMatch', { id: match.id })}
            >
              <AnswerBadges survey={match.survey} callUp={match.callUp?.status} />
              <ConfirmButton match={match} />
              {ownAssignment(match) && <ReportButton match={ownAssignment(match)} />}
            </MatchCard>
          )}
        </ReadList>
      )}
    </Screen>
  );
}
