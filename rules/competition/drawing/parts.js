// Cuts a cup (see `matchesOf`) that no page can hold into parts, each of which `layOut` takes as a cup.
import { columnCount } from './layout.js';

/** `top` and all that feeds it, as far as they are `among` these, in tree order. */
const branchOf = (top, among) => [
  ...top.feeders.filter(feeder => among.has(feeder)).flatMap(feeder => branchOf(feeder, among)),
  top,
];

/** A match takes a row of its own unless another of these feeds it. */
export const rowsOf = matches =>
  matches.filter(match => !match.feeders.some(feeder => matches.includes(feeder))).length;

const matchesIn = rounds => new Set(rounds.flatMap(round => round.matches));

/** These rounds as parts of whole branches, from top to bottom. */
function partsOfRounds({ treeOrder }, rounds, mostRows) {
  const among = matchesIn(rounds);
  const own = treeOrder.filter(match => among.has(match));
  const feeding = new Set(own.flatMap(match => match.feeders));
  const branches = own.filter(match => !feeding.has(match)).map(top => branchOf(top, among));
  const pages = [];
  for (const branch of branches) {
    const last = pages[pages.length - 1];
    if (last && rowsOf(last) + rowsOf(branch) <= mostRows) last.push(...branch);
    else pages.push(branch);
  }
  return pages.map(page => ({
    hasFinal: false,
    hasChampion: false,
    treeOrder: page,
    rounds: rounds
      .map(round => ({ ...round, matches: round.matches.filter(match => page.includes(match)) }))
      .filter(round => round.matches.length),
  }));
}

/** The parts, earliest rounds first, each of at most so many `rows` and `columns`. */
export function partsOf(cup, most) {
  if (!cup.rounds.length) return [];
  if (columnCount(cup) <= most.columns && rowsOf(cup.treeOrder) <= most.rows) return [cup];
  // A part that goes on elsewhere keeps a column's room for saying where.
  const depth = Math.min(most.columns - 1, cup.rounds.length - Number(cup.hasFinal));
  const rounds = cup.rounds.slice(depth);
  const later = matchesIn(rounds);
  return [
    ...partsOfRounds(cup, cup.rounds.slice(0, depth), most.rows),
    ...partsOf({ ...cup, rounds, treeOrder: cup.treeOrder.filter(each => later.has(each)) }, most),
  ];
}
