// What is told of a change to a lineup, as the keys of notices.
import { fold } from '@pelota/rules/text/names';

/** From a player's entry in the lineup, before and after. Whoever answered no is left in peace. */
export function lineupNews(before, after) {
  if ((after ?? before).callUp === 'declined') return null;
  if (!after) return 'lineup.dropped';
  if (!before) return 'lineup.called';
  if (before.slot !== after.slot) return `lineup.${after.slot}`;
  return fold(before.position) === fold(after.position) ? null : 'lineup.position';
}

/** For the team's delegates, from a player's entry before and after their answer. */
export function answerNews(before, after) {
  const [was, is] = [before, after].map(entry => entry.callUp === 'declined');
  if (was === is) return null;
  return is ? `callUp.${after.slot}Declined` : 'callUp.back';
}
