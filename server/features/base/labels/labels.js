import { LANGUAGES, inLanguage } from '@pelota/rules/language';
import { PRESETS, USUAL_CATEGORIES } from '@pelota/rules/match/formats';
import { fold } from '@pelota/rules/text/names';
import { categoryTitle } from '@pelota/rules/text/terms';
import { refreshNameKeys } from '../../../db/nameKeys.js';

const USUAL = {
  category: USUAL_CATEGORIES,
  discipline: [...new Set(PRESETS.map(({ format }) => format.discipline))],
};

export const labelKey = name => fold(name).replaceAll(' ', '');

export const refreshLabelKeys = db => refreshNameKeys(db, 'labels', labelKey);

/** Maps a `labelKey` to its category: one of `names`, or else a usual one by its title in any language. */
export const categoriesByKey = names =>
  new Map([
    ...Object.keys(LANGUAGES).flatMap(language =>
      inLanguage(language, () =>
        USUAL_CATEGORIES.map(name => [labelKey(categoryTitle(name)), name]),
      ),
    ),
    ...names.map(name => [labelKey(name), name]),
  ]);

/** The same for every spelling of a category, a usual one's titles in other languages included. */
export const categoryKey = name => labelKey(categoriesByKey([]).get(labelKey(name)) ?? name);

/** The known categories or disciplines: the usual ones, then those that staff have used. */
export async function listLabels(db, kind) {
  const used = await db
    .selectFrom('labels')
    .select('name')
    .where('kind', '=', kind)
    .orderBy('nameKey')
    .execute();
  return [...USUAL[kind], ...used.map(row => row.name)];
}

/** The known spelling of a category or discipline. A new one becomes known as typed. */
export async function registerLabel(db, kind, name) {
  const names = await listLabels(db, kind);
  if (names.includes(name)) return name;
  const nameKey = labelKey(name);
  const known =
    kind === 'category'
      ? categoriesByKey(names).get(nameKey)
      : USUAL[kind].find(each => labelKey(each) === nameKey);
  if (known) return known;
  await db
    .insertInto('labels')
    .values({ kind, nameKey, name })
    .onConflict(on => on.doNothing())
    .execute();
  return (
    await db
      .selectFrom('labels')
      .select('name')
      .where('kind', '=', kind)
      .where('nameKey', '=', nameKey)
      .executeTakeFirst()
  ).name;
}
