import { t } from '@pelota/rules/language';
import { isPossibleScore } from '@pelota/rules/report/checks';
import { entryWriters, namesFrom } from '@pelota/rules/report/reportText';
import { sql } from 'kysely';
import { among } from '../../../db/rows.js';
import { rowOf } from '../../../db/rowSet.js';
import { conflict } from '../../../http/errors.js';
import { dayIn, timeIn } from '../../../services/calendar.js';
import { lockMatch } from '../../competitions/matches/matches.js';
import { findSigned, toSigned } from './versions.js';

/** Whether a report that is signed at `signedAt` comes before its match's day, by the federation's calendar. */
export const isEarly = ({ timeZone }, { scheduledAt }, signedAt) =>
  dayIn(timeZone, signedAt) < dayIn(timeZone, scheduledAt);

function earlyConcern({ asSigned, signedAt }) {
  const { timeZone, match, filledInAt } = asSigned;
  // A date that was filled in later may not be the one that the report was signed with.
  if (filledInAt || !isEarly(asSigned, match, signedAt)) return null;
  return t(
    'Signed on {{signed}}, but the match was set for {{scheduled}}. Change its date, or reopen the report if it is the wrong match.',
    { signed: timeIn(timeZone, signedAt), scheduled: timeIn(timeZone, match.scheduledAt) },
  );
}

/** The columns that say why staff should look at a version that is being signed. */
export function reviewColumns({ content, marks, format, afterRulingId = null, early = false }) {
  const [hasIncident, impossibleScore] = [
    content.incidents.length > 0,
    !isPossibleScore(content, format),
  ];
  return rowOf(['marks', 'hasIncident', 'impossibleScore', 'afterRulingId', 'toReview'])({
    marks,
    hasIncident,
    impossibleScore,
    afterRulingId,
    toReview: early || hasIncident || impossibleScore || marks.length > 0 || Boolean(afterRulingId),
  });
}

/** The standing reports that staff have neither marked as dealt with nor ruled on since. */
export const selectToReview = db =>
  db
    .selectFrom('signedReports')
    .innerJoin('matches as reviewed', 'reviewed.id', 'signedReports.matchId')
    .leftJoin('rulings as ruled', 'ruled.id', 'reviewed.rulingId')
    .select('signedReports.matchId')
    .where(sql`stands = 1 and "toReview" = 1`)
    .where(eb =>
      eb.or([
        eb('ruled.id', 'is', null),
        eb('ruled.kind', '<>', 'award'),
        eb('ruled.id', '=', eb.ref('afterRulingId')),
      ]),
    );

/** Maps each of the matches whose report is to be looked at to its `revision` and its `concerns`, in words. */
export async function reviewsOf(db, matchIds) {
  const rows = await selectToReview(db)
    .selectAll('signedReports')
    .where(among('signedReports.matchId', matchIds))
    .execute();
  return new Map(
    rows.map(toSigned).map(report => {
      const write = entryWriters(report, namesFrom(report.asSigned.players));
      const concerns = [
        earlyConcern(report),
        report.afterRulingId && t('Signed after a ruling on the match.'),
        report.impossibleScore && t('The score is impossible. Reopen the report.'),
        ...report.incidents.map(write.incidents),
        ...report.marks.map(write.marks),
      ];
      return [report.matchId, { revision: report.revision, concerns: concerns.filter(Boolean) }];
    }),
  );
}

/** The match's standing signed report, once its competition is locked. */
export async function lockSigned(db, matchId) {
  await lockMatch(db, matchId);
  const standing = await findSigned(db, matchId);
  if (!standing) throw conflict('not_signed', t('This match has no signed report.'));
  return standing;
}

export async function markDealtWith({ db }, matchId) {
  await lockSigned(db, matchId);
  await db
    .updateTable('signedReports')
    .set({ toReview: 0 })
    .where('matchId', '=', matchId)
    .execute();
}
