import { advanceCup } from '../cups/progress.js';
import { deriveTables } from './derive.js';
import { storeTables } from './store.js';

/** Brings all that follows from a locked competition's results up to date with them. */
export async function refreshCompetition(call, { id, kind }) {
  const reached = kind === 'cup' ? await advanceCup(call, id) : undefined;
  await storeTables(call.db, id, await deriveTables(call.db, id, reached));
  call.publish();
}
