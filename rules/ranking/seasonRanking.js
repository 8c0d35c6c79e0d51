// A competition's `ranking` says what it gives to the season's: `win` for each match won, and
// `places` for a finish of 1, 2, 3 and so on. A player's row in one competition is a `source` of
// their season's row, and has its `winPoints` and `placePoints`.
import { FORM_LENGTH, sumTotals } from '../competition/table.js';
import { pointDifference, setDifference } from '../competition/tiebreaks.js';
import { marked, t } from '../language.js';
import { compareNames, compareText } from '../text/names.js';
import { categoryTitle, disciplineTitle } from '../text/terms.js';

export const GENDERS = ['open', 'men', 'women', 'mixed'];

/** What tells one season ranking from another. */
export const FACETS = ['season', 'category', 'discipline', 'gender'];
export const scopeOf = record => Object.fromEntries(FACETS.map(facet => [facet, record[facet]]));
export const scopeKey = record => FACETS.map(facet => record[facet]).join('\n');

/** "Mano · Senior · Women · 2027". An open one names no gender. */
export const scopeTitle = ({ discipline, category, gender, season }) =>
  [
    disciplineTitle(discipline),
    categoryTitle(category),
    { men: t('Men'), women: t('Women'), mixed: t('Mixed') }[gender],
    season,
  ]
    .filter(Boolean)
    .join(' · ');

const WIN_BY_DIVISION = [8, 4, 2, 1];

/** A `ranking` in which what is left out takes the default of the competition's `division`, if it has one. */
export function completeRanking({ win, places = [] } = {}, division = null) {
  const usual = division ? (WIN_BY_DIVISION[division - 1] ?? 1) : 2;
  return { win: win ?? usual, places };
}

export const DEFAULT_RANKING = completeRanking();
export const isRanked = ({ win, places }) => win > 0 || places.length > 0;

/** What a grade leaves out is as `completeRanking` has it. */
export const GRADES = [
  { name: marked('Championship'), ranking: { win: 6, places: [100, 70, 45, 40, 25, 20, 15, 10] } },
  { name: marked('First tier'), ranking: { win: 4, places: [60, 40, 25, 20, 12, 10, 8, 6] } },
  { name: marked('Second tier'), ranking: { win: 3, places: [30, 20, 12, 10] } },
  { name: marked('Ordinary'), ranking: {} },
  { name: marked('Minor'), ranking: { win: 1, places: [] } },
  { name: marked('Not ranked'), ranking: { win: 0, places: [] } },
];

/** What a player's row in a competition is worth to their season. */
export const seasonPointsOf = ({ won, finish }, { win, places }, finished) => ({
  winPoints: won * win,
  placePoints: (finished && places[finish - 1]) || 0,
});

/** The season points that these sources have given from an instant on. Place points come with the `finishedAt` of their competition. */
export function pointsSince(sources, since) {
  let points = 0;
  for (const { winDates, won, winPoints, finishedAt, placePoints } of sources) {
    if (winDates.slice(-since.length) >= since)
      points += (winDates.split(' ').filter(at => at >= since).length * winPoints) / won;
    if (placePoints && finishedAt >= since) points += placePoints;
  }
  return points;
}

/** A player's row in a season ranking, not yet placed. */
export function seasonRow(sources) {
  const [{ id, name, nameKey, sortKey }] = sources;
  const totals = sumTotals(sources);
  return {
    id,
    name,
    nameKey,
    sortKey,
    place: 0,
    tiebreak: null,
    points: sources.reduce((sum, each) => sum + each.winPoints + each.placePoints, 0),
    setLead: setDifference(totals),
    pointLead: pointDifference(totals),

    totals,
    sources,
  };
}

/** A player's `form` over all their sources, and the `clubId` that they had in the latest. */
export function latestIn(sources) {
  const results = sources
    .flatMap(source =>
      source.formDates.split(' ').map((at, index) => ({ at, letter: source.form[index], source })),
    )
    .sort(
      (a, b) =>
        compareText(a.at, b.at) || compareText(a.source.competitionId, b.source.competitionId),
    )
    .slice(-FORM_LENGTH);
  return {
    form: results.map(result => result.letter).join(''),
    clubId: results[results.length - 1].source.clubId,
  };
}

const byMerit = (a, b) => b.points - a.points || b.setLead - a.setLead || b.pointLead - a.pointLead;

/** By how many of the three figures two rows are level on. */
const PARTED_BY = [null, 'sets', 'points', 'level'];
function closeness(a, b) {
  if (!b || a.points !== b.points) return 0;
  if (a.setLead !== b.setLead) return 1;
  return a.pointLead === b.pointLead ? 3 : 2;
}

/** Sorts season rows, and sets their `place` and `tiebreak` as table.js would. Rows nearly in order cost one pass. */
export function placeRows(rows) {
  rows.sort(
    (a, b) => byMerit(a, b) || compareText(a.sortKey, b.sortKey) || compareText(a.id, b.id),
  );
  let above = 0;
  rows.forEach((row, index) => {
    const below = closeness(row, rows[index + 1]);
    row.place = PARTED_BY[above] === 'level' ? rows[index - 1].place : index + 1;
    row.tiebreak = PARTED_BY[Math.max(above, below)];
    above = below;
  });
  return rows;
}

/** The figures of as many of a team's best players as make a side. One who has none is left out. */
const bestOf = ({ members }, figureOf, { playersPerSide }) =>
  members
    .flatMap(({ role, userId }) => (role === 'player' && figureOf(userId)) || [])
    .sort((a, b) => b - a)
    .slice(0, playersPerSide);

const total = figures => figures.reduce((sum, figure) => sum + figure, 0);

const inSeedOrder = (teams, field, figureOf) =>
  teams
    .map(team => ({ teamId: team.id, name: team.name, [field]: figureOf(team) }))
    .filter(team => team[field] > 0)
    .sort((a, b) => b[field] - a[field] || compareNames(a.name, b.name));

/** The teams that have ranking points, best first. A team has the sum of its best side's. */
export const seedOrder = (teams, pointsOf, format) =>
  inSeedOrder(teams, 'points', team => total(bestOf(team, pointsOf, format)));

/** The same for those that have a level, which is its best side's mean. */
export const levelOrder = (teams, levelOf, format) =>
  inSeedOrder(teams, 'level', team => {
    const levels = bestOf(team, levelOf, format);
    return Math.round(total(levels) / levels.length);
  });
