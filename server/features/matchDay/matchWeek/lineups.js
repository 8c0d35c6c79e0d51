import { t } from '@pelota/rules/language';
import { lineupErrors } from '@pelota/rules/match/matchWeek';
import { among, insertAll } from '../../../db/rows.js';
import { assertValid, invalid, noAccess } from '../../../http/errors.js';
import { lockMatch } from '../../competitions/matches/matches.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { assertNotBegun, sidesOfCaller } from './teamSide.js';

/** Both teams' lineup entries, starters first. */
export const lineupsOf = (db, ...matchIds) =>
  db
    .selectFrom('lineupEntries')
    .innerJoin('users', 'users.id', 'lineupEntries.userId')
    .selectAll('lineupEntries')
    .select('fullName')
    .where(among('matchId', matchIds))
    .orderBy('slot')
    .orderBy('ordinal')
    .execute();

export const canBePicked = member =>
  member.role === 'player' && member.validationStatus !== 'rejected';

async function assertPlayers(db, teamId, entries, stored) {
  const roster = (await membersOfTeams(db, [teamId])).filter(canBePicked);
  entries.forEach(({ userId }, index) => {
    const player = roster.find(member => member.userId === userId);
    if (!player)
      throw invalid({ [`entries.${index}`]: t("This player is not on the team's roster.") });
    if (stored.has(userId) && stored.get(userId).teamId !== teamId)
      throw invalid({
        [`entries.${index}`]: t("{{fullName}} is in the other side's lineup.", {
          fullName: player.fullName,
        }),
      });
  });
}

/** Locks a match whose lineup for this team the caller may still change. */
export async function lockLineup(call, { id: matchId, teamId }) {
  const { match, competition } = await lockMatch(call.db, matchId);
  if (!(await sidesOfCaller(call, match)).delegated.includes(teamId))
    throw noAccess(t("You have no access to this team's lineup."));
  assertNotBegun(match, call.now, t('The match has started, so its lineup cannot change.'));
  return { match, competition };
}

/** Calls up the players who are new to the lineup. Those still in it keep their answer. */
export async function saveLineup(call, { id: matchId, teamId }, { entries }) {
  const { db } = call;
  const { match, competition } = await lockLineup(call, { id: matchId, teamId });
  assertValid(lineupErrors(entries, competition.format));
  const stored = new Map((await lineupsOf(db, matchId)).map(entry => [entry.userId, entry]));
  const before = [...stored.values()].filter(entry => entry.teamId === teamId);
  await assertPlayers(db, teamId, entries, stored);

  const absent = await db
    .selectFrom('surveyAnswers')
    .select('userId')
    .where('matchId', '=', matchId)
    .where('available', '=', 0)
    .execute();
  const callUpOf = userId =>
    stored.get(userId)?.callUp ??
    (absent.some(answer => answer.userId === userId) ? 'declined' : 'called');
  await db
    .deleteFrom('lineupEntries')
    .where('matchId', '=', matchId)
    .where('teamId', '=', teamId)
    .execute();
  await insertAll(
    db,
    'lineupEntries',
    entries.map(({ userId, slot, position }, ordinal) => ({
      matchId,
      teamId,
      userId,
      ordinal,
      slot,
      position: position ?? '',
      callUp: callUpOf(userId),
    })),
  );

  const after = (await lineupsOf(db, matchId)).filter(entry => entry.teamId === teamId);
  await call.emit('lineupChanged', { match, before, after });
  return after;
}
