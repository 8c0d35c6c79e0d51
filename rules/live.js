import { isPossibleScore } from './reportChecks.js';
import { hasPoint } from './reportContent.js';

/** A score that has stood this long is shown with its age. */
export const QUIET_MINUTES = 3;
/** A score that has stood this long is no longer live. */
export const LIVE_MINUTES = 120;

/** All that the public may see of a draft: the figures of its sets, if play can have led to them. Else null. */
export const liveSetsOf = (content, format) =>
  hasPoint(content, format) && isPossibleScore(content, format)
    ? content.sets.map(({ home, away }) => ({ home, away }))
    : null;
