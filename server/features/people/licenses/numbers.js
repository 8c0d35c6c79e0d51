const TRIED_AT_ONCE = 200;

/** The next free license numbers. Imported licenses, and those in `reserved`, keep theirs. */
export async function takeNumbers(db, count, reserved = new Set()) {
  let { value } = await db
    .updateTable('lastLicenseNumber')
    .set(eb => ({ value: eb.ref('value') }))
    .returning('value')
    .executeTakeFirst();
  const numbers = [];
  while (numbers.length < count) {
    const length = Math.min(count - numbers.length, TRIED_AT_ONCE);
    const next = Array.from({ length }, (_, index) => String(value + 1 + index));
    const rows = await db
      .selectFrom('licenses')
      .select('number')
      .where('number', 'in', next)
      .execute();
    const taken = new Set(rows.map(row => row.number));
    numbers.push(...next.filter(number => !reserved.has(number) && !taken.has(number)));
    value += length;
  }
  await db.updateTable('lastLicenseNumber').set({ value }).execute();
  return numbers;
}
