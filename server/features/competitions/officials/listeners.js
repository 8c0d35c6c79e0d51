import { deleteOwn, moveOnePer } from '../../../db/references.js';

export default {
  async mergingMember({ db }, merge) {
    await moveOnePer(['matchId'], db, 'officials', 'userId', merge);
    await moveOnePer(['date'], db, 'refereeAvailability', 'refereeId', merge);
  },

  async erasingMember({ db }, { id }) {
    await db
      .deleteFrom('officials')
      .where('userId', '=', id)
      .where('matchId', 'not in', db.selectFrom('results').select('results.matchId'))
      .execute();
    await deleteOwn(db, 'refereeAvailability', 'refereeId', id);
  },
};
