// A tie of several matches. It gains its `totals`: the `wins`, `sets` and `points` of each side so far.
// Once all have a result it says what it was `decidedBy`: one of those, a 'withdrawal' or a 'ruling'.
// Otherwise it is `level`, and waits for a ruling.
import { SIDES } from '../../match/formats.js';
import { turn } from '../bracket.js';

const DECIDERS = ['wins', 'sets', 'points'];

/** The tie's home side hosts its first and third legs. */
const inLeg = (tie, { leg }) => (leg === 2 ? turn({ ...tie }) : { ...tie });

function totalsOf(tie, results) {
  const totals = Object.fromEntries(DECIDERS.map(name => [name, { home: 0, away: 0 }]));
  for (const result of results.filter(Boolean))
    for (const side of SIDES) {
      const played = result.home[0] === tie[side] ? 'home' : 'away';
      totals.wins[side] += Number(result.winner === played);
      totals.sets[side] += result[`${played}Sets`];
      totals.points[side] += result[`${played}Points`];
    }
  return totals;
}

const leaderOf = ({ home, away }) => (home === away ? null : SIDES[Number(away > home)]);

/** Gives `{winner, decidedBy}` from all of a tie's results, or undefined while it is level. */
function decide(tie, results, orders) {
  const sideOf = teamId => SIDES.find(side => tie[side] === teamId) ?? null;
  const forfeit = results.find(result => result.forfeited);
  if (forfeit) return { winner: sideOf(forfeit[forfeit.winner]?.[0]), decidedBy: 'withdrawal' };
  if (results.every(result => !result.winner)) return { winner: null, decidedBy: 'wins' };
  const decidedBy = DECIDERS.find(name => leaderOf(tie.totals[name]));
  if (decidedBy) return { winner: leaderOf(tie.totals[decidedBy]), decidedBy };
  const order = orders.findLast(({ teamIds }) => SIDES.every(side => teamIds.includes(tie[side])));
  return order && { winner: sideOf(order.teamIds.find(sideOf)), decidedBy: 'ruling' };
}

/** Settles a tie's `matches`, in playing order, and gives its `{winner}` once it has one. It may turn the tie round. */
export function playLegs(tie, matches, { settler, withdrawals, orders }) {
  if (matches.some(match => settler.wasScoredTurned(match, inLeg(tie, match)))) turn(tie);
  const settle = (some, needless) =>
    some.map(match => settler.settle(match, inLeg(tie, match), withdrawals, needless));

  const results = settle(matches.filter(({ leg }) => leg < 3));
  const needless = results.every(Boolean) && Boolean(leaderOf(totalsOf(tie, results).wins));
  const third = settle(
    matches.filter(({ leg }) => leg === 3),
    needless,
  );
  if (!needless) results.push(...third);

  tie.totals = totalsOf(tie, results);
  if (!results.every(Boolean)) return undefined;
  const decision = decide(tie, results, orders);
  Object.assign(tie, decision ? { decidedBy: decision.decidedBy } : { level: true });
  return decision;
}
