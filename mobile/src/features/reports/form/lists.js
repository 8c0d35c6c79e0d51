import { ignoreSecondTap } from '../../../components/doubleTap';
import { putEntry, removeEntry } from '../drafts/edits';

/** One of a report's lists of people or entries, with the ways to change it. */
export const listOf = ({ draft, edit }, name) => ({
  items: draft.content[name],
  put: entry => edit(putEntry(name, entry)),
  remove(entry) {
    ignoreSecondTap();
    edit(removeEntry(name, entry));
  },
});
