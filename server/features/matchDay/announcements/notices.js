import { matchTitle } from '@pelota/rules/matches';

export default {
  'match.venue': ({ match, venue }) => ['New venue', `${matchTitle(match)}: ${venue}`],
  'match.moved': ({ match, at }, showTime) => [
    'New match date',
    `${matchTitle(match)}: ${showTime(at)}`,
  ],
  'match.postponed': ({ match }) => [
    'Match postponed',
    `${matchTitle(match)}: a new date is to be agreed`,
  ],
};
