import { isPossibleScore } from '../report/checks.js';
import { hasPoint } from '../report/content.js';
import { scoreboard } from './scoring.js';
import { playHasBegun } from './state.js';

/** A score that has stood this long is shown with its age. */
export const QUIET_MINUTES = 3;
/** A score that has stood this long is no longer live. */
export const LIVE_MINUTES = 120;

/**
 * All that the public may see of a draft: the figures of its sets, if play can have led to them. Else
 * null. As on the scoreboard, the last is the set in play, even before its first point, unless
 * the match was given up.
 */
export function liveSetsOf(content, format) {
  if (!playHasBegun(content, format) || !isPossibleScore(content, format)) return null;
  const scored = content.sets.filter(each => hasPoint({ sets: [each] }, format));
  const { index, set } = scoreboard(format, scored);
  const sets = content.ending === 'played' ? [...scored.slice(0, index), set] : scored;
  return sets.map(({ home, away }) => ({ home, away }));
}
