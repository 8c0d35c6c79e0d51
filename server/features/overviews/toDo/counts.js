import { sql } from 'kysely';
import { countUpTo } from '../../../db/rows.js';
import { listSurplus } from '../../people/payments/refunds.js';
import { listLeftShort, listToReword } from './afterErasure.js';
import { listHeldUp } from './heldUp.js';
import { countNeeding } from './matches.js';

const MOST = 500;

const lengthOf =
  list =>
  async ({ db }) =>
    (await list(db)).length;

const rowsOf =
  (table, condition) =>
  ({ db }) =>
    countUpTo(db, db.selectFrom(table).where(condition), MOST);

const COUNTERS = {
  ...Object.fromEntries(
    ['dispute', 'review', 'report', 'clash', 'date', 'referee', 'cover'].map(need => [
      need,
      call => countNeeding(call, need, MOST),
    ]),
  ),
  heldUp: lengthOf(listHeldUp),
  reword: lengthOf(listToReword),
  leftShort: lengthOf(listLeftShort),
  refunds: lengthOf(listSurplus),
  signUps: rowsOf('users', sql`"validationStatus" = 'pending'`),
  licenses: rowsOf('licenses', sql`decision = 'requested'`),
};

export const TO_DO_KINDS = Object.keys(COUNTERS);

export async function countToDo(call) {
  const counts = {};
  for (const kind of TO_DO_KINDS) counts[kind] = Math.min(MOST, await COUNTERS[kind](call));
  return { counts, most: MOST };
}
