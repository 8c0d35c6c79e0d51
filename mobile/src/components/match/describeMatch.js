import { t } from '@pelota/rules/language';
import { QUIET_MINUTES } from '@pelota/rules/match/live';
import { matchTitle, outcomeLine, scoreLine } from '@pelota/rules/match/matches';
import { showTime } from '../../utils/dates';

/** The `title`, `tone` and `icon` that mark a score from `useLiveScore`. */
export const liveMark = ({ minutes }) =>
  minutes < QUIET_MINUTES
    ? { title: t('Live · unofficial'), tone: 'bad', icon: 'access-point' }
    : {
        title: t('{{minutes}} min ago · unofficial', { minutes }),
        tone: 'caution',
        icon: 'clock-outline',
      };

/** A match in one sentence, for a screen reader. */
export function describeMatch(match, live) {
  if (live) return `${matchTitle(match)}: ${scoreLine(live)}, ${liveMark(live).title}`;
  return `${matchTitle(match)}: ${match.ending ? `${outcomeLine(match)}, ${scoreLine(match)}` : showTime(match.scheduledAt)}`;
}
