import { type } from '../drafts/edits';

/** One of a report's lists, with the ways to change it. Putting past its end adds an entry. */
export function listOf({ draft, edit }, name) {
  const change = revise => edit(latest => type({ [name]: revise(latest.content[name]) })(latest));
  return {
    items: draft.content[name],
    put: (index, changes) =>
      change(items =>
        Object.assign([...items], {
          [Math.min(index, items.length)]: { ...items[index], ...changes },
        }),
      ),
    remove: index => change(items => items.filter((_, each) => each !== index)),
  };
}
