// A feature cannot import those above it, so it says what has happened and they listen. Each
// `listeners.js` under features/ maps the names of events to functions of `(call, what)`.
import { importDefaults } from './modules.js';

const LISTENERS = await importDefaults(new URL('features/', import.meta.url), /\blisteners\.js$/);

/** Runs an event's listeners in turn, within the call's transaction. */
export async function dispatchEvent(call, name, what) {
  for (const listeners of LISTENERS) await listeners[name]?.(call, what);
}
