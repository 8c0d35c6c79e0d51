import { ERASED_NAME } from '@pelota/rules/accounts';
import { countOf } from '../../../db/rows.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { getMember, holdRegister, nameColumns } from '../../people/accounts/users.js';
import { closeRecord } from './closing.js';
import { lockCompetitionsOf, teamsOf } from './competitions.js';
import { applyToReferences } from './references.js';
import { nameWithout } from './teamNames.js';

/** Erases a person, with any records merged into theirs. A nameless row stays, so that results add up. */
export async function eraseMember(call, id) {
  const { db } = call;
  await holdRegister(db);
  const person = await getMember(db, id);
  const competitionIds = await lockCompetitionsOf(db, [id]);
  const merged = await db.selectFrom('users').selectAll().where('mergedIntoId', '=', id).execute();
  const fullNames = [person, ...merged].map(record => record.fullName);
  const teams = (await teamsOf(db, [id]))
    .map(team => ({
      ...team,
      newName: team.playerId === id ? ERASED_NAME : nameWithout(team, fullNames),
    }))
    .filter(team => team.newName !== team.name && [null, id].includes(team.playerId));
  const renames = [
    ...teams.map(team => [team.name, team.newName]),
    ...fullNames.map(fullName => [fullName, ERASED_NAME]),
  ];
  await applyToReferences('erase', { db, person, renames });

  const invoiced = await countOf(db.selectFrom('invoices').where('userId', '=', id));
  const nameless = nameColumns(ERASED_NAME);
  await closeRecord(call, person, { ...nameless, billedName: invoiced ? person.fullName : null });
  for (const record of merged) await closeRecord(call, record, nameless);
  for (const competitionId of competitionIds)
    await changeCompetition(call, competitionId, facts => {
      for (const team of facts.teams)
        team.name = teams.find(renamed => renamed.id === team.id)?.newName ?? team.name;
    });
}
