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

/** Stores each `{match, before, after}`, where `after` lists the match's officials. */
export async function replaceOfficials(call, changes) {
  const ids = changes.map(({ match }) => match.id);
  await call.db.deleteFrom('officials').where(among('matchId', ids)).execute();
  await insertAll(
    call.db,
    'officials',
    changes.flatMap(({ match, after }) =>
      after.map(({ userId, role }) => ({ matchId: match.id, userId, role })),
    ),
  );
  await call.emit('officialsChanged', changes);
}

export const notAReferee = field =>
  invalid({ [field]: t('This person is not a validated referee.') });

export async function appointOfficials(call, matchId, { referees, delegateId }) {
  const { db } = call;
  const { match } = await lockMatch(db, matchId);
  const after = officialsNamed({ referees, delegateId });

  const userIds = after.map(official => official.userId);
  const holds = await roleChecker(db, userIds);
  referees.forEach(({ refereeId }, index) => {
    if (!holds(refereeId, 'referee')) throw notAReferee(`referees.${index}`);
    if (userIds.indexOf(refereeId) < index)
      throw invalid({ [`referees.${index}`]: t('This referee is named twice.') });
  });
  if (delegateId && !holds(delegateId, 'delegate'))
    throw invalid({ delegateId: t('This person is not a validated delegate.') });

  await replaceOfficials(call, [{ match, before: await officialsOf(db, matchId), after }]);
  return officialsOf(db, matchId);
}
