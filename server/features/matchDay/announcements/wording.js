// What a notice about a match holds, and where it leads.
import { noticeNamesOf } from '../../competitions/facts/match.js';

export const valuesOf = match => ({
  match: noticeNamesOf(match),
  at: match.scheduledAt,
  venue: match.venue,
  ...(match.postponed && { postponed: true }),
});

/** The screen where a team's member or an official finds a match, or with none their list. */
export function routeFor({ teamId, role }, match) {
  if (match) return `/${teamId ? 'my-matches' : 'reports'}/${match.id}`;
  return teamId || role === 'delegate' ? '/my-matches' : '/referee';
}
