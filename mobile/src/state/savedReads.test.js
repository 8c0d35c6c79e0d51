import { savedReadsSlice } from './savedReadsSlice';

const read = (userId, id) => ({
  type: 'api/executeQuery/fulfilled',
  payload: { body: 'x'.repeat(90000) },
  meta: { arg: { endpointName: 'readNewsItem', originalArgs: id }, baseQueryMeta: { userId } },
});

test("however much one person browses, another's older reads stay", () => {
  const browsing = Array.from({ length: 20 }, (_, id) => read('child', id));
  const { entries } = [read('parent', 0), ...browsing].reduce(savedReadsSlice.reducer, undefined);
  expect(entries.map(({ userId }) => userId)).toEqual([...Array(7).fill('child'), 'parent']);
});
