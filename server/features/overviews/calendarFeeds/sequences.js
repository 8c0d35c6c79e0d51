// A calendar takes a changed event for the newer by its SEQUENCE and DTSTAMP. One stored number gives
// both: the second of the match's last change, counted from EPOCH, or 0 if it has had none. As it
// keeps up with the time, a change made after a restore outranks those that the backup lacked.
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';
import { inBatches } from '../../../db/rows.js';

/** SEQUENCE has 31 bits, which last 68 years. */
const EPOCH = '2025-01-01T00:00:00Z';

export const stampOf = sequence => addSeconds(EPOCH, sequence);

/** The caller has locked the matches' competitions. */
export function raiseSequences({ db, now }, matchIds) {
  const sequence = Math.max(1, differenceInSeconds(now, EPOCH));
  return inBatches([...new Set(matchIds)], some =>
    db
      .insertInto('feedSequences')
      .values(some.map(matchId => ({ matchId, sequence })))
      .onConflict(on =>
        on.column('matchId').doUpdateSet({
          sequence: sql`case when "feedSequences".sequence < excluded.sequence then excluded.sequence else "feedSequences".sequence + 1 end`,
        }),
      )
      .execute(),
  );
}
