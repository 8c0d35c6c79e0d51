// Notifications, the staff log and archived drafts never copy the name of a person or a team. Their
// JSON holds a reference in its place, which is read as the name stands at that moment.
import { t } from '@pelota/rules/language';
import { inBatches } from '../../../db/rows.js';

export const nameOfUser = id => ({ nameOfUser: id });
export const nameOfTeam = id => id && { nameOfTeam: id };

export const namesOfSides = ({ homeTeamId, awayTeamId }) => ({
  homeName: nameOfTeam(homeTeamId),
  awayName: nameOfTeam(awayTeamId),
});

const OWNERS = {
  nameOfUser: { users: 'fullName' },
  nameOfTeam: { teams: 'name', deletedTeams: 'name' },
};

/** Gives a `JSON.parse` for these texts, which puts the name for each reference. */
export async function nameParser(db, texts) {
  const all = texts.join();
  const names = new Map();
  for (const [kind, tables] of Object.entries(OWNERS)) {
    const ids = [...new Set(all.match(new RegExp(`(?<="${kind}":")\\w+`, 'g')))];
    for (const [table, column] of Object.entries(tables))
      await inBatches(ids, async some => {
        const rows = await db
          .selectFrom(table)
          .select(['id', column])
          .where('id', 'in', some)
          .execute();
        for (const row of rows) names.set(row.id, row[column]);
      });
  }
  return json =>
    JSON.parse(json, (_, value) => {
      const id = value?.nameOfUser ?? value?.nameOfTeam;
      return id ? (names.get(id) ?? t('A deleted team')) : value;
    });
}
