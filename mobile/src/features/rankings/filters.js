import { completeRanking, isRanked } from '@pelota/rules/ranking/seasonRanking';

export const givesPoints = ({ ranking }) => isRanked(completeRanking(ranking));

/** Results count for more than being ranked: a competition copied into next season has none. */
const weight = each => 2 * Math.sign(each.reportedCount) + givesPoints(each);

const FACETS = {
  season: each => String(each.season),
  category: each => each.category,
  discipline: each => each.format.discipline,
  gender: each => each.gender ?? 'open',
};

/**
 * Narrows the competitions by season, category and discipline in turn. Gives the `chosen` value and
 * the `offered` values of each, and the `competitions` left. What is not `wanted`, or cannot be had,
 * follows the ranked competition with the most results in the latest season that has any. Where
 * nothing has been played, the earliest season comes first.
 */
export function narrow(all, wanted) {
  let competitions = [...all].sort(
    (a, b) =>
      weight(b) - weight(a) ||
      (a.reportedCount ? b.season - a.season : a.season - b.season) ||
      b.reportedCount - a.reportedCount,
  );
  const [chosen, offered] = [{}, {}];
  for (const [facet, valueOf] of Object.entries(FACETS)) {
    offered[facet] = [...new Set(competitions.map(valueOf))];
    chosen[facet] =
      offered[facet].find(value => value === String(wanted[facet])) ?? offered[facet][0];
    competitions = competitions.filter(each => valueOf(each) === chosen[facet]);
  }
  return { chosen, offered, competitions };
}
