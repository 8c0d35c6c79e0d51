import { moveOwn } from '../../../db/references.js';

export default {
  mergingMember: ({ db }, merge) => moveOwn(db, 'receipts', 'refereeId', merge),
  erasingMember: ({ db }, { id }) =>
    db.deleteFrom('receipts').where('refereeId', '=', id).where('status', '=', 'issued').execute(),
};
