import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { disputeDeadline, isSetAside } from '@pelota/rules/report/responses';
import { ALL_COMPETITIONS, competitionScope } from '../../../db/editions.js';
import { among, insertAll } from '../../../db/rows.js';
import { conflict, noAccess } from '../../../http/errors.js';
import { timeIn } from '../../../services/calendar.js';
import { getMatch, lockMatch } from '../../competitions/matches/matches.js';
import { reportersOf } from '../../competitions/officials/officials.js';
import { selectMemberships } from '../matchWeek/teamSide.js';
import { readRevision, storedReport } from '../reports/reports.js';
import { findSigned, responsesTo } from '../reports/versions.js';
import { tellOfDispute } from './telling.js';

/** The match's teams that the caller is a delegate of. */
export async function delegatedSides({ db, user }, match) {
  const places = await selectMemberships(db, user)
    .where('role', '=', 'delegate')
    .where(among('teamId', teamIdsOf(match).filter(Boolean)))
    .execute();
  return places.map(place => place.teamId);
}

export const recordResponse = ({ db, user, now }, teamIds, response) =>
  insertAll(
    db,
    'reportResponses',
    teamIds.map(teamId => ({ ...response, teamId, userId: user.id, respondedAt: now })),
  );

/**
 * A match's result as its sides see it: the signed `report` that stands, if any, and the `responses`
 * to it, with the disputes of earlier versions. The caller can respond for the `openTeamIds`.
 */
async function resultFor(call, match, ownTeamIds) {
  const { db, now } = call;
  const report = (await findSigned(db, match.id)) ?? null;
  const isCurrent = ({ revision }) => revision === report?.revision;
  const responses = (await responsesTo(db, match.id)).filter(
    each =>
      teamIdsOf(match).includes(each.teamId) && (isCurrent(each) || each.response === 'disputed'),
  );
  const reopened = Boolean(report) && !isSigned(await storedReport(db, match.id));
  const isOpen = teamId =>
    report &&
    !reopened &&
    !isSetAside(match) &&
    !responses.some(each => isCurrent(each) && each.teamId === teamId);
  const disputeUntil = report && disputeDeadline(report.signedAt);
  return {
    match,
    report,
    reopened,
    mayReport:
      (reopened || !report) &&
      !isSetAside(match) &&
      (await reportersOf(db, match.id)).some(({ userId }) => userId === call.user.id),
    responses,
    ownTeamIds,
    openTeamIds: ownTeamIds.filter(isOpen),
    disputeUntil,
    pastDeadline: Boolean(report) && disputeUntil <= now,
  };
}

/** For both teams' delegates, and for those who may read every version. */
export async function readResult(call, matchId) {
  const match = await getMatch(call.db, matchId);
  const own = await delegatedSides(call, match);
  if (!own.length) await readRevision(call, matchId);
  return resultFor(call, match, own);
}

/** The result, with its competition locked, for a delegate of either side. */
export async function lockResult(call, matchId) {
  const { match } = await lockMatch(call.db, matchId);
  const own = await delegatedSides(call, match);
  if (!own.length) throw noAccess(t('You have no access to this report.'));
  const result = await resultFor(call, match, own);
  if (!result.report) throw conflict('not_signed', t('This match has no signed report.'));
  return result;
}

const ALREADY = {
  signed: () => t('Your side has signed this report.'),
  confirmed: () => t('Your side has already confirmed this result.'),
  disputed: () => t('Your side has already disputed this result.'),
};

/** Refuses, unless the side has already said just this. */
function assertRepeated({ report, reopened, responses, ownTeamIds }, { response, reason }) {
  const said = responses.filter(
    each => each.revision === report.revision && ownTeamIds.includes(each.teamId),
  );
  if (said.some(each => each.response === response && each.reason === reason)) return;
  if (said.length) throw conflict('already_responded', ALREADY[said[0].response]());
  throw reopened
    ? conflict('already_reopened', t('This report is already open for correction.'))
    : conflict(
        'already_ruled',
        t('The federation has ruled on this match, so its report does not decide it.'),
      );
}

/** Confirms or disputes a result, for each of the caller's sides that has not yet responded. */
export async function respond(call, matchId, response, reason = null) {
  const result = await lockResult(call, matchId);
  const { match, report, openTeamIds } = result;
  if (!openTeamIds.length) {
    assertRepeated(result, { response, reason });
    return result;
  }
  if (response === 'disputed' && result.pastDeadline)
    throw conflict(
      'too_late',
      t('This result could be disputed until {{time}}. If it is wrong, write to the federation.', {
        time: timeIn(call.settings.timeZone, result.disputeUntil),
      }),
    );
  await recordResponse(call, openTeamIds, { matchId, revision: report.revision, response, reason });
  if (response === 'disputed') {
    call.publish(competitionScope(match.competitionId), ALL_COMPETITIONS);
    await tellOfDispute(call, match, 'dispute.made');
  }
  return readResult(call, matchId);
}
