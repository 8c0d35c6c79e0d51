import { marked, t } from '../language.js';
import { fold } from '../text/names.js';

export const MEMBER_ROLES = ['player', 'delegate', 'referee'];
export const TEAM_ROLES = ['player', 'delegate'];
export const OFFICIAL_ROLES = ['referee', 'delegate'];

/** What stands for the name of someone who has been erased, in any language. */
export const ERASED_NAME = '—';

const ATOM = "[\\w!#$%&'*+/=?^`{|}~-]+";
const LETTERS = 'a-z\\u00df-\\u00f6\\u00f8-\\u024f';
const HOST_PART = `[\\d${LETTERS}]+(-+[\\d${LETTERS}]+)*`;
export const EMAIL_PATTERN = new RegExp(
  `^(?=[^@]{1,64}@.{1,253}$)${ATOM}(\\.${ATOM})*@(${HOST_PART}\\.)+(?=[${LETTERS}].)${HOST_PART}$`,
  'i',
);

// Control characters, signs that no name has, and the pairs that UTF-8 gives in another encoding.
const GARBLED =
  /[\p{Cc}\ufffd\u202d\u202e√†‡ˆ‰˜¤¢£¥¡‚ƒ]|[ÂÃÅ][\u00a0-\u00bf‘“œ]|\p{Ll}Ž|\p{L}[Ž–]\p{Ll}/u;

export function nameErrors(fullName) {
  if (!/[\p{L}\p{N}]/u.test(fold(fullName)))
    return { fullName: t('A name needs letters that can be seen.') };
  return GARBLED.test(fullName)
    ? { fullName: t('This name has garbled letters. Type it again.') }
    : {};
}

/** The same name and birth date are the same person. */
export const identityOf = ({ fullName, birthDate }) => `${birthDate} ${fold(fullName)}`;

/** A role counts only once the federation has validated the account. */
export const holdsRole = (user, roles) =>
  user?.validationStatus === 'validated' && user.roles.some(role => roles.includes(role));

export const isStaff = user => Boolean(user?.roles.includes('staff'));

export const birthDateErrors = (birthDate, today) =>
  birthDate > today ? { birthDate: t('The birth date is in the future.') } : {};

export const roleErrors = roles =>
  roles.includes('referee') && roles.length > 1
    ? { roles: t('A referee cannot also be a player or a delegate.') }
    : {};

/** The roles that staff have validated in either record, or else the survivor's, are `held`. Others that a sign-up wants are only `asked`. */
export function rolesAfterMerge(person, into) {
  const rolesWhere = status =>
    MEMBER_ROLES.filter(role =>
      [person, into].some(each => each.validationStatus === status && each.roles.includes(role)),
    );
  const held = rolesWhere('validated').length ? rolesWhere('validated') : into.roles;
  const asked = rolesWhere('pending').filter(role => !held.includes(role));
  return { held, asked, grantable: asked.length > 0 && !roleErrors([...held, ...asked]).roles };
}

export const signUpClubErrors = ({ role, clubId }) =>
  clubId || role === 'referee' ? {} : { clubId: t('Choose your club.') };

/** What every confirmation of an erasure says. */
export const ERASING_TERMS = [
  marked(
    'This removes the address, birth date, sign-ins, licenses, answers, comments, notifications, unsigned receipts and future duties, and takes the name off everything public. Results still count.',
  ),
  marked(
    "Signed reports, signed receipts and invoices stay, as the federation's records. This cannot be undone.",
  ),
];
