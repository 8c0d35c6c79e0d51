import { LANGUAGES, inLanguage, spellDate } from '@pelota/rules/language';
import { readCatalogue } from '../../scripts/messages/scan.js';

const ENGLISH_DATES = 'jan feb apr aug dec january february march april june july';

const english = key => key.split('|')[0];
const wordsIn = text =>
  text
    .toLowerCase()
    .replace(/{{\w+}}/g, ' ')
    .match(/\p{L}{3,}/gu) ?? [];

/** Gives `said(message, [before, after])`: a pattern for an English message as a language has it, with any values. */
export function speaker(language) {
  const entries = language === 'en' ? [] : Object.entries(readCatalogue(language));
  return (message, [before, after] = ['^', '$']) => {
    const senses = entries.filter(([key]) => english(key) === message).map(([, text]) => text);
    const patterns = (senses.length ? senses : [message]).map(text =>
      text
        .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
        .replace(/\s/g, '\\s')
        .replace(/['"/]/g, '.')
        .replace(/{{\w+}}/g, '.*'),
    );
    return new RegExp(`${before}(?:${patterns.join('|')})${after}`, 'i');
  };
}

/** Gives a function that finds the English words in a text. */
export function englishFinder(language) {
  const catalogue = readCatalogue(language);
  const dates = Array.from({ length: 12 }, (_, month) =>
    inLanguage(language, () => spellDate(new Date(2027, month, month + 1), 'EEE MMM MMMM')),
  );
  const own = new Set(
    [...Object.values(catalogue), ...Object.values(LANGUAGES), ...dates].flatMap(wordsIn),
  );
  const foreign = new Set(
    [ENGLISH_DATES, ...Object.keys(catalogue).map(english)]
      .flatMap(wordsIn)
      .filter(word => !own.has(word)),
  );
  return text => wordsIn(text.replace(/\S+@\S+/g, '')).filter(word => foreign.has(word));
}
