// One official keeps a report's score. The others watch it, and add entries.
import { scoreLine } from '../match/matches.js';
import { hasPoint } from './content.js';

/** The scorer once `by` has saved the content `after` over `before`. */
export function scorerAfter(before, after, by, format) {
  if (!hasPoint(after, format)) return null;
  const [was, is] = [before, after].map(({ sets }) => scoreLine({ sets }));
  return was === is ? before.scorerId : by;
}

/** The official who has the point keys: the scorer, or else the main referee. With neither, everyone has. */
export const keeperAmong = (officials, scorerId) =>
  officials.find(({ userId }) => userId === scorerId) ??
  officials.find(({ role }) => role === 'main');
