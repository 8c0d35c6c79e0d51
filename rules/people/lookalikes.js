// Two records that may be one person. This only ever gives a hint: people are matched by `identityOf`.
import { fold } from '../text/names.js';

// not-a-message: these words are read, and never shown.
const PARTICLES = new Set('de del la las los y i'.split(' '));
// not-a-message
const USUAL_ABBREVIATIONS = new Set('ma fco fca fdez glez gtez hdez mtez mtnez rguez'.split(' '));
const SHORTEST_WITH_TYPO = 3;

/** A name's words, folded. An abbreviation keeps its dot, and "Mª" becomes "ma.". */
const splitName = fullName =>
  fold(fullName)
    .replace(/\.?ª/g, 'a.')
    .replace(/\.?º/g, 'o.')
    .match(/[^ .,]+\.?/g)
    ?.filter(word => !PARTICLES.has(word)) ?? [];

/** An import compares each person with many others, so their name is split once. */
const splitNames = new WeakMap();
const wordsOf = person =>
  splitNames.get(person) ?? splitNames.set(person, splitName(person.fullName)).get(person);

function abbreviates(short, word) {
  if (short[0] !== word[0] || /\d/.test(short)) return false;
  if (short.length > 1 && !short.endsWith('.') && !USUAL_ABBREVIATIONS.has(short)) return false;
  let from = 0;
  return [...short.replace('.', '')].every(letter => (from = word.indexOf(letter, from) + 1));
}

/** One letter changed, added or left out, or two swapped. */
function differByTypo(a, b) {
  if (Math.min(a.length, b.length) < SHORTEST_WITH_TYPO || /\d/.test(a + b)) return false;
  const at = [...`${a} `].findIndex((letter, index) => letter !== b[index]);
  const restAgrees = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  return (
    restAgrees(1, 1) ||
    restAgrees(1, 0) ||
    restAgrees(0, 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2))
  );
}

const areEqual = (a, b) => a === b;
const areAbbreviated = (a, b) => abbreviates(a, b) || abbreviates(b, a);

/** The words of each name that are left once those that `agree` are paired off. */
function unpaired([words, others], agree) {
  const spare = [...others];
  const left = words.filter(word => {
    const at = spare.findIndex(other => agree(word, other));
    if (at >= 0) spare.splice(at, 1);
    return at < 0;
  });
  return [left, spare];
}

/** Whether one name holds the other's words, in any order, but for abbreviations and one typo. */
function namesAreAlike(names, isTypo) {
  const [shorter, longer] = names.sort((a, b) => a.length - b.length);
  if (!shorter.some(word => longer.includes(word))) return false;
  if (shorter.join('') === longer.join('')) return true;
  const [left, spare] = unpaired(unpaired([shorter, longer], areEqual), areAbbreviated);
  return !left.length || (left.length === 1 && spare.some(word => isTypo(left[0], word)));
}

/** A birth date, and the same with its day and month swapped. */
export function datesLike(birthDate) {
  if (!birthDate) return [];
  const [year, month, day] = birthDate.split('-');
  return day > 12 || day === month ? [birthDate] : [birthDate, `${year}-${day}-${month}`];
}

const differByOneDigit = (a, b) => [...a].filter((digit, at) => digit !== b[at]).length === 1;

function areAlike(one, other, isTypo) {
  if (!one.birthDate || !other.birthDate) return false;
  return one.birthDate === other.birthDate || datesLike(one.birthDate).includes(other.birthDate)
    ? namesAreAlike([wordsOf(one), wordsOf(other)], isTypo)
    : differByOneDigit(one.birthDate, other.birthDate) &&
        fold(one.fullName) === fold(other.fullName);
}

/** Like names on one of the `datesLike`, or the same name with one digit of the date changed. */
export const mayBeSamePerson = (one, other) => areAlike(one, other, differByTypo);

/**
 * The same, for two members whom staff have already accepted. María and Marta are one letter apart, so
 * a difference that may lie in the given names now means twins.
 */
export function mayStillBeSamePerson(one, other) {
  const [words, others] = [wordsOf(one), wordsOf(other)];
  const isTypoInSurname = (a, b) =>
    [a, b].some(word => word === words.at(-1) || word === others.at(-1)) && differByTypo(a, b);
  return (
    areAlike(one, other, isTypoInSurname) &&
    (words.join('') === others.join('') ||
      areEqual(words[0], others[0]) ||
      areAbbreviated(words[0], others[0]))
  );
}
