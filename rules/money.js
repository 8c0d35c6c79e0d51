export const showEuros = cents => `€${(cents / 100).toFixed(2)}`;

/** The cents in an amount typed as "45", "45.5" or "45,50 €". Anything else gives null. */
export function parseEuros(typed) {
  const found = typed
    .replace('€', '')
    .trim()
    .match(/^(\d+)(?:[.,](\d{1,2}))?$/);
  return found && Number(found[1]) * 100 + Number((found[2] ?? '').padEnd(2, '0'));
}
