// What each person is told of a change, as the keys of notices.js.
import { teamsChanged } from '@pelota/rules/match/matches';

/** Whether a match is gone, or was settled without being played. */
const isOff = match =>
  !match || Boolean(match.calledOff || (match.reportWaived && !match.sets.length));

export const wentOff = ({ before, after }) => !isOff(before) && !before.ending && isOff(after);

/** For someone who `was` to come to the match before the change, or `is` to come after it. */
export function matchNews({ before, after }, { was, is }) {
  if (wentOff({ before, after })) return was ? ['match.off'] : [];
  if (!before || isOff(after) || after.ending) return [];
  if (!is) return isOff(before) ? [] : ['match.notYours'];
  if (teamsChanged(before, after)) return ['match.teams'];
  if (!was) return [];

  const moved = after.scheduledAt !== before.scheduledAt;
  const reinstated = before.postponed && !after.postponed && !moved;
  return [
    (before.reportWaived || before.calledOff || reinstated) && 'match.backOn',
    after.venue &&
      after.venue !== before.venue &&
      before.homeTeamId === after.homeTeamId &&
      'match.venue',
    moved && 'match.moved',
    after.postponed && !before.postponed && 'match.postponed',
  ].filter(Boolean);
}

/** From an official's appointment, before and after. */
export function officialNews(before, after) {
  if (!after) return 'official.stoodDown';
  return before?.role === after.role ? null : 'official.appointed';
}
