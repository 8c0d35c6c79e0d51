import { DAYS_CHECKED } from '@pelota/rules/competition/bookings';
import { marked, t } from '@pelota/rules/language';
import { useEffect } from 'react';
import { Link, useLocation, useSearchParams } from 'react-router';
import { useRead } from '../api.js';
import { Loaded } from '../components/Loaded.jsx';
import { Section } from '../components/Section.jsx';
import { ClashTable, MatchTable, ReviewTable } from './competition/MatchTable.jsx';
import { HeldUpTable } from './competition/stages/HeldUp.jsx';
import { LicenseTable } from './Licenses.jsx';
import { Disputes } from './matches/Disputes.jsx';
import { MemberTable } from './Members.jsx';
import { LeftShort, ToReword } from './members/AfterErasure.jsx';
import { Refunds } from './Refunds.jsx';

const matchesNeeding = needs => ({ List: MatchTable, params: { needs } });

/** Each kind of work by the name of its count, the most pressing first. An `urgent` one keeps a match or a table waiting. */
const WORK = {
  dispute: { title: marked('Disputed results'), List: Disputes, urgent: true },
  clash: {
    title: marked('Double bookings'),
    note: () =>
      t('A court, a team or an official is booked twice in the next {{days}} days.', {
        days: DAYS_CHECKED,
      }),
    List: ClashTable,
    urgent: true,
  },
  cover: {
    title: marked('Matches whose referee is unavailable'),
    ...matchesNeeding('cover'),
    urgent: true,
  },
  heldUp: { title: marked('Stages held up'), List: HeldUpTable, urgent: true },
  report: { title: marked('Reports overdue'), ...matchesNeeding('report'), urgent: true },
  review: { title: marked('Reports to look at'), List: ReviewTable },
  referee: {
    title: marked('Matches with no referee'),
    note: () => (
      <>
        {t('These are of the next three weeks.')}{' '}
        <Link to="/matches">{t("Appoint a referee to each court's day")}</Link>
      </>
    ),
    ...matchesNeeding('referee'),
  },
  date: { title: marked('Postponed matches with no new date'), ...matchesNeeding('date') },
  leftShort: { title: marked('Entries left without a player'), List: LeftShort },
  reword: { title: marked('Text that may name an erased person'), List: ToReword },
  refunds: {
    title: marked('Payments to refund'),
    note: () => t('Each payer sees that a refund is due. Give the money back, then mark it here.'),
    List: Refunds,
  },
  signUps: {
    title: marked('Sign-ups waiting'),
    List: MemberTable,
    params: { validationStatus: 'pending' },
  },
  licenses: {
    title: marked('License requests'),
    List: LicenseTable,
    params: { decision: 'requested' },
  },
};

function Counts({ counts, most, open }) {
  const waiting = Object.entries(WORK).filter(([kind]) => counts[kind]);
  if (!waiting.length) return <p className="quiet">{t('Nothing is waiting for you.')}</p>;
  return (
    <ul className="counts">
      {waiting.map(([kind, { title, urgent }]) => (
        <li key={kind}>
          <Link
            to={kind === open ? '.' : `?list=${kind}`}
            className={urgent && 'urgent'}
            aria-current={kind === open || undefined}
          >
            <strong>{counts[kind] < most ? counts[kind] : `${most}+`}</strong> {t(title)}
          </Link>
        </li>
      ))}
    </ul>
  );
}

const bringIntoView = element => {
  if (element?.getBoundingClientRect().top > window.innerHeight / 2) element.scrollIntoView();
};

function OpenList({ title, note, List, params }) {
  return (
    <div ref={bringIntoView}>
      <Section title={t(title)}>
        {note && <p className="quiet">{note()}</p>}
        <List {...(params && { params })} empty={t('Nothing is left in this list.')} />
      </Section>
    </div>
  );
}

export function ToDo() {
  const open = useSearchParams()[0].get('list');
  const read = useRead('/staff/to-do');
  // Counted again at each press, so that a count agrees with the list that it opens.
  const [{ key }, { refetch }] = [useLocation(), read];
  useEffect(() => {
    refetch();
  }, [key, refetch]);
  return (
    <Section page title={t('To do')}>
      <Loaded read={read}>{toDo => <Counts {...toDo} open={open} />}</Loaded>
      {Object.hasOwn(WORK, open) && <OpenList key={open} {...WORK[open]} />}
    </Section>
  );
}
