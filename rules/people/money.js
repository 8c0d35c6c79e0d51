import { t } from '../language.js';

export function showEuros(amount) {
  const [euros, cents] = (amount / 100).toFixed(2).split('.');
  return t('€{{euros}}.{{cents}}|an amount: the sign first or last, and a point or comma between', {
    euros,
    cents,
  });
}

/** The cents in an amount typed as "45", "45.5" or "45,50 €". Anything else gives null. */
export function parseEuros(typed) {
  const found = typed
    .replace('€', '')
    .trim()
    .match(/^(\d+)(?:[.,](\d{1,2}))?$/);
  return found && Number(found[1]) * 100 + Number((found[2] ?? '').padEnd(2, '0'));
}
