import { showTime } from '../../utils/dates';

/** A receipt's match and its time, or nothing. A copy that 0.2.0 left on a phone has only the title. */
export const matchOf = ({ matchTitle, matchName = matchTitle, matchAt }) =>
  [matchName, matchAt && showTime(matchAt)].filter(Boolean).join(' · ');
