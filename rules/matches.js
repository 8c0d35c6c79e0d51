import { spellScore } from './games.js';

export const ENDING_MARKS = { retired: 'ret.', walkover: 'w/o' };

export const OFFICIAL_TITLES = {
  main: 'Referee',
  assistant: 'Assistant referee',
  delegate: 'Match delegate',
};

export const sideOf = (match, side) => ({
  teamId: match[`${side}TeamId`],
  playerId: match[`${side}PlayerId`],
  name: match[`${side}Name`] ?? 'To be decided',
});

export const teamIdsOf = match => [match.homeTeamId, match.awayTeamId];

export const teamName = (match, teamId) =>
  teamId === match.homeTeamId ? match.homeName : match.awayName;

export const matchTitle = match => `${sideOf(match, 'home').name} v ${sideOf(match, 'away').name}`;

/** The sets as played: "15-9, 7-3 ret." */
export const scoreLine = ({ sets, ending }) =>
  [sets.map(spellScore).join(', '), ENDING_MARKS[ending]].filter(Boolean).join(' ');

export const outcomeLine = match =>
  match.winner ? `won by ${sideOf(match, match.winner).name}` : 'neither side came';
