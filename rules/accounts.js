export const MEMBER_ROLES = ['player', 'delegate', 'referee'];
export const TEAM_ROLES = ['player', 'delegate'];
export const OFFICIAL_ROLES = ['referee', 'delegate'];

export const EMAIL_PATTERN =
  /^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/;

/** A role counts only once the federation has validated the account. */
export const holdsRole = (user, roles) =>
  user?.validationStatus === 'validated' && user.roles.some(role => roles.includes(role));

export const isStaff = user => Boolean(user?.roles.includes('staff'));

export const birthDateErrors = (birthDate, today) =>
  birthDate > today ? { birthDate: 'The birth date is in the future.' } : {};

export const roleErrors = roles =>
  roles.includes('referee') && roles.length > 1
    ? { roles: 'A referee cannot also be a player or a delegate.' }
    : {};
