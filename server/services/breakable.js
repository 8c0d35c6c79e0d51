import { LineBreaker } from 'linebreak';

/** About a line of a document. No word that people write is longer. */
const LONGEST_WORD = 60;
const PIECES = new RegExp(`.{1,${LONGEST_WORD}}`, 'gu');

/**
 * Text on one line, cut wherever it runs on with no place to break. The PDF library fits such a run
 * by measuring it again for each letter, which takes time and memory by the cube of its length.
 */
export function breakable(typed) {
  const text = String(typed).replace(/(?:[^\S\u00a0]|\u0085)+/g, ' ');
  const breaker = new LineBreaker(text);
  const words = [];
  for (let from = 0, found; (found = breaker.nextBreak()); from = found.position)
    words.push(text.slice(from, found.position).match(PIECES)?.join('\n'));
  return words.join('');
}
