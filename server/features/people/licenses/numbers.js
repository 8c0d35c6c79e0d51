/** The next free license numbers. Imported licenses, and those in `reserved`, keep theirs. */
export async function takeNumbers(db, count, reserved = new Set()) {
  let { value } = await db
    .updateTable('lastLicenseNumber')
    .set(eb => ({ value: eb.ref('value') }))
    .returning('value')
    .executeTakeFirst();
  const numbers = [];
  while (numbers.length < count) {
    const number = String(++value);
    const taken =
      reserved.has(number) ||
      (await db
        .selectFrom('licenses')
        .select('id')
        .where('number', '=', number)
        .executeTakeFirst());
    if (!taken) numbers.push(number);
  }
  await db.updateTable('lastLicenseNumber').set({ value }).execute();
  return numbers;
}
