// A player's level: a Kalman filter on the log-odds of winning a rally. See docs/rules.md.
//
// A `match` here has its time `at` in milliseconds, its `division`, and for its `home` and `away`
// sides the starters' `userIds` and the `rallies` won. A rally is worth `step` points, on top of each side's
// `headStart`. A player's `step` in it has the level `before`
// and `after`, its `variance`, how many they have `played`, and the `previous` step.

export const PROVISIONAL_MATCHES = 5;

const MIDDLE = 1000;
const PER_DIVISION = 100;
/** Levels to one unit of log-odds, so that a gap of 100 stands for 22-17. */
const SCALE = 100 / Math.log(22 / 17);
const NEWCOMER_VARIANCE = 100 ** 2;
const VARIANCE_PER_MS = 50 ** 2 / (365 * 864e5);
/** How much a side's form differs from one day to the next. */
const FORM_VARIANCE = 30 ** 2;

const sum = (list, valueOf) => list.reduce((all, each) => all + valueOf(each), 0);
const meanOf = (steps, field) => sum(steps, step => step[field]) / steps.length;

/**
 * The steps of a match's starters. `latestOf(userId)` gives a player's last step, if they have one.
 * A newcomer starts `newcomerGap` from the known players that they meet, whose level is its `anchor`.
 */
export function rateMatch(match, latestOf, newcomerGap) {
  const sides = [match.home, match.away];
  const known = sides.map(({ userIds }) => userIds.map(latestOf).filter(Boolean));
  const steps = sides.map(({ userIds }, side) => {
    const near = known[1 - side].length ? known[1 - side] : known[side];
    return userIds.map(userId => {
      const previous = latestOf(userId);
      const anchor = !previous && near.length ? meanOf(near, 'after') : null;
      const start =
        anchor === null
          ? MIDDLE - PER_DIVISION * ((match.division ?? 1) - 1)
          : anchor + newcomerGap;
      const doubt = previous
        ? previous.variance + VARIANCE_PER_MS * (match.at - previous.match.at)
        : Infinity;
      return {
        userId,
        match,
        side,
        previous,
        anchor,
        played: (previous?.played ?? 0) + 1,
        before: previous?.after ?? start,
        variance: Math.min(doubt, NEWCOMER_VARIANCE),
        after: start,
        expectedShare: 0.5,
      };
    });
  });

  const rallies = match.home.rallies + match.away.rallies;
  const share =
    1 / (1 + Math.exp((meanOf(steps[1], 'before') - meanOf(steps[0], 'before')) / SCALE));
  const slope = (share * (1 - share)) / SCALE;
  const surprise = (match.home.rallies / rallies - share) / slope;
  const variance =
    sum(steps, own => meanOf(own, 'variance') / own.length) +
    SCALE / (rallies * slope) +
    FORM_VARIANCE;
  const [home, away] = steps.map((own, side) =>
    own.map(step => {
      const gain = step.variance / own.length / variance;
      return Object.assign(step, {
        expectedShare: side ? 1 - share : share,
        after: step.before + (side ? -gain : gain) * surprise,
        variance: step.variance * (1 - gain / own.length),
      });
    }),
  );
  return home.concat(away);
}

export const isProvisional = step => !step || step.played < PROVISIONAL_MATCHES;

/** A player's level at a time, from their latest step. Before their first match it is where they started. */
export function levelAt(latest, time) {
  let step = latest;
  while (step.previous && step.previous.match.at >= time) step = step.previous;
  return step.match.at >= time ? step.before : step.after;
}

/** The score that a step's side `scored`, and one as long that the levels `expected`, each as `{own, other}`. */
export function scoresOf({ match, side, expectedShare }) {
  const [own, other] = side ? [match.away, match.home] : [match.home, match.away];
  const inPoints = rallies => Math.round(rallies) * match.step + match.headStart;
  const length = Math.max(own.rallies, other.rallies) / Math.max(expectedShare, 1 - expectedShare);
  return {
    scored: { own: inPoints(own.rallies), other: inPoints(other.rallies) },
    expected: {
      own: inPoints(length * expectedShare),
      other: inPoints(length * (1 - expectedShare)),
    },
  };
}
