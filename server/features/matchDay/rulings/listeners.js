import { moveInJson } from '../../../db/references.js';
import { among } from '../../../db/rows.js';

export default {
  mergingMember: ({ db }, merge) => moveInJson(db, 'rulings', ['terms'], merge),

  /** A reason that may name the person is kept as typed, and withheld from the public until staff save it. */
  async erasingMember({ db }, { isNamedIn }) {
    const rulings = await db
      .selectFrom('rulings')
      .select(['id', 'terms', 'reason', 'revokeReason'])
      .execute();
    const naming = rulings.filter(({ terms, reason, revokeReason }) =>
      isNamedIn(`${reason} ${revokeReason ?? ''}`, terms),
    );
    await db
      .updateTable('rulings')
      .set({ reasonWithheld: 1 })
      .where(
        among(
          'id',
          naming.map(({ id }) => id),
        ),
      )
      .execute();
  },
};
