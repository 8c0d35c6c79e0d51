// One referee for several matches, such as a court's whole day.
import { t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { among } from '../../../db/rows.js';
import { notFound } from '../../../http/errors.js';
import { roleChecker } from '../../people/accounts/users.js';
import { lockCompetitions } from '../facts/competition.js';
import { toMatch } from '../facts/match.js';
import { inState, selectMatches } from '../matches/matches.js';
import { matchTime } from '../matches/staleChecks.js';
import { notAReferee, officialsOfAll, replaceOfficials } from './officials.js';

const mainOf = officials => officials.find(({ role }) => role === 'main');

/** The matches that a request names, each with its officials as `before`. */
async function readMatches({ db, body }) {
  const ids = [...new Set(body.matches.map(({ id }) => id))];
  const matches = await inState(selectMatches(db).where(among('matches.id', ids))).execute();
  if (matches.length < ids.length) throw notFound('match');
  const officials = await officialsOfAll(db, ids);
  return matches.map(row => ({
    match: toMatch(row),
    before: officials.filter(({ matchId }) => matchId === row.id),
  }));
}

async function lock(call) {
  await lockCompetitions(
    call.db,
    (await readMatches(call)).map(({ match }) => match.competitionId),
  );
  return readMatches(call);
}

const asSeen = (named, { body, settings }) =>
  named.flatMap(({ match, before }) => {
    const seen = body.matches.find(({ id }) => id === match.id);
    const message = () =>
      t('{{match}} has changed meanwhile. Look at it, then choose again.', {
        match: matchName(match),
      });
    return [
      matchTime({ match }, { body: seen, settings }),
      ...['venue', 'state'].map(field => ({ field, was: seen[field], is: match[field], message })),
      {
        field: 'refereeId',
        was: seen.refereeId,
        is: mainOf(before)?.userId ?? null,
        wanted: body.refereeId,
        message,
      },
    ];
  });

export const mainRefereeCheck = { lock, compare: [asSeen] };

/** Makes the body's `refereeId`, or nobody, the main referee of its `matches`. Their other officials stay. */
export async function appointMainReferee(call) {
  const { refereeId } = call.body;
  if (refereeId && !(await roleChecker(call.db, [refereeId]))(refereeId, 'referee'))
    throw notAReferee('refereeId');
  const changes = (await readMatches(call)).map(({ match, before }) => ({
    match,
    before,
    after: [
      ...(refereeId ? [{ userId: refereeId, role: 'main' }] : []),
      ...before.filter(each => each !== mainOf(before) && each.userId !== refereeId),
    ],
  }));
  await replaceOfficials(call, changes);
}
