import { nanoid } from '@reduxjs/toolkit';

const KEY = 'draft-writer';

/** This tab's, for the drafts of everyone who is signed in. */
const mark = nanoid();

/** The tab that claimed last is the only one to write drafts. The others hear `onLost`. */
export function claimDrafts(onLost) {
  // A claim that was lost stays lost, since what it had loaded may be out of date.
  let held = true;
  const isHeld = () => (held &&= localStorage.getItem(KEY) === mark);
  const check = () => isHeld() || onLost();
  localStorage.setItem(KEY, mark);
  window.addEventListener('storage', check);
  return { isHeld, release: () => window.removeEventListener('storage', check) };
}
