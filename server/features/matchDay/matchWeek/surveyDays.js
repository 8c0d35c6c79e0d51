// A delegate answers the survey once for a day. A match in which they may play is always asked apart,
// so that no call-up is declined unseen.
import { dayIn } from '../../../services/calendar.js';
import { myMatchesToCome } from './myMatches.js';

/** Matches with the same key are asked about together. */
const questionOf = ({ timeZone }, match) =>
  match.onlyAsDelegate && match.status !== 'postponed'
    ? dayIn(timeZone, match.scheduledAt)
    : match.id;

/** Parts matches of `myMatchesToCome` into lists that one answer covers, keeping their order. */
export function byQuestion(settings, matches) {
  const lists = new Map();
  for (const match of matches) {
    const key = questionOf(settings, match);
    lists.set(key, [...(lists.get(key) ?? []), match]);
  }
  return [...lists.values()];
}

/** The other matches that an answer for this one can cover: those that stand as it does, at yes, no or unanswered. */
export async function answeredWith(call, matchId) {
  const matches = await myMatchesToCome(call);
  const asked = matches.find(match => match.id === matchId);
  if (!asked) return [];
  return byQuestion(call.settings, matches)
    .find(list => list.includes(asked))
    .filter(match => match !== asked)
    .filter(({ survey }) => survey?.available === asked.survey?.available);
}
