/* eslint-env browser */

/**
 * Fetches a script into the browser's cache. A browser remembers a failed import for good, so this
 * comes before one. Gives 'here', 'gone' if the server no longer has it, or 'unreachable'.
 */
export async function fetchScript(address, timeoutMs) {
  try {
    const reply = await fetch(address, { signal: AbortSignal.timeout(timeoutMs) });
    if (reply.status === 404) return 'gone';
    // A hotspot answers any address with its welcome page.
    return reply.ok && /javascript/.test((await reply.blob()).type) ? 'here' : 'unreachable';
  } catch {
    return 'unreachable';
  }
}
