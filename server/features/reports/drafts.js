import { draftErrors } from '@pelota/rules/reportChecks';
import { contentOf, hasPoint, sameContent } from '@pelota/rules/reportContent';
import { assertValid, conflict } from '../../http/errors.js';
import { withdrawOpenDateChange } from '../matches/moving.js';
import { strangerErrors } from './players.js';
import { lockReport, reportOf } from './reports.js';

export const alreadySigned = current =>
  conflict('report_signed', 'This report is signed, and cannot be changed.', { current });

export const staleRevision = current =>
  conflict('stale_revision', 'The report has been changed since you last saw it.', { current });

/** Makes `content` the match's draft at `revision`, and the match in progress if it has a point. */
export async function writeDraft({ db, now, publish }, match, { content, revision, authorId }) {
  const row = {
    revision,
    status: 'draft',
    content: content && JSON.stringify(content),
    authorId,
    updatedAt: now,
  };
  await db
    .insertInto('reports')
    .values({ matchId: match.id, ...row })
    .onConflict(on => on.column('matchId').doUpdateSet(row))
    .execute();

  const underway = Number(Boolean(content) && hasPoint(content));
  if (underway !== match.underway) {
    await db
      .updateTable('matches')
      .set({ underway, adjourned: 0 })
      .where('id', '=', match.id)
      .execute();
    if (underway && !match.postponed) await withdrawOpenDateChange(db, match.id);
    publish();
  }
}

export async function saveDraft(call, matchId, draft) {
  const opened = await lockReport(call, matchId);
  const { match, competition, report } = opened;
  const content = contentOf(draft);
  if (report.status === 'signed') throw alreadySigned(report);
  if (report.authorId && sameContent(content, report)) return report;
  if (draft.revision !== report.revision) throw staleRevision(report);
  assertValid({
    ...(await strangerErrors(call.db, content)),
    ...draftErrors(content, competition.format, match),
  });

  await writeDraft(call, match, { content, revision: report.revision + 1, authorId: call.user.id });
  return reportOf(call, opened);
}
