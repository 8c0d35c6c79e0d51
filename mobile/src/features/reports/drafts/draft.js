// A report as this phone holds it, and how what the server says changes it. All of it is pure.
//
// - `report`: the server's version that the edits are based on
// - `content`: what the official sees and edits
// - `steps`: what Undo can take back (see edits.js)
// - `standIns`: players found by a search, whom the match's sheet may not list yet
// - `unanswered`: a save that may or may not have arrived, to be sent again unchanged
// - `problem`: why nothing is being sent: `{kind}` is 'conflict' or 'signed' (with the server's
//   `current` version), 'refused' (with its `message` and any `fields`), or 'unsendable'
import { teamIdsOf } from '@pelota/rules/matches';
import { draftErrors } from '@pelota/rules/reportChecks';
import { contentOf, sameContent } from '@pelota/rules/reportContent';

const TEAMS_CHANGED = 'The teams of this match have changed.';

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

export const errorsOf = ({ sheet, draft }) => ({
  ...draft.problem?.fields,
  ...draftErrors(draft.content, sheet.format, sheet.match),
});

/** The body of the next save, or null if there is nothing that can be sent. */
export function nextSave(entry) {
  const { draft } = entry;
  if (draft.problem) return null;
  if (draft.unanswered) return draft.unanswered;
  return isUnsent(draft) && !Object.keys(errorsOf(entry)).length
    ? { ...draft.content, revision: draft.report.revision }
    : null;
}

const stuck = (draft, kind, more) => ({ ...draft, problem: { kind, ...more } });

/** The draft once the server's `report` is known. */
export function reconcile(draft, report) {
  const based = { ...draft, report, problem: null };
  const adopted = { ...draftFrom(report), standIns: draft.standIns };
  // A lower revision means that the server was restored from a backup, and has lost what was sent.
  const needed = isUnsent(draft) || report.revision < draft.report.revision;

  if (!sameTeams(draft.report, report))
    return needed ? stuck(draft, 'unsendable', { message: TEAMS_CHANGED }) : draftFrom(report);
  if (report.status === 'signed')
    return needed && !sameContent(draft.content, report)
      ? stuck(draft, 'signed', { current: report })
      : adopted;
  if (draft.unanswered) return { ...draft, problem: null };
  if (sameContent(draft.content, report)) return based;
  if (!needed) return adopted;

  const untouched =
    sameContent(draft.report, report) ||
    (!report.authorId && report.revision === draft.report.revision);
  return untouched ? based : stuck(draft, 'conflict', { current: report });
}

export const isAnswer = ({ error }) =>
  !error || (error.status < 500 && ![401, 408, 429].includes(error.status));

const SHUT_OUT = {
  no_access: 'You are no longer an official of this match.',
  not_found: 'This match is no longer on the calendar.',
  sides_undecided: TEAMS_CHANGED,
};

export const isShutOut = error => error.code in SHUT_OUT;

export const shutOut = (draft, error) =>
  stuck(draft, 'unsendable', { message: SHUT_OUT[error.code] });

/** The draft once its unanswered save has an answer. */
export function afterSave(sent, { data, error }) {
  // Being turned away says nothing of whether an earlier try arrived, so the save stays unanswered.
  if (error && isShutOut(error)) return shutOut(sent, error);
  const draft = { ...sent, unanswered: null };
  if (data) return { ...draft, report: data };
  if (error.current) return reconcile(draft, error.current);
  return sameContent(draft.content, sent.unanswered)
    ? stuck(draft, 'refused', { message: error.message, fields: error.fields })
    : draft;
}

/** The official's choice in a conflict: this phone's version replaces the server's. */
export const keepMine = draft => ({
  ...draft,
  report: draft.problem.current,
  unanswered: null,
  problem: null,
});

/** The other choice: the server's version replaces this phone's. */
export const takeTheirs = draft => draftFrom(draft.problem.current);

export const tryAgain = draft =>
  draft.problem?.kind === 'refused' ? { ...draft, problem: null } : draft;

/** Whether the draft can never be sent as things stand, and is only kept to be read. */
export const isStranded = draft => ['signed', 'unsendable'].includes(draft.problem?.kind);
