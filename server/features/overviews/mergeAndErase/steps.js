import { moveOwn } from '../../../db/references.js';
export const move = async ({ db, person, into }, table, column) => {
  await moveOwn(db, table, column, { fromId: person.id, intoId: into.id });
  await moveOwn(db, 'invoices', 'userId', { fromId: person.id, intoId: into.id });
};
export const removeWhere = condition => (job, table, column) =>
  job.db
    .deleteFrom(table)
    .where(column, '=', job.person.id)
    .where(eb => condition(eb, job))
    .execute();
