import { narrow } from './filters';

const competition = (season, reportedCount, win = 2) => ({
  season,
  reportedCount,
  ranking: { win },
  category: 'Senior',
  format: { discipline: 'Mano' },
});

test.each([
  [
    'the latest with ranked results',
    [competition(2026, 9), competition(2027, 1), competition(2028, 0)],
  ],
  ['one with results that are not ranked', [competition(2028, 0), competition(2027, 1, 0)]],
  ['the earliest, while nothing is played', [competition(2028, 0), competition(2027, 0)]],
])('the season to open on is %s', (_, competitions) => {
  expect(narrow(competitions, {}).chosen.season).toBe('2027');
});
