import { fold } from './names.js';

const WORD = /[\p{L}\p{M}\p{N}]+(?:·[\p{L}\p{M}]+)*/gu;
const PARTICLES = ['de', 'del', 'la', 'las', 'los', 'le', 'du', 'da', 'van', 'von'];

const wordsIn = text =>
  [...text.matchAll(WORD)].map(word => ({ key: fold(word[0]), at: word.index }));

/**
 * Gives `mentionsIn(text, clubName)`: each place where a text holds one of a person's names as a whole
 * word, in any case and with or without accents. The name of the `clubName`, written out, is no mention.
 */
export function mentionFinder(fullNames) {
  const names = new Set(
    fullNames
      .flatMap(wordsIn)
      .map(({ key }) => key)
      .filter(key => key.length > 1 && !PARTICLES.includes(key)),
  );
  return (text, clubName = '') => {
    const [words, club] = [text, clubName].map(wordsIn);
    const startsClub = start => club.every(({ key }, index) => words[start + index]?.key === key);
    const isInClub = index => club.some((_, before) => startsClub(index - before));
    return words.filter(({ key }, index) => names.has(key) && !isInClub(index)).map(({ at }) => at);
  };
}

/** Whether a text holds all the words of a name, in their order. */
export function holdsInFull(text, fullName) {
  const [words, name] = [text, fullName].map(each =>
    wordsIn(each)
      .map(({ key }) => key)
      .join(' '),
  );
  return name.includes(' ') && ` ${words} `.includes(` ${name} `);
}
