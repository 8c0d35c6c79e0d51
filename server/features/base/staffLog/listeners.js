import { moveOwn } from '../../../db/references.js';
import { forgetTypedNames, logStaffAction, noteSubject } from './staffLog.js';

export default {
  staffActing: noteSubject,
  staffActed: logStaffAction,
  mergingMember: ({ db }, merge) => moveOwn(db, 'staffLog', 'memberId', merge),
  erasingMember: forgetTypedNames,
};
