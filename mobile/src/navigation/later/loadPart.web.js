import { fetchScript } from '@pelota/rules/fetchScript';
import { holdsText } from './holdsText';

const TIMEOUT_MS = 30000;
const RELOADED_FOR = 'reloadedFor';

const exportsByPart = new Map();
const arrivals = new EventTarget();

/** Gives the function that stops watching. */
export function watchArrivals(listener) {
  arrivals.addEventListener('arrival', listener);
  return () => arrivals.removeEventListener('arrival', listener);
}

/** A part's components by name, once it has arrived. */
export const exportsOf = part => exportsByPart.get(part.name);

/** Only once for the same files, since a server that lacks its own would be asked for ever. */
function reloadFor(files) {
  try {
    if (holdsText() || sessionStorage.getItem(RELOADED_FOR) === String(files)) return;
    sessionStorage.setItem(RELOADED_FOR, String(files));
    location.reload();
  } catch {
    // With no storage, the reader is asked.
  }
}

async function fetchAndOpen({ name, files, open }) {
  const answers = await Promise.all(files.map(file => fetchScript(file, TIMEOUT_MS)));
  if (answers.includes('unreachable')) return 'unreachable';
  const opened = !answers.includes('gone') && (await open().catch(reportError));
  if (opened) {
    exportsByPart.set(name, opened);
    arrivals.dispatchEvent(new Event('arrival'));
    return 'here';
  }
  if (navigator.onLine) reloadFor(files);
  return 'gone';
}

const loading = new Map();

/**
 * Gives 'here', 'unreachable' if another try may do, or 'gone' if only a new page will. The page then
 * loads again by itself, unless that would lose typed text.
 */
export function loadPart(part) {
  if (!loading.has(part.name))
    loading.set(
      part.name,
      fetchAndOpen(part).finally(() => loading.delete(part.name)),
    );
  return loading.get(part.name);
}
