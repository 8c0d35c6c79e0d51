import { t } from '@pelota/rules/language';
import { lineupErrors } from '@pelota/rules/match/matchWeek';
import { among, insertAll } from '../../../db/rows.js';
import { assertValid } from '../../../http/errors.js';
import { toMatch } from '../../competitions/facts/match.js';
import {
  lockMatch,
  playedBy,
  selectMatches,
  upcoming,
} from '../../competitions/matches/matches.js';
import { checkedPicks } from './squads.js';
import { assertNotBegun, assertSetsLineup, selectEntries } from './teamSide.js';

/** Both teams' lineup entries, starters first. */
export const lineupsOf = (db, ...matchIds) =>
  selectEntries(db)
    .innerJoin('users', 'users.id', 'lineupEntries.userId')
    .selectAll('lineupEntries')
    .select('fullName')
    .where(among('matchId', matchIds))
    .orderBy('lineupEntries.slot')
    .orderBy('lineupEntries.ordinal')
    .execute();

/** Runs a deletion of lineup entries, and tells the delegates of the matches to come as if each player had said no. */
export async function leaveLineups(call, deletion) {
  for (const before of await deletion.returningAll().execute()) {
    const theirs = selectMatches(call.db)
      .where('matches.id', '=', before.matchId)
      .where(playedBy([before.teamId]));
    const row = await upcoming(theirs, call.now).executeTakeFirst();
    const after = { ...before, callUp: 'declined' };
    if (row) await call.emit('callUpAnswered', { match: toMatch(row), before, after });
  }
}

/** Locks a match whose lineup for this team the caller may still change. */
export async function lockLineup(call, { id: matchId, teamId }) {
  const { match, competition } = await lockMatch(call.db, matchId);
  await assertSetsLineup(call, match, teamId);
  assertNotBegun(match, call.now, t('The match has started, so its lineup cannot change.'));
  return { match, competition };
}

const ofPlayers = entries =>
  among(
    'userId',
    entries.map(entry => entry.userId),
  );

/** Calls up the players who are new to the lineup. Those still in it keep their answer. */
export async function saveLineup(call, { id: matchId, teamId }, { entries }) {
  const { db } = call;
  const { match, competition } = await lockLineup(call, { id: matchId, teamId });
  assertValid(lineupErrors(entries, competition.format));
  const stored = await lineupsOf(db, matchId);
  const before = stored.filter(entry => entry.teamId === teamId);
  const opposing = stored.filter(entry => entry.teamId !== teamId);
  const picks = await checkedPicks(db, match, teamId, entries, opposing);
  const earlier = userId => before.find(entry => entry.userId === userId);
  const deleteFrom = table => db.deleteFrom(table).where('matchId', '=', matchId);

  // Whatever a new stand-in said before was said as a delegate, or to another team.
  await deleteFrom('surveyAnswers')
    .where(ofPlayers(picks.filter(pick => pick.standIn && !earlier(pick.userId))))
    .execute();
  const absent = await db
    .selectFrom('surveyAnswers')
    .select('userId')
    .where('matchId', '=', matchId)
    .where('available', '=', 0)
    .execute();
  const callUpOf = userId =>
    earlier(userId)?.callUp ??
    (absent.some(answer => answer.userId === userId) ? 'declined' : 'called');

  await deleteFrom('lineupEntries').where('teamId', '=', teamId).execute();
  // A player is in one lineup of a match.
  await leaveLineups(call, deleteFrom('lineupEntries').where(ofPlayers(picks)));
  await insertAll(
    db,
    'lineupEntries',
    picks.map(({ userId, slot, position, standIn }, ordinal) => ({
      matchId,
      teamId,
      userId,
      ordinal,
      slot,
      position: position ?? '',
      standIn,
      callUp: callUpOf(userId),
    })),
  );

  const after = (await lineupsOf(db, matchId)).filter(entry => entry.teamId === teamId);
  await call.emit('lineupChanged', { match, before, after });
  return after;
}
