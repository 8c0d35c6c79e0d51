// Notifications that the app has not fetched in time, as a source for the mail queue: one mail for an address.
import { inLanguage } from '@pelota/rules/language';
import { sql } from 'kysely';
import { holdName } from '../../../db/namedLocks.js';
import { isRefusedForGood } from '../../../services/mailer.js';
import { GIVE_UP_MS, pauseAfter } from '../../../services/mailQueue.js';
import { rescheduleMail } from '../../base/notifications/mailTimes.js';
import { storeOverdueNotices } from '../../matchDay/disputes/waiting.js';
import { peopleAt } from '../../people/accounts/addresses.js';
import { unsubscribeTokenOf } from '../../people/accounts/mailChoice.js';
import { noticeWriter } from '../inbox/wording.js';
import { noticeMail } from './noticeMail.js';
import { quietUntil } from './quietHours.js';
import { stillTrue } from './stillTrue.js';

/** Below every sign-in link's. */
const PRIORITY = -10;
const MOST_AT_A_LOOK = 2000;
/** Longer than a mail server may take to answer, so that no other server takes the mail up meanwhile. */
const CLAIM_MS = 5 * 60000;

const later = (now, ms) => new Date(Date.parse(now) + ms).toISOString();

/** Once any of the people's notifications is due, takes all that no other mail has, oldest first. */
const claim = ({ db, now }, people) =>
  db.transaction().execute(async transaction => {
    await holdName(transaction, 'noticeMail');
    const waiting = await transaction
      .selectFrom('notifications')
      .selectAll()
      .where(
        'userId',
        'in',
        people.map(({ id }) => id),
      )
      .where('mailAt', 'is not', null)
      .where(eb => eb('mailAt', '<=', now).or('mailTried', '=', 0))
      .orderBy('createdAt')
      .execute();
    if (!waiting.some(({ mailAt }) => mailAt <= now)) return [];
    const pause = pauseAfter(Date.parse(now) - Date.parse(waiting[0].createdAt), CLAIM_MS);
    await rescheduleMail(transaction, waiting, { mailAt: later(now, pause), mailTried: 1 });
    return waiting;
  });

/** Each person who wants mail, with their notices that are still true. */
async function sectionsOf(call, people, claimed) {
  const sections = [];
  for (const person of people.filter(
    each => each.mailNotices && each.validationStatus !== 'rejected',
  )) {
    const own = claimed.filter(
      ({ userId, createdAt }) => userId === person.id && createdAt > later(call.now, -GIVE_UP_MS),
    );
    sections.push({ person, notices: await stillTrue({ ...call, user: person }, own) });
  }
  return sections.filter(({ notices }) => notices.length);
}

async function compose(call, email, people, sections) {
  const inWords = await noticeWriter(
    call,
    sections.flatMap(({ notices }) => notices),
  );
  const token = await unsubscribeTokenOf(call.db, sections[0].person);
  const reader = [...sections.map(({ person }) => person), ...people].find(each => each.language);
  return inLanguage(reader?.language ?? call.settings.language, () =>
    noticeMail(call.settings, {
      email,
      token,
      isFamily: people.length > 1,
      sections: sections.map(({ person, notices }) => ({ person, notices: notices.map(inWords) })),
    }),
  );
}

export function noticeMails({ db, settings, clock, sendMail, log }) {
  const callNow = () => ({ db, settings, now: clock().toISOString() });

  async function listDue() {
    const call = callNow();
    await storeOverdueNotices(call);
    const due = await db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'email'])
      .where(sql`"mailAt" is not null`)
      .where('mailAt', '<=', call.now)
      .orderBy('mailAt')
      .limit(MOST_AT_A_LOOK)
      .execute();
    return due.map(({ userId, email }) => ({
      id: email ?? userId,
      userId,
      email,
      priority: PRIORITY,
    }));
  }

  async function send({ userId, email }) {
    const call = callNow();
    const people = email ? await peopleAt(db, email) : [{ id: userId }];
    const claimed = people.length ? await claim(call, people) : [];
    const sections = await sectionsOf(call, people, claimed);
    if (sections.length) {
      const times = sections.flatMap(({ notices }) => notices.flatMap(notice => notice.times));
      const morning = quietUntil(settings, call.now, times);
      if (morning) return rescheduleMail(db, claimed, { mailAt: morning, mailTried: 0 });
      await sendMail(await compose(call, email, people, sections)).catch(error => {
        if (!isRefusedForGood(error)) throw error;
        log.warn(
          `A notification's mail was refused, and will not be tried again: ${error.message}`,
        );
      });
    }
    return rescheduleMail(db, claimed, { mailAt: null });
  }

  // not-a-message
  return { name: "A notification's mail", listDue, send, atOnce: 2 };
}
