import { teamIdsOf } from '../match/matches.js';
import { hasPoint, teamCame } from './content.js';

export const ofTeam = (entries, teamId) => entries.filter(entry => entry.teamId === teamId);

const missingFrom = (others, players) =>
  players.filter(({ userId }) => !others.some(other => other.userId === userId));

export const samePlayers = (some, others) =>
  some.length === others.length && !missingFrom(others, some).length;

const namedToStart = lineup => lineup.filter(entry => entry.slot === 'starter');

/**
 * The starters that a report begins with: the lineup's or, with no lineup, a roster that fits a
 * side, less anyone in the other side's lineup. `mayPlay(userId)` says who is still a validated player.
 */
export const prefilledStarters = ({ lineups, rosters, mayPlay }, match, format) =>
  teamIdsOf(match).flatMap(teamId => {
    const lineup = ofTeam(lineups, teamId);
    const starters = (
      lineup.length ? namedToStart(lineup) : missingFrom(lineups, ofTeam(rosters, teamId))
    )
      .filter(({ userId }) => mayPlay(userId))
      .map(({ userId }) => ({ teamId, userId }));
    return starters.length <= format.playersPerSide ? starters : [];
  });

/**
 * The content once the prefilled starters have gone from `before` to `after`. A side follows unless
 * an official has changed it or made a substitution in it. Once there is a score it follows only to
 * name someone new: a player who has merely left the roster since did play.
 */
export function followLineup(content, match, before, after) {
  function follows(teamId) {
    const [listed, old, fresh] = [content.starters, before, after].map(all => ofTeam(all, teamId));
    return (
      samePlayers(listed, old) &&
      !samePlayers(old, fresh) &&
      !ofTeam(content.substitutions, teamId).length &&
      (!hasPoint(content) || missingFrom(old, fresh).length > 0)
    );
  }
  if (!teamIdsOf(match).some(follows)) return content;
  const starters = teamIdsOf(match).flatMap(teamId =>
    ofTeam(follows(teamId) ? after : content.starters, teamId),
  );
  return { ...content, starters };
}

/** For each side that came and differs from its lineup: `{teamId, added, dropped}`, as players. */
export const lineupDifferences = (content, match, lineups) =>
  teamIdsOf(match)
    .filter(teamId => teamCame(content, match, teamId) && ofTeam(lineups, teamId).length)
    .map(teamId => {
      const [listed, named] = [content.starters, namedToStart(lineups)].map(all =>
        ofTeam(all, teamId),
      );
      return { teamId, added: missingFrom(named, listed), dropped: missingFrom(listed, named) };
    })
    .filter(({ added, dropped }) => added.length || dropped.length);
