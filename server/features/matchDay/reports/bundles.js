import { stakesOf } from '@pelota/rules/competition/stakes';
import { isOneOfSeveral } from '@pelota/rules/competition/ties';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { among, containsWords, pageOf } from '../../../db/rows.js';
import { inState } from '../../competitions/matches/matches.js';
import { selectAssignments, unsigned } from '../../competitions/officials/assignments.js';
import { readTie } from '../../competitions/stages/bracket.js';
import { validatedAs } from '../../people/accounts/users.js';
import { playersForMatch } from '../matchWeek/eligibility.js';
import { lineupsOf } from '../matchWeek/lineups.js';
import { playerIdsIn, rosterPlayers } from './players.js';
import { openReport } from './reports.js';

const BUNDLES_PER_PAGE = 10;
/** A page ends with the bundle that takes it past this many characters. */
const PAGE_LENGTH = 100000;
const PLAYERS_PER_CLUB = 300;
const PLAYERS_FOUND = 30;

/** A club's likeliest stand-ins: those whose licenses run longest. Any others are found by search. */
const clubPlayerIds = (db, clubId) =>
  db
    .selectFrom('users')
    .leftJoin('licenses', join =>
      join.onRef('licenses.userId', '=', 'users.id').on('licenses.type', '=', 'player'),
    )
    .select('users.id')
    .where('users.clubId', '=', clubId)
    .where(validatedAs('player'))
    .orderBy('licenses.expiresAt', order => order.desc().nullsLast())
    .orderBy('users.nameKey')
    .orderBy('users.id')
    .limit(PLAYERS_PER_CLUB);

/** All that a phone needs to fill in a match's report with no signal. */
export async function bundleOf(call, matchId) {
  const { db } = call;
  const { match, format, officials, report } = await openReport(call, matchId);
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'clubId'])
    .where('id', 'in', teamIdsOf(match))
    .execute();
  const clubOf = teamId => teams.find(team => team.id === teamId).clubId;
  const clubIds = { home: clubOf(match.homeTeamId), away: clubOf(match.awayTeamId) };

  const lineups = await lineupsOf(db, matchId);
  const named = [
    ...[...(await rosterPlayers(db, match)), ...lineups].map(player => player.userId),
    ...playerIdsIn(report),
  ];
  const players = await playersForMatch(call, match, eb =>
    eb.or([
      among('users.id', named)(eb),
      ...Object.values(clubIds).map(clubId => eb('users.id', 'in', clubPlayerIds(db, clubId))),
    ]),
  );
  const stakes = isOneOfSeveral(match) ? stakesOf(await readTie(db, match), matchId, format) : null;
  return { match, format, stakes, clubIds, officials, players, lineups, report };
}

/** The bundles of the caller's unsigned matches whose sides are known, soonest first. */
export async function listBundles(call, cursor) {
  const ready = selectAssignments(call)
    .where(unsigned)
    .where('homeTeamId', 'is not', null)
    .where('awayTeamId', 'is not', null);
  const page = await pageOf(inState(ready), cursor, match => match.id, BUNDLES_PER_PAGE);
  const items = [];
  let length = 0;
  for (const matchId of page.items) {
    if (length > PAGE_LENGTH) return { items, next: String(Number(cursor ?? 0) + items.length) };
    items.push(await bundleOf(call, matchId));
    length += JSON.stringify(items.at(-1)).length;
  }
  return { items, next: page.next };
}

/** Validated players of any club, who could stand in. */
export async function findStandIns(call, matchId, search) {
  const { match } = await openReport(call, matchId);
  const ids = call.db
    .selectFrom('users')
    .select('id')
    .where(validatedAs('player'))
    .where(containsWords('nameKey', search))
    .orderBy('sortKey')
    .limit(PLAYERS_FOUND);
  return playersForMatch(call, match, eb => eb('users.id', 'in', ids));
}
