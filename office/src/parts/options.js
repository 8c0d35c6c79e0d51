import { capitalise } from '@pelota/rules/text';

export const inWords = word => capitalise(word.replaceAll('_', ' '));

/** Options are `[value, title]`. */
export const wordOptions = words => words.map(word => [word, inWords(word)]);

export const namedOptions = rows => rows.map(({ id, name }) => [id, name]);
