import { messages } from '../language.js';
import { whoPlayed } from './content.js';

export const MARK_LABELS = messages({
  not_a_player: 'No longer a validated player',
  not_on_roster: 'Not on the roster',
  other_roster: "On another team's roster",
  no_license: 'No valid license',
  too_old: 'Too old for the category',
  higher_division: 'On a roster of a higher division',
});

/** Whether someone turns more than N in the season's year, in a category such as Under-N or Sub-N. */
export function isTooOld(birthDate, { category, season }) {
  const limit = category.match(/\b(?:under|sub|u|m)[\s-]?(\d{1,2})\b/i)?.[1];
  return Boolean(limit && birthDate) && season - Number(birthDate.slice(0, 4)) > Number(limit);
}

/** Why a player, given as `{teamIds, licensed, formerPlayer, tooOld, higherDivision}`, is marked when playing for a team. */
export const markReasons = (player, teamId) =>
  [
    player?.formerPlayer && 'not_a_player',
    !player?.teamIds.includes(teamId) && 'not_on_roster',
    player?.teamIds.some(other => other !== teamId) && 'other_roster',
    !player?.licensed && 'no_license',
    player?.tooOld && 'too_old',
    player?.higherDivision && 'higher_division',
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
