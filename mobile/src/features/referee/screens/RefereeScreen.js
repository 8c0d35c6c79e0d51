import { messages, t } from '@pelota/rules/language';
import { useList } from '../../../api/hooks';
import { TabStrip } from '../../../components/Choices';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { optionsFrom } from '../../../utils/options';
import { CalendarButton } from '../../matches/components/CalendarButton';
import { ReceiptList } from '../../receipts/components/ReceiptList';
import { AssignmentCard, useAssignments } from '../../reports/components/Assignments';
import { listAssignments } from '../../reports/endpoints';
import { AvailabilityCalendar } from '../components/AvailabilityCalendar';

const card = match => <AssignmentCard match={match} />;

const Assigned = () => (
  <ReadList
    read={useAssignments()}
    empty={{
      icon: 'whistle-outline',
      title: t('No assigned matches'),
      line: t('They appear here when the federation names you.'),
    }}
  >
    {card}
  </ReadList>
);

const Signed = () => (
  <ReadList
    read={useList(listAssignments, { signed: true })}
    empty={{
      icon: 'draw-pen',
      title: t('No signed reports'),
      line: t('Each report is listed here once it is signed.'),
    }}
  >
    {card}
  </ReadList>
);

const TABS = {
  assigned: Assigned,
  signed: Signed,
  availability: AvailabilityCalendar,
  receipts: ReceiptList,
};

const TAB_TITLES = messages({
  assigned: 'Assigned|matches, a tab',
  signed: 'Signed|reports, a tab',
  availability: 'Availability',
  receipts: 'Receipts',
});

export function RefereeScreen({ navigation, route }) {
  const tab = Object.keys(TABS).includes(route.params?.tab) ? route.params.tab : 'assigned';
  const Tab = TABS[tab];
  return (
    <Screen tab title={t('Referee')} actions={<CalendarButton />}>
      <TabStrip
        options={optionsFrom(TAB_TITLES)}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <Tab />
    </Screen>
  );
}
