import { sourceTitle, titleInTie } from '../competition/stageText.js';
import { messages, t } from '../language.js';
import { spellScore } from './games.js';

export const ENDING_MARKS = messages({
  retired: 'ret.|retirement, after a score',
  walkover: 'w/o|walkover, in place of a score',
});

export const OFFICIAL_TITLES = messages({
  main: 'Referee',
  assistant: 'Assistant referee',
  delegate: 'Match delegate',
});

export const sideOf = (match, side) => ({
  teamId: match[`${side}TeamId`],
  playerId: match[`${side}PlayerId`],
  name:
    match[`${side}Name`] ??
    (match[`${side}Source`] ? sourceTitle(match[`${side}Source`]) : t('To be decided')),
});

export const teamIdsOf = match => [match.homeTeamId, match.awayTeamId];

/** Whether a match has lost a team that it had. A side that merely becomes known is no change. */
export const teamsChanged = (before, after) =>
  teamIdsOf(before).some((teamId, index) => teamId && teamId !== teamIdsOf(after)[index]);

export const teamName = (match, teamId) =>
  teamId === match.homeTeamId ? match.homeName : match.awayName;

export const matchTitle = match =>
  t('{{home}} v {{away}}', { home: sideOf(match, 'home').name, away: sideOf(match, 'away').name });

/** A match's competition, and which of its tie's matches it is. */
export const matchSetting = match =>
  [titleInTie(match), match.competitionName].filter(Boolean).join(' · ');

/** Tells a match from the same clubs' others, wherever its competition is not already on show. */
export const matchName = match =>
  [matchTitle(match), matchSetting(match)].filter(Boolean).join(' · ');

/** A side's players among `starters`, which are `{teamId, fullName}`. Empty if the side is named after them. */
export function startersLine(match, side, starters = []) {
  const { teamId, name } = sideOf(match, side);
  return starters
    .filter(player => player.teamId === teamId && player.fullName !== name)
    .map(player => player.fullName)
    .join(' / ');
}

/** The sets as played: "15-9, 7-3 ret." */
export const scoreLine = ({ sets, ending }) =>
  [sets.map(spellScore).join(', '), ENDING_MARKS[ending]].filter(Boolean).join(' ');

/** Stands after a colon or by itself, never inside a sentence. */
export const outcomeLine = match =>
  match.winner
    ? t('won by {{name}}', { name: sideOf(match, match.winner).name })
    : t('neither side came');
