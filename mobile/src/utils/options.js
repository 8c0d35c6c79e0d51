import { capitalise } from '@pelota/rules/text';

/** Options for a choice among words, each titled by its own word. */
export const optionsOf = values =>
  values.map(value => ({ value, title: capitalise(String(value)) }));
