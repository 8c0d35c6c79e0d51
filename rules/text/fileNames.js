import { fold } from './names.js';

const MOST_LETTERS = 100;

/**
 * A file's name without its extension, from words in the reader's language and names that people
 * typed: "acta-aldapa-ribalta". It has only what every header, disk and viewer takes as plain text.
 */
export const fileStem = (...parts) =>
  fold(parts.join(' '))
    .replace(/[^a-z\d]+/g, '-')
    .slice(0, MOST_LETTERS)
    .replace(/^-|-$/g, '');

/** The name that the server gave a file in its reply's `headers`, if any. */
export const fileNameIn = headers =>
  Object.entries(headers)
    .find(([name]) => name.toLowerCase() === 'content-disposition')?.[1]
    .match(/filename="([\w-]+\.\w+)"/)?.[1];
