import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Not one timer set for midnight, which a sleeping device or a change of zone would put out.
const CHECK_MS = 20000;

const listeners = new Set();
const check = () => listeners.forEach(listener => listener());
let timer, appState;

function subscribe(listener) {
  if (!listeners.size) {
    timer = setInterval(check, CHECK_MS);
    appState = AppState.addEventListener('change', check);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size) return;
    clearInterval(timer);
    appState.remove();
  };
}

const startOfToday = () => new Date().setHours(0, 0, 0, 0);

/** When today began. A component that says "Today" or "Tomorrow" calls it, to be drawn again when that changes. */
export const useToday = () => useSyncExternalStore(subscribe, startOfToday);
