import { RENEWAL_DAYS } from '@pelota/rules/people/licenses';
import { compareText } from '@pelota/rules/text/names';
import { subDays } from 'date-fns/subDays';
import { pageOf } from '../../../db/rows.js';
import { rescheduleMail } from '../../base/notifications/mailTimes.js';
import { OVERDUE, overdueNotices } from '../../matchDay/disputes/waiting.js';
import { familyOf } from '../../people/accounts/addresses.js';
import { licensesToRenew } from '../../people/licenses/renewal.js';
import { noticeWriter } from './wording.js';

const DAYS_LISTED = 30;

/** A renewal falls due by the calendar alone, so its notice is made when the list is read. */
const renewalNotice = ({ id, userId, type, expiresAt }) => ({
  id: `renewal-${id}-${expiresAt}`,
  userId,
  kind: 'federation',
  key: 'license.due',
  values: { type, expiresAt },
  route: '/license',
  createdAt: subDays(`${expiresAt}T08:00:00Z`, RENEWAL_DAYS).toISOString(),
});

/** What the app has fetched is not mailed. Most polls find nothing new, and write nothing. */
async function noteFetched(db, notices) {
  const waiting = notices.filter(({ mailAt, key }) => mailAt || key === OVERDUE);
  // On a full disk the caller can still read.
  if (waiting.length) await rescheduleMail(db, waiting, { mailAt: null }).catch(() => {});
}

export async function listNotifications(call, { everyone, cursor }) {
  const { db, user, now } = call;
  const people = everyone ? await familyOf(db, user) : [user];
  const recent = db
    .selectFrom('notifications')
    .selectAll()
    .where(
      'userId',
      'in',
      people.map(({ id }) => id),
    )
    .where('createdAt', '>', subDays(now, DAYS_LISTED).toISOString());
  const listed = recent.where(eb => eb('key', 'is', null).or('key', '<>', OVERDUE));
  const page = await pageOf(listed.orderBy('createdAt', 'desc').orderBy('id'), cursor);
  const due = [];
  for (const person of cursor ? [] : people)
    if (person.validationStatus !== 'rejected')
      due.push(
        ...(await licensesToRenew(call, person.id)).map(renewalNotice),
        ...(await overdueNotices({ ...call, user: person })),
      );
  const items = [
    ...due.map(notice => ({ ...notice, values: JSON.stringify(notice.values) })),
    ...page.items,
  ];
  await noteFetched(db, items);
  return {
    ...page,
    items: items
      .map(await noticeWriter(call, items))
      .sort((a, b) => compareText(b.createdAt, a.createdAt)),
  };
}
