import { RENEWAL_DAYS } from '@pelota/rules/people/licenses';
import { compareText } from '@pelota/rules/text/names';
import { subDays } from 'date-fns/subDays';
import { pageOf } from '../../../db/rows.js';
import { importDefaults } from '../../../modules.js';
import { timeIn } from '../../../services/calendar.js';
import { nameParser } from '../../base/names/names.js';
import { overdueNotices } from '../../matchDay/disputes/waiting.js';
import { familyOf } from '../../people/accounts/addresses.js';
import { licensesToRenew } from '../../people/licenses/renewal.js';

const DAYS_LISTED = 30;
const NOTICES = Object.assign(
  {},
  ...(await importDefaults(new URL('../../', import.meta.url), /\bnotices\.js$/)),
);

const inWords =
  ({ timeZone }, parse) =>
  notice => {
    if (!notice.key) return notice;
    const [title, body] = NOTICES[notice.key](parse(notice.values), instant =>
      timeIn(timeZone, instant),
    );
    return { ...notice, title, body };
  };

/** A renewal falls due by the calendar alone, so its notice is made when the list is read. */
const renewalNotice = ({ id, userId, type, expiresAt }) => ({
  id: `renewal-${id}-${expiresAt}`,
  userId,
  kind: 'federation',
  key: 'license.due',
  values: JSON.stringify({ type, expiresAt }),
  route: '/license',
  createdAt: subDays(`${expiresAt}T08:00:00Z`, RENEWAL_DAYS).toISOString(),
});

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
  const page = await pageOf(recent.orderBy('createdAt', 'desc').orderBy('id'), cursor);
  const due = [];
  for (const person of cursor ? [] : people)
    if (person.validationStatus !== 'rejected')
      due.push(
        ...(await licensesToRenew(call, person.id)).map(renewalNotice),
        ...(await overdueNotices({ ...call, user: person })),
      );
  const items = [...due, ...page.items];
  const parse = await nameParser(
    db,
    items.map(notice => notice.values),
  );
  return {
    ...page,
    items: items
      .map(inWords(call.settings, parse))
      .sort((a, b) => compareText(b.createdAt, a.createdAt)),
  };
}
