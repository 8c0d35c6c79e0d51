import { forgetAnswers } from '../../../http/idempotency.js';
import { flagMentions } from './mentions.js';

export default {
  erasingMember: async ({ db }, erased) => forgetAnswers(db, await flagMentions(db, erased)),
};
