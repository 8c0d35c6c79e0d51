import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { capitalise } from '@pelota/rules/text/names';
import { labelled } from '@pelota/rules/text/punctuation';
import { positionTitle } from '@pelota/rules/text/terms';
import { unlessPostponed } from '../announcements/notices.js';

export default {
  'lineup.position': unlessPostponed(({ match, at, position }, showTime) => [
    t('Your position has changed'),
    [position && capitalise(positionTitle(position)), labelled(matchName(match), showTime(at))]
      .filter(Boolean)
      .join(' · '),
  ]),
};
