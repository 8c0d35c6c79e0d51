import { endOfToday } from 'date-fns/endOfToday';

/** Whether a report is left to its teams' own delegates. */
export const isOwnMatch = bundle => bundle.officials.some(official => official.forOwnTeam);

/** Whether a match's day has come, so that its teams can report it. */
export const isDue = match =>
  match.status !== 'postponed' && new Date(match.scheduledAt) <= endOfToday();
