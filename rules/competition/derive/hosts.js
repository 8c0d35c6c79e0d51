// With `betterHosts`, the side with the better place in its group, or else the better number in the
// draw, is at home in a tie's last leg. An undecided side counts as the best that it may turn out to be.
import { BYE, THIRD_PLACE_SLOT, isMatch, turn } from '../bracket.js';
import { seedNumbers } from '../draw.js';

function byMerit(a, b) {
  const onPlaces = a.place && b.place && (a.place - b.place || (a.rank ?? 0) - (b.rank ?? 0));
  return onPlaces || a.number - b.number;
}

/** Gives `seatHost(tie, legs)`, which turns a tie where need be. It must meet every tie, round by round. */
export function hostSeater(seats) {
  const numbers = seedNumbers(seats.length);
  const merits = seats.map(({ entrant }, index) => ({ ...entrant, number: numbers[index] }));
  const ofTeam = new Map(seats.map(({ teamId }, index) => [teamId, merits[index]]));
  const bestIn = new Map(merits.map((merit, index) => [seats.length + index, merit]));

  return (tie, legs) => {
    for (const { teamId, byTeamId } of tie.replacements ?? [])
      ofTeam.set(byTeamId, ofTeam.get(teamId));
    const [home, away] = [tie.home, tie.away].map((side, index) =>
      side
        ? ofTeam.get(side)
        : side !== BYE && tie.slot !== THIRD_PLACE_SLOT && bestIn.get(2 * tie.slot + index),
    );
    bestIn.set(tie.slot, [home, away].filter(Boolean).sort(byMerit)[0]);
    if (!isMatch(tie) || !home || !away) return;
    const [host, guest] = legs === 2 ? [away, home] : [home, away];
    if (byMerit(guest, host) < 0) turn(tie);
  };
}
