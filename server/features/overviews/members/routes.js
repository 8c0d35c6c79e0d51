import { MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { ALL_COMPETITIONS, ALL_ENTRIES } from '../../../db/editions.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { asSeen, editedFields, inAnyOrder } from '../../../http/staleCheck.js';
import { userSchema } from '../../people/accounts/schemas.js';
import { getMember } from '../../people/accounts/users.js';
import { changeMember, decideMember, listMembers, lockMember, registerMember } from './members.js';

const roles = {
  ...s.array(s.choice(MEMBER_ROLES), MEMBER_ROLES.length),
  minItems: 1,
  uniqueItems: true,
};
const required = { fullName: s.name, birthDate: s.day, roles };
const optional = { email: s.nullable(s.email), clubId: s.nullable(s.id) };
const editable = { ...required, ...optional };
const memberSchema = s.extend(userSchema, { likelyRecord: s.nullable(userSchema) });

export default [
  {
    route: 'GET /staff/users',
    summary: 'The members, by name',
    access: STAFF,
    query: s.paged({
      search: s.search,
      role: s.choice(MEMBER_ROLES),
      clubId: s.id,
      birthDate: s.day,
      validationStatus: userSchema.properties.validationStatus,
    }),
    reply: s.list(memberSchema),
    handler: ({ db, query }) => listMembers(db, query),
  },
  {
    route: 'GET /staff/users/:id',
    summary: 'One member',
    access: STAFF,
    reply: userSchema,
    handler: ({ db, params }) => getMember(db, params.id),
  },
  {
    route: 'POST /staff/users',
    summary: 'Register a validated member',
    access: STAFF,
    audited: true,
    publishes: [ALL_COMPETITIONS, ALL_ENTRIES],
    body: s.object(required, optional),
    status: 201,
    reply: memberSchema,
    handler: call => registerMember(call, call.body),
  },
  {
    route: 'PATCH /staff/users/:id',
    summary: "Change a member's data or roles",
    access: STAFF,
    audited: true,
    publishes: [ALL_COMPETITIONS, ALL_ENTRIES],
    body: s.object({}, { ...editable, was: asSeen(editable) }),
    staleCheck: {
      lock: ({ db, params }) => lockMember(db, params.id),
      compare: [editedFields(editable, { roles: inAnyOrder })],
    },
    reply: userSchema,
    handler: call => changeMember(call, call.params.id, call.body),
  },
  {
    route: 'POST /staff/users/:id/validate',
    summary: 'Validate a registration, or reverse its rejection',
    access: STAFF,
    audited: true,
    publishes: [ALL_COMPETITIONS, ALL_ENTRIES],
    reply: userSchema,
    handler: call => decideMember(call, call.params.id, 'validated'),
  },
  {
    route: 'POST /staff/users/:id/reject',
    summary: 'Reject a registration',
    access: STAFF,
    audited: true,
    publishes: [ALL_COMPETITIONS, ALL_ENTRIES],
    reply: userSchema,
    handler: call => decideMember(call, call.params.id, 'rejected'),
  },
];
