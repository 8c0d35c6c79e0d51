// A signature is `{viewBox: [x, y, width, height], paths: [d]}`, drawn with M, L and Q only.
import { marked } from '../language.js';

const ARITY = { M: 2, L: 2, Q: 4 };
const TOKEN = /[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?|[^\s,]/gi;
const MAX_COORDINATE = 1e5;

/** The share of the pad's shorter edge that one stroke must span to be more than a tap. */
const LEAST_SPAN = 0.1;

export const NOT_A_SIGNATURE = marked('Draw your signature: a tap or an empty pad is not one.');

export const isCoordinate = value => Math.abs(value) <= MAX_COORDINATE;

/** A path's `d` as `[{letter, numbers}]`, or null if it holds anything else. */
export function parsePath(d) {
  const commands = [];
  for (const token of d.match(TOKEN) ?? []) {
    if (ARITY[token]) commands.push({ letter: token, numbers: [] });
    else if (commands.length && isCoordinate(Number(token)))
      commands[commands.length - 1].numbers.push(Number(token));
    else return null;
  }
  const whole = commands.every(
    ({ letter, numbers }) => numbers.length && numbers.length % ARITY[letter] === 0,
  );
  return whole && commands[0]?.letter === 'M' ? commands : null;
}

function longestSpan(commands, [left, top, width, height]) {
  const clamp = (value, from, size) => Math.min(Math.max(value, from), from + size);
  let start;
  let longest = 0;
  for (const { letter, numbers } of commands) {
    for (let i = 0; i < numbers.length; i += 2) {
      const point = [clamp(numbers[i], left, width), clamp(numbers[i + 1], top, height)];
      if (letter === 'M' && i === 0) start = point;
      longest = Math.max(longest, Math.hypot(point[0] - start[0], point[1] - start[1]));
    }
  }
  return longest;
}

/** Whether any stroke is a real line on the pad. */
export const isRealSignature = ({ viewBox, paths }) =>
  paths.some(
    d => longestSpan(parsePath(d) ?? [], viewBox) >= LEAST_SPAN * Math.min(viewBox[2], viewBox[3]),
  );

/** A smooth path through a finger's `[x, y]` points, from the very first to the very last. */
export function strokePath(points) {
  const spell = point => point.map(value => Math.round(value * 10) / 10).join(' ');
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q ${spell([x, y])} ${spell([(x + nextX) / 2, (y + nextY) / 2])}`;
  });
  return [`M ${spell(points[0])}`, ...curves, `L ${spell(points[points.length - 1])}`].join(' ');
}

export const signatureSvg = ({ viewBox, paths }) =>
  // not-a-message: markup.
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">${paths.map(d => `<path d="${d}"/>`).join('')}</svg>`;

/** The inverse of `signatureSvg`, for images that the server has stored. */
export const storedSignature = svg => ({
  viewBox: svg
    .match(/viewBox="([^"]*)"/)[1]
    .split(' ')
    .map(Number),
  paths: [...svg.matchAll(/ d="([^"]*)"/g)].map(found => found[1]),
});
