import { SIDES } from '../../match/formats.js';
import {
  BYE,
  UNDECIDED,
  buildBracket,
  championOf,
  isMatch,
  loserOf,
  thirdPlaceTie,
  winnerOf,
} from '../bracket.js';
import { roundKeys } from '../stageText.js';
import { matchesBySlot } from '../ties.js';
import { hostSeater } from './hosts.js';
import { keptApart } from './keepApart.js';
import { playLegs } from './legs.js';

/** What the match for third place adds to a team's level, which counts rounds. */
const [FOR_PLAYING_IT, FOR_WINNING_IT] = [0.25, 0.5];

/** What a tie that neither side came to takes off it in a table: less than any of those steps. */
const FOR_NOT_COMING = 0.125;

/** Names each tie, and says where its sides come from. A side passes through a bye as it is. */
function tieNamer(stage, seats) {
  const keys = roundKeys(stage);
  const named = stage.rounds || !stage.forTitle ? { name: stage.name, kind: stage.kind } : null;
  const sources = new Map(seats.map((seat, index) => [seats.length + index, seat.source]));
  const counts = keys.map(() => 0);
  return tie => {
    const size = 2 ** Math.floor(Math.log2(tie.slot));
    const level = Math.log2(seats.length / size) - 1;
    tie.round = keys[level];
    tie.number = isMatch(tie) && size > 1 ? ++counts[level] : null;
    tie.homeSource = sources.get(2 * tie.slot);
    tie.awaySource = sources.get(2 * tie.slot + 1);
    const passing = tie.home === BYE ? tie.awaySource : tie.homeSource;
    sources.set(
      tie.slot,
      isMatch(tie)
        ? { kind: 'winner', round: tie.round, number: tie.number, stage: named }
        : passing,
    );
    return level;
  };
}

const teamsOf = ({ home, away }) => [home, away].filter(Boolean);

/** The replacements whose team is also elsewhere in the same round, or may yet be. */
function doubledIn(rounds, thirdPlace) {
  const has = (tie, teamId) => SIDES.filter(side => tie[side] === teamId).length;
  return rounds.flatMap((ties, index) =>
    [...ties, ...(thirdPlace && index === rounds.length - 1 ? [thirdPlace] : [])].flatMap(tie =>
      (tie.replacements ?? []).filter(
        ({ byTeamId }) =>
          has(tie, byTeamId) > 1 ||
          (has(tie, byTeamId) &&
            rounds
              .slice(0, index + 1)
              .flat()
              .some(
                other =>
                  other !== tie &&
                  has(other, byTeamId) &&
                  (ties.includes(other) || other.onward === UNDECIDED),
              )),
      ),
    ),
  );
}

