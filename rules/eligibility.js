import { whoPlayed } from './reportContent.js';

export const MARK_LABELS = {
  not_a_player: 'No longer a validated player',
  not_on_roster: 'Not on the roster',
  no_license: 'No valid license',
};

/** Why a player, given as `{teamIds, licensed, formerPlayer}`, is marked when playing for a team. */
export const markReasons = (player, teamId) =>
  [
    player?.formerPlayer && 'not_a_player',
    !player?.teamIds.includes(teamId) && 'not_on_roster',
    !player?.licensed && 'no_license',
  ].filter(Boolean);

/** The marked players of a report, as `{teamId, userId, reasons}`. A mark never blocks signing. */
export const eligibilityMarks = (content, match, players) =>
  whoPlayed(content, match)
    .map(({ teamId, userId }) => ({
      teamId,
      userId,
      reasons: markReasons(
        players.find(each => each.userId === userId),
        teamId,
      ),
    }))
    .filter(mark => mark.reasons.length);
