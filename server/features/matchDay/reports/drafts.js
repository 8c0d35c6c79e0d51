import { t } from '@pelota/rules/language';
import { liveSetsOf } from '@pelota/rules/match/live';
import { isSigned, matchState } from '@pelota/rules/match/state';
import { draftErrors } from '@pelota/rules/report/checks';
import { contentOf, emptyContent, hasPoint, sameContent } from '@pelota/rules/report/content';
import { keeperAmong, scorerAfter } from '@pelota/rules/report/scorer';
import { followLineup } from '@pelota/rules/report/starters';
import { assertValid, conflict } from '../../../http/errors.js';
import { nameOfUser } from '../../base/names/names.js';
import { notify } from '../../base/notifications/notify.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { noticeNamesOf } from '../../competitions/facts/match.js';
import { unlistableErrors } from './players.js';
import { prefillOf } from './prefill.js';
import { lockReport, reportOf, storedReport } from './reports.js';

// not-a-message
/** The scope (see db/editions.js) of the scores in play, in one competition or in all. No other reply depends on it. */
export const liveScope = (competitionId = '') => `live:${competitionId}`;

export const alreadySigned = current =>
  conflict('report_signed', t('This report is signed, and cannot be changed.'), { current });

export const staleRevision = current =>
  conflict('stale_revision', t('The report has been changed since you last saw it.'), { current });

/**
 * Makes `content`, in a `format`, the match's draft at `revision`. The match's state follows when
 * its competition is next derived.
 * With a `prefill` its starters go on following the lineup. Other `columns` are stored as given.
 */
export async function writeDraft(
  { db, now, publish },
  match,
  { content, format, revision, authorId, prefill = null, scorerId = null, ...columns },
) {
  const stored = await storedReport(db, match.id);
  const sets = content && !match.ending && liveSetsOf(content, format);
  const liveSets = sets ? JSON.stringify(sets) : null;
  const moved = liveSets !== (stored.liveSets ?? null);
  if (moved) publish(liveScope(), liveScope(match.competitionId));
  const row = {
    ...(moved && { liveSets, scoredAt: liveSets && now }),
    revision,
    status: 'draft',
    content: content && JSON.stringify(content),
    prefill: prefill && JSON.stringify(prefill),
    scorerId,
    ...columns,
    authorId,
    updatedAt: now,
  };
  await db
    .insertInto('reports')
    .values({ matchId: match.id, ...row })
    .onConflict(on => on.column('matchId').doUpdateSet(row))
    .execute();
}

/** Tells the match's other officials, or those of them that `concerns` picks, what the caller did. */
export const tellOtherOfficials = (call, { match, officials }, key, concerns = () => true) =>
  notify(
    call,
    officials
      .map(({ userId }) => userId)
      .filter(userId => userId !== call.user.id && concerns(userId)),
    {
      kind: 'federation',
      key,
      values: { match: noticeNamesOf(match), by: nameOfUser(call.user.id) },
      route: `/reports/${match.id}`,
      about: [{ matchId: match.id }],
    },
  );

/** How many of an official's latest saves are known if they come again. */
const KNOWN_SAVES = 50;

/** What a save means. Its sender may have seen an older lineup, and may leave the times as they are. */
function intendedContent(draft, { match, report }) {
  const content = contentOf({ startedAt: report.startedAt, endedAt: report.endedAt, ...draft });
  return draft.prefill && report.prefill
    ? followLineup(content, match, draft.prefill, report.prefill)
    : content;
}

export async function saveDraft(call, matchId, draft) {
  const { db, user } = call;
  const opened = await lockReport(call, matchId);
  const { match, format, report } = opened;
  const lastSaves = JSON.parse(report.lastSaves);
  const saveIds = lastSaves[user.id] ?? [];
  // A save whose answer was lost comes again, maybe after another official's or another phone's.
  if (draft.saveId && saveIds.includes(draft.saveId)) return report;
  if (isSigned(report)) throw alreadySigned(report);

  const content = intendedContent(draft, opened);
  if (report.revision && [content, draft].some(each => sameContent(each, report))) return report;
  if (draft.revision !== report.revision) throw staleRevision(report);
  assertValid({
    ...(await unlistableErrors(db, content, opened)),
    ...draftErrors(content, format, match),
  });

  const authorOf = new Map(Object.entries(JSON.parse(report.incidentAuthors)));
  const isNew = id => !report.incidents.some(each => each.id === id);
  const scorerId = scorerAfter(report, content, user.id, format);
  const prefill = await prefillOf(db, match, format);
  const untouched = sameContent(content, { ...emptyContent(), starters: prefill });
  await writeDraft(call, match, {
    revision: report.revision + 1,
    scorerId,
    lastSaves: JSON.stringify({
      ...lastSaves,
      [user.id]: saveIds.concat(draft.saveId ?? []).slice(-KNOWN_SAVES),
    }),
    incidentAuthors: JSON.stringify(
      Object.fromEntries(
        content.incidents.map(({ id }) => [id, isNew(id) ? user.id : authorOf.get(id)]),
      ),
    ),
    format,
    content: untouched ? null : content,
    authorId: untouched ? null : user.id,
    // Whoever was on court for the first point started, whatever becomes of the lineup.
    prefill: untouched || hasPoint(content, format) || match.ending ? null : prefill,
  });
  if (matchState(match, content, format) !== match.state)
    await changeCompetition(call, match.competitionId);

  const keeperId = keeperAmong(opened.officials, report.scorerId)?.userId;
  const isRemoved = ({ id, text }) =>
    text && !content.incidents.some(each => each.text === text || each.id === id);
  const overruledIds = [
    !scorerId && report.scorerId,
    ...report.incidents.filter(isRemoved).map(({ id }) => authorOf.get(id)),
  ];
  await tellOtherOfficials(call, opened, 'report.overruled', id => overruledIds.includes(id));
  if (scorerId && scorerId !== report.scorerId)
    await tellOtherOfficials(call, opened, 'report.takenOver', id => id === keeperId);
  // A team's delegate who has not scored is told of the result once it is signed.
  const isAtWork = id => id === report.scorerId || !opened.officials[0].forOwnTeam;
  if (content.ending !== report.ending)
    await tellOtherOfficials(call, opened, 'report.ended', isAtWork);
  return reportOf(call, opened);
}
