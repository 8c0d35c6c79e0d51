import { PRESETS, USUAL_CATEGORIES } from '@pelota/rules/formats';
import { fold } from '@pelota/rules/text';
import { refreshNameKeys } from '../../../db/nameKeys.js';

const USUAL = {
  category: USUAL_CATEGORIES,
  discipline: [...new Set(PRESETS.map(({ format }) => format.discipline))],
};

export const labelKey = name => fold(name).replaceAll(' ', '');

export const refreshLabelKeys = db => refreshNameKeys(db, 'labels', labelKey);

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
export async function adoptLabel(db, kind, name) {
  if ((await listLabels(db, kind)).includes(name)) return name;
  const nameKey = labelKey(name);
  const usual = USUAL[kind].find(each => labelKey(each) === nameKey);
  if (usual) return usual;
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
