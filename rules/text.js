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

export function ordinal(number) {
  const teen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!teen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export const capitalise = text => text[0].toUpperCase() + text.slice(1);
