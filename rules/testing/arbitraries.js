import fc from 'fast-check';
import { addPoint } from '../match/scoring.js';

/** Checks a property on the same cases every time. */
export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 200 });

export const anyFormat = fc
  .record({
    setsToWin: fc.integer({ min: 1, max: 3 }),
    target: fc.integer({ min: 2, max: 12 }),
    decider: fc.integer({ min: 2, max: 8 }),
    winBy: fc.constantFrom(1, 2),
    step: fc.constantFrom(1, 5),
  })
  .map(({ target, decider, ...format }) => ({
    ...format,
    pointsPerSet: target * format.step,
    decidingSetPoints: decider * format.step,
    playersPerSide: 2,
  }));

export const anyRallies = fc.array(fc.constantFrom('home', 'away'), {
  maxLength: 120,
  size: 'max',
});

export const afterRallies = (format, sides) =>
  sides.reduce((sets, side) => addPoint(format, sets, side)?.sets ?? sets, []);

/** "15-9 7-3" as a report's sets. */
export const setsOf = text =>
  text
    .split(' ')
    .filter(Boolean)
    .map(score => score.split('-').map(Number))
    .map(([home, away]) => ({ home, away, games: '' }));
