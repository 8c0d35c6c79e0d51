import * as s from '../../../http/schema.js';

export const userSchema = s.object(
  {
    id: s.string,
    email: s.maybeString,
    fullName: s.string,
    birthDate: s.maybeString,
    clubId: s.maybeString,
    clubName: s.maybeString,
    roles: s.array(s.string),
    validationStatus: s.choice(['pending', 'validated', 'rejected']),
    createdAt: s.string,
  },
  { mailNotices: s.boolean },
);

export const signInSchema = s.object({ token: s.string, user: userSchema });
