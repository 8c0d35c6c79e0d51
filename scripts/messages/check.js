// Fails on English outside a message, and on a catalogue that does not match the sources.
// Given folders, it checks only their sources.
import { LANGUAGES } from '@pelota/rules/language';
import { ALL_SOURCES, keyOfEntry, readCatalogue, scan } from './scan.js';

const valuesIn = text => [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');

/** What a language's own conventions forbid in a translation. */
const SLIPS = {
  fr: {
    'lacks a no-break space before its punctuation': /[^\u00a0][:;?!](\s|$)/,
    'needs "do" for "1er" before a month': /\bd MMM/,
  },
};

function catalogueFaults(language, keys) {
  const catalogue = readCatalogue(language);
  const wanted = new Map(
    [...keys].flatMap(([key, { one }]) => [[key, key], ...(one ? [[`${key}_one`, one]] : [])]),
  );
  return [
    ...[...wanted.keys()].filter(entry => !catalogue[entry]).map(entry => `lacks: ${entry}`),
    ...Object.entries(catalogue).flatMap(([entry, text]) => {
      if (!keys.has(keyOfEntry(entry))) return `has an unused message: ${entry}`;
      const slip = Object.entries(SLIPS[language] ?? {}).find(([, pattern]) => pattern.test(text));
      if (slip) return `${slip[0]}: ${entry}`;
      return valuesIn(text) === valuesIn(wanted.get(entry) ?? entry)
        ? []
        : `has other values in: ${entry}`;
    }),
  ].map(fault => `${language}.json ${fault}`);
}

const folders = process.argv.slice(2);
const { keys, faults } = scan(folders.length ? folders : ALL_SOURCES);
if (!folders.length)
  for (const language of Object.keys(LANGUAGES))
    if (language !== 'en') faults.push(...catalogueFaults(language, keys));

for (const fault of faults) console.log(fault);
process.exitCode = Number(faults.length > 0);
