test('the fake device lacks what Hermes lacks', () => {
  const lacked = [Intl.Locale, Intl.ListFormat, [].toSorted, ''.bold];
  const globals = ['Atomics', 'FinalizationRegistry', 'TextDecoder', 'crypto', 'structuredClone'];
  expect([...lacked, ...globals.map(name => global[name])].filter(Boolean)).toEqual([]);
  expect([Intl.Collator, [].findLast, global.WeakRef].every(Boolean)).toBe(true);
});
