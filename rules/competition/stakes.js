// What the match that decides a tie of several is played for. derive/legs.js does the deciding.
import { SIDES, otherSide, setTarget, startScoreOf } from '../match/formats.js';

const WINNER_TAKES_IT = { side: null };

/** The least and the greatest points difference of a side that loses the match with this many `sets`. */
function differencesOnLosing(format, sets) {
  const { setsToWin, pointsPerSet, winBy, step } = format;
  const narrowest = winBy * step;
  const widest = target => Math.max(target, narrowest);
  const last = setTarget(format, setsToWin + sets - 1);
  return {
    least: sets * narrowest - (setsToWin - 1) * widest(pointsPerSet) - widest(last),
    greatest: sets * widest(pointsPerSet - startScoreOf(format)) - setsToWin * narrowest,
  };
}

/** What is enough for a side that is one match ahead, with this `lead` in sets and in points. */
function enoughWith(lead, format) {
  const { setsToWin, winBy, step } = format;
  const levelling = setsToWin - lead.sets;
  if (levelling < 0) return { sets: 0 };
  if (levelling >= setsToWin) return WINNER_TAKES_IT;

  const difference = step - lead.points;
  const { least, greatest } = differencesOnLosing(format, levelling);
  if (difference <= least) return { sets: levelling };
  const sets = levelling + 1;
  if (difference > greatest)
    return sets === setsToWin && -lead.points > greatest ? WINNER_TAKES_IT : { sets };
  return setsToWin === 1 && winBy === 1
    ? { sets, score: setTarget(format, 0) + difference }
    : { sets, difference };
}

/**
 * Null unless the result of this match can end its `tie`, which is as the API's bracket gives it.
 * With a null `side`, the winner takes the tie. Otherwise that side of the match takes it by winning
 * so many `sets`, or one fewer with at least any `score` or points `difference`. With `thirdLeg`,
 * one is played if it does not.
 */
export function stakesOf(tie, matchId, format) {
  const { matches = [], totals } = tie;
  const match = matches.find(({ id }) => id === matchId);
  if (!match?.homeTeamId || !match.awayTeamId || match.ending || match.annulled) return null;
  const isLater = other => other.leg === 3 && match.leg < 3;
  // A third leg that was played out of turn is in the totals, and may yet be annulled.
  if (matches.some(other => other !== match && isLater(other) === Boolean(other.ending)))
    return null;

  const ahead = SIDES[Number(totals.wins.away > totals.wins.home)];
  const leadIn = name => totals[name][ahead] - totals[name][otherSide(ahead)];
  if (!leadIn('wins')) return WINNER_TAKES_IT;
  const side = match.homeTeamId === tie[ahead].teamId ? 'home' : 'away';
  if (leadIn('wins') > 1) return { side, sets: 0 };
  if (matches.some(isLater)) return { side, sets: format.setsToWin, thirdLeg: true };
  return { side, ...enoughWith({ sets: leadIn('sets'), points: leadIn('points') }, format) };
}
