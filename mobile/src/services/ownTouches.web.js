const keep = event => event.preventDefault();

/** A browser takes a quick stroke for a fling, and would spend the next tap on stopping it. */
export function ownTouches(element) {
  element?.addEventListener('touchmove', keep, { passive: false });
}
