import { isDeepStrictEqual } from 'node:util';
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { signingErrors } from '@pelota/rules/report/checks';
import { contentOf } from '@pelota/rules/report/content';
import { samePlayers } from '@pelota/rules/report/starters';
import { assertValid, conflict } from '../../../http/errors.js';
import { timeIn } from '../../../services/calendar.js';
import { readSignature } from '../../../services/signatureReader.js';
import { changeMatch } from '../../competitions/matches/matches.js';
import { delegateIdsOf } from '../../competitions/teams/rosters.js';
import { takeAsSigned } from './asSigned.js';
import { alreadySigned, staleRevision, tellOtherOfficials } from './drafts.js';
import { lockReport, reportOf } from './reports.js';
import { isEarly, reviewColumns } from './review.js';

export async function signReport(call, matchId, { revision, starters, marks, signatureImage }) {
  const { db, user, now } = call;
  const opened = await lockReport(call, matchId);
  const { match, format, report } = opened;
  if (isSigned(report)) {
    if (report.signerId === user.id && report.revision === revision) return report;
    throw alreadySigned(report);
  }
  // Starters that follow the lineup can change while the revision stays, and so can their marks.
  const isAsShown =
    samePlayers(starters ?? report.starters, report.starters) &&
    isDeepStrictEqual(marks ?? report.marks, report.marks);
  if (revision !== report.revision || !isAsShown) throw staleRevision(report);
  const early = isEarly(call.settings, match, now);
  if (early && opened.officials.some(official => official.forOwnTeam))
    throw conflict(
      'before_match_day',
      t(
        'This match is set for {{time}}, and its teams cannot sign before that day. If it was played earlier, ask the federation to change its date.',
        {
          time: timeIn(call.settings.timeZone, match.scheduledAt),
        },
      ),
    );
  const content = contentOf(report);
  assertValid(signingErrors(content, format, match));

  await db.updateTable('signedReports').set({ stands: 0 }).where('matchId', '=', matchId).execute();
  await db
    .insertInto('signedReports')
    .values({
      matchId,
      revision,
      homeTeamId: match.homeTeamId,
      awayTeamId: match.awayTeamId,
      content: JSON.stringify(content),
      ...reviewColumns({
        content,
        marks: report.marks,
        format,
        early,
        afterRulingId: match.ruling?.kind === 'replacement' ? null : match.rulingId,
      }),
      asSigned: JSON.stringify(await takeAsSigned(call, { ...opened, content, signerId: user.id })),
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
  await changeMatch(call, matchId, row => Object.assign(row, { postponed: 0, stoppedScore: null }));
  await call.emit('reportSigned', { matchId, revision, content });
  const delegateIds = await delegateIdsOf(db, teamIdsOf(match));
  await tellOtherOfficials(call, opened, 'report.signed', id => !delegateIds.includes(id));
  return reportOf(call, opened);
}
