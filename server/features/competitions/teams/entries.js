import { roomErrors, rosterErrors, samePlace, soloPlayer } from '@pelota/rules/competition/entries';
import { entrantLists } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { allows } from '@pelota/rules/match/state';
import { isSingles } from '@pelota/rules/match/formats';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { insertAlike } from '../../../db/insertAlike.js';
import { newId } from '../../../db/rows.js';
import { assertValid, conflict, invalid } from '../../../http/errors.js';
import { getUser, roleChecker } from '../../people/accounts/users.js';
import { assertClub } from '../../people/clubs/clubs.js';
import { changeCompetition } from '../facts/change.js';
import { deleteMatches, referredTo } from '../matches/changes.js';
import { discardDraw, isPlainCup } from '../stages/draw.js';
import { listedIn, noteListed } from './history.js';
import { getTeam, listTeams, lockTeam } from './teams.js';

const rosterRows = teams =>
  teams.flatMap(({ id, members }) =>
    members.map(({ userId, role }) => ({ teamId: id, userId, role })),
  );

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
  const rows = rosterRows(teams);
  await insertAlike(db, 'teamMembers', rows);
  await noteListed(db, rows);
}

async function replaceRoster(call, team) {
  await call.db.deleteFrom('teamMembers').where('teamId', '=', team.id).execute();
  await addRosters(call.db, [team]);
  await call.emit('rosterChanged', team.id);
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
      await noteListed(
        call.db,
        rosterRows([{ ...copy, members: await listedIn(call.db, team.id) }]),
      );
    }
  });
  await addRosters(call.db, copies);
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

async function replaceTeam(db, facts, changed) {
  const at = facts.teams.findIndex(({ id }) => id === changed.id);
  const [team] = facts.teams.splice(at, 1, changed);
  if (changed.venue !== team.venue) await moveHome(db, facts, team, changed.venue);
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
    await replaceTeam(call.db, facts, changed);
  });
  if (changes.members) await replaceRoster(call, { id, members: changes.members });
  return getTeam(call.db, id);
}

/** Stores the `added` and the `changed` teams of a competition, each a `teamFact` with its `members` and whether it `hasNewRoster`. The caller has checked them under its lock. */
export async function storeTeams(call, competitionId, { added, changed }) {
  await changeCompetition(call, competitionId, async facts => {
    for (const team of changed) await replaceTeam(call.db, facts, team);
    facts.teams.push(...added);
  });
  await addRosters(call.db, added);
  for (const team of changed.filter(each => each.hasNewRoster)) await replaceRoster(call, team);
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
