export function watchConnection(listener) {
  const watch = new AbortController();
  const tell = () => listener(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, tell, { signal: watch.signal });
  tell();
  return () => watch.abort();
}

/** A browser reports changes to hidden pages too. */
export const refreshConnection = async () => {};
