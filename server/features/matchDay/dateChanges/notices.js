import { matchTitle } from '@pelota/rules/matches';

const titled =
  title =>
  ({ match, at }, showTime) => [title, `${matchTitle(match)}: ${showTime(at)}`];

export default {
  'dateChange.requested': titled('Date change requested'),
  'dateChange.commented': titled('New comment on a date change'),
  'dateChange.rejected': titled('Date change rejected'),
  'dateChange.withdrawn': titled('Date change withdrawn'),
};
