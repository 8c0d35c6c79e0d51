import { entrantLists } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { messages, t } from '@pelota/rules/language';
import { allows } from '@pelota/rules/match/state';
import { LIMITS } from '@pelota/rules/limits';
import { isSingles } from '@pelota/rules/match/formats';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { insertAll, newId } from '../../../db/rows.js';
import { conflict, invalid } from '../../../http/errors.js';
import { getUser, roleChecker } from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';
import { changeCompetition } from '../facts/change.js';
import { deleteMatches, referredTo } from '../matches/changes.js';
import { discardDraw, isPlainCup } from '../stages/draw.js';
import { listedIn, noteListed } from './history.js';
import { getTeam, listTeams, lockTeam } from './teams.js';

const NOT_VALIDATED = messages({
  player: 'This person is not a validated player.',
  delegate: 'This person is not a validated delegate.',
});

const samePlace = one => other => other.userId === one.userId && other.role === one.role;

/** Whoever is new to the roster must hold the role. */
async function assertRoster(db, members, before) {
  const holds = await roleChecker(
    db,
    members.map(member => member.userId),
  );
  members.forEach((member, index) => {
    if (!before.some(samePlace(member)) && !holds(member.userId, member.role))
      throw invalid({
        [`members.${index}`]: NOT_VALIDATED[member.role],
      });
    if (members.findIndex(samePlace(member)) < index)
      throw invalid({ [`members.${index}`]: t('This person is listed twice.') });
  });
}

/** The person that an entrant stands for, in an individual competition or a singles cup. */
async function soloPlayer(db, competition, members) {
  const players = members.filter(member => member.role === 'player');
  if (competition.kind === 'individual' && players.length !== 1)
    throw invalid({ members: t('An entrant of an individual competition is exactly one player.') });
  return isSingles(competition) && players.length === 1 ? getUser(db, players[0].userId) : null;
}

/** A team among the competition's facts, checked. `before` is the roster that it had. */
async function checkedTeam(
  db,
  { competition, teams, stages },
  { id, clubId, name, withheldName, members, venue },
  before = [],
) {
  await assertClub(db, clubId);
  await assertRoster(db, members, before);
  const player = await soloPlayer(db, competition, members);
  if (!player && !name) throw invalid({ name: t('Name is required.') });

  const rivals = teams.filter(team => team.id !== id);
  if (rivals.length >= LIMITS.teamsPerCompetition)
    throw invalid({
      competitionId: t('A competition has at most {{limit}} entrants.', {
        limit: LIMITS.teamsPerCompetition,
      }),
    });
  // Once a cup is drawn, further teams are reserves.
  if (
    competition.kind === 'cup' &&
    !stages.length &&
    rivals.length === teams.length &&
    rivals.length >= LIMITS.cupTeams
  )
    throw invalid({
      competitionId: t('A cup is drawn for at most {{limit}} teams.', { limit: LIMITS.cupTeams }),
    });
  if (player && rivals.some(rival => rival.playerId === player.id))
    throw invalid({
      members: t('{{fullName}} is already entered.', { fullName: player.fullName }),
    });
  return {
    id,
    clubId,
    name: player?.fullName ?? name,
    withheldName,
    venue: venue ?? '',
    playerId: player?.id ?? null,
  };
}

async function storeRoster(call, teamId, members) {
  await call.db.deleteFrom('teamMembers').where('teamId', '=', teamId).execute();
  await insertAll(
    call.db,
    'teamMembers',
    members.map(({ userId, role }) => ({ teamId, userId, role })),
  );
  await noteListed(call.db, teamId, members);
  await call.emit('rosterChanged', teamId);
  return getTeam(call.db, teamId);
}

export async function createTeam(call, { competitionId, ...team }) {
  const id = newId();
  await changeCompetition(call, competitionId, async facts => {
    facts.teams.push(await checkedTeam(call.db, facts, { ...team, id }));
  });
  return storeRoster(call, id, team.members);
}

/** Enters another competition's teams, without the members who no longer hold their role. */
export async function copyTeams(call, fromId, competitionId) {
  const copies = [];
  await changeCompetition(call, competitionId, async facts => {
    for (const team of await listTeams(call.db, fromId)) {
      const holds = await roleChecker(
        call.db,
        team.members.map(member => member.userId),
      );
      const members = team.members.filter(({ userId, role }) => holds(userId, role));
      if (isSingles(facts.competition) && !members.some(({ role }) => role === 'player')) continue;
      const copy = { ...team, id: newId(), members };
      facts.teams.push(await checkedTeam(call.db, facts, copy, members));
      copies.push(copy);
      // Its name may still hold that of someone who is left out.
      await noteListed(call.db, copy.id, await listedIn(call.db, team.id));
    }
  });
  for (const { id, members } of copies) await storeRoster(call, id, members);
}

/** The team's unplayed home matches follow it to another venue, unless they were given their own. */
async function moveHome(db, facts, team, venue) {
  const scored = await referredTo(db, facts, 'signedReports');
  for (const { kind, matchId } of facts.rulings) if (kind === 'result') scored.add(matchId);
  const isPlayed = match =>
    facts.hasResult(match.id) ? scored.has(match.id) : allows(match, 'follow');
  for (const match of facts.matches)
    if (
      match.stageId &&
      match.homeTeamId === team.id &&
      match.venue === team.venue &&
      !isPlayed(match)
    )
      match.venue = venue;
}

/** `change(team, facts)` is given the team as it is once its competition is locked. */
async function withTeam(call, id, change) {
  const team = await lockTeam(call.db, id);
  await changeCompetition(call, team.competitionId, facts => change(team, facts));
}

export async function changeTeam(call, id, changes) {
  await withTeam(call, id, async (team, facts) => {
    const wanted = { ...team, ...changes, ...(changes.name && { withheldName: null }) };
    const changed = await checkedTeam(call.db, facts, wanted, team.members);
    if (team.playerId && changed.playerId !== team.playerId)
      throw invalid({
        members: t('An entrant stays the same player. Enter the other player separately.'),
      });
    facts.teams = facts.teams.map(each => (each.id === id ? changed : each));
    if (changed.venue !== team.venue) await moveHome(call.db, facts, team, changed.venue);
  });
  return changes.members ? storeRoster(call, id, changes.members) : getTeam(call.db, id);
}

/** Deletes a team with its unplayed matches. A cup that had drawn it must be drawn again. */
export const deleteTeam = (call, id) =>
  withTeam(call, id, async ({ name }, facts) => {
    const stage = facts.stages.find(each =>
      entrantLists(each, [])
        .flat()
        .some(entrant => entrant?.teamId === id),
    );
    if (stage && !isPlainCup(facts))
      throw conflict(
        'team_in_stage',
        t('{{name}} is in {{stage}}. Take it out of that stage first.', {
          name,
          stage: stageTitle(stage),
        }),
      );
    if (stage) await discardDraw(call.db, facts);
    await deleteMatches(call.db, facts, match => teamIdsOf(match).includes(id));
    facts.teams = facts.teams.filter(team => team.id !== id);
  });
