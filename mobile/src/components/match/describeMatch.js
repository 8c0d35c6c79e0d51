import { matchTitle, outcomeLine, scoreLine } from '@pelota/rules/matches';
import { showTime } from '../../utils/dates';

/** A match in one sentence, for a screen reader. */
export const describeMatch = match =>
  `${matchTitle(match)}: ${match.ending ? `${outcomeLine(match)}, ${scoreLine(match)}` : showTime(match.scheduledAt)}`;
