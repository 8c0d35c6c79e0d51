// What can be done to a column. A step is a function of `(job, table, column)`, and a job has:
//
// - `db`, and the `person` who is merged or erased
// - in a merge, the record that they go `into`, and whether that one `takesAddress`
// - in an erasure, `renames`: each `[before, after]` of their names and their teams'
import { sql } from 'kysely';

const replaced = (column, before, after) => sql`replace(${sql.ref(column)}, ${before}, ${after})`;

/** A condition that a column holds this text anywhere. */
export const holding = (column, text) => sql`${replaced(column, text, '')} <> ${sql.ref(column)}`;

const replaceText = (db, table, column, before, after) =>
  db
    .updateTable(table)
    .set(column, replaced(column, before, after))
    .where(holding(column, before))
    .execute();

export const keep = () => {};

export const remove = ({ db, person }, table, column) =>
  db.deleteFrom(table).where(column, '=', person.id).execute();

/** Removes those of the person's rows that `condition(eb, job)` picks. */
export const removeWhere = condition => (job, table, column) =>
  job.db
    .deleteFrom(table)
    .where(column, '=', job.person.id)
    .where(eb => condition(eb, job))
    .execute();

export const removeMentions = ({ db, person }, table, column) =>
  db.deleteFrom(table).where(holding(column, person.id)).execute();

export const move = ({ db, person, into }, table, column) =>
  db.updateTable(table).set(column, into.id).where(column, '=', person.id).execute();

/** Moves rows of which a person has one for each `key`. Where both have one, the survivor's stays. */
export const moveOnePer =
  (...key) =>
  async (job, table, column) => {
    const survivorHas = eb =>
      eb.exists(
        key.reduce(
          (rows, part) => rows.whereRef(`kept.${part}`, '=', `${table}.${part}`),
          eb
            .selectFrom(`${table} as kept`)
            .select(`kept.${column}`)
            .where(`kept.${column}`, '=', job.into.id),
        ),
      );
    await removeWhere(survivorHas)(job, table, column);
    await move(job, table, column);
  };

export const followAddress = (job, ...place) => (job.takesAddress ? move : remove)(job, ...place);

export const moveInJson = ({ db, person, into }, table, column) =>
  replaceText(db, table, column, `"${person.id}"`, `"${into.id}"`);

const blankNames =
  spell =>
  async ({ db, renames }, table, column) => {
    for (const [before, after] of renames)
      await replaceText(db, table, column, spell(before), spell(after));
  };

export const blankInText = blankNames(String);

/** A name of one word could be part of a key, so it is blanked only where it is a whole value. */
export const blankInJson = async (job, ...place) => {
  await blankNames(JSON.stringify)(job, ...place);
  const renames = job.renames.filter(([before]) => before.includes(' '));
  await blankNames(name => JSON.stringify(name).slice(1, -1))({ ...job, renames }, ...place);
};
