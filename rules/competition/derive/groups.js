import { LIMITS } from '../../limits.js';
import { BYE, UNDECIDED } from '../bracket.js';
import { buildTable } from '../table.js';
import { breakTies, byRuling, pointDifference, runsBy, setDifference } from '../tiebreaks.js';

const perMatch = figureOf => rows => rows.map(row => row.played && figureOf(row) / row.played);

const POINTS_PER_MATCH = ['points', perMatch(row => row.points)];
const FIGURES_PER_MATCH = [setDifference, pointDifference, row => -row.pointsAgainst].map(
  figureOf => ['figure', perMatch(figureOf)],
);

/** Who holds the `position` among `places`, which are lists of rows that share one, best first. `pointsOf` gives a row's table points. */
function holderOf(places, position, pointsOf = row => row.points) {
  let passed = 0;
  const sharing = places.find(rows => (passed += rows.length) >= position);
  if (!sharing || sharing[0].withdrawn) return { teamId: BYE };
  if (sharing.length === 1) return { teamId: sharing[0].id, row: sharing[0] };
  const teamIds = sharing.map(row => row.id);
  const levelOnPoints = places
    .flat()
    .filter(row => !row.withdrawn && pointsOf(row) === pointsOf(sharing[0]))
    .map(row => row.id);
  return { heldUp: { why: 'level', teamIds, levelOnPoints }, contenders: teamIds };
}

const inPlace = ({ rows, finished, heldUp }, place) =>
  finished
    ? holderOf(
        runsBy([...rows], (a, b) => a.place - b.place),
        place,
      )
    : { heldUp };

/** What staff must still decide about a group whose matches have all been played, or null. */
function causeToWait({ legs, closed }, { withoutMatches }) {
  if (closed) return null;
  if (!legs) return { why: 'open', teamIds: [] };
  return withoutMatches.length ? { why: 'unmatched', teamIds: withoutMatches } : null;
}

/** Rows of different groups as lists that share a rank, best first. */
function rankAcross(groups, orders, rows) {
  const isAcross = teamIds =>
    teamIds.length === 1 ||
    groups.filter(group => group.rows.some(row => teamIds.includes(row.id))).length > 1;
  const rulings = orders.filter(isAcross).map(teamIds => ['ruling', byRuling(teamIds)]);
  return breakTies(rows, [POINTS_PER_MATCH, ...rulings, ...FIGURES_PER_MATCH]);
}

/** Those who now stand in one place of each group, as `{teamId, rank}`, best first. */
function rankedInPlace(groups, orders, place) {
  const rows = groups.map(group => group.rows[place - 1]).filter(row => row && !row.withdrawn);
  const ranked = [];
  for (const sharing of rankAcross(groups, orders, rows))
    ranked.push(...sharing.map(row => ({ teamId: row.id, rank: ranked.length + 1 })));
  return ranked;
}

function bestInPlace(groups, orders, { place, rank }) {
  const holders = groups.map(group => inPlace(group, place));
  if (holders.some(({ teamId }) => teamId === UNDECIDED)) {
    return {
      heldUp: groups.every(group => group.allPlayed)
        ? holders.find(each => each.heldUp).heldUp
        : null,
      contenders: holders.flatMap(each => each.contenders ?? each.teamId ?? []),
    };
  }
  const rows = holders.flatMap(holder => holder.row ?? []);
  return holderOf(
    rankAcross(groups, orders, rows),
    rank,
    row => row.played && row.points / row.played,
  );
}

/** A stage of groups, in the shape that competition.js describes. */
export function deriveGroups(
  { stage, seats, matches, rulings, withdrawals },
  { table, entrantOf, settler },
) {
  const groups = seats.map(own => ({ seats: own, results: [], open: 0 }));
  const matched = new Set();
  for (const match of matches) {
    const group = groups[match.groupNumber - 1];
    const home = stage.groups ? group.seats[match.homeSeat] : { teamId: match.homeTeamId };
    const away = stage.groups ? group.seats[match.awaySeat] : { teamId: match.awayTeamId };
    const tie = {
      home: home.teamId,
      away: away.teamId,
      homeSource: home.source,
      awaySource: away.source,
    };
    matched.add(tie.home).add(tie.away);
    const result = settler.settle(match, tie, withdrawals);
    if (result) group.results.push(result);
    else if (settler.isToCount(match)) group.open++;
  }

  const orders = rulings
    .filter(({ kind }) => kind === 'order')
    .map(ruling => ruling.teamIds)
    .reverse();
  const [levels, playing] = [new Map(), []];
  for (const group of groups) {
    const entrants = group.seats
      .filter(seat => seat.teamId)
      .map(seat => entrantOf(seat.teamId, rulings));
    // An order that names one team of each of several groups says nothing of any one group.
    const isWithin = order =>
      entrants.filter(({ id }) => order.includes(id)).length >= Math.min(2, order.length);
    group.tableOf = results => buildTable(entrants, results, table, orders.filter(isWithin));
    group.rows = group.tableOf(group.results);
    group.allPlayed =
      matches.length > 0 && !group.open && group.seats.every(seat => seat.teamId !== UNDECIDED);
    group.withoutMatches = entrants
      .filter(({ id, withdrawn }) => stage.legs && matches.length && !withdrawn && !matched.has(id))
      .map(({ id }) => id);
    group.heldUp = group.allPlayed ? causeToWait(stage, group) : null;
    group.finished = group.allPlayed && !group.heldUp;
    for (const row of group.rows) {
      levels.set(row.id, -row.place - (row.withdrawn ? LIMITS.teamsPerCompetition : 0));
      if (!group.finished) playing.push(row.id);
    }
  }

  return {
    groups,
    finished: groups.every(group => group.finished),
    champion: (groups.length === 1 && inPlace(groups[0], 1).teamId) || null,
    levels,
    playing,
    rankedIn: place => rankedInPlace(groups, orders, place),
    fill: source =>
      source.group
        ? inPlace(groups[source.group - 1], source.place)
        : bestInPlace(groups, orders, source),
    describe({ group, place, rank }, isPrevious) {
      const named = isPrevious && groups.length > 1 ? null : { name: stage.name, kind: stage.kind };
      return group
        ? { kind: 'place', place, group: groups.length > 1 ? group : null, stage: named }
        : { kind: 'best', place, rank, stage: named };
    },
  };
}
