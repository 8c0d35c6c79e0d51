import { deleteOwn, moveOnePer } from '../../../db/references.js';

export default {
  mergingMember: ({ db }, merge) => moveOnePer(['teamId'], db, 'favorites', 'userId', merge),
  erasingMember: ({ db }, { id }) => deleteOwn(db, 'favorites', 'userId', id),
};
