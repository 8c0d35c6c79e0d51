/** Options for a choice, from a table of titles. Call it while drawing, so that it follows the language. */
export const optionsFrom = (titles, values = Object.keys(titles)) =>
  values.map(value => ({ value, title: titles[value] }));
