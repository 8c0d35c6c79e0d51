import { teamsChanged } from '@pelota/rules/match/matches';
import { readTypedScore } from '@pelota/rules/match/typedScore';
import { paperReason, rulingsRoute } from './terms.js';

/** A first result is expected to fill later matches and name a champion. A correction is not. */
export const needsALook = ({ matches, champion }, { matchId, replaces }) =>
  matches.some(({ before, after, inPlay }) => inPlay || teamsChanged(before, after)) ||
  (replaces && (champion || matches.some(({ after }) => after.id !== matchId)));

/**
 * Stores the `score` that was typed in a row as a paper result, and gives `{stored: true}`. It gives
 * `{needsDialog: true}` where staff must first choose the players or see what else changes, and
 * otherwise a `fault` in words, which `isStale` if the row no longer shows the match as it is.
 */
export async function storeScore(send, competitionId, { score, seen }) {
  const { sets, fault } = readTypedScore(score);
  if (fault) return { fault };
  const [route, terms] = [rulingsRoute(competitionId), { kind: 'result', ...seen, sets }];
  try {
    const effects = await send(`${route}/preview`, terms);
    if (needsALook(effects, seen)) return { needsDialog: true };
    await send(route, { ...terms, reason: paperReason(seen), digest: effects.digest });
    return { stored: true };
  } catch ({ code, message, stale, fields }) {
    if (!fields)
      return stale?.includes('digest')
        ? { needsDialog: true }
        : { fault: message, isStale: Boolean(code) };
    const ofScore = Object.keys(fields).find(field => !field.startsWith('starters'));
    return ofScore ? { fault: fields[ofScore] } : { needsDialog: true };
  }
}
