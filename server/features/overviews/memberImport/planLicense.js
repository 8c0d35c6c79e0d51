import { t } from '@pelota/rules/language';
import { categoryTitle } from '@pelota/rules/text/terms';
import { showDay } from '../../../services/calendar.js';
import { COLUMNS } from './columns.js';

/** Whether staff have moved a license out of this category since a file gave it. '' is any: see migration 056. */
const wasMovedFrom = (held, category) =>
  category !== held.category && [category, ''].includes(held.listedCategory);

/** A later expiry or a new category. An older file changes nothing, and nor does the same one again. */
function planUpdate(held, { number, category, expiresAt }, note) {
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
  const changes = {};
  if (expiresAt > held.expiresAt) changes.expiresAt = expiresAt;
  if (category && category !== held.listedCategory) changes.listedCategory = category;
  if (category && !changes.expiresAt && wasMovedFrom(held, category))
    note(
      t('Staff have moved their license to {{category}}, and it stays there.', {
        category: categoryTitle(held.category),
      }),
    );
  else if (category && category !== held.category) changes.category = category;
  return {
    licenseChange: Object.keys(changes).length ? { id: held.id, changes } : null,
    licenseUpdate: changes.expiresAt || changes.category ? { ...held, ...changes } : null,
  };
}

/**
 * What a row does to its person's license: a new `license`, or a `licenseChange` to store with the
 * `licenseUpdate` that people will see, or nothing.
 */
export function planLicense(record, listed, { register, line, complain, note }) {
  const { type, number, category, expiresAt } = listed;
  if ((!number && !category && !expiresAt) || !record.roles.includes(type)) return {};
  const held = register.licenseOf(record.id, type);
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
  if (number && number !== held?.number && register.hasNumber(number))
    return complain(
      COLUMNS.licenseNumber,
      t('Another license has the number {{number}}.', { number }),
    );

  register.addLicense({ ...(held ?? listed), userId: record.id, line, listed });
  return held ? planUpdate(held, listed, note) : { license: listed };
}
