import { mentionFinder } from '@pelota/rules/mentions';
import { countOf } from '../../../db/rows.js';
import { forgetAnswers } from '../../../http/idempotency.js';
import { closeErased } from '../../people/accounts/closing.js';
import { getMember, holdRegister } from '../../people/accounts/users.js';
import { lockTeamsOf, matchIdsOf, mergedInto } from './ties.js';

/**
 * Erases a person, with any records merged into theirs. Each feature erases its own rows, on the event
 * 'erasingMember', and what is derived follows on 'memberErased'. Both are given:
 *
 * - the person's `id`, and their `teamIds` and `competitionIds`
 * - `tiedIds`: a set of their own ids, their teams' and their matches'
 * - `mentionsIn(text)`: see rules/mentions.js. It finds nothing for someone who was never validated.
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
  const erased = {
    id,
    teamIds,
    competitionIds,
    tiedIds: new Set([...records.map(record => record.id), ...teamIds, ...matchIds]),
    mentionsIn: mentionFinder(wasValidated ? records.map(record => record.fullName) : []),
  };

  await call.emit('erasingMember', erased);
  // An import's preview gives people who have no id yet.
  const isDescribedIn = answer =>
    [person.fullName, person.birthDate].every(value => answer.includes(JSON.stringify(value)));
  await forgetAnswers(db, erased.tiedIds, isDescribedIn);
  const invoiced = await countOf(db.selectFrom('invoices').where('userId', '=', id));
  await closeErased(call, person, merged, invoiced ? person.fullName : null);
  await call.emit('memberErased', erased);
}
