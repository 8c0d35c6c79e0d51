// Brings together this phone's content and the server's, which both began from a `base`.
import { contentOf } from '@pelota/rules/report/content';
import { sameScore } from '@pelota/rules/report/scorer';
import { nanoid } from '@reduxjs/toolkit';
import { SCORE, contentFrom, pick, placesOf, same } from './places';

const resultOf = content => pick(contentOf(content), ['sets', 'ending', 'winner']);

/** Whether both have a score of their own. Two versions of a score are never added together. */
export const scoresClash = ({ base, mine, theirs }) =>
  [mine, theirs].every(version => !same(resultOf(version), resultOf(base))) &&
  !sameScore(mine, theirs);

/** What becomes of a place that both have changed, differently. */
function changedByBoth(place, own, other) {
  if (place.startsWith('balls')) return [[place, Math.max(own, other)]];
  if (!own?.id || !other) return [[place, other ?? own]];
  // This phone's keeps the id, because its official may still be typing in it.
  const id = nanoid();
  return [
    [place, own],
    [`${place}/${id}`, { ...other, id }],
  ];
}

/** Each place is taken from whoever changed it. With a `clash`, the score stays this phone's. */
export function merge({ base, mine, theirs }, clash) {
  const [began, own, other] = [base, mine, theirs].map(version => placesOf(contentOf(version)));
  const typed = placesOf(mine);
  const places = Object.keys({ ...other, ...own }).flatMap(place => {
    if (same(other[place], began[place]) || same(other[place], own[place]))
      return [[place, typed[place]]];
    if (same(own[place], began[place])) return [[place, other[place]]];
    return changedByBoth(place, typed[place], other[place]);
  });
  return contentFrom({ ...Object.fromEntries(places), ...(clash && pick(mine, SCORE)) });
}
