import { matchName } from '@pelota/rules/match/matches';

/** A task of some `kind` about a match. */
export const about = (kind, match) => ({
  kind,
  subjectId: match.id,
  subject: matchName(match),
  at: match.scheduledAt,
});
