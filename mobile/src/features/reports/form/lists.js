import { ignoreSecondTap } from '../../../components/doubleTap';
import { type } from '../drafts/edits';

/** One of a report's lists, with the ways to change it. Putting past its end adds an entry. */
export function listOf({ draft, edit }, name) {
  const change = revise =>
    edit(latest => {
      const [items, step] = revise(latest.content[name]);
      return type({ [name]: items }, step)(latest);
    });
  return {
    items: draft.content[name],
    put: (index, changes, step) =>
      change(items => [
        Object.assign([...items], {
          [Math.min(index, items.length)]: { ...items[index], ...changes },
        }),
        step ?? { kind: `${name}.${items[index] ? 'changed' : 'added'}`, key: `${name}.${index}` },
      ]),
    remove(index) {
      ignoreSecondTap();
      change(items => [items.filter((_, each) => each !== index), { kind: `${name}.removed` }]);
    },
  };
}
