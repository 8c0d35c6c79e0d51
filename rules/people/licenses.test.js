import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../testing/arbitraries.js';
import { licenseStatus, renewed } from './licenses.js';

test('a leap day renews to the last day of February', () => {
  assert.deepEqual(renewed({ season: 2028, expiresAt: '2028-02-29' }, '2028-02-20'), {
    season: 2029,
    expiresAt: '2029-02-28',
  });
});

test('a renewal adds the fewest whole years that make the license active', () => {
  const day = offset => new Date(Date.UTC(2027, 0, offset)).toISOString().slice(0, 10);
  holds(fc.nat(364), fc.integer({ min: -30, max: 2000 }), (expiry, late) => {
    const today = day(1 + expiry + late);
    const { season, expiresAt } = renewed({ season: 2027, expiresAt: day(1 + expiry) }, today);
    const statusIn = year =>
      licenseStatus({ decision: 'approved', expiresAt: year + expiresAt.slice(4) }, today);
    assert.equal(expiresAt, season + day(1 + expiry).slice(4));
    assert.equal(statusIn(season), 'active');
    assert.notEqual(statusIn(season - 1), 'active');
  });
});
