// When this folder's notices are still true: see overviews/noticeMail/stillTrue.js.
import { isSigned } from '@pelota/rules/match/state';

async function hasSignedReport({ call, subject }) {
  const report = await call.db
    .selectFrom('reports')
    .select('status')
    .where('matchId', '=', subject.matchId)
    .executeTakeFirst();
  return Boolean(report) && isSigned(report);
}

const unsigned = { holds: async notice => notice.match && !(await hasSignedReport(notice)) };

export const resultWithdrawn = {
  holds: ({ match }) => match && !match.ending,
  undoes: ['result.signed', 'result.toConfirm'],
};

export default {
  'report.signed': { holds: hasSignedReport },
  'report.takenOver': unsigned,
  'report.ended': unsigned,
  'report.reopened': unsigned,
  'report.withdrawn': resultWithdrawn,
};
