import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/matches';

export default {
  'report.overruled': ({ match, by }) => [
    t('Your entry was replaced'),
    t('{{match}}: {{by}} changed what you had entered. You can put it back.', {
      match: matchTitle(match),
      by,
    }),
  ],
  'report.ended': ({ match, by }) => [
    t('Ending changed'),
    t('{{match}}: {{by}} changed how the match ended.', { match: matchTitle(match), by }),
  ],
  'report.signed': ({ match, by }) => [
    t('Report signed'),
    t('{{match}}: {{by}} has signed it.', { match: matchTitle(match), by }),
  ],
  'report.reopened': ({ match, reason }) => [
    t('Report reopened'),
    `${matchTitle(match)}: ${reason}`,
  ],
  'report.withdrawn': ({ match, reason }) => [
    t('Result withdrawn'),
    `${matchTitle(match)}: ${reason}`,
  ],
};
