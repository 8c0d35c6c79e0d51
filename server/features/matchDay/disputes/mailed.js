// When this folder's notices are still true: see overviews/noticeMail/stillTrue.js.
import { isDeepStrictEqual } from 'node:util';
import { officialsOf } from '../../competitions/officials/officials.js';
import { isToCome } from '../announcements/mailed.js';
import { resultWithdrawn } from '../reports/mailed.js';
import { overdueNotices, resultsToConfirm } from './waiting.js';

const stands = ({ match, values: { result } }) =>
  match &&
  ['sets', 'ending', 'winner'].every(field => isDeepStrictEqual(match[field], result[field]));

const reportedByOfficial = wanted => ({
  asItStands: true,
  undoes: [wanted ? 'result.byTeams' : 'result.byOfficial'],
  holds: async ({ call, match }) =>
    isToCome(match) && (await officialsOf(call.db, match.id)).length > 0 === wanted,
});

export default {
  'result.signed': { holds: stands },
  'result.toConfirm': {
    holds: async notice =>
      stands(notice) &&
      (await resultsToConfirm(notice.call)).some(({ id }) => id === notice.match.id),
  },
  'result.withdrawn': resultWithdrawn,
  'result.overdue': {
    holds: async ({ call, id }) => (await overdueNotices(call)).some(notice => notice.id === id),
  },
  'result.byOfficial': reportedByOfficial(true),
  'result.byTeams': reportedByOfficial(false),
  'dispute.made': { holds: ({ match }) => match?.disputed },
  'dispute.dismissed': { holds: ({ match }) => match?.ending && !match.ruling && !match.disputed },
};
