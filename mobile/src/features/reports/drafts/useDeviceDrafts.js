import { useSelector } from 'react-redux';
import { errorsOf, isUnsent, overruledIn } from './draft';
import { selectEntries } from './draftsSlice';

const STATES = {
  attention: { title: 'Needs attention', tone: 'bad', icon: 'alert-circle' },
  unsent: { title: 'On this phone', tone: 'caution', icon: 'cellphone' },
  sent: { title: 'Sent', tone: 'good', icon: 'cloud-check' },
  signing: { title: 'Checking the signature', tone: 'caution', icon: 'cloud-question' },
  sentBack: { title: 'Ready offline', tone: 'muted', icon: 'cloud-download' },
  ready: { title: 'Ready offline', tone: 'muted', icon: 'cloud-download' },
  signed: { title: 'Signed', tone: 'good', icon: 'check-decagram' },
};

function stateName(entry) {
  const { draft } = entry;
  if (draft.problem) return 'attention';
  if (draft.report.status === 'signed') return 'signed';
  if (draft.signing) return 'signing';
  if (Object.keys(errorsOf(entry)).length || overruledIn(draft).length) return 'attention';
  if (isUnsent(draft)) return 'unsent';
  if (draft.report.authorId) return 'sent';
  return draft.report.reopenReason ? 'sentBack' : 'ready';
}

const summaries = new WeakMap();

/** Where a report stands: its `match`, the `revision` that it came to stand so at, and its state's `name`, `title`, `tone` and `icon`. */
export function summaryOf(entry) {
  if (!summaries.has(entry)) {
    const name = stateName(entry);
    summaries.set(entry, {
      match: entry.bundle.match,
      revision: entry.draft.report.revision,
      name,
      ...STATES[name],
    });
  }
  return summaries.get(entry);
}

export const isOnlyHere = ({ name }) => name === 'unsent' || name === 'attention';

const selectSummaries = state =>
  Object.values(selectEntries(state))
    .filter(entry => entry.bundle)
    .map(summaryOf);
const sameSummaries = (a, b) =>
  a.length === b.length &&
  a.every(({ match, name }, index) => match === b[index].match && name === b[index].name);

/** The summary of each report on this phone. Scoring a point does not render its user again. */
export const useDeviceDrafts = () => useSelector(selectSummaries, sameSummaries);
