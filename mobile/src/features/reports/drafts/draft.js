// A report as this phone holds it, and how what the server says changes it. All of it is pure.
//
// - `report`: the server's version that the edits are based on
// - `content`: what the official sees and edits
// - `steps`: what Undo can take back (see edits.js)
// - `standIns`: players found by a search, whom the match's bundle may not list yet
// - `unanswered`: a save that may or may not have arrived, to be sent again unchanged
// - `problem`: why nothing is being sent: `{kind}` is 'conflict' or 'signed' (with the server's
//   `current` version), 'refused' (with its `message` and any `fields`, which are not stored),
//   or 'unsendable' (with a `code`)
// - `signing`: 'sent' while a signature is on its way, 'unanswered' until its fate is known, else unset
// - `dayConfirmed`: the official has said that this is the match, though it is not today's
// - `redSide` (home if unset) and `quinzes` (see quinzes.js): the scoreboard's own, and never sent
// - `overruledSeen`: the revision up to which they have accepted another official's replacements
import { messages, t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { draftErrors, typingErrors } from '@pelota/rules/report/checks';
import { contentOf, emptyContent, sameContent } from '@pelota/rules/report/content';
import { combine, isStillLost, withSections } from '@pelota/rules/report/sections';
import { followLineup } from '@pelota/rules/report/starters';
import { withOthersChanges, withStep } from './steps';

export const draftFrom = report => ({
  report,
  content: contentOf(report),
  steps: [],
  standIns: [],
  unanswered: null,
  problem: null,
});

/** Whether this phone holds something that the server may lack. */
export const isUnsent = draft =>
  Boolean(draft.unanswered || draft.problem) || !sameContent(draft.content, draft.report);

export const sameTeams = (one, other) => String(teamIdsOf(one)) === String(teamIdsOf(other));

export const errorsOf = ({ bundle, draft }) => ({
  ...draft.problem?.fields,
  ...typingErrors(draft.content, bundle.format, bundle.match),
});

/** The body of the next save, or null if there is nothing that can be sent. */
export function nextSave({ bundle, draft }) {
  if (draft.problem) return null;
  if (draft.unanswered) return draft.unanswered;
  return isUnsent(draft) &&
    !Object.keys(draftErrors(draft.content, bundle.format, bundle.match)).length
    ? { ...draft.content, revision: draft.report.revision, prefill: draft.report.prefill }
    : null;
}

const stuck = (draft, kind, more) => ({ ...draft, problem: { kind, ...more } });

/** A lower revision means that the server was restored from a backup, and has lost what it was sent. */
const wasRestored = (draft, report) => report.revision < draft.report.revision;

/** This phone's edits joined with the server's `report`: see `combine`. */
export function combined(draft, report, sent = draft.problem?.sent) {
  const { prefill } = draft.report;
  const current = content =>
    prefill && report.prefill ? followLineup(content, report, prefill, report.prefill) : content;
  const versions = wasRestored(draft, report)
    ? { base: emptyContent() }
    : { base: current(draft.report), sent: sent && current(sent) };
  return combine({ ...versions, mine: current(draft.content), theirs: report }, report);
}

/** The draft on top of the server's `report`. Where both changed a section, this phone's stays. */
const rebased = (draft, report, sent) => ({
  ...withOthersChanges(draft, combined(draft, report, sent).content),
  report,
  problem: null,
});

const holdsMore = (draft, report) => isUnsent(draft) || wasRestored(draft, report);

const withOtherTeams = (draft, report) =>
  holdsMore(draft, report)
    ? stuck(draft, 'unsendable', { code: 'sides_undecided' })
    : draftFrom(report);

const onceSigned = (draft, report) =>
  holdsMore(draft, report) && !sameContent(combined(draft, report).content, report)
    ? stuck(draft, 'signed', { current: report })
    : { ...draftFrom(report), overruledSeen: draft.overruledSeen };

/** The save is sent again first, and its answer says what became of it. */
const whileUnanswered = draft => ({ ...draft, problem: null });

const besideServersDraft = (draft, report, sent) =>
  combined(draft, report, sent).clashes.length
    ? stuck(draft, 'conflict', { current: report, sent })
    : rebased(draft, report, sent);

/** The draft once the server's `report` is known. `sent` is a save that the report may hold. */
export function reconcile(draft, report, sent = draft.problem?.sent) {
  if (!sameTeams(draft.report, report)) return withOtherTeams(draft, report);
  if (isSigned(report)) return onceSigned(draft, report);
  if (draft.unanswered) return whileUnanswered(draft);
  return besideServersDraft(draft, report, sent);
}

export const isAnswer = ({ error }) =>
  !error || (error.status < 500 && ![401, 408, 429].includes(error.status));

const SHUT_OUT = messages({
  no_access: 'You are no longer an official of this match.',
  not_found: 'This match is no longer on the calendar.',
  sides_undecided: 'The teams of this match have changed.',
});

export const isShutOut = error => error.code in SHUT_OUT;

export const shutOut = (draft, error) => stuck(draft, 'unsendable', { code: error.code });

/** Why a draft was refused, or cannot be sent. */
export const reasonOf = ({ code, message }) =>
  SHUT_OUT[code] ??
  message ??
  t('The federation did not accept the report. Send it again to see why.');

/** The draft once its unanswered save has an answer. */
export function afterSave(sent, { data, error }) {
  // Being turned away says nothing of whether an earlier try arrived, so the save stays unanswered.
  if (error && isShutOut(error)) return shutOut(sent, error);
  const draft = { ...sent, unanswered: null };
  // The server stores what was sent, but for starters that have followed a newer lineup.
  if (data) return rebased({ ...draft, report: { ...draft.report, ...sent.unanswered } }, data);
  if (error.current) return reconcile(draft, error.current, sent.unanswered);
  return sameContent(draft.content, sent.unanswered)
    ? stuck(draft, 'refused', { message: error.message, fields: error.hints ?? error.fields })
    : draft;
}

/** The official's choice in a conflict: in the sections that clash, this phone's version stays. */
export const keepMine = draft =>
  draft.problem?.current ? { ...rebased(draft, draft.problem.current), unanswered: null } : draft;

/** The other choice, which Undo can take back. */
export function takeTheirs(draft) {
  const report = draft.problem?.current;
  if (!report) return draft;
  const kept = keepMine(draft);
  const content = withSections(kept.content, report, combined(draft, report).clashes, report);
  return withStep(kept, content, { kind: 'version' });
}

/** What other officials have replaced of this one's work, and this one has not yet answered. */
export const overruledIn = ({ report, content, overruledSeen = 0 }) =>
  report.overruled.filter(
    loss => loss.revision > overruledSeen && isStillLost(content, loss, report),
  );

export const tryAgain = draft =>
  draft.problem?.kind === 'refused' ? { ...draft, problem: null } : draft;

/** Whether the draft can never be sent as things stand, and is only kept to be read. */
export const isStranded = draft => ['signed', 'unsendable'].includes(draft.problem?.kind);
