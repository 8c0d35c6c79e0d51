// A draft's `steps` are what Undo can take back, oldest first. Each has a `kind`, and the places (see
// places.js) as they were `before` it. A run of typing in one place is one step, known by its `key`.
// A point and a quinze are taken back by rule, so that a long match stores little.
import { takeBackPoint } from '@pelota/rules/match/scoring';
import { SCORE, changedPlaces, contentFrom, pick, placesOf } from './places';
import { keepingQuinzes } from './quinzes';

/** Steps that hold a copy of their places. More could outgrow what a phone stores under one key. */
const MOST_COPIES = 60;

const isRally = step => ['point', 'quinze'].includes(step.kind);

export const lastStep = ({ steps }) => steps[steps.length - 1];

/** The draft with `changes` to its content, as one more step. */
export function withStep(draft, changes, step) {
  const content = { ...draft.content, ...changes };
  const [was, is] = [draft.content, content].map(placesOf);
  const changed = changedPlaces(was, is);
  if (!changed.length) return draft;
  const before = pick(was, changed);
  const order = changed.some(place => !(place in is)) ? Object.keys(was) : undefined;
  const last = lastStep(draft);
  const steps =
    step.key && step.key === last?.key
      ? [...draft.steps.slice(0, -1), { ...last, before: { ...before, ...last.before } }]
      : [...draft.steps, { ...step, before, order }];
  const copies = steps.filter(each => each.before);
  const dropped = copies[copies.length - MOST_COPIES - 1];
  return { ...draft, content, steps: steps.slice(steps.indexOf(dropped) + 1) };
}

/** The draft without the steps that would reach any of these places. */
export function forgetSteps(draft, places) {
  const lost = places.some(place => SCORE.includes(place)) ? [...places, ...SCORE] : places;
  const reaches = step =>
    (isRally(step) ? SCORE : Object.keys(step.before)).some(place => lost.includes(place));
  return places.length ? { ...draft, steps: draft.steps.filter(step => !reaches(step)) } : draft;
}

/** The draft with a change that Undo must never take back: another official's, or written words. */
export const withLastingChange = (draft, content) =>
  forgetSteps({ ...draft, content }, changedPlaces(placesOf(draft.content), placesOf(content)));

export function withoutLastStep(draft, format) {
  const step = lastStep(draft);
  if (!step) return draft;
  // An entry that was removed goes back to where it stood.
  const formerOrder = pick({}, step.order ?? []);
  const content = contentFrom({ ...formerOrder, ...placesOf(draft.content), ...step.before });
  if (step.kind === 'point') content.sets = takeBackPoint(format, content.sets, step);
  const undone = { ...draft, content, steps: draft.steps.slice(0, -1) };
  if (step.kind === 'version') return { ...undone, tookOver: true };
  return isRally(step) ? { ...undone, quinzes: step.quinzesBefore } : keepingQuinzes(draft, undone);
}
