import { matchTitle, outcomeLine, scoreLine } from '@pelota/rules/match/matches';
import { matchMark } from '@pelota/rules/screens/matchMark';
import { labelled } from '@pelota/rules/text/punctuation';
import { showTime } from '../../utils/dates';

function partsOf(match, live) {
  if (match.ending) return [outcomeLine(match), scoreLine(match)];
  return [live ? scoreLine(live) : showTime(match.scheduledAt), matchMark(match, live)?.title];
}

/** A match in one sentence, for a screen reader. */
export const describeMatch = (match, live) =>
  labelled(matchTitle(match), partsOf(match, live).filter(Boolean).join(', '));
