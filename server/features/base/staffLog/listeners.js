import { logStaffAction } from './staffLog.js';

export default { staffActed: logStaffAction };
