import { compareText } from '../text/names.js';
import { rateMatch } from './levels.js';

/** Until there are many, where newcomers land counts as if this many had landed level with the field. */
const NO_LANDINGS = { total: 0, count: 10 };

const inOrderOfPlay = (a, b) => a.at - b.at || a.order - b.order || compareText(a.id, b.id);

/** The levels of one discipline. After a change they are worked out again from the earliest match that it touches. */
export class LevelHistory {
  /** Each player's latest step. */
  latest = new Map();
  /** In order of play, each `{match, steps, newcomerGap, landings}`. */
  #rated = [];

  /** Takes out the matches that are `gone`, which are those given earlier, and puts in those `added`. */
  change(gone, added) {
    const from = [...gone, ...added].reduce((earliest, { at }) => Math.min(earliest, at), Infinity);
    const [leaving, again] = [new Set(gone), [...added]];
    while (this.#rated.at(-1)?.match.at >= from) {
      const { match, steps } = this.#rated.pop();
      for (const { userId, previous } of steps)
        if (previous) this.latest.set(userId, previous);
        else this.latest.delete(userId);
      if (!leaving.has(match)) again.push(match);
    }
    for (const match of again.sort(inOrderOfPlay)) this.#rate(match);
  }

  #rate(match) {
    const last = this.#rated.at(-1);
    let landings = last?.landings ?? NO_LANDINGS;
    // Matches that are played at once do not learn from each other.
    const newcomerGap =
      last?.match.at === match.at ? last.newcomerGap : landings.total / landings.count;
    const steps = rateMatch(match, userId => this.latest.get(userId), newcomerGap);
    for (const step of steps) {
      this.latest.set(step.userId, step);
      if (step.anchor !== null)
        landings = { total: landings.total + step.after - step.anchor, count: landings.count + 1 };
    }
    this.#rated.push({ match, steps, newcomerGap, landings });
  }

  /** A player's steps, oldest first. */
  stepsOf(userId) {
    const steps = [];
    for (let step = this.latest.get(userId); step; step = step.previous) steps.push(step);
    return steps.reverse();
  }
}
