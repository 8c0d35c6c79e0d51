import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { moveOf } from './divisions.js';

test('a place moves if some order of those who share it would, and is shared unless every order would', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 2, maxLength: 8 });
  fc.assert(
    fc.property(sizes, fc.nat(3), fc.nat(3), (runs, promoted, relegated) => {
      const rows = [];
      for (const size of runs)
        rows.push(...Array(size).fill({ place: rows.length + 1, played: 1 }));
      fc.pre(rows.length >= promoted + relegated);
      const seats = rows.map(() => null);
      seats.fill('promoted', 0, promoted).fill('relegated', rows.length - relegated);
      for (const row of rows) {
        const own = seats.filter((_, index) => rows[index].place === row.place);
        const move = own.find(Boolean);
        assert.deepEqual(
          moveOf({ promoted, relegated }, row, rows),
          move ? { move, shared: own.some(other => other !== move) } : null,
        );
      }
    }),
    { seed: 28, numRuns: 300 },
  );
});

test('nobody moves before a match is played', () => {
  const rows = [1, 1].map(place => ({ place, played: 0 }));
  assert.equal(moveOf({ promoted: 1, relegated: 1 }, rows[0], rows), null);
});
