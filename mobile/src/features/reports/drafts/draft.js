// A report as this phone holds it, and how what the server says changes it. All of it is pure.
//
// - `report`: the server's version that the edits are based on
// - `content`: what the official sees and edits
// - `steps`: what Undo can take back (see edits.js)
// - `standIns`: players found by a search, whom the match's bundle may not list yet
// - `unanswered`: a save that may or may not have arrived, to be sent again unchanged
// - `tookOver`: the official has asked for the keys or has a rival score, and no other has replaced it
// - `otherPhone`: the server's score is this official's, but came from another phone
// - `lostKeysAt`: this phone's score when another's last took its keys away
// - `clash`: the server has another score. This phone's is not sent until the official chooses.
// - `problem`: why nothing is being sent: `{kind}` is 'signed' (with the server's `current` version),
//   'refused' (with its `message` and any `fields`, which are not stored), or 'unsendable' (with a `code`)
// - `signing`: 'sent' while a signature is on its way, 'unanswered' until its fate is known, else unset
// - `dayConfirmed`: the official has said that this is the match, though it is not today's
// - `redSide` (home if unset) and `quinzes` (see quinzes.js): the scoreboard's own, and never sent
import { messages, t } from '@pelota/rules/language';
import { scoreLine, teamIdsOf } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { draftErrors, typingErrors } from '@pelota/rules/report/checks';
import { contentOf, emptyContent, sameContent } from '@pelota/rules/report/content';
import { sameScore } from '@pelota/rules/report/scorer';
import { followLineup } from '@pelota/rules/report/starters';
import { merge, scoresClash } from './merge';
import { SCORE, pick, scoreDiffers } from './places';
import { forgetSteps, withLastingChange, withStep } from './steps';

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

/** Whether this phone may change the score. A version of its own stays its own to go on with. */
export const hasKeys = ({ report, content, tookOver, otherPhone }) =>
  Boolean((report.hasKeys && !otherPhone) || tookOver) || !sameScore(content, report);

/** The draft after an official's edit. A tap that crossed with the loss of the keys counts for nothing. */
export function afterEdit(draft, edited) {
  if (!hasKeys(draft) && !edited.tookOver && scoreDiffers(draft.content, edited.content))
    return draft;
  return edited.clash && sameScore(edited.content, edited.report) ? keepMine(edited) : edited;
}

/** The fields that are sent together, or not at all. */
const PARTS = [
  SCORE,
  ['starters', 'substitutions'],
  ['timeouts'],
  ['incidents'],
  ['ballsUsed', 'ballsBroken'],
];

/** The content, but with the server's version of each part that must wait. So no fault holds up the rest. */
function sendable({ bundle, draft }) {
  const faults = Object.keys(draftErrors(draft.content, bundle.format, bundle.match));
  const waiting = [...faults.map(path => path.split('.')[0]), ...(draft.clash ? SCORE : [])];
  const held = PARTS.filter(part => part.some(field => waiting.includes(field)));
  return { ...draft.content, ...pick(draft.report, held.flat()) };
}

/** The body of the next save, or null if there is nothing that can be sent. */
export function nextSave(entry) {
  const { problem, unanswered, report } = entry.draft;
  if (problem || unanswered) return problem ? null : unanswered;
  const content = sendable(entry);
  return sameContent(content, report)
    ? null
    : { ...content, revision: report.revision, prefill: report.prefill };
}

const stuck = (draft, kind, more) => ({ ...draft, problem: { kind, ...more } });

/** A lower revision means that the server was restored from a backup, and has lost what it was sent. */
const wasRestored = (draft, report) => report.revision < draft.report.revision;

/** The draft on top of the server's `report`. */
function rebased(draft, report) {
  const { prefill } = draft.report;
  const current = content =>
    prefill && report.prefill ? followLineup(content, report, prefill, report.prefill) : content;
  const base = wasRestored(draft, report) ? emptyContent() : current(draft.report);
  const versions = { base, mine: current(draft.content), theirs: report };
  const clash = draft.clash ? !sameScore(draft.content, report) : scoresClash(versions);
  const content = merge(versions, clash);
  const tookOver = (clash || draft.tookOver) && sameScore(content, draft.content);
  const next = { ...withLastingChange(draft, content), report, clash, tookOver, problem: null };
  if (!sameScore(report, draft.report))
    next.otherPhone =
      report.hasKeys && Boolean(report.scorerId) && !sameScore(report, draft.content);
  if (hasKeys(next) || !hasKeys(draft)) return next;
  return { ...forgetSteps(next, SCORE), lostKeysAt: scoreLine({ sets: draft.content.sets }) };
}

const holdsMore = (draft, report) => isUnsent(draft) || wasRestored(draft, report);

const withOtherTeams = (draft, report) =>
  holdsMore(draft, report)
    ? stuck(draft, 'unsendable', { code: 'sides_undecided' })
    : draftFrom(report);

const onceSigned = (draft, report) =>
  holdsMore(draft, report) && !sameContent(rebased(draft, report).content, report)
    ? stuck(draft, 'signed', { current: report })
    : draftFrom(report);

/** The draft once the server's `report` is known. */
export function reconcile(draft, report) {
  if (!sameTeams(draft.report, report)) return withOtherTeams(draft, report);
  if (isSigned(report)) return onceSigned(draft, report);
  // The save is sent again first, and its answer says what became of it.
  return draft.unanswered ? { ...draft, problem: null } : rebased(draft, report);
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
export function afterSave(entry, { data, error }) {
  // Being turned away says nothing of whether an earlier try arrived, so the save stays unanswered.
  if (error && isShutOut(error)) return shutOut(entry.draft, error);
  const sent = contentOf(entry.draft.unanswered);
  const draft = { ...entry.draft, unanswered: null };
  // The server has stored what was sent. Whatever differs from that in its answer came later.
  if (data) return reconcile({ ...draft, report: { ...draft.report, ...sent } }, data);
  if (error.current) return reconcile(draft, error.current);
  return sameContent(sendable(entry), sent)
    ? stuck(draft, 'refused', { message: error.message, fields: error.hints ?? error.fields })
    : draft;
}

/** The official's choice between two scores. Sending this phone's takes the score over. */
export const keepMine = draft => ({ ...draft, clash: false });

/** The other choice, which Undo can take back until that score moves. */
export const takeTheirs = draft =>
  draft.clash
    ? withStep({ ...keepMine(draft), tookOver: false, lostKeysAt: '' }, pick(draft.report, SCORE), {
        kind: 'version',
      })
    : draft;

export const tryAgain = draft =>
  draft.problem?.kind === 'refused' ? { ...draft, problem: null } : draft;

/** Whether the draft can never be sent as things stand, and is only kept to be read. */
export const isStranded = draft => ['signed', 'unsendable'].includes(draft.problem?.kind);
