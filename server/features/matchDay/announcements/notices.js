import { matchTitle } from '@pelota/rules/matches';

export default {
  'match.off': ({ match, at, more }, showTime) => [
    'Match called off',
    more
      ? `${matchTitle(match)} (${showTime(at)}) and ${more} more of your matches will no longer be played.`
      : `${matchTitle(match)} (${showTime(at)}) will no longer be played.`,
  ],
  'match.backOn': ({ match, at, more }, showTime) => [
    'Match back on',
    more
      ? `${matchTitle(match)} (${showTime(at)}) and ${more} more of your matches are to be played after all.`
      : `${matchTitle(match)} (${showTime(at)}) is to be played after all.`,
  ],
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
