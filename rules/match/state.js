// What state a match is in, and what may be done to it in each.
import { messages } from '../language.js';
import { hasPoint } from '../report/content.js';
import { winnerOnSets } from './formats.js';
import { scoreLine } from './matches.js';
import { hasQuinzes } from './quinzes.js';

/**
 * Each state has the `status` that the API calls it by, and what it `allows`:
 *
 * - `arrange`: surveys, lineups and date changes, until the match's time comes
 * - `follow`: the public is shown its draft's score
 * - `remove`: staff delete it, or draw it again. One with a result is held by the result.
 */
export const STATES = {
  scheduled: { status: 'scheduled', allows: ['arrange', 'remove'] },
  playing: { status: 'in_progress', allows: ['follow'] },
  /** Moved to another time with a score, which has not changed since. */
  stopped: { status: 'in_progress', allows: ['arrange'] },
  /** Won on court or given up, and waiting for its signature. */
  unsigned: { status: 'in_progress', allows: ['follow'] },
  postponed: { status: 'postponed', allows: ['arrange', 'remove'] },
  reported: { status: 'reported', allows: ['remove'] },
  annulled: { status: 'annulled', allows: ['remove'] },
};

export const MATCH_STATE_TITLES = messages({
  scheduled: 'Scheduled|match',
  playing: 'In progress',
  stopped: 'Unfinished|match',
  unsigned: 'Awaiting signature',
  postponed: 'Postponed|match',
  reported: 'Reported|match',
  annulled: 'Annulled|match',
});

/** The state of a match from the API. A copy that 0.2.0 left on a phone has only its `status`. */
export const stateOf = ({ state, status, adjourned }) =>
  state ??
  (adjourned ? 'stopped' : Object.keys(STATES).find(each => STATES[each].status === status));

export const allows = (match, action) => STATES[match.state].allows.includes(action);

export const statesAllowing = action =>
  Object.keys(STATES).filter(state => allows({ state }, action));

/** Whether a draft's play has begun. Quinzes are never sent, but the first one sets the start time. */
export const playHasBegun = (draft, format) =>
  Boolean(draft) &&
  (hasPoint(draft, format) ||
    (hasQuinzes(format) && draft.ending === 'played' && Boolean(draft.startedAt)));

/** What a match keeps as its `stoppedScore` when it is moved. */
export const scoreToStopAt = (draft, format) =>
  playHasBegun(draft, format) ? scoreLine({ sets: draft.sets }) : null;

/** One of STATES. `ending` is that of the match's result, and `draft` the content of its unsigned report. */
export function matchState({ ending, annulled, postponed, stoppedScore }, draft, format) {
  if (ending) return 'reported';
  if (annulled) return 'annulled';
  if (postponed) return 'postponed';
  if (!playHasBegun(draft, format)) return 'scheduled';
  if (draft.ending !== 'played' || winnerOnSets(format, draft.sets)) return 'unsigned';
  return scoreToStopAt(draft, format) === stoppedScore ? 'stopped' : 'playing';
}

/** Whether it is too late for surveys, lineups and date changes. A postponed match has no time to come. */
export const hasBegun = (match, now) =>
  !allows(match, 'arrange') || (match.state !== 'postponed' && match.scheduledAt <= now);

export const isSigned = report => report.status === 'signed';
