import { matchTitle } from '@pelota/rules/matches';

export default {
  'lineup.called': ({ match, at }, showTime) => [
    'You are called up',
    `${matchTitle(match)}: ${showTime(at)}`,
  ],
};
