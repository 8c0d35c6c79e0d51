import { marked, t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { titled } from '../announcements/notices.js';

const notMoved =
  title =>
  ({ match, at }, showTime) => [
    t(title),
    t('{{match}} does not move to {{time}}.', { match: matchName(match), time: showTime(at) }),
  ];

export default {
  'dateChange.requested': titled(marked('Date change requested')),
  'dateChange.commented': titled(marked('New comment on a date change')),
  'dateChange.rejected': notMoved(marked('Date change rejected')),
  'dateChange.withdrawn': notMoved(marked('Date change withdrawn')),
};
