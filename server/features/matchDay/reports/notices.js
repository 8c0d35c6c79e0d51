import { matchTitle } from '@pelota/rules/matches';

export default {
  'report.overruled': ({ match, by }) => [
    'Your entry was replaced',
    `${matchTitle(match)}: ${by} changed what you had entered. You can put it back.`,
  ],
  'report.ended': ({ match, by }) => [
    'Ending changed',
    `${matchTitle(match)}: ${by} changed how the match ended.`,
  ],
  'report.signed': ({ match, by }) => [
    'Report signed',
    `${matchTitle(match)}: ${by} has signed it.`,
  ],
  'report.reopened': ({ match, reason }) => ['Report reopened', `${matchTitle(match)}: ${reason}`],
  'report.withdrawn': ({ match, reason }) => [
    'Result withdrawn',
    `${matchTitle(match)}: ${reason}`,
  ],
};
