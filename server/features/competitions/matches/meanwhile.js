import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/match/matches';
import { conflict } from '../../../http/errors.js';
import { timeIn } from '../../../services/calendar.js';

/**
 * Refuses to replace a `stored` list that is no longer as it `was` when its sender saw it, unless it
 * is already as `wanted`. Entries are compared by their `fields`, in any order.
 */
export function assertAsSeen({ stored, was, wanted }, fields, message) {
  const spell = list =>
    String(list.map(entry => JSON.stringify(fields.map(field => entry[field] ?? ''))).sort());
  if (was && ![was, wanted].map(spell).includes(spell(stored)))
    throw conflict('changed_meanwhile', message);
}

/** Refuses an answer or an appointment that was meant for a time that the match no longer has. */
export function assertNotMoved({ timeZone }, match, seenAt) {
  if (seenAt && seenAt !== match.scheduledAt)
    throw conflict(
      'match_moved',
      t('{{match}} has moved to {{when}}, so nothing was saved. Check the new date first.', {
        match: matchTitle(match),
        when: timeIn(timeZone, match.scheduledAt),
      }),
    );
}

/** Refuses to replace matches that the sender never saw. Those made again have new ids. */
export function assertMatchesSeen({ matches }, was) {
  if (!was) return;
  const stands = !was.matchId || matches.some(({ id, stageId }) => id === was.matchId && stageId);
  if (!stands || was.matchCount !== matches.filter(match => !match.calledOff).length)
    throw conflict(
      'changed_meanwhile',
      t(
        "Someone else has made or changed this competition's matches meanwhile, so nothing was saved. Cancel, and look at them first.",
      ),
    );
}
