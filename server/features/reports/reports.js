import { isStaff } from '@pelota/rules/accounts';
import { emptyContent } from '@pelota/rules/reportContent';
import { conflict, noAccess } from '../../http/errors.js';
import { getCompetition } from '../competitions/competitions.js';
import { getMatch, lockMatch } from '../matches/matches.js';
import { dutiesOf, officialsOf } from '../officials/officials.js';
import { marksOf } from './players.js';
import { prefilledStarters } from './prefill.js';

const UNSIGNED = { signerId: null, signerName: null, signatureImage: null, signedAt: null };

async function signatureOf(db, { matchId, revision }) {
  const signed = await db
    .selectFrom('signedReports')
    .innerJoin('users', 'users.id', 'signedReports.signerId')
    .select(['signerId', 'fullName as signerName', 'signatureImage', 'signedAt', 'marks'])
    .where('matchId', '=', matchId)
    .where('revision', '=', revision)
    .executeTakeFirst();
  return { ...signed, marks: JSON.parse(signed.marks), reopenReason: null };
}

async function reopenReasonOf(db, match) {
  const latest = await db
    .selectFrom('signedReports')
    .select('reopenReason')
    .where('matchId', '=', match.id)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.reopenReason ?? null;
}

/** A match's stored report, or else a draft that is empty but for its prefilled starters. */
export async function reportOf(call, { match, competition }) {
  const { db } = call;
  const stored = await db
    .selectFrom('reports')
    .selectAll()
    .where('matchId', '=', match.id)
    .executeTakeFirst();
  const { revision = 0, status = 'draft', authorId = null, updatedAt = null } = stored ?? {};
  const content = stored?.content
    ? JSON.parse(stored.content)
    : { ...emptyContent(), starters: await prefilledStarters(db, match, competition.format) };
  const signature =
    status === 'signed'
      ? await signatureOf(db, stored)
      : {
          ...UNSIGNED,
          marks: await marksOf(call, match, content),
          reopenReason: await reopenReasonOf(db, match),
        };
  const { id, homeTeamId, awayTeamId } = match;
  return {
    id,
    matchId: id,
    homeTeamId,
    awayTeamId,
    revision,
    status,
    authorId,
    updatedAt,
    ...content,
    ...signature,
  };
}

async function open(call, { match, competition }) {
  const officials = await officialsOf(call.db, match.id);
  if (
    !isStaff(call.user) &&
    !officials.some(
      official => official.userId === call.user.id && dutiesOf(call.user).includes(official.role),
    )
  )
    throw noAccess('this report');
  if (!match.homeTeamId || !match.awayTeamId)
    throw conflict('sides_undecided', 'The report can begin once both sides are known.');
  return { match, competition, officials, report: await reportOf(call, { match, competition }) };
}

/** `{match, competition, officials, report}`, for the match's officials and for staff. */
export async function openReport(call, matchId) {
  const match = await getMatch(call.db, matchId);
  return open(call, { match, competition: await getCompetition(call.db, match.competitionId) });
}

/** The same, with the competition locked for a change. */
export const lockReport = async (call, matchId) => open(call, await lockMatch(call.db, matchId));
