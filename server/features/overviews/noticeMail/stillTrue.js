// Which of a person's unseen notifications are still true.
//
// A notification is `about` a list of subjects, each with the ids of a match or an invoice. A feature's
// `mailed.js` has a rule for each of its keys:
//
// - `holds({call, id, values, subject, match})` says whether it is true of a subject now. The call's
//   `user` is the reader, and the `match` is undefined if it is gone.
// - `undoes` lists the keys that it takes back. Whoever never saw those need not hear of either.
// - `asItStands` has it worded from the match's present time, venue and sides.
// - `atKnownTime` has it name the time that the match had before any of the unseen notifications.
import { nameOfTeam } from '../../base/names/names.js';
import { toMatch } from '../../competitions/facts/match.js';
import { selectAnyMatches } from '../../competitions/matches/matches.js';
import { valuesOf } from '../../matchDay/announcements/wording.js';
import { gathered } from '../inbox/wording.js';

const RULES = await gathered(/\bmailed\.js$/);

async function findMatch(db, id) {
  const row = id && (await selectAnyMatches(db).where('matches.id', '=', id).executeTakeFirst());
  return row ? toMatch(row) : undefined;
}

/** The latest word of each key on each subject, which keeps how things stood before the first. */
function latestClaims(notices) {
  const [claims, knownTimes] = [new Map(), new Map()];
  for (const notice of notices) {
    for (const subject of JSON.parse(notice.about)) {
      const nameOf = key =>
        [key, subject.matchId, subject.invoiceId, subject.rulingId, subject.playerId].join();
      if (!knownTimes.get(subject.matchId)) knownTimes.set(subject.matchId, subject.wasAt);
      const earlier = claims.get(nameOf(notice.key));
      const isUndoing = RULES[notice.key].undoes?.some(key => claims.has(nameOf(key)));
      claims.set(nameOf(notice.key), {
        notice,
        subject: { ...subject, ...earlier?.subject, knownAt: knownTimes.get(subject.matchId) },
        isNeedless: earlier ? earlier.isNeedless : isUndoing,
      });
    }
  }
  return [...claims.values()].filter(claim => !claim.isNeedless);
}

/** A notification for only the claims that hold, with the `times` of their matches, past and present. */
function narrowed(notice, held) {
  const [{ subject, match }] = held;
  const [named] = JSON.parse(notice.about);
  const isRenamed = match && (RULES[notice.key].asItStands || subject.matchId !== named.matchId);
  const values = {
    ...JSON.parse(notice.values),
    ...(isRenamed && { postponed: false, ...valuesOf(match), team: nameOfTeam(subject.teamId) }),
    ...(RULES[notice.key].atKnownTime && subject.knownAt && { at: subject.knownAt }),
    more: held.length - 1,
  };
  return {
    ...notice,
    values: JSON.stringify(values),
    route: notice.route.replace(named.matchId, subject.matchId),
    times: held
      .filter(claim => !claim.match?.ending)
      .flatMap(claim => [claim.subject.knownAt, claim.match?.scheduledAt])
      .filter(Boolean),
  };
}

/** Of the `notices` of the call's user, oldest first, what is left to tell. */
export async function stillTrue(call, notices) {
  const held = new Map(notices.map(notice => [notice, []]));
  for (const { notice, subject } of latestClaims(notices)) {
    const match = await findMatch(call.db, subject.matchId);
    const values = JSON.parse(notice.values);
    if (await RULES[notice.key].holds({ call, id: notice.id, values, subject, match }))
      held.get(notice).push({ subject, match });
  }
  return [...held].flatMap(([notice, claims]) => (claims.length ? narrowed(notice, claims) : []));
}
