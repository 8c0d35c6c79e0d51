import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { isStaff } from '@pelota/rules/people/accounts';
import { keeperAmong } from '@pelota/rules/report/scorer';
import { conflict, noAccess } from '../../../http/errors.js';
import { formatOfMatch, getCompetition } from '../../competitions/facts/competition.js';
import { getMatch, lockMatch } from '../../competitions/matches/matches.js';
import { dutiesOf, reportersOf } from '../../competitions/officials/officials.js';
import { delegateIdsOf } from '../../competitions/teams/rosters.js';
import { marksOf } from './players.js';
import { currentContent, prefillOf } from './prefill.js';
import { findSigned } from './versions.js';

const NOT_BEGUN = {
  revision: 0,
  status: 'draft',
  authorId: null,
  updatedAt: null,
  scorerId: null,
  lastSaves: '{}',
  incidentAuthors: '{}',
};
const UNSIGNED = {
  signerId: null,
  signerName: null,
  signatureImage: null,
  signedAt: null,
  asSigned: null,
};
const NO_DRAFT = { reopenReason: null, resultWithdrawn: false, prefill: null };

/** Why staff sent back the latest signed version between these teams, and whether its result went too. */
async function reopeningOf(db, match) {
  const latest = await db
    .selectFrom('signedReports')
    .select(['reopenReason', 'stands'])
    .where('matchId', '=', match.id)
    .where('homeTeamId', '=', match.homeTeamId)
    .where('awayTeamId', '=', match.awayTeamId)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { reopenReason: latest?.reopenReason ?? null, resultWithdrawn: latest?.stands === 0 };
}

async function draftOf(call, stored, { match, format }) {
  const prefill = await prefillOf(call.db, match, format);
  const content = currentContent(stored, match, prefill);
  return {
    ...content,
    ...UNSIGNED,
    ...(await reopeningOf(call.db, match)),
    prefill: !stored.content || stored.prefill ? prefill : null,
    marks: await marksOf(call, match, content),
  };
}

async function nameOf(db, userId) {
  const user =
    userId &&
    (await db.selectFrom('users').select('fullName').where('id', '=', userId).executeTakeFirst());
  return user?.fullName ?? null;
}

/** The incidents that the match's other officials added, each with its author's `fullName`. */
const othersIncidentsIn = (stored, officials, user) =>
  Object.entries(JSON.parse(stored.incidentAuthors)).flatMap(([id, authorId]) =>
    officials
      .filter(({ userId }) => userId === authorId && userId !== user.id)
      .map(({ fullName }) => ({ id, fullName })),
  );

export const storedReport = async (db, matchId) =>
  (await db.selectFrom('reports').selectAll().where('matchId', '=', matchId).executeTakeFirst()) ??
  NOT_BEGUN;

/** A match's stored report, or else a draft that is empty but for its prefilled starters. */
export async function reportOf(call, opened) {
  const { id, homeTeamId, awayTeamId } = opened.match;
  const stored = await storedReport(call.db, id);
  const body = isSigned(stored)
    ? { ...(await findSigned(call.db, id, stored.revision)), ...NO_DRAFT }
    : await draftOf(call, stored, opened);
  const keeper = keeperAmong(opened.officials, stored.scorerId);
  return {
    ...stored,
    authorName: await nameOf(call.db, stored.authorId),
    keeperName: keeper?.fullName ?? null,
    hasKeys: !keeper || keeper.userId === call.user.id,
    othersIncidents: othersIncidentsIn(stored, opened.officials, call.user),
    ...body,
    id,
    matchId: id,
    homeTeamId,
    awayTeamId,
  };
}

const mayOpen = (user, officials) =>
  isStaff(user) ||
  officials.some(({ userId, role }) => userId === user.id && dutiesOf(user).includes(role));

async function officialsIfAdmitted({ db, user }, matchId) {
  const officials = await reportersOf(db, matchId);
  if (!mayOpen(user, officials)) throw noAccess(t('You have no access to this report.'));
  return officials;
}

/** Its `revision` and `status` say whether a report has changed, at little cost. */
export async function readRevision(call, matchId) {
  await officialsIfAdmitted(call, (await getMatch(call.db, matchId)).id);
  return storedReport(call.db, matchId);
}

async function open(call, { match, competition, format }) {
  const officials = await officialsIfAdmitted(call, match.id);
  if (!match.homeTeamId || !match.awayTeamId)
    throw conflict('sides_undecided', t('The report can begin once both sides are known.'));
  const opened = { match, competition, format, officials };
  return { ...opened, report: await reportOf(call, opened) };
}

/** `{match, competition, format, officials, report}`, for the match's officials and for staff. */
export async function openReport(call, matchId) {
  const match = await getMatch(call.db, matchId);
  const competition = await getCompetition(call.db, match.competitionId);
  return open(call, {
    match,
    competition,
    format: await formatOfMatch(call.db, match, competition),
  });
}

/** The same, with the competition locked for a change. */
export const lockReport = async (call, matchId) => open(call, await lockMatch(call.db, matchId));

/**
 * Null for the match's officials and for staff, who read every version. A delegate of either team
 * is given the signed version that stands, and anyone else is refused.
 */
export async function teamsCopy({ db, user }, matchId) {
  const match = await getMatch(db, matchId);
  if (mayOpen(user, await reportersOf(db, matchId))) return null;
  const isDelegate =
    user.roles.includes('delegate') &&
    (await delegateIdsOf(db, teamIdsOf(match))).includes(user.id);
  const signed = isDelegate && (await findSigned(db, matchId));
  if (!signed) throw noAccess(t('You have no access to this report.'));
  return {
    ...NOT_BEGUN,
    ...signed,
    ...NO_DRAFT,
    authorName: null,
    keeperName: null,
    hasKeys: false,
    othersIncidents: [],
  };
}

export const readReport = async (call, matchId) =>
  (await teamsCopy(call, matchId)) ?? (await openReport(call, matchId)).report;
