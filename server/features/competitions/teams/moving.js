// A moved team keeps its id, and with it its roster, its followers and its name in old notifications.
import { t } from '@pelota/rules/language';
import { conflict, invalid } from '../../../http/errors.js';
import { holdRegister } from '../../people/accounts/users.js';
import { changeCompetition } from '../facts/change.js';
import { lockCompetition } from '../facts/competition.js';
import { keptTeamIds } from '../facts/heldSides.js';
import { checkedTeam, stageNaming, stillInStage } from './entries.js';
import { getTeam } from './teams.js';

/**
 * The team, once both competitions are locked. The register is held first, so that no other move comes
 * between, and no merge or erasure looks for the team where it no longer is.
 */
export async function lockForMove(db, id, competitionId) {
  await holdRegister(db);
  const ids = [(await getTeam(db, id)).competitionId, competitionId];
  for (const each of ids.sort()) await lockCompetition(db, each);
  return getTeam(db, id);
}

function assertFreeToGo(facts, { id, name }) {
  if (facts.matches.some(match => keptTeamIds(match).includes(id)))
    throw conflict('team_has_matches', t('{{name}} has matches, so it cannot be moved.', { name }));
  const stage = stageNaming(facts, id);
  if (stage) throw stillInStage(name, stage);
}

/** Needs the locks of `lockForMove`. */
export async function moveTeam(call, id, competitionId) {
  const team = await getTeam(call.db, id);
  if (team.competitionId === competitionId) return team;
  // Entering it first rewrites its row, so that the competition that it leaves has nothing to delete.
  await changeCompetition(call, competitionId, async facts => {
    const moved = await checkedTeam(call.db, facts, team, team.members);
    if (moved.playerId !== team.playerId)
      throw invalid({
        competitionId: t('An entry cannot move between singles and a competition of teams.'),
      });
    facts.teams.push(moved);
  });
  await changeCompetition(call, team.competitionId, facts => assertFreeToGo(facts, team));
  return getTeam(call.db, id);
}
