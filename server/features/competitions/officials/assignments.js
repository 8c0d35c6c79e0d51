import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import { among, pageOf } from '../../../db/rows.js';
import { toMatch } from '../facts/match.js';
import { inState, selectMatches } from '../matches/matches.js';
import { dutiesOf } from './officials.js';
import { selectTeamDuties } from './teamDuties.js';

/** A delegate's own matches are assignments this long before, so that a phone does not fetch a whole season's reports. */
const OWN_MATCH_DAYS = 7;

function selectDuties({ db, user, now }) {
  const appointed = db
    .selectFrom('officials')
    .select(['matchId', 'role', sql`0`.as('forOwnTeam')])
    .where('userId', '=', user.id)
    .where(among('role', dutiesOf(user)));
  if (!user.roles.includes('delegate')) return appointed;
  return appointed.union(
    selectTeamDuties(db)
      .leftJoin('reports', 'reports.matchId', 'matches.id')
      .select(['matches.id as matchId', 'role', sql`1`.as('forOwnTeam')])
      .where('userId', '=', user.id)
      .where('homeTeamId', 'is not', null)
      .where('awayTeamId', 'is not', null)
      .where(eb =>
        eb.or([
          eb('scheduledAt', '<', addDays(now, OWN_MATCH_DAYS).toISOString()).and(
            'postponed',
            '=',
            0,
          ),
          // not-a-message
          eb('reports.content', 'is not', null),
        ]),
      ),
  );
}

/** The matches that the caller reports, as an appointed official or `forOwnTeam`. */
export const selectAssignments = call =>
  selectMatches(call.db)
    .innerJoin(selectDuties(call).as('duties'), 'duties.matchId', 'matches.id')
    .leftJoin('reports', 'reports.matchId', 'matches.id')
    .select([
      'duties.role as officialRole',
      'duties.forOwnTeam',
      'reports.status as reportStatus',
      'reports.revision as reportRevision',
    ])
    .where('reportWaived', '=', 0);

/** A condition on assignments: the report is still to be signed, or was reopened. */
export const unsigned = eb =>
  eb.or([eb('reports.status', 'is', null), eb('reports.status', '=', 'draft')]);

/** The caller's own teams' matches that were set for before `time`, and still have no result. */
export const selectUnreported = (call, time) =>
  inState(selectAssignments(call), 'open')
    .where('duties.forOwnTeam', '=', 1)
    .where('postponed', '=', 0)
    .where('scheduledAt', '<', time);

export function listAssignments(call, { signed, cursor }) {
  const all = selectAssignments(call);
  const query = signed
    ? inState(all.where('reports.status', '=', 'signed'), 'reported')
    : inState(all.where(unsigned));
  return pageOf(query, cursor, toMatch);
}
