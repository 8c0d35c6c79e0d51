import { teamsChanged } from '@pelota/rules/match/matches';
import { heldSides, holdersOf } from './heldSides.js';
import { byId } from './match.js';

/** Gives each match its derived sides. A venue that staff chose stays, and one that came from the home side follows it. */
export function seatTeams(facts, { sides }, stored) {
  const [teams, formerTeams, formerMatches] = [facts.teams, stored.teams, stored.matches].map(byId);
  for (const match of facts.matches) {
    const before = formerMatches.get(match.id) ?? {};
    Object.assign(match, sides.get(match.id), { competitionId: facts.competition.id });
    Object.assign(match, heldSides(before, match, facts.rulings));
    if (
      !match.keepsVenue &&
      match.homeTeamId !== before.homeTeamId &&
      match.venue === (formerTeams.get(before.homeTeamId)?.venue ?? '')
    )
      match.venue = teams.get(match.homeTeamId)?.venue ?? '';
    // What was scored between other teams is set aside: see the reports' listeners.
    if (teamsChanged(before, match)) facts.drafts.delete(match.id);
    if (String(holdersOf(before)) !== String(holdersOf(match))) match.stoppedScore = null;
  }
}

/** Whether a match has another date. Its turn at the venue of another host is not one. */
export const hasNewDate = (before, after) =>
  after.scheduledAt !== before.scheduledAt &&
  !(after.turns && after.homeTeamId !== before.homeTeamId);
