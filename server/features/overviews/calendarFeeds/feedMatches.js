// Which matches a feed holds. Each has its `sequence`, and is `inDoubt` if it is there only because
// an emptied side is held for the subscriber's team.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { among } from '../../../db/rows.js';
import { toMatch } from '../../competitions/facts/match.js';
import { canBeOpened, selectAnyMatches } from '../../competitions/matches/matches.js';
import { dutiesOf } from '../../competitions/officials/officials.js';
import { selectMemberships, selectOwnEntries } from '../../matchDay/matchWeek/teamSide.js';

// A team lasts one competition. A member's feed would grow with their career.
const DAYS_KEPT = 365;
const MOST_PAST = 100;
const MOST_AHEAD = 300;

const SIDES = ['homeTeamId', 'awayTeamId'];
const HELD_SIDES = ['homeHeldFor', 'awayHeldFor'];

const selectOnSides = (db, columns, teamIds) =>
  columns.map(column => db.selectFrom('matches').select('id').where(column, 'in', teamIds));

const unionOf = queries => queries.reduce((all, some) => all.unionAll(some));

/** Of the matches whose ids some queries give, those that have a public page. */
const selectAmong = (db, queries) =>
  selectAnyMatches(db)
    .leftJoin('feedSequences', 'feedSequences.matchId', 'matches.id')
    .select(sql`coalesce(sequence, 0)`.as('sequence'))
    .where('matches.id', 'in', unionOf(queries))
    .where('matches.stageId', 'is not', null)
    .where(canBeOpened);

const byTime = (query, order) => query.orderBy('scheduledAt', order).orderBy('matches.id', order);

export async function matchesOfTeam(db, teamId) {
  const theirs = selectAmong(db, selectOnSides(db, [...SIDES, ...HELD_SIDES], [teamId]));
  return (await byTime(theirs, 'asc').execute()).map(row =>
    toMatch({ ...row, inDoubt: !teamIdsOf(row).includes(teamId) }),
  );
}

/** The matches that a stand-in was picked for, by a team that the side is now held for. */
const selectHeldEntries = (db, user) =>
  db
    .selectFrom('keptEntries')
    .innerJoin('matches', 'matches.id', 'keptEntries.matchId')
    .select('matchId')
    .where(among('userId', user.roles.includes('player') ? [user.id] : []))
    .where('onRoster', '=', 0)
    .where('lineupEntry', 'is not', null)
    .where(eb => eb.or(HELD_SIDES.map(side => eb('teamId', '=', eb.ref(side)))));

/** Those of a member's teams, those that they stand in for, and their appointments. */
export async function matchesOfMember({ db, now }, user) {
  const teamIds = selectMemberships(db, user);
  const certain = [
    ...selectOnSides(db, SIDES, teamIds),
    selectOwnEntries(db, user).select('matchId'),
    db
      .selectFrom('officials')
      .select('matchId')
      .where('userId', '=', user.id)
      .where(among('role', dutiesOf(user))),
  ];
  const held = [...selectOnSides(db, HELD_SIDES, teamIds), selectHeldEntries(db, user)];
  const theirs = selectAmong(db, [...certain, ...held]).select(eb =>
    eb('matches.id', 'in', unionOf(certain)).as('isCertain'),
  );
  const past = await byTime(theirs, 'desc')
    .where('scheduledAt', '<', now)
    .where('scheduledAt', '>', subDays(now, DAYS_KEPT).toISOString())
    .limit(MOST_PAST)
    .execute();
  const ahead = await byTime(theirs, 'asc')
    .where('scheduledAt', '>=', now)
    .limit(MOST_AHEAD)
    .execute();
  // A match that is moved between the two reads may be in both.
  const rows = new Map([...past.reverse(), ...ahead].map(row => [row.id, row]));
  return [...rows.values()].map(row => toMatch({ ...row, inDoubt: !row.isCertain }));
}
