// One official keeps a report's score. The others watch it, and add entries.
import { scoreLine } from '../match/matches.js';
import { hasPoint } from './content.js';

const resultOf = ({ sets, ending, winner }) =>
  String([scoreLine({ sets }), ending, ending !== 'played' && winner]);

/** Whether two contents have the same figures and the same ending. */
export const sameScore = (one, other) => resultOf(one) === resultOf(other);

/** The scorer once `by` has saved the content `after` over `before`. */
export function scorerAfter(before, after, by, format) {
  if (!hasPoint(after, format)) return null;
  return sameScore(before, after) ? before.scorerId : by;
}

/** The official who has the point keys: the scorer, or else the main referee. With neither, everyone has. */
export const keeperAmong = (officials, scorerId) =>
  officials.find(({ userId }) => userId === scorerId) ??
  officials.find(({ role }) => role === 'main');
