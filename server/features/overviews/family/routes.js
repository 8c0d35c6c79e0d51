import { holdsRole } from '@pelota/rules/people/accounts';
import { wholeList } from '../../../db/rows.js';
import { MEMBERS, SIGNED_IN } from '../../../http/access.js';
import { found } from '../../../http/errors.js';
import * as s from '../../../http/schema.js';
import { familyOf } from '../../people/accounts/addresses.js';
import { signInSchema, userSchema } from '../../people/accounts/schemas.js';
import { startSignIn } from '../../people/accounts/signIns.js';
import { pendingTasks } from '../home/tasks.js';

async function listFamily(call) {
  const people = await familyOf(call.db, call.user);
  for (const user of people)
    user.taskCount = holdsRole(user, MEMBERS) ? (await pendingTasks({ ...call, user })).length : 0;
  return wholeList(people);
}

async function signInAs(call) {
  const family = await familyOf(call.db, call.user);
  const person = found(
    family.find(({ id }) => id === call.params.id),
    'member',
  );
  return startSignIn(call, person.id, call.user.originId);
}

export default [
  {
    route: 'GET /me/people',
    summary:
      "The people at the caller's address, the caller included, with how many tasks each has",
    access: SIGNED_IN,
    reply: s.list(s.extend(userSchema, { taskCount: s.integer })),
    handler: listFamily,
  },
  {
    route: 'POST /me/people/:id/sign-in',
    summary: 'Sign in as one of them too',
    access: SIGNED_IN,
    secret: true,
    reply: signInSchema,
    handler: signInAs,
  },
];
