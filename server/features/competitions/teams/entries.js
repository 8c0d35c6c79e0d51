import { roomErrors, rosterErrors, samePlace, soloPlayer } from '@pelota/rules/competition/entries';
import { entrantLists } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { allows } from '@pelota/rules/match/state';
import { isSingles } from '@pelota/rules/match/formats';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { insertAlike } from '../../../db/insertAlike.js';
import { inBatches, newId } from '../../../db/rows.js';
import { assertValid, conflict, invalid } from '../../../http/errors.js';
import { getUser, roleChecker } from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';
import { changeCompetition } from '../facts/change.js';
import { byId } from '../facts/match.js';
import { deleteMatches, referredTo } from '../matches/changes.js';
import { discardDraw, isPlainCup } from '../stages/draw.js';
import { copyHistory, noteRosters } from './history.js';
import { getTeam, listTeams, lockTeam } from './teams.js';

/** A team as it stands among its competition's facts. `player` is the person whom an entrant stands for. */
export const teamFact = ({ id, clubId, name, withheldName, venue }, player) => ({
  id,
  clubId,
  name: player?.fullName ?? name,
  withheldName,
  venue: venue ?? '',
  playerId: player?.userId ?? null,
});

/** The same, checked. `before` is the roster that it had: whoever is new to it must hold the role. */
export async function checkedTeam(db, { competition, teams, stages }, team, before = []) {
  const { id, clubId, name, members } = team;
  await assertClub(db, clubId);
  const holds = await roleChecker(
    db,
    members.map(member => member.userId),
  );
  assertValid(
    rosterErrors(
      competition,
      members,
      member => before.some(samePlace(member)) || holds(member.userId, member.role),
    ),
  );
  const solo = soloPlayer(competition, members);
  const player = solo && { ...solo, fullName: (await getUser(db, solo.userId)).fullName };
  if (!player && !name) throw invalid({ name: t('Name is required.') });

  const rivals = teams.filter(each => each.id !== id);
  if (rivals.length === teams.length)
    assertValid(roomErrors(competition, teams.length, stages.length > 0));
  if (player && rivals.some(rival => rival.playerId === player.userId))
    throw invalid({
      members: t('{{fullName}} is already entered.', { fullName: player.fullName }),
    });
  return teamFact(team, player);
}

async function addRosters(db, teams) {
  const rows = teams.flatMap(({ id, members }) =>
    members.map(({ userId, role }) => ({ teamId: id, userId, role })),
  );
  await insertAlike(db, 'teamMembers', rows);
  await noteRosters(
    db,
    teams.map(({ id }) => id),
  );
}

async function replaceRosters(call, teams) {
  const ids = teams.map(({ id }) => id);
  await inBatches(ids, some =>
    call.db.deleteFrom('teamMembers').where('teamId', 'in', some).execute(),
  );
  await addRosters(call.db, teams);
  await call.emit('rostersChanged', ids);
}

export async function createTeam(call, { competitionId, ...team }) {
  const id = newId();
  await changeCompetition(call, competitionId, async facts => {
    facts.teams.push(await checkedTeam(call.db, facts, { ...team, id }));
  });
  await addRosters(call.db, [{ ...team, id }]);
  return getTeam(call.db, id);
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
      await copyHistory(call.db, team.id, copy.id);
    }
  });
  await addRosters(call.db, copies);
}

/** Puts changed teams among the facts. A team's unplayed home matches follow it to another venue, unless they were given their own. */
async function replaceTeams(db, facts, teams) {
  const [before, after] = [facts.teams, teams].map(byId);
  facts.teams = facts.teams.map(team => after.get(team.id) ?? team);
  const following = facts.matches.filter(({ stageId, homeTeamId, venue }) => {
    const [was, is] = [before.get(homeTeamId), after.get(homeTeamId)];
    return stageId && is && venue === was.venue && venue !== is.venue;
  });
  if (!following.length) return;
  const scored = await referredTo(db, facts, 'signedReports');
  for (const { kind, matchId } of facts.rulings) if (kind === 'result') scored.add(matchId);
  const isPlayed = match =>
    facts.hasResult(match.id) ? scored.has(match.id) : allows(match, 'follow');
  for (const match of following)
    if (!isPlayed(match)) match.venue = after.get(match.homeTeamId).venue;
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
    await replaceTeams(call.db, facts, [changed]);
  });
  if (changes.members) await replaceRosters(call, [{ id, members: changes.members }]);
  return getTeam(call.db, id);
}

/**
 * Stores what the caller has checked under the competitions' locks: a list of `{competitionId, added, changed}`.
 * Each team is a `teamFact` with its `members`, and a changed one says whether it `hasNewRoster`.
 */
export async function storeTeams(call, competitions) {
  for (const { competitionId, added, changed } of competitions)
    await changeCompetition(call, competitionId, async facts => {
      await replaceTeams(call.db, facts, changed);
      facts.teams.push(...added);
    });
  await addRosters(
    call.db,
    competitions.flatMap(({ added }) => added),
  );
  await replaceRosters(
    call,
    competitions.flatMap(({ changed }) => changed.filter(team => team.hasNewRoster)),
  );
}

/** The first stage that names the team as an entrant. */
export const stageNaming = ({ stages }, id) =>
  stages.find(stage =>
    entrantLists(stage, [])
      .flat()
      .some(entrant => entrant?.teamId === id),
  );

export const stillInStage = (name, stage) =>
  conflict(
    'team_in_stage',
    t('{{name}} is in {{stage}}. Take it out of that stage first.', {
      name,
      stage: stageTitle(stage),
    }),
  );

/** Deletes a team with its unplayed matches. A cup that had drawn it must be drawn again. */
export const deleteTeam = (call, id) =>
  withTeam(call, id, async ({ name }, facts) => {
    const stage = stageNaming(facts, id);
    if (stage && !isPlainCup(facts)) throw stillInStage(name, stage);
    if (stage) await discardDraw(call.db, facts);
    await deleteMatches(call.db, facts, match => teamIdsOf(match).includes(id));
    facts.teams = facts.teams.filter(team => team.id !== id);
  });
