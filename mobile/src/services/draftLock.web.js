import { nanoid } from '@reduxjs/toolkit';

const KEY = 'draft-writer';

/** The tab that claimed last is the only one to write drafts. The others hear `onLost`. */
export function claimDrafts(onLost) {
  const mark = nanoid();
  const isHeld = () => localStorage.getItem(KEY) === mark;
  const check = () => isHeld() || onLost();
  localStorage.setItem(KEY, mark);
  window.addEventListener('storage', check);
  return { isHeld, release: () => window.removeEventListener('storage', check) };
}
