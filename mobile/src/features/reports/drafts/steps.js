// A draft's `steps` are what Undo can take back, oldest first. Each has a `kind`, and the fields of
// the content as they were `before` it. A run of typing in one place is one step, known by its `key`.
// A point, a quinze and a timeout are taken back by rule, so that a long match stores little.
import { takeBackPoint } from '@pelota/rules/match/scoring';
import { keepingQuinzes } from './quinzes';

/** Steps that hold a copy of their fields. More could outgrow what a phone stores under one key. */
const MOST_COPIES = 40;
const BY_RULE = { point: ['sets'], quinze: ['sets'], timeout: ['timeouts'] };

export const lastStep = ({ steps }) => steps[steps.length - 1];

const changedFields = (before, after) =>
  Object.keys(after).filter(
    field => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );

/** The draft with `changes` to its content, as one more step. */
export function withStep(draft, changes, step) {
  const fields = changedFields(draft.content, changes);
  if (!fields.length) return draft;
  const content = { ...draft.content, ...changes };
  const before = Object.fromEntries(fields.map(field => [field, draft.content[field]]));
  const last = lastStep(draft);
  const steps =
    step.key && step.key === last?.key
      ? [...draft.steps.slice(0, -1), { ...last, before: { ...before, ...last.before } }]
      : [...draft.steps, { ...step, before }];
  const copies = steps.filter(each => each.before);
  const dropped = copies[copies.length - MOST_COPIES - 1];
  return { ...draft, content, steps: steps.slice(steps.indexOf(dropped) + 1) };
}

/** The draft with a content that someone else has changed. Undo must not take their work back. */
export function withOthersChanges(draft, content) {
  if (content === draft.content) return draft;
  const changed = changedFields(draft.content, content);
  const untouched = ({ kind, before }) =>
    ![...(BY_RULE[kind] ?? []), ...Object.keys(before ?? {})].some(field =>
      changed.includes(field),
    );
  return { ...draft, content, steps: draft.steps.filter(untouched) };
}

export function withoutLastStep(draft, format) {
  const step = lastStep(draft);
  if (!step) return draft;
  const content = { ...draft.content, ...step.before };
  if (step.kind === 'point') content.sets = takeBackPoint(format, content.sets, step);
  if (step.kind === 'timeout') content.timeouts = content.timeouts.slice(0, -1);
  const undone = { ...draft, content, steps: draft.steps.slice(0, -1) };
  return ['point', 'quinze'].includes(step.kind)
    ? { ...undone, quinzes: step.quinzesBefore }
    : keepingQuinzes(draft, undone);
}
