export function stayAwake() {
  // A browser may refuse, as on a low battery. The screen then locks as it always does.
  const request = navigator.wakeLock?.request().catch(() => null);
  return () => request?.then(lock => lock?.release());
}
