export const LICENSE_TYPES = ['player', 'referee', 'delegate', 'athlete'];
export const LICENSE_STATUSES = ['requested', 'active', 'pending_renewal', 'expired', 'rejected'];
export const RENEWAL_DAYS = 30;

/** `decision` is what staff said: 'requested' until they do, then 'approved' or 'rejected'. */
export function licenseStatus({ decision, expiresAt }, today) {
  if (decision !== 'approved') return decision;
  if (expiresAt < today) return 'expired';
  return expiresAt > lastDayDue(today) ? 'active' : 'pending_renewal';
}

/** Whether its holder may play on a day. */
export const isValidOn = (license, day) =>
  ['active', 'pending_renewal'].includes(licenseStatus(license, day));

/** The season of a license that runs to this day. */
export const licenseSeason = day => Number(day.slice(0, 4));

/** An expiry with its season, which never change apart. */
export const termUntil = expiresAt => ({ season: licenseSeason(expiresAt), expiresAt });

/** The status as people are told it. To the API, a revoked license is a rejected one. */
export const shownStatus = ({ status, revokedAt }) =>
  status === 'rejected' && revokedAt ? 'revoked' : status;

/** The latest expiry that is due for renewal today. */
export const lastDayDue = today =>
  new Date(Date.parse(today) + RENEWAL_DAYS * 864e5).toISOString().slice(0, 10);

export const isRenewable = ({ status }) => status === 'pending_renewal' || status === 'expired';

function yearsLater(day, years) {
  const year = Number(day.slice(0, 4)) + years;
  const isLeap = new Date(year, 1, 29).getMonth() === 1;
  return `${year}${isLeap ? day.slice(4) : day.slice(4).replace('-02-29', '-02-28')}`;
}

/** The season and expiry after a renewal is paid: whole years on, until the license is active. */
export function renewed({ expiresAt }, today) {
  let years = 1;
  while (yearsLater(expiresAt, years) <= lastDayDue(today)) years++;
  return termUntil(yearsLater(expiresAt, years));
}
