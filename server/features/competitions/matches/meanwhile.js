import { conflict } from '../../../http/errors.js';

/**
 * Refuses to replace a `stored` list that is no longer as it `was` when its sender saw it, unless it
 * is already as `wanted`. Entries are compared by their `fields`, in any order.
 */
export function assertAsSeen({ stored, was, wanted }, fields, message) {
  const spell = list =>
    String(list.map(entry => JSON.stringify(fields.map(field => entry[field] ?? ''))).sort());
  if (was && ![was, wanted].map(spell).includes(spell(stored)))
    throw conflict('changed_meanwhile', message);
}
