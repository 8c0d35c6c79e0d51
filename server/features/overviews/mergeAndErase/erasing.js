import { holdsInFull, mentionFinder } from '@pelota/rules/text/mentions';
import { refersTo } from '../../../db/references.js';
import { containsWords, countOf } from '../../../db/rows.js';
import { forgetAnswers } from '../../../http/idempotency.js';
import { closeErased } from '../../people/accounts/closing.js';
import { getMember, holdRegister, selectMembers } from '../../people/accounts/users.js';
import { lockTeamsOf, matchIdsOf, mergedInto } from './ties.js';

/** Whether another member's name holds all of this one's, so that the name alone does not say who is meant. */
async function hasNamesake(db, { id, fullName }) {
  const alike = await selectMembers(db).where(containsWords('users.nameKey', fullName)).execute();
  return alike.some(other => other.id !== id && holdsInFull(other.fullName, fullName));
}

/**
 * Erases a person, with any records merged into theirs. Each feature erases its own rows, on the event
 * 'erasingMember', and what is derived follows on 'memberErased'. Both are given:
 *
 * - the person's `id`, and their `teamIds` and `competitionIds`
 * - `mentionsIn(text)`: see rules/text/mentions.js. It finds nothing for someone who was never validated.
 * - `isNamedIn(reason, about)`: whether a reason may name them. `about` holds the ids that it is about.
 */
export async function eraseMember(call, id) {
  const { db } = call;
  await holdRegister(db);
  const person = await getMember(db, id);
  const { teamIds, competitionIds } = await lockTeamsOf(db, [id]);
  const matchIds = await matchIdsOf(db, id, teamIds);
  const merged = await mergedInto(db, id);
  const records = [person, ...merged];
  const wasValidated =
    person.validationStatus === 'validated' || teamIds.length + matchIds.length > 0;
  const tiedIds = new Set([...records.map(record => record.id), ...teamIds, ...matchIds]);
  const mentionsIn = mentionFinder(wasValidated ? records.map(record => record.fullName) : []);
  const isTelling = wasValidated && !(await hasNamesake(db, person));
  const isNamedIn = (reason, about) =>
    refersTo(tiedIds, about)
      ? mentionsIn(reason).length > 0
      : isTelling && holdsInFull(reason, person.fullName);
  const erased = { id, teamIds, competitionIds, mentionsIn, isNamedIn };

  await call.emit('erasingMember', erased);
  // An import's preview gives people who have no id yet.
  const isDescribedIn = answer =>
    [person.fullName, person.birthDate].every(value => answer.includes(JSON.stringify(value))) ||
    isNamedIn(answer, '');
  await forgetAnswers(db, tiedIds, isDescribedIn);
  const invoiced = await countOf(db.selectFrom('invoices').where('userId', '=', id));
  await closeErased(call, person, merged, invoiced ? person.fullName : null);
  await call.emit('memberErased', erased);
}
