// What each person is told of a change, as the keys of notices.js.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { holdersOf } from '../../competitions/facts/heldSides.js';
import { hasNewDate } from '../../competitions/facts/seating.js';

/** Whether a match is gone, or was settled without being played. */
export const isOff = match =>
  !match || Boolean(match.calledOff || (match.reportWaived && !match.sets.length));

export const wentOff = ({ before, after }) => !isOff(before) && !before.ending && isOff(after);

const differ = (one, other) => String(one) !== String(other);

/** Where a team stands with a match or, with no team, where its officials do. */
export function standingOf(match, teamId) {
  if (teamId && !holdersOf(match).includes(teamId)) return 'out';
  if (isOff(match)) return 'off';
  return !teamId || teamIdsOf(match).includes(teamId) ? 'in' : 'doubt';
}

function pairingNews(before, after) {
  if (differ(holdersOf(before), holdersOf(after))) return 'match.teams';
  return differ(teamIdsOf(after), holdersOf(after)) ? 'match.pairingInDoubt' : 'match.confirmed';
}

/** For those who were to come to a match, and still are. */
function stayingNews(before, after) {
  const postponed = after.postponed && !before.postponed && 'match.postponed';
  const moved = after.scheduledAt !== before.scheduledAt;
  if (differ(teamIdsOf(before), teamIdsOf(after)))
    return [
      pairingNews(before, after),
      hasNewDate(before, after) && 'match.moved',
      after.postponed && 'match.postponed',
    ];
  return [
    (before.reportWaived || (before.postponed && !after.postponed && !moved)) && 'match.backOn',
    after.venue && after.venue !== before.venue && 'match.venue',
    moved && 'match.moved',
    postponed,
  ];
}

const ARRIVALS = { out: 'match.in', doubt: 'match.confirmed', off: 'match.backOn' };

/** By where a team stands after the change, from where it `stood` before. */
const NEWS = {
  out: (stood, { after }) => [
    stood !== 'out' && !(stood === 'off' && isOff(after)) && 'match.notYours',
  ],
  off: (stood, { before }) => [
    stood !== 'off' && (stood === 'out' || !before.ending) && 'match.off',
  ],
  doubt: (stood, { before, after }) => [
    (stood !== 'doubt' || before.scheduledAt !== after.scheduledAt) && 'match.inDoubt',
  ],
  in(stood, { before, after }) {
    if (after.ending) return [];
    if (stood === 'in') return stayingNews(before, after);
    return [ARRIVALS[stood], after.postponed && 'match.postponed'];
  },
};

/** For one team of a match that has changed or is gone or, with no team, for its officials. */
export function matchNews({ before, after }, teamId) {
  const stood = standingOf(before, teamId);
  const stands = after ? standingOf(after, teamId) : 'off';
  return NEWS[stands](stood, { before, after }).filter(Boolean);
}

/** From an official's appointment, before and after. */
export function officialNews(before, after) {
  if (!after) return 'official.stoodDown';
  return before?.role === after.role ? null : 'official.appointed';
}
