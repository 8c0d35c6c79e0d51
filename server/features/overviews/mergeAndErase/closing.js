import { updateUser } from '../../people/accounts/users.js';

/** Empties a record that signed reports and results may still name. As a rejected one, nobody can pick or notify it. */
export const closeRecord = ({ db, now }, { id }, changes) =>
  updateUser(
    db,
    { id },
    {
      email: null,
      emailConfirmedAt: null,
      birthDate: null,
      clubId: null,
      validationStatus: 'rejected',
      closedAt: now,
      ...changes,
    },
  );
