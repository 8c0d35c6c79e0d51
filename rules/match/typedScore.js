import { t } from '../language.js';

const FOREIGN = /[^\d\s\-‐-―−:/.,;|()]+/;

/** How firmly what stands between two figures parts them: a dash least, a comma most. */
function distanceOf(gap) {
  if (/[.,;|()]/.test(gap)) return 2;
  return /[^\s/]/.test(gap) ? 0 : 1;
}

/**
 * Reads a score as people type it, home side first: "22-10", "22:10", "15-9, 11-15" or "15 9 11 15".
 * Gives its `sets`, or else a `fault` in words. Whether play can have led to it is for report/checks.js.
 */
export function readTypedScore(typed) {
  const text = typed.normalize('NFKC');
  const [foreign] = text.match(FOREIGN) ?? [];
  if (foreign)
    return { fault: t('“{{text}}” is not part of a score. Type figures only.', { text: foreign }) };

  const figures = (text.match(/\d+/g) ?? []).map(Number);
  const distances = text.split(/\d+/).slice(1, -1).map(distanceOf);
  const splitsASet = (distance, index) =>
    index % 2 === 0 && [index - 1, index + 1].some(next => distances[next] < distance);
  if (!figures.length || figures.length % 2 || distances.some(splitsASet))
    return { fault: t('Each set needs two figures, as in 22-10 or 15-9, 11-15, 10-8.') };

  return {
    sets: figures.flatMap((home, index) => (index % 2 ? [] : { home, away: figures[index + 1] })),
  };
}
