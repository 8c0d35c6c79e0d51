// A bracket's tie, as the screens need it. One of several matches has them as its `matches`.
import { bracketTieTitle, titleInTie } from '@pelota/rules/competition/stageText';
import { SIDES, otherSide } from '@pelota/rules/match/formats';

/** A tie in the shape of any other match. */
export function asMatch(tie) {
  const sides = SIDES.flatMap(side => [
    [`${side}TeamId`, tie[side]?.teamId],
    [`${side}PlayerId`, tie[side]?.playerId],
    [`${side}Name`, tie[side]?.name],
    [`${side}Players`, tie[side]?.players?.join(' / ')],
  ]);
  const winner = SIDES.find(side => tie[side] && tie[side].teamId === tie.winnerId);
  // Without its keys, a match card shows the tie's own title in place of its round's.
  const title = { round: bracketTieTitle(tie), roundKey: null, stageKey: null };
  return { ...tie, ...Object.fromEntries(sides), ...title, id: tie.matchId, winner };
}

const isToPlay = match => !match.ending && !match.annulled;

/** The match of several that is being played, or else the next. */
export const matchInPlay = ({ matches = [] }) =>
  matches.find(match => match.status === 'in_progress') ?? matches.find(isToPlay);

export function setsWonIn(sets) {
  const home = sets.filter(set => set.home > set.away).length;
  return { home, away: sets.length - home };
}

/** A leg of several matches is told in matches won, and one of a single match in its sets or its only set's points. */
function scoreOf(matches) {
  const [{ sets, homeSets, awaySets, ending }] = matches;
  if (matches.length > 1) {
    const [home, away] = SIDES.map(side => matches.filter(each => each.winner === side).length);
    return { home, away };
  }
  return ending === 'played' && sets.length === 1 ? sets[0] : { home: homeSets, away: awaySets };
}

/** Each leg's `title` and `matches`, the tie's side that is its `host`, and any `score` by the tie's sides. */
export const legsOf = tie =>
  [...new Set(tie.matches.map(match => match.leg))].map(leg => {
    const matches = tie.matches.filter(match => match.leg === leg);
    const host = leg === 2 ? 'away' : 'home';
    const score = matches.some(match => match.ending && !match.annulled) && scoreOf(matches);
    return {
      title: titleInTie({ leg, legs: matches[0].legs }),
      matches,
      host,
      score: score ? { [host]: score.home, [otherSide(host)]: score.away } : null,
    };
  });
