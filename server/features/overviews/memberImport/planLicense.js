import { t } from '@pelota/rules/language';
import { showDay } from '../../../services/calendar.js';
import { COLUMNS } from './columns.js';

/** A later expiry or a new category. An older file changes nothing. */
function updateOf(held, { number, category, expiresAt }, note) {
  if (held.decision !== 'approved')
    return note(
      t('Their license is not approved, so it stays as it is. Decide on it under Licenses.'),
    );
  if (number && number !== held.number)
    note(t('Their license keeps its number, {{number}}.', { number: held.number }));
  if (expiresAt && expiresAt < held.expiresAt)
    return note(
      t('Their license already runs to {{day}}, so it stays as it is.', {
        day: showDay(held.expiresAt),
      }),
    );
  const update = {
    ...held,
    category: category || held.category,
    expiresAt: expiresAt ?? held.expiresAt,
  };
  const extended = update.expiresAt !== held.expiresAt;
  return extended || update.category !== held.category ? { ...update, extended } : undefined;
}

/** What a row does to its person's license: a new `license`, a `licenseUpdate`, or nothing. */
export function planLicense(userId, listed, { register, line, complain, note }) {
  const { type, number, category, expiresAt } = listed;
  if (!number && !category && !expiresAt) return {};
  const held = register.licenseOf(userId, type);
  if (held?.line)
    return JSON.stringify(held.listed) === JSON.stringify(listed)
      ? {}
      : complain(
          COLUMNS.name,
          t('Line {{line}} has the same person with another license. Give each person one row.', {
            line: held.line,
          }),
        );
  if (!held && !expiresAt) return note(t('No license is given, because there is no expiry date.'));
  if (number && number !== held?.number && register.numberHolders.has(number))
    return complain(
      COLUMNS.licenseNumber,
      t('Another license has the number {{number}}.', { number }),
    );

  register.addLicense({ ...(held ?? listed), userId, line, listed });
  return held ? { licenseUpdate: updateOf(held, listed, note) ?? null } : { license: listed };
}
