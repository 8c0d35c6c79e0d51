/** Gives `compute`, but run only once for each value. Thousands of matches share a few times. */
export function memoise(compute) {
  const known = new Map();
  return key => known.get(key) ?? known.set(key, compute(key)).get(key);
}
