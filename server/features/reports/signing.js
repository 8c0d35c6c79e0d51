import { signingErrors } from '@pelota/rules/reportChecks';
import { contentOf } from '@pelota/rules/reportContent';
import { assertValid } from '../../http/errors.js';
import { readSignature } from '../../services/signatureReader.js';
import { withdrawOpenDateChange } from '../matches/moving.js';
import { refreshCompetition } from '../tables/refresh.js';
import { storeResult } from '../tables/results.js';
import { alreadySigned, staleRevision } from './drafts.js';
import { lockReport, reportOf } from './reports.js';

export async function signReport(call, matchId, { revision, signatureImage }) {
  const { db, user, now } = call;
  const opened = await lockReport(call, matchId);
  const { match, competition, report } = opened;
  if (report.status === 'signed') {
    if (report.signerId === user.id && report.revision === revision) return report;
    throw alreadySigned(report);
  }
  if (revision !== report.revision) throw staleRevision(report);
  const content = contentOf(report);
  assertValid(signingErrors(content, competition.format, match));

  await db.updateTable('signedReports').set({ stands: 0 }).where('matchId', '=', matchId).execute();
  await db
    .insertInto('signedReports')
    .values({
      matchId,
      revision,
      homeTeamId: match.homeTeamId,
      awayTeamId: match.awayTeamId,
      content: JSON.stringify(content),
      marks: JSON.stringify(report.marks),
      signerId: user.id,
      signatureImage: readSignature(signatureImage),
      signedAt: now,
      stands: 1,
    })
    .execute();
  await db
    .updateTable('reports')
    .set({ status: 'signed', updatedAt: now })
    .where('matchId', '=', matchId)
    .execute();
  await db
    .updateTable('matches')
    .set({ postponed: 0, adjourned: 0 })
    .where('id', '=', matchId)
    .execute();
  await withdrawOpenDateChange(db, matchId);
  await storeResult(db, matchId, content, competition.format);
  await refreshCompetition(call, competition);
  return reportOf(call, opened);
}
