import { moveOwn } from '../../../db/references.js';
import {
  forgetTypedNames,
  logStaffAction,
  noteChanges,
  noteSubject,
  noteSurvivor,
} from './staffLog.js';

export default {
  staffActing: noteSubject,
  staffActed: logStaffAction,
  memberChanged: noteChanges,
  mergingMember(call, merge) {
    noteSurvivor(call, merge);
    return moveOwn(call.db, 'staffLog', 'memberId', merge);
  },
  erasingMember: forgetTypedNames,
};