/** A knockout, in the shape that competition.js describes. */
export function deriveKnockout(
  { stage, seats: [planned], matches, rulings, withdrawals },
  { settler, groupOf },
) {
  const matchesIn = matchesBySlot(matches);
  const orders = rulings.filter(({ kind }) => kind === 'order');
  const wasPlayedAs = tie =>
    matchesIn.get(tie.slot)?.some(match => settler.wasPlayedAs(match, tie));
  const replacements = rulings.filter(({ kind }) => kind === 'replacement');
  const unlessWithdrawn = teamId => (withdrawals.has(teamId) ? BYE : teamId);
  const levels = new Map();

  /** A team's tie may have been played by whoever replaced it. */
  const playedBy = teamId => [
    teamId,
    ...replacements.filter(each => each.teamId === teamId).flatMap(each => each.byTeamId),
  ];
  function isFixed(index, all) {
    const top = index - (index % 2);
    const [homes, aways] = [all[top], all[top + 1]].map(seat => playedBy(seat.teamId));
    return homes.some(home =>
      aways.some(away => wasPlayedAs({ slot: (all.length + top) / 2, home, away })),
    );
  }
  const seats = stage.keepApart ? keptApart(planned, groupOf, isFixed) : planned;
  const seatHost = stage.betterHosts && hostSeater(seats);

  const slotOf = ({ matchId }) => matches.find(({ id }) => id === matchId)?.bracketSlot;

  /** A replacement holds from its match's round on, also if a correction moves its team to another tie there. */
  function replaceIn(tie, levelBefore) {
    for (const ruling of replacements) {
      const side =
        matchesIn.has(tie.slot) &&
        Math.clz32(slotOf(ruling)) === Math.clz32(tie.slot) &&
        SIDES.find(each => tie[each] === ruling.teamId);
      if (!side) continue;
      tie[side] = ruling.byTeamId;
      tie.replacements = [
        ...(tie.replacements ?? []),
        { side, id: ruling.id, teamId: ruling.teamId, byTeamId: ruling.byTeamId },
      ];
      levels.set(ruling.teamId, levelBefore);
    }
  }

  function play(tie, level) {
    if (tie.home) levels.set(tie.home, Math.max(level, levels.get(tie.home) ?? level));
    if (tie.away) levels.set(tie.away, Math.max(level, levels.get(tie.away) ?? level));
    const own = matchesIn.get(tie.slot) ?? [];
    if (seatHost) seatHost(tie, own[0]?.legs);
    const result =
      own.length > 1
        ? playLegs(tie, own, { settler, withdrawals, orders })
        : own[0] && settler.settle(own[0], tie, withdrawals);
    if (tie.replacements && isMatch(tie))
      for (const { id } of own) settler.sides.get(id).rulingId ??= tie.replacements.at(-1).id;
    return result;
  }

  const name = tieNamer(stage, seats);
  function resultOf(tie) {
    const level = name(tie);
    replaceIn(tie, level - 1);
    return play(tie, level);
  }
  const rounds = buildBracket(
    seats.map(seat => seat.teamId),
    resultOf,
    stage.rounds ?? Infinity,
  );
  const last = rounds[rounds.length - 1];
  for (const { onward } of last) if (onward) levels.set(onward, rounds.length);

  function playForThird() {
    const tie = {
      ...thirdPlaceTie(rounds),
      round: stage.forTitle ? 'third_place' : 'losers',
      number: null,
    };
    const level = rounds.length - 2;
    replaceIn(tie, level);
    const played = wasPlayedAs(tie);
    SIDES.forEach((side, index) => {
      const semi = rounds[level][index];
      tie[`${side}Source`] = {
        kind: 'loser',
        round: semi.round,
        number: semi.number,
        stage: stage.forTitle ? null : { name: stage.name, kind: stage.kind },
      };
      const inFinal =
        tie[side] &&
        tie[side] === loserOf(semi) &&
        [last[0].home, last[0].away].includes(tie[side]);
      if (!played) tie[side] = inFinal ? BYE : unlessWithdrawn(tie[side]);
    });
    tie.onward = winnerOf(tie, play(tie, level + FOR_PLAYING_IT));
    if (tie.onward)
      levels.set(tie.onward, Math.max(levels.get(tie.onward), level + FOR_WINNING_IT));
    return tie;
  }
  const thirdPlace = stage.thirdPlace ? playForThird() : null;

  const ties = [...rounds.flat(), ...(thirdPlace ? [thirdPlace] : [])];
  const open = ties.filter(tie => tie.onward === UNDECIDED);
  const playing = open.filter(tie => tie !== thirdPlace).flatMap(teamsOf);
  const through = last.map(tie => tie.onward).filter(Boolean);
  const absent = new Set(ties.filter(tie => isMatch(tie) && tie.onward === BYE).flatMap(teamsOf));
  const unbeaten = new Set([...playing.filter(unlessWithdrawn), ...through]);
  function winnerOfAll() {
    const teamId = championOf(rounds);
    return isMatch(last[0]) || withdrawals.get(teamId)?.hadWon ? teamId : unlessWithdrawn(teamId);
  }
  const tieOf = source => last[(source.winnerOf ?? source.loserOf) - 1];
  return {
    rounds,
    thirdPlace,
    levels,
    finished: !open.length,
    champion: last.length > 1 ? null : winnerOfAll(),
    levelTies: ties.filter(tie => tie.level).map(teamsOf),
    playing,
    qualified: last.length > 1 ? through.filter(unlessWithdrawn) : [],
    absent,
    // Byes carry a team forward unplayed, so all who are still in stand level until they go out.
    tableLevel: teamId =>
      unbeaten.has(teamId)
        ? rounds.length
        : levels.get(teamId) - (absent.has(teamId) ? FOR_NOT_COMING : 0),
    doubled: replacements.length ? doubledIn(rounds, thirdPlace) : [],
    fill: source => ({
      teamId: unlessWithdrawn(source.winnerOf ? tieOf(source).onward : loserOf(tieOf(source))),
    }),
    describe(source) {
      const tie = tieOf(source);
      if (!isMatch(tie))
        return source.winnerOf ? (tie.home === BYE ? tie.awaySource : tie.homeSource) : null;
      const { round, number } = tie;
      return {
        kind: source.winnerOf ? 'winner' : 'loser',
        round,
        number,
        stage: { name: stage.name, kind: stage.kind },
      };
    },
  };
}
