import { t } from '@pelota/rules/language';
import { MEMBER_ROLES, rolesAfterMerge } from '@pelota/rules/people/accounts';
import { invalid } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { closeMerged } from '../../people/accounts/closing.js';
import { getMember, holdRegister } from '../../people/accounts/users.js';
import { assertMergeable } from './mergeGuards.js';
import { lockTeamsOf } from './ties.js';

/**
 * Moves everything of one record to another, and leaves the first as a pointer to it. Each feature moves
 * its own rows, on the event 'mergingMember', and what is derived follows on 'memberMerged'.
 */
export async function mergeMember(call, fromId, { intoId, grantRoles }) {
  const { db } = call;
  if (fromId === intoId)
    throw invalid({ intoId: t('Choose another record to merge this one into.') });
  await holdRegister(db);
  const [person, into] = [await getMember(db, fromId), await getMember(db, intoId)];
  const { competitionIds } = await lockTeamsOf(db, [fromId, intoId]);
  const { held, asked, grantable } = rolesAfterMerge(person, into);
  const [roles, rolesLeftOut] =
    grantRoles && grantable
      ? [MEMBER_ROLES.filter(role => [...held, ...asked].includes(role)), []]
      : [held, asked];
  await assertMergeable(db, person, into, roles);

  await call.emit('mergingMember', { fromId, intoId });
  await closeMerged(call, person, into, {
    clubId: into.clubId ?? person.clubId,
    roles: roles.join(','),
    ...(person.validationStatus === 'validated' && { validationStatus: 'validated' }),
  });
  await call.emit('memberMerged', { fromId, into, competitionIds });
  if (rolesLeftOut.length)
    await notify(call, [intoId], {
      kind: 'federation',
      key: 'merge.rolesLeftOut',
      values: { roles: rolesLeftOut },
      route: '/profile',
    });
  return { ...(await getMember(db, intoId)), rolesLeftOut };
}
