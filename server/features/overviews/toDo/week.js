import { doubleBookings } from '@pelota/rules/competition/calendar';
import { teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { compareText, fold, sortKey } from '@pelota/rules/text/names';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dayIn } from '../../../services/calendar.js';
import { byId } from '../../competitions/facts/match.js';
import { withEnds } from '../../competitions/matches/dates.js';
import { betweenDays, inState, selectMatches } from '../../competitions/matches/matches.js';
import { refereesBetween } from '../../competitions/officials/candidates.js';
import { officialsOfAll } from '../../competitions/officials/officials.js';
import { needsNoReferee } from '../../competitions/officials/teamDuties.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';

const CLASH_DAYS = 30;
const CLASHES = ['court', 'team', 'official'];
export const MARKS = [...CLASHES, 'unavailable', 'noReferee'];

/** Thousands of matches share a few times and venues. */
function memoise(compute) {
  const known = new Map();
  return key => known.get(key) ?? known.set(key, compute(key)).get(key);
}

async function withOfficials(db, query) {
  const matches = byId(await withEnds(db, await query.execute()));
  for (const match of matches.values()) match.officials = [];
  for (const official of await officialsOfAll(db, [...matches.keys()]))
    matches.get(official.matchId).officials.push(official);
  return [...matches.values()];
}

/** Gives `marksOf(match)`, each `{kind, name}`, for the matches that are to be played. */
async function clashFinder(db, booked, referees) {
  const teamsOf = match => teamIdsOf(match).filter(Boolean);
  // A team is entered anew in each competition, so across them it is known by its players.
  const needsOfTeam = new Map(booked.flatMap(teamsOf).map(id => [id, [id]]));
  for (const { teamId, userId, role } of await membersOfTeams(db, [...needsOfTeam.keys()]))
    if (role === 'player') needsOfTeam.get(teamId).push(userId);
  // not-a-message
  const courtAt = memoise(venue => `court ${fold(venue)}`);
  const courtOf = match => courtAt(match.venue);
  const isDoubled = doubleBookings(booked, match => [
    ...(match.venue ? [courtOf(match)] : []),
    ...teamsOf(match).flatMap(id => needsOfTeam.get(id)),
    ...match.officials.map(official => official.userId),
  ]);
  const refereeOf = byId(referees);

  return match =>
    [
      isDoubled(match, courtOf(match)) && { kind: 'court', name: match.venue },
      ...teamsOf(match).map(
        id =>
          needsOfTeam.get(id).some(need => isDoubled(match, need)) && {
            kind: 'team',
            name: teamName(match, id),
          },
      ),
      ...match.officials.flatMap(({ userId, fullName: name }) => [
        isDoubled(match, userId) && { kind: 'official', name },
        refereeOf.get(userId)?.daysOff.includes(match.day) && { kind: 'unavailable', name },
      ]),
      !match.teamsReport &&
        !match.officials.some(({ userId, role }) => role === 'main' && refereeOf.has(userId)) && {
          kind: 'noReferee',
          name: null,
        },
    ].filter(Boolean);
}

/** Seven days of every competition's matches by day, venue and time, and the referees to choose from. */
export async function readWeek(call, from) {
  const days = { from, to: format(addDays(parseISO(from), 6), 'yyyy-MM-dd') };
  const { db, settings } = call;
  const matches = await withOfficials(
    db,
    inState(selectMatches(db).where(betweenDays(settings, days))).select(eb =>
      needsNoReferee(eb).as('teamsReport'),
    ),
  );
  const dayOf = memoise(instant => dayIn(settings.timeZone, instant));
  for (const match of matches)
    Object.assign(match, {
      day: dayOf(match.scheduledAt),
      booked: !match.ending && !match.postponed,
    });
  const referees = await refereesBetween(call.db, days);
  const marksOf = await clashFinder(
    call.db,
    matches.filter(match => match.booked),
    referees,
  );
  const venueKey = memoise(sortKey);
  return {
    referees,
    matches: matches
      .map(match => Object.assign(match, { marks: match.booked ? marksOf(match) : [] }))
      .sort(
        (a, b) =>
          compareText(a.day, b.day) ||
          !a.venue - !b.venue ||
          compareText(venueKey(a.venue), venueKey(b.venue)),
      ),
  };
}

/** The marks of what is booked twice in the coming month, by the id of each match that has any. */
export async function clashesAhead(call) {
  const [from, to] = [0, CLASH_DAYS].map(days =>
    dayIn(call.settings.timeZone, addDays(call.now, days)),
  );
  const booked = await withOfficials(
    call.db,
    inState(selectMatches(call.db), 'open')
      .where(betweenDays(call.settings, { from, to }))
      .where('postponed', '=', 0),
  );
  const marksOf = await clashFinder(call.db, booked, []);
  return new Map(
    booked
      .map(match => [match.id, marksOf(match).filter(({ kind }) => CLASHES.includes(kind))])
      .filter(([, marks]) => marks.length),
  );
}
