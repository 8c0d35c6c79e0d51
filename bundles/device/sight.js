// What a user can see of the laid out views, and which of them a finger lands on.
import { isModal, isScroller } from './layout.js';
import { above, below } from './surface.js';

const ROLES = ['button', 'tab', 'radio', 'link', 'switch'];

export const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
export const isControl = view => ROLES.includes(roleOf(view));

/** The views of the screen in front or, while one is open, of the top sheet or dialog. */
export function inFront(root) {
  const shown = below(root);
  const modal = shown.findLast(isModal);
  return modal ? below(modal) : shown;
}

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';

/** What a screen reader calls a view. */
export const nameOf = view =>
  view.props.accessibilityLabel ??
  below(view)
    .filter(each => each.text && !isHidden(each))
    .map(each => each.text)
    .join(' ');

export function overlap(one, other) {
  const [x, y] = [Math.max(one.x, other.x), Math.max(one.y, other.y)];
  return {
    x,
    y,
    width: Math.max(0, Math.min(one.x + one.width, other.x + other.width) - x),
    height: Math.max(0, Math.min(one.y + one.height, other.y + other.height) - y),
  };
}

const clips = view => isScroller(view) || view.props.overflow === 'hidden';

/** The views that hold one, up to its sheet or the screen. */
export function holders(view) {
  const all = above(view);
  return all.slice(0, all.findIndex(isModal) + 1 || undefined);
}

/** The part of a view's box that nothing cuts off. */
export const shownBox = view =>
  holders(view)
    .filter(each => clips(each) || isModal(each) || !each.parent)
    .reduce((box, each) => overlap(box, each.box), view.box);

const takesTouches = view =>
  !['none', 'box-none'].includes(view.props.pointerEvents) &&
  !holders(view).some(({ props }) => ['none', 'box-only'].includes(props.pointerEvents));

/** The topmost view at a point. */
export const viewAt = (root, [x, y]) =>
  inFront(root).findLast(view => {
    const box = shownBox(view);
    const inside = x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
    return inside && takesTouches(view);
  });
