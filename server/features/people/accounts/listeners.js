import { dropUnconfirmed } from './users.js';

export default {
  deletingClub: ({ db }, clubId) => dropUnconfirmed(db, eb => eb('clubId', '=', clubId)),
};
