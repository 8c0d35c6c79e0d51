// The two orders of a ranking. Each gives its `rows`, and `about(row)`: what a published row has besides.
// With a time `since`, that includes the places that a row has gained, as its `movement`.
import { isProvisional, levelAt } from '@pelota/rules/ranking/levels';
import { pointsSince } from '@pelota/rules/ranking/seasonRanking';
import { compareText } from '@pelota/rules/text/names';
import { levelsIn } from './levels.js';

/** Gives `placeOf(figure)`: 1 plus the number of these figures that are higher. */
function placer(figures) {
  const sorted = Float64Array.from(figures).sort();
  return figure => sorted.length - sorted.lastIndexOf(figure);
}

export function byPoints({ rows }, since) {
  if (!since) return { rows };
  const formerly = row => row.points - pointsSince(row.sources, since);
  const [placeNow, placeThen] = [rows.map(row => row.points), rows.map(formerly)].map(placer);
  return { rows, about: row => ({ movement: placeThen(formerly(row)) - placeNow(row.points) }) };
}

const mainDiscipline = ({ discipline, sources }) =>
  discipline ??
  sources.reduce((most, each) => (each.played > most.played ? each : most)).discipline;

/** Far enough below any level to put all who are provisional last, and then those with no level. */
const [PROVISIONAL, UNRATED] = [-1e6, -1e7];

/** In a ranking of several disciplines, a player has the level of the one that they play most. */
export async function byLevel(db, ranking, { discipline, since }) {
  const disciplineOf = row => discipline ?? mainDiscipline(row);
  const histories = new Map();
  for (const name of discipline ? [discipline] : new Set(ranking.rows.map(disciplineOf)))
    histories.set(name, await levelsIn(db, name));

  const entries = ranking.rows.map(row => {
    const step = histories.get(disciplineOf(row))?.latest.get(row.id);
    const offset = isProvisional(step) ? PROVISIONAL : 0;
    return { row, step, offset, figure: step ? Math.round(step.after) + offset : UNRATED };
  });
  entries.sort(
    (a, b) =>
      b.figure - a.figure ||
      compareText(a.row.sortKey, b.row.sortKey) ||
      compareText(a.row.id, b.row.id),
  );
  const time = since && Date.parse(since);
  const formerly = ({ step, offset }) =>
    step ? Math.round(levelAt(step, time)) + offset : UNRATED;
  const placeNow = placer(entries.map(entry => entry.figure));
  const placeThen = since && placer(entries.map(formerly));
  const rows = entries.map(entry => entry.row);
  return {
    rows,
    about(row) {
      const entry = entries[rows.indexOf(row)];
      const { step, figure } = entry;
      return {
        place: placeNow(figure),
        tiebreak: null,
        level: step ? Math.round(step.after) : null,
        provisional: isProvisional(step),
        movement:
          since && !isProvisional(step) ? placeThen(formerly(entry)) - placeNow(figure) : null,
        levelChange: since && step ? figure - formerly(entry) : null,
      };
    },
  };
}
