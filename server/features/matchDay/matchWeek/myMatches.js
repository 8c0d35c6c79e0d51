// The caller's matches, each with the caller's own answers.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { hasBegun } from '@pelota/rules/match/state';
import { pageOf } from '../../../db/rows.js';
import { found } from '../../../http/errors.js';
import { toMatch } from '../../competitions/facts/match.js';
import {
  playedBy,
  selectMatch,
  selectMatches,
  upcoming,
} from '../../competitions/matches/matches.js';
import { selectMemberships, selectOwnEntries } from './teamSide.js';

export const toAnswer = row => ({ ...row, available: Boolean(row.available) });

function withAnswers({ db, user }, matches) {
  const entries = selectOwnEntries(db, user).select(['matchId', 'callUp']).as('entries');
  return matches
    .leftJoin('surveyAnswers', join =>
      join
        .onRef('surveyAnswers.matchId', '=', 'matches.id')
        .on('surveyAnswers.userId', '=', user.id),
    )
    .leftJoin(entries, 'entries.matchId', 'matches.id')
    .select(['available', 'surveyAnswers.reason', 'answeredAt', 'callUp']);
}

const myMatchReader =
  ({ user, now }) =>
  ({ available, reason, answeredAt, callUp, ...row }) => {
    const match = toMatch(row);
    const ids = { matchId: match.id, userId: user.id };
    return Object.assign(match, {
      begun: hasBegun(match, now),
      survey: answeredAt && toAnswer({ ...ids, available, reason, answeredAt }),
      callUp: callUp && { ...ids, status: callUp },
    });
  };

function selectUpcoming(call) {
  const { db, user, now } = call;
  const theirs = selectMatches(db).where(eb =>
    eb.or([
      playedBy(selectMemberships(db, user))(eb),
      eb('matches.id', 'in', selectOwnEntries(db, user).select('matchId')),
    ]),
  );
  return upcoming(withAnswers(call, theirs), now);
}

export const listMyMatches = (call, cursor) =>
  pageOf(selectUpcoming(call), cursor, myMatchReader(call));

/** All of them that have not begun, soonest first. Each says whether the caller comes `onlyAsDelegate`. */
export async function myMatchesToCome(call) {
  const roster = await selectMemberships(call.db, call.user).where('role', '=', 'player').execute();
  const plays = match =>
    match.callUp || roster.some(({ teamId }) => teamIdsOf(match).includes(teamId));
  return (await selectUpcoming(call).execute())
    .map(myMatchReader(call))
    .filter(match => !match.begun)
    .map(match => Object.assign(match, { onlyAsDelegate: !plays(match) }));
}

/** Any one match with the caller's answers. It does not check that the caller is in it. */
export const withOwnAnswers = async (call, matchId) =>
  myMatchReader(call)(
    found(await withAnswers(call, selectMatch(call.db, matchId)).executeTakeFirst(), 'match'),
  );
