// Each runs in the page, and lists what is wrong with its text.

/** Text that runs past a side of the screen, outside whatever is made to move sideways. */
export function strayText() {
  const movable = element =>
    element &&
    (element.dataset.testid === 'bracket-frame' ||
      element.ariaHidden === 'true' ||
      getComputedStyle(element).overflowX === 'auto' ||
      movable(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > window.innerWidth + 1) && !movable(element);
    })
    .map(element => `off screen: ${element.textContent}`);
}

/** Text that its box shortens, or in which a word is broken over two lines. */
export function cutText() {
  function breaksWord(node) {
    return [...(node.data ?? '').matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(box => box.top)).size > 1;
    });
  }
  const isCut = element =>
    element.scrollWidth > element.clientWidth + 1 ||
    (getComputedStyle(element).overflowY !== 'visible' &&
      element.scrollHeight > element.clientHeight + 9);
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(element => element.clientWidth > 0 && element.checkVisibility())
    .filter(element => isCut(element) || [...element.childNodes].some(breaksWord))
    .map(element => `cut off: ${element.textContent}`);
}

/** All that the page shows or speaks. */
export const allText = () =>
  [...document.querySelectorAll('body *')]
    .flatMap(element => [
      ...[...element.childNodes].map(node => node.data),
      element.ariaLabel,
      element.placeholder,
    ])
    .filter(Boolean);
