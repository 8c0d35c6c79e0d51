// The edits that an official makes. Each gives a function from a draft and its bundle to the next draft.
import { LIMITS } from '@pelota/rules/limits';
import { otherSide, winnerOnSets } from '@pelota/rules/match/formats';
import { spellScore, withScore } from '@pelota/rules/match/games';
import { sideOf } from '@pelota/rules/match/matches';
import { addQuinze, hasQuinzes, quinzeCall } from '@pelota/rules/match/quinzes';
import { addPoint, newSet, scoreboard } from '@pelota/rules/match/scoring';
import { hasPoint } from '@pelota/rules/report/content';
import { nanoid } from '@reduxjs/toolkit';
import { tryAgain } from './draft';
import { idOf } from './places';
import { gameOf, keepingQuinzes, quinzesOf } from './quinzes';
import { lastStep, withLastingChange, withStep, withoutLastStep } from './steps';

const instant = at => new Date(at).toISOString();

/** A step made `at` a time. The first starts the match, and the one that wins it ends it. */
function rallied(draft, format, sets, step) {
  const { startedAt, endedAt } = draft.content;
  const times = {
    ...(!startedAt && !hasPoint(draft.content, format) && { startedAt: instant(step.at) }),
    ...(!endedAt && winnerOnSets(format, sets) && { endedAt: instant(step.at) }),
  };
  const made = {
    ...step,
    ...(Object.keys(times).length && { before: { startedAt, endedAt } }),
    ...(draft.quinzes && { quinzesBefore: draft.quinzes }),
  };
  return {
    ...tryAgain(draft),
    content: { ...draft.content, sets, ...times },
    steps: [...draft.steps, made],
  };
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
      id: nanoid(),
      teamId: sideOf(match, side).teamId,
      set: scoreboard(format, draft.content.sets).index + 1,
    };
    const timeouts = [...draft.content.timeouts, timeout];
    return type(
      { timeouts },
      { kind: 'timeout', side, calledAt, timeout, game: gameOf(draft) },
    )(draft);
  };

/** Any other change to the content. `step` has the `kind` that Undo names it by, and any `key`. */
export const type =
  (changes, step = { kind: 'typed' }) =>
  draft =>
    keepingQuinzes(draft, withStep(tryAgain(draft), changes, step));

/** Replaces the entry with the same id in a list, or else adds it. */
export const putEntry = (list, entry) => draft => {
  const entries = draft.content[list];
  const old = entries.find(each => idOf(each) === idOf(entry));
  const changed = old ? entries.map(each => (each === old ? entry : each)) : [...entries, entry];
  return type({ [list]: changed }, { kind: `${list}.${old ? 'changed' : 'added'}` })(draft);
};

export const removeEntry = (list, entry) => draft => {
  const left = draft.content[list].filter(each => idOf(each) !== idOf(entry));
  return type({ [list]: left }, { kind: `${list}.removed` })(draft);
};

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

/** The same where sets come as they are typed in, and the last goes when it is `cleared`. */
export const typeFinalScore = (index, side, score, cleared) => (draft, bundle) => {
  const withSets = (latest, sets) =>
    type({ sets }, { kind: 'typed', key: `sets.${index}` })(latest);
  const { sets } = draft.content;
  const lacking = Array.from({ length: index + 1 - sets.length }, () => newSet(bundle.format));
  const typed = typeScore(index, side, score)(withSets(draft, [...sets, ...lacking]), bundle);
  const last = typed.content.sets.at(-1);
  return cleared && !last.home && !last.away
    ? withSets(typed, typed.content.sets.slice(0, -1))
    : typed;
};

/** A match that is given up ends with the last point that was tapped. */
export const chooseEnding =
  (ending, winner) =>
  (draft, { format }) => {
    const lastPoint = draft.steps.filter(step => step.at).pop();
    const changes = { ending, ...(winner !== undefined && { winner }) };
    if (lastPoint && !winnerOnSets(format, draft.content.sets))
      changes.endedAt = ending === 'retired' ? instant(lastPoint.at) : null;
    return type(changes, { kind: 'ending', key: 'ending' })(draft);
  };

/** A new incident, at the minute counted from the start. */
export const addIncident = now => draft => {
  const minutes = Math.ceil((now - Date.parse(draft.content.startedAt)) / 60000);
  const minute = minutes > 0 && minutes <= LIMITS.minute ? minutes : 0;
  return putEntry('incidents', { id: nanoid(), minute, text: '' })(draft);
};

/** What is written in an incident is out of Undo's reach. */
export const writeIncident = (id, changes) => draft => {
  const incidents = draft.content.incidents.map(each =>
    each.id === id ? { ...each, ...changes } : each,
  );
  return withLastingChange(tryAgain(draft), { ...draft.content, incidents });
};

export const takeOver = draft => ({ ...draft, tookOver: true });

export const noteStandIn = player => draft => ({ ...draft, standIns: [...draft.standIns, player] });

export const confirmDay = draft => ({ ...draft, dayConfirmed: true });

export const undo = (draft, { format }) => withoutLastStep(tryAgain(draft), format);
