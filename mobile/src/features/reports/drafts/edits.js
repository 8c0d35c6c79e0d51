// The edits that an official makes. Each gives a function from a draft and its sheet to the next draft.
import { LIMITS } from '@pelota/rules/limits';
import { sideOf } from '@pelota/rules/matches';
import { addPoint, scoreboard, takeBackPoint } from '@pelota/rules/scoring';
import { tryAgain } from './draft';

const FIELDS_OF_STEP = { timeout: ['timeouts'], ball: ['ballsUsed', 'ballsBroken'] };

const edited = (draft, changes, steps) => ({
  ...tryAgain(draft),
  content: { ...draft.content, ...changes },
  steps,
});

export const scorePoint =
  (side, at) =>
  (draft, { format }) => {
    const scored = addPoint(format, draft.content.sets, side);
    if (!scored) return draft;
    const { home, away } = scored.sets[scored.sets.length - 1];
    return edited(draft, { sets: scored.sets }, [
      ...draft.steps,
      { kind: 'point', ...scored.point, score: `${home}-${away}`, at },
    ]);
  };

export const callTimeout =
  side =>
  (draft, { format, match }) => {
    const timeout = {
      teamId: sideOf(match, side).teamId,
      set: scoreboard(format, draft.content.sets).index + 1,
    };
    return edited(draft, { timeouts: [...draft.content.timeouts, timeout] }, [
      ...draft.steps,
      { kind: 'timeout', side },
    ]);
  };

export function breakBall(draft) {
  const { ballsUsed, ballsBroken } = draft.content;
  const changes = { ballsBroken: ballsBroken + 1, ballsUsed: Math.max(ballsUsed, ballsBroken + 1) };
  return edited(draft, changes, [
    ...draft.steps,
    { kind: 'ball', before: { ballsUsed, ballsBroken } },
  ]);
}

/** A change made in the form. A run of typing in the sets is one step; other fields take none. */
export const type = changes => draft => {
  const steps = draft.steps.filter(
    step => !FIELDS_OF_STEP[step.kind]?.some(field => field in changes),
  );
  if (changes.sets && steps[steps.length - 1]?.kind !== 'typed')
    steps.push({ kind: 'typed', before: { sets: draft.content.sets } });
  return edited(draft, changes, steps);
};

/** A new incident, at the minute counted from the first point that was tapped. */
export const addIncident = now => draft => {
  const began = draft.steps.find(step => step.at)?.at ?? now;
  const minutes = Math.ceil((now - began) / 60000);
  return type({
    incidents: [
      ...draft.content.incidents,
      { minute: minutes > 0 && minutes <= LIMITS.minute ? minutes : 0, text: '' },
    ],
  })(draft);
};

export const noteStandIn = player => draft => ({ ...draft, standIns: [...draft.standIns, player] });

export function undo(draft, { format }) {
  const step = draft.steps[draft.steps.length - 1];
  if (!step) return draft;
  const { sets, timeouts } = draft.content;
  const changes =
    step.before ??
    (step.kind === 'point'
      ? { sets: takeBackPoint(format, sets, step) }
      : { timeouts: timeouts.slice(0, -1) });
  return edited(draft, changes, draft.steps.slice(0, -1));
}
