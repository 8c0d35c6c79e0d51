const toDay = row => ({ ...row, available: Boolean(row.available) });

/** The days from today on that a referee has answered for. On any other, they are available. */
export const listAvailability = async ({ db, user, today }) =>
  (
    await db
      .selectFrom('refereeAvailability')
      .selectAll()
      .where('refereeId', '=', user.id)
      .where('date', '>=', today)
      .orderBy('date')
      .execute()
  ).map(toDay);

export async function setAvailability({ db, user }, date, available) {
  const row = { refereeId: user.id, date, available: Number(available) };
  await db
    .insertInto('refereeAvailability')
    .values(row)
    .onConflict(on => on.columns(['refereeId', 'date']).doUpdateSet(row))
    .execute();
  return toDay(row);
}
