import { t } from '@pelota/rules/language';
import { among, insertAll } from '../../../db/rows.js';
import { invalid } from '../../../http/errors.js';
import { roleChecker } from '../../people/accounts/users.js';
import { lockMatch } from '../matches/matches.js';
import { teamOfficialsOf } from './teamDuties.js';

const selectOfficials = db =>
  db
    .selectFrom('officials')
    .innerJoin('users', 'users.id', 'officials.userId')
    .select(['userId', 'fullName', 'role'])
    .where('validationStatus', '<>', 'rejected')
    .orderBy('role', 'desc')
    .orderBy('sortKey');

/** A match's appointed referees and match delegate, as `{userId, fullName, role}`. */
export const officialsOf = (db, matchId) =>
  selectOfficials(db).where('matchId', '=', matchId).execute();

/** The same for several matches, each with its `matchId`. */
export const officialsOfAll = (db, matchIds) =>
  selectOfficials(db).select('matchId').where(among('matchId', matchIds)).execute();

/** Those who fill in a match's report: its appointed officials, or else any of its teams' own. */
export async function reportersOf(db, matchId) {
  const appointed = await officialsOf(db, matchId);
  return appointed.length ? appointed : teamOfficialsOf(db, matchId);
}

/** The duties that an account's roles allow. An appointment counts only while they do. */
export const dutiesOf = user =>
  user.roles.includes('referee')
    ? ['main', 'assistant']
    : user.roles.filter(role => role === 'delegate');

/** The officials that a request names, as `{userId, role}`. */
export const officialsNamed = ({ referees, delegateId }) => [
  ...referees.map(({ refereeId, role }) => ({ userId: refereeId, role })),
  ...(delegateId ? [{ userId: delegateId, role: 'delegate' }] : []),
];

export async function appointOfficials(call, matchId, { referees, delegateId }) {
  const { db } = call;
  const { match } = await lockMatch(db, matchId);
  const named = officialsNamed({ referees, delegateId }).map(each => ({ matchId, ...each }));
  const before = await officialsOf(db, matchId);

  const userIds = named.map(official => official.userId);
  const holds = await roleChecker(db, userIds);
  referees.forEach(({ refereeId }, index) => {
    if (!holds(refereeId, 'referee'))
      throw invalid({ [`referees.${index}`]: t('This person is not a validated referee.') });
    if (userIds.indexOf(refereeId) < index)
      throw invalid({ [`referees.${index}`]: t('This referee is named twice.') });
  });
  if (delegateId && !holds(delegateId, 'delegate'))
    throw invalid({ delegateId: t('This person is not a validated delegate.') });

  await db.deleteFrom('officials').where('matchId', '=', matchId).execute();
  await insertAll(db, 'officials', named);
  await call.emit('officialsChanged', { match, before, after: named });
  return officialsOf(db, matchId);
}
