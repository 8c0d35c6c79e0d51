// The reads that each screen has open, by the screen's `navigation`.
const reads = new WeakMap();

/** Gives the function that takes the read off again. */
export function addScreenRead(navigation, refetch) {
  if (!reads.has(navigation)) reads.set(navigation, new Set());
  reads.get(navigation).add(refetch);
  return () => reads.get(navigation).delete(refetch);
}

/** What the screen shows stays in place until the answers come. */
export const readScreenAgain = navigation => reads.get(navigation)?.forEach(refetch => refetch());
