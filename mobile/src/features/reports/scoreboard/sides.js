import { marked } from '@pelota/rules/language';
import { otherSide } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';

const RED = { title: marked('Red|side'), tone: 'redSide', fill: 'redKey' };
const BLUE = { title: marked('Blue|side'), tone: 'blueSide', fill: 'blueKey' };

/** The colour that a side wears: the key of its `title`, the `tone` of its figures and the `fill` of its button. */
export const colourOf = (side, redSide) => (side === redSide ? RED : BLUE);

/**
 * A side's name as a `stem`, which may be cut short, and an `ending`, which never is: a closing
 * letter or numeral, or a last word that alone tells it from the other side's name.
 */
export function splitName(match, side) {
  const [own, other] = [side, otherSide(side)].map(each => sideOf(match, each).name.split(' '));
  const [stem, otherStem] = [own, other].map(words => words.slice(0, -1).join(' '));
  const ending = own[own.length - 1];
  const tellsApart =
    [otherStem, other.join(' ')].includes(stem) || /^([A-Z]|[IVX]+|\d+)$/.test(ending);
  return stem && tellsApart ? { stem, ending } : { stem: own.join(' '), ending: null };
}
