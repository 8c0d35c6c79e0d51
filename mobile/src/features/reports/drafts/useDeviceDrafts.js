import { marked, t } from '@pelota/rules/language';
import { isSigned } from '@pelota/rules/match/state';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isOwnMatch } from '../ownMatch';
import { errorsOf, isStranded, isUnsent } from './draft';
import { selectEntries } from './draftsSlice';

const STATES = {
  attention: { title: marked('Needs attention'), tone: 'bad', icon: 'alert-circle' },
  stranded: { title: marked('Needs attention'), tone: 'bad', icon: 'alert-circle' },
  unsent: { title: marked('On this phone'), tone: 'caution', icon: 'cellphone' },
  sent: { title: marked('Sent|report'), tone: 'good', icon: 'cloud-check' },
  signing: { title: marked('Checking the signature'), tone: 'caution', icon: 'cloud-question' },
  sentBack: { title: marked('Ready offline'), tone: 'muted', icon: 'cloud-download' },
  ready: { title: marked('Ready offline'), tone: 'muted', icon: 'cloud-download' },
  signed: { title: marked('Signed|report'), tone: 'good', icon: 'check-decagram' },
};

function stateName(entry) {
  const { draft } = entry;
  if (draft.problem) return isStranded(draft) ? 'stranded' : 'attention';
  if (isSigned(draft.report)) return 'signed';
  if (draft.signing) return 'signing';
  if (Object.keys(errorsOf(entry)).length || draft.clash) return 'attention';
  if (isUnsent(draft)) return 'unsent';
  if (draft.report.authorId) return 'sent';
  return draft.report.reopenReason ? 'sentBack' : 'ready';
}

const summaries = new WeakMap();

/** Where a report stands: its `match`, whether it is `forOwnTeam`, the `revision` that it came to stand so at, and its state's `name`, `title`, `tone` and `icon`. */
export function summaryOf(entry) {
  if (!summaries.has(entry)) {
    const name = stateName(entry);
    const { title, tone, icon } = STATES[name];
    summaries.set(entry, {
      match: entry.bundle.match,
      forOwnTeam: isOwnMatch(entry.bundle),
      revision: entry.draft.report.revision,
      name,
      tone,
      icon,
      // A summary outlasts a change of language.
      get title() {
        return t(title);
      },
    });
  }
  return summaries.get(entry);
}

export const isOnlyHere = ({ name }) => ['unsent', 'attention', 'stranded'].includes(name);

const selectSummaries = (state, userId) =>
  Object.values(selectEntries(state, userId))
    .filter(entry => entry.bundle)
    .map(summaryOf);

/** How many of a person's reports the server lacks. */
export const selectUnsentCount = (state, userId) =>
  selectSummaries(state, userId).filter(isOnlyHere).length;

const sameSummaries = (a, b) =>
  a.length === b.length &&
  a.every(({ match, name }, index) => match === b[index].match && name === b[index].name);

/**
 * The summary of each report on this phone. A screen that is out of sight keeps the last that it
 * showed, since the screens under the scoreboard would otherwise be drawn again at each point and save.
 */
export function useDeviceDrafts() {
  const focused = useIsFocused();
  const [shown, setShown] = useState([]);
  const latest = useSelector(state => (focused ? selectSummaries(state) : shown), sameSummaries);
  if (!sameSummaries(latest, shown)) setShown(latest);
  return latest;
}
