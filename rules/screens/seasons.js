import { sumTotals } from '../competition/table.js';
import { t } from '../language.js';
import { disciplineTitle } from '../text/terms.js';

export const seasonKey = ({ season, discipline }) => `${season} ${discipline}`;

/** A player's competitions by season and discipline, latest and busiest first, each with its `totals`. */
export function seasonsOf(all) {
  return [...new Set(all.map(seasonKey))]
    .map(value => {
      const items = all.filter(item => seasonKey(item) === value);
      const [{ season, discipline }] = items;
      const title = `${disciplineTitle(discipline)}  ${season}`;
      return { value, title, season, discipline, items, totals: sumTotals(items) };
    })
    .sort((a, b) => b.season - a.season || b.totals.played - a.totals.played);
}

/** The one that a link asks for, or else the nearest: of its discipline, of its season, or the first. */
export function nearestSeason(seasons, { season, discipline }) {
  const ofDiscipline = seasons.filter(each => each.discipline === discipline);
  const among = ofDiscipline.length ? ofDiscipline : seasons;
  return among.find(each => each.season === Number(season)) ?? among[0];
}

/** The clubs that a player was in during the season `shown`. Null if that is their club of today. */
export function clubsThenLine(player, shown) {
  const clubs = [...new Set(shown?.items.flatMap(item => item.clubName ?? []))].join(', ');
  return clubs && clubs !== player.clubName
    ? t('Played in {{season}} as a member of {{clubs}}.', { season: shown.season, clubs })
    : null;
}
