import { logStaffAction, noteSubject } from './staffLog.js';

export default { staffActing: noteSubject, staffActed: logStaffAction };
