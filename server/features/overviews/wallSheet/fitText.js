// Fits users' text to a width. `measure(text)` gives its width in the type that it will be set in.

/** A last word this short, such as "B" or "III", tells two names apart. A seed's number may follow it. */
const ENDING = / \S{1,4}( \(\d+\))?$/u;

/** How many of the `parts` fit when `written` out. */
function mostThatFit(parts, written, width, measure) {
  let [least, most] = [0, parts.length];
  while (least < most) {
    const count = Math.ceil((least + most) / 2);
    if (measure(written(parts.slice(0, count))) <= width) least = count;
    else most = count - 1;
  }
  return least;
}

function shortened(text, width, measure) {
  const ending = text.match(ENDING)?.[0] ?? '';
  const letters = [...text.slice(0, text.length - ending.length)];
  const written = some => `${some.join('').trimEnd()}…${ending}`;
  return written(letters.slice(0, mostThatFit(letters, written, width, measure)));
}

function linesOf(text, width, most, measure) {
  if (measure(text) <= width) return [text];
  const words = text.split(' ');
  if (most === 1 || words.length === 1) return [shortened(text, width, measure)];
  const fitting = mostThatFit(words, some => some.join(' '), width, measure);
  const afterStroke = most <= 3 && words.indexOf('/') + 1;
  const count = afterStroke && afterStroke <= fitting ? afterStroke : Math.max(1, fitting);
  return [
    ...linesOf(words.slice(0, count).join(' '), width, 1, measure),
    ...linesOf(words.slice(count).join(' '), width, most - 1, measure),
  ];
}

/** At `most` so many lines, broken between words and a pair at its stroke. What is still too long is shortened. */
export const fitText = (typed, width, most, measure) =>
  linesOf(
    String(typed)
      .replace(/(?:[^\S\u00a0]|\u0085)+/g, ' ')
      .trim(),
    width,
    most,
    measure,
  );
