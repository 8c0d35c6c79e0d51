// While a team is out of a match that it may come back to, its lineup and answers wait in
// `keptEntries`, a row for each person. No read of a lineup or a survey has to know of them.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { among, insertAll } from '../../../../db/rows.js';
import { membersOfTeams } from '../../../competitions/teams/rosters.js';

const rowsOf = (db, table, match) =>
  db.selectFrom(table).selectAll().where('matchId', '=', match.id).execute();

const isOnRoster = (members, { teamId, userId }) =>
  members.some(each => each.teamId === teamId && each.userId === userId && each.role === 'player');

/** A row as JSON, without the person's id, which a merge may change. */
const packed = row => (row ? JSON.stringify({ ...row, userId: undefined }) : null);

/** Takes the lineups and answers of the teams that are `leaving` out of the match as it was. */
export async function putAway(db, match, leaving) {
  const entries = await rowsOf(db, 'lineupEntries', match);
  const answers = await rowsOf(db, 'surveyAnswers', match);
  if (!entries.length && !answers.length) return;
  const members = await membersOfTeams(db, teamIdsOf(match));
  const peopleOf = teamIds => [
    ...new Set(
      [...members, ...entries]
        .filter(person => teamIds.includes(person.teamId))
        .map(person => person.userId),
    ),
  ];
  const kept = leaving.flatMap(teamId =>
    peopleOf([teamId]).map(userId => ({
      matchId: match.id,
      teamId,
      userId,
      onRoster: Number(isOnRoster(members, { teamId, userId })),
      lineupEntry: packed(entries.find(each => each.userId === userId && each.teamId === teamId)),
      surveyAnswer: packed(answers.find(each => each.userId === userId)),
    })),
  );
  await insertAll(
    db,
    'keptEntries',
    kept.filter(row => row.lineupEntry || row.surveyAnswer),
  );

  const staying = peopleOf(teamIdsOf(match).filter(teamId => !leaving.includes(teamId)));
  await db
    .deleteFrom('surveyAnswers')
    .where('matchId', '=', match.id)
    .where(eb => eb.not(among('userId', staying)(eb)))
    .execute();
  await db
    .deleteFrom('lineupEntries')
    .where('matchId', '=', match.id)
    .where('teamId', 'in', leaving)
    .execute();
}

/**
 * Gives back what was kept for the teams that are `returning`, but for answers about another date and
 * players who have left the roster. What a person has answered or been picked for meanwhile stays.
 */
export async function bringBack(db, match, returning) {
  const kept = await db
    .deleteFrom('keptEntries')
    .where('matchId', '=', match.id)
    .where('teamId', 'in', returning)
    .returningAll()
    .execute();
  const members = await membersOfTeams(db, returning);
  for (const row of kept) {
    const restore = (table, json, changes) =>
      db
        .insertInto(table)
        .values({ ...JSON.parse(json), userId: row.userId, ...changes })
        .onConflict(on => on.doNothing())
        .execute();
    if (row.surveyAnswer && !row.moved) await restore('surveyAnswers', row.surveyAnswer);
    if (row.lineupEntry && (!row.onRoster || isOnRoster(members, row)))
      await restore('lineupEntries', row.lineupEntry, row.moved && { callUp: 'called' });
  }
}

export const noteNewDate = (db, match) =>
  db.updateTable('keptEntries').set({ moved: 1 }).where('matchId', '=', match.id).execute();

export const forgetTeams = (db, match, teamIds) =>
  db
    .deleteFrom('keptEntries')
    .where('matchId', '=', match.id)
    .where('teamId', 'in', teamIds)
    .execute();
