import { isToday } from 'date-fns/isToday';

/** A delegate may have ten matches of their own teams in a day, so those are tasks and not cards. */
export const ofToday = (matches = []) =>
  matches.filter(match => isToday(match.scheduledAt) && !match.forOwnTeam);
