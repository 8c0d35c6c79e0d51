import { fold } from '@pelota/rules/text/names';
import { describeCompetition } from './kinds';

export const valuesOf = (competitions, field) =>
  [...new Set(competitions.map(each => each[field]))].sort();

/** This year's season or, until that has a competition, the nearest that has. */
export function currentSeason(competitions) {
  const seasons = valuesOf(competitions, 'season');
  return seasons.filter(season => season <= new Date().getFullYear()).pop() ?? seasons[0];
}

/** Those that have every word of the `search`, and each of the other fields that is set. */
export function filtered(competitions, { search, ...fields }) {
  const words = fold(search).split(' ');
  return competitions.filter(each => {
    const text = fold(`${each.name} ${describeCompetition(each)}`);
    return (
      Object.entries(fields).every(([field, value]) => !value || each[field] === value) &&
      words.every(word => text.includes(word))
    );
  });
}
