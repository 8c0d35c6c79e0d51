// not-a-message: a selector.

/** Whether any screen, in front or underneath, has text in a field. */
export const holdsText = () =>
  [...document.querySelectorAll('input, textarea')].some(each => each.value);
