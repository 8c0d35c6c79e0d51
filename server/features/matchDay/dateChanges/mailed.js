// When this folder's notices are still true: see overviews/noticeMail/stillTrue.js.
import { hasLapsed } from '@pelota/rules/match/matchWeek';
import { isToCome } from '../announcements/mailed.js';
import { findOpenRequest } from './threads.js';

async function isOpen({ call, match, values }) {
  const request = isToCome(match) && (await findOpenRequest(call.db, match.id));
  return request?.proposedAt === values.at && !hasLapsed(request, match, call.now);
}

const ended = {
  holds: async notice =>
    isToCome(notice.match) &&
    notice.match.scheduledAt !== notice.values.at &&
    !(await isOpen(notice)),
  undoes: ['dateChange.requested'],
};

export default {
  'dateChange.requested': { holds: isOpen },
  'dateChange.commented': { holds: isOpen },
  'dateChange.rejected': ended,
  'dateChange.withdrawn': ended,
};
