import { teamIdsOf } from '@pelota/rules/match/matches';
import { isSetAside } from '@pelota/rules/report/responses';
import { moveOwn } from '../../../db/references.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { getMatch } from '../../competitions/matches/matches.js';
import { delegateIdsOf } from '../../competitions/teams/rosters.js';
import { endDisputes } from './ending.js';
import { delegatedSides, recordResponse } from './responses.js';
import { sidesOf, tell, tellOfResult } from './telling.js';

/** Where teams report, their delegates hear when a match gains its first official or loses its last. */
async function tellWhoReports(call, { match, before, after }) {
  if (match.ending || Boolean(before.length) === Boolean(after.length)) return;
  if (!(await getCompetition(call.db, match.competitionId)).delegatesReport) return;
  const delegateIds = await delegateIdsOf(call.db, teamIdsOf(match));
  await tell(
    call,
    delegateIds.filter(id => ![...before, ...after].some(({ userId }) => userId === id)),
    match,
    {
      key: after.length ? 'result.byOfficial' : 'result.byTeams',
      at: match.scheduledAt,
      route: `/my-matches/${match.id}`,
    },
  );
}

export default {
  mergingMember: ({ db }, merge) => moveOwn(db, 'reportResponses', 'userId', merge),

  /** A response stays, as the report does. Its typed words go with their author, or with whom they may name. */
  async erasingMember({ db }, { id, isNamedIn }) {
    const disputes = await db
      .selectFrom('reportResponses')
      .selectAll()
      .where('response', '=', 'disputed')
      .execute();
    for (const { matchId, revision, teamId, userId, reason, outcomeReason } of disputes) {
      const blanked = {
        ...((userId === id || isNamedIn(reason, matchId)) && { reason: '' }),
        ...(outcomeReason && isNamedIn(outcomeReason, matchId) && { outcomeReason: '' }),
      };
      if (Object.keys(blanked).length)
        await db
          .updateTable('reportResponses')
          .set(blanked)
          .where(eb => eb.and({ matchId, revision, teamId }))
          .execute();
    }
  },

  async reportSigned(call, { matchId, revision, content }) {
    const match = await getMatch(call.db, matchId);
    const signedFor = await delegatedSides(call, match);
    await recordResponse(call, signedFor, { matchId, revision, response: 'signed' });
    if (!isSetAside(match)) await tellOfResult(call, match, content, signedFor);
  },

  /** The delegates hear of it, with the reason, as the officials do. */
  async reportSentBack(call, { match, reason, withdrawResult }) {
    await endDisputes(call, match, withdrawResult ? 'withdrawn' : 'reopened', reason);
    if (withdrawResult && !isSetAside(match))
      await tell(call, (await sidesOf(call.db, match)).players, match, {
        key: 'result.withdrawn',
        route: `/matches/${match.id}`,
      });
  },

  /** Both sides are told of an award as of any ruling. */
  async matchesChanged(call, changes) {
    const ruled = changes.filter(
      ({ before, after }) =>
        before?.ending && after?.rulingId && after.rulingId !== before.rulingId && !after.calledOff,
    );
    for (const { after } of ruled) {
      const match = await getMatch(call.db, after.id);
      if (match.disputed && match.ruling.kind === 'award')
        await endDisputes(call, match, 'awarded');
    }
  },

  async officialsChanged(call, changes) {
    for (const change of changes) await tellWhoReports(call, change);
  },
};
