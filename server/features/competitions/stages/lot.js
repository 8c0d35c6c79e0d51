import { compareText } from '@pelota/rules/text/names';
import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

/** The ids of `teams` as they come out of the hat. The same `lot` always gives the same order. */
export function orderByLot(teams, lot) {
  const generator = mersenne(lot);
  const hat = teams.toSorted((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
  return teams.map(
    () => hat.splice(unsafeUniformIntDistribution(0, hat.length - 1, generator), 1)[0].id,
  );
}
