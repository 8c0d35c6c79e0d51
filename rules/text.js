/** Text without case, accents or extra spaces, for matching and sorting: "Peña " is "pena". */
export const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Orders by code unit, so that every device and database agrees. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

export const plural = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const capitalise = text => text[0].toUpperCase() + text.slice(1);
