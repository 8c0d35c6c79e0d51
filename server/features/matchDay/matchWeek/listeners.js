import { deleteOwn, moveOnePer } from '../../../db/references.js';
import { among, inBatches } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import { selectMatches, upcoming } from '../../competitions/matches/matches.js';
import { followMatches } from './followMatches.js';
import { leaveLineups } from './lineups.js';
import { selectRosterIds } from './squads.js';

/** A player who leaves the roster also leaves the team's lineups. A stand-in who joins it is one no longer. */
async function followRoster(call, teamId) {
  const { db } = call;
  const players = selectRosterIds(db, teamId);
  await db
    .updateTable('lineupEntries')
    .set({ standIn: 0 })
    .where('teamId', '=', teamId)
    .where('standIn', '=', 1)
    .where('userId', 'in', players)
    .execute();
  const dropped = await db
    .deleteFrom('lineupEntries')
    .where('teamId', '=', teamId)
    .where('standIn', '=', 0)
    .where('userId', 'not in', players)
    .returningAll()
    .execute();
  if (!dropped.length) return;
  const theirs = selectMatches(db).where(
    among(
      'matches.id',
      dropped.map(entry => entry.matchId),
    ),
  );
  for (const row of await upcoming(theirs, call.now).execute()) {
    const before = dropped.filter(entry => entry.matchId === row.id);
    await call.emit('lineupChanged', { match: toMatch(row), before, after: [] });
  }
}

export default {
  async mergingMember(call, merge) {
    const { db } = call;
    const taken = db
      .selectFrom('lineupEntries')
      .select('matchId')
      .where('userId', '=', merge.intoId);
    await leaveLineups(
      call,
      db
        .deleteFrom('lineupEntries')
        .where('userId', '=', merge.fromId)
        .where('matchId', 'in', taken),
    );
    for (const table of ['lineupEntries', 'surveyAnswers'])
      await moveOnePer(['matchId'], db, table, 'userId', merge);
  },

  async erasingMember(call, { id }) {
    await leaveLineups(call, call.db.deleteFrom('lineupEntries').where('userId', '=', id));
    await deleteOwn(call.db, 'surveyAnswers', 'userId', id);
  },

  matchesChanged: followMatches,

  async rostersChanged(call, teamIds) {
    await inBatches(teamIds, async some => {
      const linedUp = call.db
        .selectFrom('lineupEntries')
        .select('teamId')
        .distinct()
        .where('teamId', 'in', some);
      for (const { teamId } of await linedUp.execute()) await followRoster(call, teamId);
    });
  },
};
