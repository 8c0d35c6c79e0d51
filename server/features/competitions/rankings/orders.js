// The two orders of a ranking. Each gives its `rows`, and `about(row)`: what a published row has besides.
// With a time `since`, that includes the places that a row has gained, as its `movement`.
import { isProvisional, levelAt } from '@pelota/rules/ranking/levels';
import { pointsSince } from '@pelota/rules/ranking/seasonRanking';
import { levelsIn } from './levels.js';

/** Gives `placeOf(figure)`: 1 plus the number of these figures that are higher. */
const placer = figures => figure => {
  let place = 1;
  for (let index = 0; index < figures.length; index++) if (figures[index] > figure) place++;
  return place;
};

/** The `rows` from the highest of their whole `figures` down. Equals keep their order. */
function highestFirst(rows, figures) {
  // A typed array sorts far faster than a comparison function, so each key holds its row's index.
  const keys = new Float64Array(figures.map((figure, index) => index - figure * rows.length));
  const sorted = [];
  for (const key of keys.sort())
    sorted.push(rows[key - Math.floor(key / rows.length) * rows.length]);
  return sorted;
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

/** Equal levels go by points. In a ranking of several disciplines, a player has the level of the one that they play most. */
export async function byLevel(db, ranking, { discipline, since }) {
  const disciplineOf = row => discipline ?? mainDiscipline(row);
  const histories = new Map();
  for (const name of discipline ? [discipline] : new Set(ranking.rows.map(disciplineOf)))
    histories.set(name, await levelsIn(db, name));

  const stepOf = row => histories.get(disciplineOf(row))?.latest.get(row.id);
  const figureAt = time => step =>
    step ? Math.round(levelAt(step, time)) + (isProvisional(step) ? PROVISIONAL : 0) : UNRATED;
  const [now, formerly] = [figureAt(Infinity), since && figureAt(Date.parse(since))];

  const steps = ranking.rows.map(stepOf);
  const figures = steps.map(now);
  const [placeNow, placeThen] = [placer(figures), since && placer(steps.map(formerly))];
  return {
    rows: highestFirst(ranking.rows, figures),
    about(row) {
      const step = stepOf(row);
      const place = placeNow(now(step));
      return {
        place,
        tiebreak: null,
        level: step ? Math.round(step.after) : null,
        provisional: isProvisional(step),
        movement: since && !isProvisional(step) ? placeThen(formerly(step)) - place : null,
        levelChange: since && step ? now(step) - formerly(step) : null,
      };
    },
  };
}
