import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { labelled } from '@pelota/rules/text/punctuation';

export default {
  'report.takenOver': ({ match, by }) => [
    t('Score taken over'),
    t('{{match}}: {{officialName}} now keeps the score.', {
      match: matchName(match),
      officialName: by,
    }),
  ],
  'report.overruled': ({ match, by }) => [
    t('Your entry was replaced'),
    t('{{match}}: {{officialName}} changed what you had entered.', {
      match: matchName(match),
      officialName: by,
    }),
  ],
  'report.ended': ({ match, by }) => [
    t('Ending changed'),
    t('{{match}}: {{officialName}} changed how the match ended.', {
      match: matchName(match),
      officialName: by,
    }),
  ],
  'report.signed': ({ match, by }) => [
    t('Report signed'),
    t('{{match}}: {{officialName}} has signed it.', { match: matchName(match), officialName: by }),
  ],
  'report.reopened': ({ match, reason }) => [
    t('Report reopened'),
    labelled(matchName(match), reason),
  ],
  'report.withdrawn': ({ match, reason }) => [
    t('Result withdrawn'),
    labelled(matchName(match), reason),
  ],
};
