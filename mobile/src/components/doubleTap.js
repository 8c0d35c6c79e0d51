const WITHIN_MS = 500;
const WITHIN_POINTS = 24;

/** The last tap's place and time, and whether it has `moved` something else under the finger. */
let last = {};

/** Says that the last tap has changed what lies under the finger, as when it closes a sheet. */
export function ignoreSecondTap() {
  if (!last.handled) last.moved = true;
}

/** The same, where the change came with the server's answer to that tap. */
export function ignoreSecondTapSinceAnswer() {
  last.moved = true;
}

/** A press handler that is deaf to the second half of such a double tap. */
export const unlessSecondTap = onPress => event => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const at = Date.now();
  // A press from a keyboard or a screen reader has no place.
  const samePlace = Boolean(x || y) && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
  if (last.moved && samePlace && at - last.at < WITHIN_MS) return;
  const tap = (last = { x, y, at });
  // What changes later, as when the server answers, is not the tap's doing.
  setTimeout(() => (tap.handled = true));
  onPress?.(event);
};
