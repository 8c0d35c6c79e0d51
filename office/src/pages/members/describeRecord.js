import { showDay } from '../../time.js';

/** Enough of a member to tell two records of one name apart. */
export const describeRecord = ({ fullName, birthDate, clubName, email }) =>
  `${fullName} (${[showDay(birthDate), clubName, email].filter(Boolean).join(', ')})`;
