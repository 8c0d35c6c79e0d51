import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { contentOf } from '@pelota/rules/report/content';
import { conflict } from '../../../http/errors.js';
import { notify } from '../../base/notifications/notify.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { noticeNamesOf } from '../../competitions/facts/match.js';
import { delegateIdsOf } from '../../competitions/teams/rosters.js';
import { survivorParser } from '../../people/accounts/survivors.js';
import { startAfresh } from './archive.js';
import { writeDraft } from './drafts.js';
import { lockReport, reportOf } from './reports.js';
import { findSigned } from './versions.js';

export async function reopenReport(call, matchId, { reason, withdrawResult }) {
  const { db, now } = call;
  const opened = await lockReport(call, matchId);
  const { match, officials, report } = opened;
  if (!(await findSigned(db, matchId)))
    throw conflict('not_signed', t('This match has no signed report.'));
  if (!isSigned(report) && !withdrawResult)
    throw conflict('already_reopened', t('This report is already open for correction.'));

  await db
    .updateTable('signedReports')
    .set({ reopenedAt: now, reopenReason: reason, stands: Number(!withdrawResult) })
    .where('matchId', '=', matchId)
    .where('stands', '=', 1)
    .execute();
  const parse = await survivorParser(db);
  if (withdrawResult) await startAfresh(call, match);
  else
    await writeDraft(call, match, {
      content: parse(JSON.stringify(contentOf(report))),
      format: opened.format,
      revision: report.revision + 1,
      authorId: report.authorId,
      scorerId: report.scorerId,
    });
  await changeCompetition(call, match.competitionId);

  await call.emit('reportSentBack', { match, reason, withdrawResult });

  const message = {
    kind: 'federation',
    key: withdrawResult ? 'report.withdrawn' : 'report.reopened',
    values: { match: noticeNamesOf(match), reason },
    about: [{ matchId }],
  };
  const officialIds = officials.map(official => official.userId);
  const delegateIds = await delegateIdsOf(db, teamIdsOf(match));
  await notify(call, officialIds, { ...message, route: `/reports/${matchId}` });
  await notify(
    call,
    delegateIds.filter(id => !officialIds.includes(id)),
    { ...message, route: `/reports/${matchId}/result` },
  );
  return reportOf(call, opened);
}
