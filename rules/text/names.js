const PLAIN = { ø: 'o', ł: 'l', ŀ: 'l', đ: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const INVISIBLE = /[\u00ad\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff\uffa0]/g;

/**
 * Text as names are compared: without case, accents, strokes, apostrophes or a middle dot, and with
 * a hyphen as a space. "Marcel·lí D’Ors-Sø" is "marcelli dors so". Stored keys are made with it, so a
 * change here needs a migration that sets every user's `sortKey` to null and marks every competition
 * `outdated`: see server/upgrade.js.
 */
export const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’‘ʼ`´·‧]/g, '')
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(/[øłŀđħıßæœ]/g, letter => PLAIN[letter])
    .replace(/[\s\u2010-\u2015-]+/g, ' ')
    .trim();

/** Gives a test of whether a folded text holds each of the words typed: `hasWords(typed)(fold(name))`. */
export function hasWords(typed) {
  const words = fold(typed).split(' ');
  return folded => words.every(word => folded.includes(word));
}

/** Orders by code unit, so that every device and database agrees. */
export function compareText(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : Number(a > b);
}

/** What a name is sorted by: its folded text, with each number as wide as any other. */
export const sortKey = name => fold(name).replace(/\d+/g, digits => digits.padStart(10, '0'));

/** Orders names as people expect: "Harri 2" comes before "Harri 10". */
export const compareNames = (a, b) => compareText(sortKey(a), sortKey(b));

export const capitalise = text => text[0].toUpperCase() + text.slice(1);
