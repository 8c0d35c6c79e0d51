// The edits that an official makes. Each gives a function from a draft and its bundle to the next draft.
import { LIMITS } from '@pelota/rules/limits';
import { otherSide, winnerOnSets } from '@pelota/rules/match/formats';
import { spellScore, withScore } from '@pelota/rules/match/games';
import { sideOf } from '@pelota/rules/match/matches';
import { addQuinze, hasQuinzes, quinzeCall } from '@pelota/rules/match/quinzes';
import { addPoint, scoreboard } from '@pelota/rules/match/scoring';
import { timeoutsTaken } from '@pelota/rules/match/timeouts';
import { hasPoint } from '@pelota/rules/report/content';
import { restored } from '@pelota/rules/report/sections';
import { overruledIn, tryAgain } from './draft';
import { gameOf, keepingQuinzes, quinzesOf } from './quinzes';
import { lastStep, withStep, withoutLastStep } from './steps';

const instant = at => new Date(at).toISOString();

const tapped = (draft, changes, step) => ({
  ...tryAgain(draft),
  content: { ...draft.content, ...changes },
  steps: [...draft.steps, step],
});

/** A step made `at` a time. The first starts the match, and the one that wins it ends it. */
function rallied(draft, format, sets, step) {
  const { startedAt, endedAt } = draft.content;
  const times = {
    ...(!startedAt && !hasPoint(draft.content, format) && { startedAt: instant(step.at) }),
    ...(!endedAt && winnerOnSets(format, sets) && { endedAt: instant(step.at) }),
  };
  return tapped(
    draft,
    { sets, ...times },
    {
      ...step,
      ...(Object.keys(times).length && { before: { startedAt, endedAt } }),
      ...(draft.quinzes && { quinzesBefore: draft.quinzes }),
    },
  );
}

/** A point or, where quinzes are played, a whole game. */
export const scorePoint =
  (side, at) =>
  (draft, { format }) => {
    const { sets, point } = addPoint(format, draft.content.sets, side) ?? {};
    if (!point) return draft;
    const step = { kind: 'point', ...point, score: spellScore(sets[sets.length - 1]), at };
    return { ...rallied(draft, format, sets, step), quinzes: undefined };
  };

/** A rally won: a quinze where they are played, and else a point. */
export const scoreRally = (side, at) => (draft, bundle) => {
  const [{ format }, { sets }] = [bundle, draft.content];
  const next = hasQuinzes(format) && addQuinze(quinzesOf(draft), side);
  if (!next || scoreboard(format, sets).over) return scorePoint(side, at)(draft, bundle);
  const score = spellScore({ home: quinzeCall(next.home), away: quinzeCall(next.away) });
  return {
    ...rallied(draft, format, sets, { kind: 'quinze', side, score, at }),
    quinzes: { ...next, game: gameOf(draft) },
  };
};

export const redSideOf = draft => draft.redSide ?? 'home';

export const swapColours = draft => ({ ...draft, redSide: otherSide(redSideOf(draft)) });

export const callTimeout =
  (side, calledAt) =>
  (draft, { format, match }) => {
    const timeout = {
      teamId: sideOf(match, side).teamId,
      set: scoreboard(format, draft.content.sets).index + 1,
    };
    const timeouts = [...draft.content.timeouts, timeout];
    const nth = timeoutsTaken(timeouts, timeout);
    return tapped(draft, { timeouts }, { kind: 'timeout', side, calledAt, timeout, nth });
  };

/** Any other change to the content. `step` has the `kind` that Undo names it by, and any `key`. */
export const type =
  (changes, step = { kind: 'typed' }) =>
  draft =>
    keepingQuinzes(draft, withStep(tryAgain(draft), changes, step));

export function breakBall(draft) {
  const { ballsUsed, ballsBroken } = draft.content;
  const changes = { ballsBroken: ballsBroken + 1, ballsUsed: Math.max(ballsUsed, ballsBroken + 1) };
  return type(changes, { kind: 'ball' })(draft);
}

/** The games follow from the set as it was before the typing began, so no half-typed figure costs any. */
export const typeScore =
  (index, side, score) =>
  (draft, { format }) => {
    const { sets } = draft.content;
    const key = `sets.${index}`;
    const untyped =
      (lastStep(draft)?.key === key && lastStep(draft).before.sets[index]) || sets[index];
    const set = withScore(untyped, { ...sets[index], [side]: score }, format, index);
    return type(
      { sets: Object.assign([...sets], { [index]: set }) },
      { kind: 'typed', key },
    )(draft);
  };

/** A match that is given up ends with the last point that was tapped. */
export const chooseEnding =
  ending =>
  (draft, { format }) => {
    const lastPoint = draft.steps.filter(step => step.at).pop();
    const changes = { ending };
    if (lastPoint && !winnerOnSets(format, draft.content.sets))
      changes.endedAt = ending === 'retired' ? instant(lastPoint.at) : null;
    return type(changes, { kind: 'ending', key: 'ending' })(draft);
  };

/** A new incident, at the minute counted from the start. */
export const addIncident = now => draft => {
  const { incidents, startedAt } = draft.content;
  const minutes = Math.ceil((now - Date.parse(startedAt)) / 60000);
  const incident = { minute: minutes > 0 && minutes <= LIMITS.minute ? minutes : 0, text: '' };
  return type(
    { incidents: [...incidents, incident] },
    { kind: 'incidents.added', key: `incidents.${incidents.length}` },
  )(draft);
};

export const noteStandIn = player => draft => ({ ...draft, standIns: [...draft.standIns, player] });

export const confirmDay = draft => ({ ...draft, dayConfirmed: true });

export const acceptOverruling = draft => ({ ...draft, overruledSeen: draft.report.revision });

/** The content with all put back that other officials replaced of this one's work. */
export const withOwnWork = draft =>
  overruledIn(draft).reduce(
    (content, loss) => restored(content, loss, draft.report),
    draft.content,
  );

export const restoreOwnWork = draft =>
  acceptOverruling(type(withOwnWork(draft), { kind: 'version' })(draft));

export const undo = (draft, { format }) => withoutLastStep(tryAgain(draft), format);
