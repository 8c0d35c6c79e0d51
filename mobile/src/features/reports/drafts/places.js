// A content as a flat map of the places that can change apart. Each entry of a list is a place of
// its own, such as 'incidents/ID', and so is each other field.
import { ENTRY_LISTS } from '@pelota/rules/report/content';

export const LISTS = ['starters', ...ENTRY_LISTS];

/** The places that only the official with the point keys changes. */
export const SCORE = ['sets', 'ending', 'winner', 'startedAt', 'endedAt'];

export const idOf = entry => entry.id ?? entry.userId;

export const same = (a, b) => a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const pick = (places, names) =>
  Object.fromEntries(names.map(name => [name, places[name] ?? null]));

export const placesOf = content =>
  Object.fromEntries(
    Object.entries(content).flatMap(([field, value]) =>
      LISTS.includes(field)
        ? value.map(entry => [`${field}/${idOf(entry)}`, entry])
        : [[field, value]],
    ),
  );

/** The content again. An entry whose place is empty is left out. */
export function contentFrom(places) {
  const content = Object.fromEntries(LISTS.map(list => [list, []]));
  for (const [place, value] of Object.entries(places)) {
    const [field] = place.split('/');
    if (!LISTS.includes(field)) content[field] = value;
    else if (value) content[field].push(value);
  }
  return content;
}

export const changedPlaces = (before, after) =>
  Object.keys({ ...before, ...after }).filter(place => !same(before[place], after[place]));

export const scoreDiffers = (one, other) => SCORE.some(field => !same(one[field], other[field]));
