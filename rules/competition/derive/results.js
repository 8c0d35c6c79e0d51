import { countedResult } from '../../match/results.js';
import { whoPlayed } from '../../report/content.js';
import { UNDECIDED, isMatch, turn } from '../bracket.js';

/** A side that has withdrawn loses by walkover. If both have, nobody wins, unless one had won before it left. */
function forfeit(match, left) {
  if (!left.some(Boolean)) return undefined;
  const [homeLeft, awayLeft] = left.every(Boolean)
    ? left.map(ruling => !ruling.wonIds?.includes(match.id))
    : left;

  const winner = homeLeft ? 'away' : 'home';
  return {
    ending: 'walkover',
    winner: Boolean(homeLeft) === Boolean(awayLeft) ? null : winner,
    sets: [],
    players: [],
  };
}

const RULED = {
  award: ({ winner }, signed) => ({
    ending: 'walkover',
    winner,
    sets: [],
    players: signed?.players ?? [],
  }),
  result: ruling => ({ ...ruling, players: whoPlayed({ ...ruling, substitutions: [] }, ruling) }),
};

const isBetween = (fact, { home, away }) => fact.homeTeamId === home && fact.awayTeamId === away;

const isOfPairing = (fact, { home, away }) =>
  isBetween(fact, { home, away }) || isBetween(fact, { home: away, away: home });

/**
 * Keeps count of a competition's matches as its stages are worked through. `settle` gives a match its
 * sides and finds its result; `sides`, `results` and `contradicted` collect what it has found.
 */
export function matchSettler({ formatOf, signedResults, draftSides, rulings }) {
  const byMatch = facts => new Map(facts.map(fact => [fact.matchId, fact]));
  const [signed, ruled] = [signedResults, rulings.filter(({ kind }) => RULED[kind])].map(byMatch);
  const [sides, results, contradicted] = [new Map(), new Map(), []];

  const recordOf = match => ruled.get(match.id) ?? signed.get(match.id);

  /** Two teams that earlier results brought together stay on the sides that they were scored on. */
  function wasScoredTurned(match, tie) {
    if (!tie.homeSource || !tie.awaySource) return false;
    const scored =
      recordOf(match) ??
      draftSides.find(draft => draft.matchId === match.id && isOfPairing(draft, tie));
    return Boolean(scored) && isBetween(scored, { home: tie.away, away: tie.home });
  }

  /**
   * Gives the result that counts, if any, and may turn the `tie` round. `withdrawals` maps a team to
   * the ruling by which it left this stage. A leg that is `needless` is annulled.
   */
  function settle(match, tie, withdrawals, needless = false) {
    if (wasScoredTurned(match, tie)) turn(tie);
    const { home, away, round = match.round, homeSource = null, awaySource = null } = tie;
    const left = [withdrawals.get(home), withdrawals.get(away)];
    const annulling =
      isMatch(tie) && match.groupNumber && left.find(each => each?.results === 'annul');
    const annulment = annulling || needless;
    const ruling = ruled.get(match.id);
    const record = ruling ?? signed.get(match.id);
    if (record && !isBetween(record, tie)) contradicted.push(match.id);

    const recorded = ruling ? RULED[ruling.kind](ruling, signed.get(match.id)) : record;
    const outcome = home && away && (recorded ?? (annulment ? undefined : forfeit(match, left)));
    const cause = annulling || ruling || (outcome && !recorded && (left[0] ?? left[1]));
    sides.set(match.id, {
      round,
      homeTeamId: (isMatch(tie) && home) || null,
      awayTeamId: (isMatch(tie) && away) || null,
      homeSource: home === UNDECIDED ? homeSource : null,
      awaySource: away === UNDECIDED ? awaySource : null,
      calledOff: !isMatch(tie) || Boolean(annulment && !outcome),
      annulled: Boolean(annulment),
      rulingId: cause ? cause.id : null,
      reportWaived: Boolean(cause || needless) && !signed.has(match.id),
    });
    if (!outcome) return undefined;

    const { winner, homeSets, awaySets, homePoints, awayPoints } = countedResult(
      outcome,
      formatOf(match),
    );
    const { ending, sets, players } = outcome;
    const result = {
      ending,
      winner,
      sets,
      homeSets,
      awaySets,
      homePoints,
      awayPoints,
      home: [home],
      away: [away],
      players,
      round,
      counts: !annulment,
      forfeited: !recorded,
    };
    results.set(match.id, result);
    return annulment ? undefined : result;
  }

  return {
    sides,
    results,
    contradicted,
    settle,
    wasScoredTurned,
    /** Whether a settled match counts, or will once it is played. */
    isToCount: ({ id }) => !sides.get(id).calledOff && !sides.get(id).annulled,
    /** Whether the match has a signed or ruled result between the two teams of this tie. */
    wasPlayedAs: (match, tie) =>
      Boolean(match && recordOf(match)) && isOfPairing(recordOf(match), tie),
  };
}
