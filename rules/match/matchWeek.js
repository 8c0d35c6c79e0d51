import { addYears } from 'date-fns/addYears';
import { t, tn } from '../language.js';
import { LIMITS } from '../limits.js';
import { fold } from '../text/names.js';
import { hasBegun } from './state.js';

export const REASON = { least: 3, most: 200 };
export const LINEUP_SLOTS = ['starter', 'substitute'];
export const NOTIFICATION_KINDS = ['call_up', 'date_change', 'federation'];

export function surveyErrors({ available, reason }) {
  const { length } = [...(reason ?? '').trim()];
  const given = length >= REASON.least && length <= REASON.most;
  return available || given
    ? {}
    : {
        reason: t('Give a reason of {{least}} to {{most}} characters.', {
          least: REASON.least,
          most: REASON.most,
        }),
      };
}

export function lineupErrors(entries, { playersPerSide, positions }) {
  const twice = entries.findIndex(
    (entry, index) => entries.findIndex(other => other.userId === entry.userId) < index,
  );
  if (twice >= 0) return { [`entries.${twice}`]: t('This player is in the lineup twice.') };
  const starters = entries.filter(entry => entry.slot === 'starter');
  if (starters.length > playersPerSide)
    return {
      entries: tn(
        playersPerSide,
        'A side has at most {{count}} starter.',
        'A side has at most {{count}} starters.',
      ),
    };

  // Where a side has more players than the format has positions, some must share one.
  const held = starters.map(entry => fold(entry.position ?? '')).filter(Boolean);
  const mayShare = positions.length > 0 && new Set(positions).size < playersPerSide;
  return mayShare || new Set(held).size === held.length
    ? {}
    : { entries: t('Two starters cannot have the same position.') };
}

/** The furthest Date that can be chosen for a match. */
export const latestMatchTime = now => addYears(now, LIMITS.yearsAhead);

/** Refuses, at its `field`, a match's time that can only be a slip in the year. */
export const farTimeErrors = (field, time, now) =>
  new Date(time) > latestMatchTime(now)
    ? {
        [field]: t('Choose a date within {{limit}} years from today.', {
          limit: LIMITS.yearsAhead,
        }),
      }
    : {};

export const proposalErrors = (proposedAt, now) =>
  proposedAt > now
    ? farTimeErrors('proposedAt', proposedAt, now)
    : { proposedAt: t('Choose a date and time in the future.') };

/** An open date change lapses when its time passes or the match begins. */
export const hasLapsed = (request, match, now) =>
  request.status === 'open' && (request.proposedAt <= now || hasBegun(match, now));
