import { LIMITS } from '@pelota/rules/limits';
import { insertAll, newId } from '../../db/rows.js';
import { invalid } from '../../http/errors.js';
import { getUser, roleChecker } from '../accounts/users.js';
import { assertClub } from '../clubs/clubs.js';
import { lockCompetition } from '../competitions/competitions.js';
import { assertCupUnplayed, discardDraw } from '../cups/draw.js';
import { loadCup } from '../cups/progress.js';
import { playedBy } from '../matches/matches.js';
import { deleteMatches } from '../scheduling/changes.js';
import { refreshCompetition } from '../tables/refresh.js';
import { getTeam } from './teams.js';

const samePlace = one => other => other.userId === one.userId && other.role === one.role;

/** Whoever is new to the roster must hold the role. */
async function assertRoster(db, members, before) {
  const holds = await roleChecker(
    db,
    members.map(member => member.userId),
  );
  members.forEach((member, index) => {
    if (!before.some(samePlace(member)) && !holds(member.userId, member.role))
      throw invalid({ [`members.${index}`]: `This person is not a validated ${member.role}.` });
    if (members.findIndex(samePlace(member)) < index)
      throw invalid({ [`members.${index}`]: 'This person is listed twice.' });
  });
}

/** The person that an entrant stands for, in an individual competition or a singles cup. */
async function soloPlayer(db, { kind, format }, members) {
  const players = members.filter(member => member.role === 'player');
  if (kind === 'individual' && players.length !== 1)
    throw invalid({ members: 'An entrant of an individual competition is exactly one player.' });
  const solo =
    kind === 'individual' ||
    (kind === 'cup' && format.playersPerSide === 1 && players.length === 1);
  return solo ? getUser(db, players[0].userId) : null;
}

async function storeTeam(call, competition, { id, clubId, name, members, venue }, before = []) {
  const { db } = call;
  await assertClub(db, clubId);
  await assertRoster(db, members, before);
  const player = await soloPlayer(db, competition, members);
  if (!player && !name) throw invalid({ name: 'Name is required.' });

  const rivals = await db
    .selectFrom('teams')
    .select('playerId')
    .where('competitionId', '=', competition.id)
    .where('id', '<>', id)
    .execute();
  if (rivals.length >= LIMITS.teamsPerCompetition)
    throw invalid({
      competitionId: `A competition has at most ${LIMITS.teamsPerCompetition} entrants.`,
    });
  if (player && rivals.some(rival => rival.playerId === player.id))
    throw invalid({ members: `${player.fullName} is already entered.` });

  const row = {
    clubId,
    name: player?.fullName ?? name,
    venue: venue ?? '',
    playerId: player?.id ?? null,
  };
  await db
    .insertInto('teams')
    .values({ id, competitionId: competition.id, ...row })
    .onConflict(on => on.column('id').doUpdateSet(row))
    .execute();
  await db.deleteFrom('teamMembers').where('teamId', '=', id).execute();
  await insertAll(
    db,
    'teamMembers',
    members.map(({ userId, role }) => ({ teamId: id, userId, role })),
  );
  await refreshCompetition(call, competition);
  return getTeam(db, id);
}

export async function createTeam(call, { competitionId, ...team }) {
  const competition = await lockCompetition(call.db, competitionId);
  if (competition.kind === 'cup') await assertCupUnplayed(call.db, competitionId);
  return storeTeam(call, competition, { ...team, id: newId() });
}

async function lockTeam(db, id) {
  const competition = await lockCompetition(db, (await getTeam(db, id)).competitionId);
  return { competition, team: await getTeam(db, id) };
}

/** A player who leaves the roster also leaves the team's lineups. */
export async function changeTeam(call, id, changes) {
  const { db } = call;
  const { competition, team } = await lockTeam(db, id);
  const changed = await storeTeam(call, competition, { ...team, ...changes }, team.members);
  if (team.playerId && changed.playerId !== team.playerId)
    throw invalid({
      members: 'An entrant stays the same player. Enter the other player separately.',
    });
  const players = db
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', id)
    .where('role', '=', 'player');
  await db
    .deleteFrom('lineupEntries')
    .where('teamId', '=', id)
    .where('userId', 'not in', players)
    .execute();
  return changed;
}

/** Deletes a team with its unplayed matches. A cup that had drawn it must be drawn again. */
export async function deleteTeam(call, id) {
  const { db } = call;
  const { competition } = await lockTeam(db, id);
  if ((await loadCup(db, competition.id))?.slots.includes(id))
    await discardDraw(call, competition.id);
  await deleteMatches(db, playedBy([id]));
  await db.deleteFrom('teams').where('id', '=', id).execute();
  await refreshCompetition(call, competition);
}
