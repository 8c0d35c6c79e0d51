import { marked, t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Note } from '../../../components/Text';
import { showTime } from '../../../utils/dates';
import { useDeviceDrafts } from '../../reports/drafts/useDeviceDrafts';
import { isDue } from '../../reports/ownMatch';

const KINDS = {
  report: { title: marked('Finish the report'), icon: 'scoreboard', screen: 'Report' },
  stranded: { title: marked('See your unsent copy'), icon: 'cloud-cancel', screen: 'Report' },
  result: { title: marked('Report the result'), icon: 'scoreboard', screen: 'Report' },
  confirm: {
    title: marked('Confirm the result'),
    icon: 'clipboard-check-outline',
    screen: 'Result',
  },
  date_change: {
    title: marked('Answer a date change'),
    icon: 'calendar-sync',
    screen: 'DateChange',
  },
  lineup: {
    title: marked('Replace a starter who cannot come'),
    icon: 'bullhorn',
    screen: 'MyMatch',
  },
  call_up: { title: marked('Confirm your call-up'), icon: 'bullhorn', screen: 'MyMatch' },
  survey: { title: marked('Answer the survey'), icon: 'calendar-question', screen: 'MyMatch' },
  receipt: { title: marked('Sign a receipt'), icon: 'receipt-text', screen: 'Receipt' },
  receipts: {
    title: marked('Sign your receipts'),
    icon: 'receipt-text',
    screen: 'Referee',
    params: { tab: 'receipts' },
  },
  invoice: { title: marked('Pay an invoice'), icon: 'credit-card-outline', screen: 'Payments' },
};
const SHOWN_AT_FIRST = 4;

/** The server's tasks, if they are known, with the reports as this phone knows them. */
export function Tasks({ tasks, unreachable }) {
  const navigation = useNavigation();
  const [expanded, setExpanded] = useState(false);
  const held = useDeviceDrafts().filter(
    // With no signal, only this phone knows that a match's day has come.
    ({ name, forOwnTeam, match }) =>
      name !== 'ready' || (forOwnTeam && isDue(match) && !match.ending && unreachable),
  );
  const all = [
    ...held
      .filter(({ name }) => name !== 'signed')
      .map(({ name, match }) => ({
        kind: { ready: 'result', stranded: 'stranded' }[name] ?? 'report',
        subjectId: match.id,
        subject: matchName(match),
        at: match.scheduledAt,
      })),
    ...(tasks ?? []).filter(
      task =>
        !['report', 'result'].includes(task.kind) ||
        !held.some(({ match }) => match.id === task.subjectId),
    ),
    // What has a deadline comes first.
  ].sort((a, b) => !a.until - !b.until);
  if (!tasks && !all.length) return null;

  const link = all.length > SHOWN_AT_FIRST && {
    title: expanded ? t('Show fewer') : t('Show all {{number}}|tasks', { number: all.length }),
    onPress: () => setExpanded(!expanded),
  };
  return (
    <Section title={t('Pending tasks')} link={link}>
      {!all.length && <Note>{t('Nothing is waiting for you.')}</Note>}
      {all
        .slice(0, expanded ? undefined : SHOWN_AT_FIRST)
        .map(({ kind, subjectId, subject, at, until, count }) => {
          const { title, icon, screen, params } =
            KINDS[kind === 'receipt' && count > 1 ? 'receipts' : kind];
          return (
            <RowCard
              key={kind + subjectId}
              icon={icon}
              title={t(title)}
              detail={[
                subject,
                until ? t('until {{time}}', { time: showTime(until) }) : at && showTime(at),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => navigation.navigate(screen, params ?? { id: subjectId })}
            />
          );
        })}
    </Section>
  );
}
