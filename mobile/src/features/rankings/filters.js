import { completeRanking, isRanked } from '@pelota/rules/ranking/seasonRanking';

const counts = ({ ranking }) => isRanked(completeRanking(ranking));

const FACETS = {
  season: each => String(each.season),
  category: each => each.category,
  discipline: each => each.format.discipline,
  gender: each => each.gender ?? 'open',
};

/**
 * Narrows the competitions by season, category and discipline in turn. Gives the `chosen` value and
 * the `offered` values of each, and the `competitions` left. What is not `wanted`, or cannot be had,
 * follows the ranked competition with the most results in the latest season that has any.
 */
export function narrow(all, wanted) {
  let competitions = [...all].sort(
    (a, b) =>
      counts(b) - counts(a) ||
      Math.sign(b.reportedCount) - Math.sign(a.reportedCount) ||
      b.season - a.season ||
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
