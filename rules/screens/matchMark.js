import { rulingMark } from '../competition/rulings.js';
import { isNeedless } from '../competition/ties.js';
import { t } from '../language.js';
import { QUIET_MINUTES } from '../match/live.js';
import { ENDING_MARKS } from '../match/matches.js';
import { MATCH_STATE_TITLES, stateOf } from '../match/state.js';

const TONES = { playing: 'bad', stopped: 'caution', unsigned: 'neutral', postponed: 'caution' };

function scoreMark({ state, minutes }) {
  if (state === 'unsigned')
    return { title: t('Finished · unofficial'), tone: TONES.unsigned, icon: 'flag-checkered' };
  return minutes < QUIET_MINUTES
    ? { title: t('Live · unofficial'), tone: TONES.playing, icon: 'access-point' }
    : {
        title: t('{{minutes}} min ago · unofficial', { minutes }),
        tone: 'caution',
        icon: 'clock-outline',
      };
}

/**
 * The `title`, `tone` and any `icon` that say where a match stands, or null if its date or result says
 * it all. With a score from `useLiveScore`, they mark that score.
 */
export function matchMark(match, live) {
  if (live) return scoreMark(live);
  if (match.disputed) return { title: t('Under review'), tone: 'caution' };
  if (isNeedless(match)) return { title: t('Not needed|a third leg'), tone: 'muted' };
  const state = stateOf(match);
  if (TONES[state]) return { title: MATCH_STATE_TITLES[state], tone: TONES[state] };
  const title = match.ruling ? rulingMark(match) : ENDING_MARKS[match.ending];
  return title ? { title, tone: 'caution' } : null;
}
