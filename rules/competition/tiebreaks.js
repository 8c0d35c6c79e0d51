// A tiebreak gives each of some level rows a figure, the higher the better, or null if it cannot yet.

export const setDifference = row => row.setsWon - row.setsLost;
export const pointDifference = row => row.pointsFor - row.pointsAgainst;

const ratio = (own, against) => own && own / against;

const overall = figureOf => rows => rows.map(figureOf);

/** Sums one figure of the rows' `meetings` with each other, once each has met each of the others. */
const amongThem = figure => rows => {
  if (rows.some(row => row.meetings.length < rows.length - 1)) return null;
  const level = new Set(rows.map(row => row.id));
  const meetings = rows.map(row => row.meetings.filter(({ rivalId }) => level.has(rivalId)));
  const allMet = meetings.every(
    own => new Set(own.map(each => each.rivalId)).size === rows.length - 1,
  );
  return allMet ? meetings.map(own => own.reduce((sum, each) => sum + each[figure], 0)) : null;
};

export const TIEBREAKS = {
  wins: overall(row => row.won),
  setDifference: overall(setDifference),
  pointDifference: overall(pointDifference),
  setRatio: overall(row => ratio(row.setsWon, row.setsLost)),
  pointRatio: overall(row => ratio(row.pointsFor, row.pointsAgainst)),
  pointsFor: overall(row => row.pointsFor),
  headToHead: amongThem('points'),
  headToHeadSets: amongThem('setDifference'),
  headToHeadPoints: amongThem('pointDifference'),
};

export const isHeadToHead = name => name.startsWith('headToHead');

/** The federation's own order of teams, best first. Those that it leaves out come last. */
export const byRuling = teamIds =>
  overall(row => (teamIds.includes(row.id) ? teamIds.length - teamIds.indexOf(row.id) : 0));

/** Sorts by `compare`, and gives the runs that it finds equal. */
export function runsBy(items, compare) {
  const runs = [];
  items.sort(compare).forEach((item, index) => {
    if (index && !compare(items[index - 1], item)) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}

/**
 * Level rows as lists that share a place, best first. `tiebreaks` are `[name, tiebreak]`. The first
 * that tells any rows apart splits them, and each part starts again from the first. `onTie(name,
 * rows, figures, skipped)` hears of each split, and with the name 'level' of rows that nothing parts.
 */
export function breakTies(rows, tiebreaks, onTie) {
  if (rows.length < 2) return [rows];
  let skipped = false;
  for (const [name, tiebreak] of tiebreaks) {
    const figures = tiebreak(rows);
    skipped ||= !figures;
    if (!figures || figures.every(figure => figure === figures[0])) continue;
    onTie?.(name, rows, figures, skipped);
    const higherFirst = (a, b) => Number(figures[b] > figures[a]) - Number(figures[b] < figures[a]);
    const parts = [];
    for (const run of runsBy(
      rows.map((_, index) => index),
      higherFirst,
    ))
      parts.push(
        ...breakTies(
          run.map(index => rows[index]),
          tiebreaks,
          onTie,
        ),
      );
    return parts;
  }
  onTie?.('level', rows, [], skipped);
  return [rows];
}
