import assert from 'node:assert/strict';
import { test } from 'node:test';
import { presetFormat } from './formats.js';
import { liveSetsOf } from './live.js';
import { stateOf } from './state.js';

test('a match that a phone stored with no state is given one by its status', () => {
  const stored = [
    { status: 'scheduled' },
    { status: 'in_progress', adjourned: false },
    { status: 'in_progress', adjourned: true },
    { status: 'postponed' },
    { status: 'reported' },
  ];
  assert.deepEqual(stored.map(stateOf), [
    'scheduled',
    'playing',
    'stopped',
    'postponed',
    'reported',
  ]);
});

test('a match that was given up between sets shows no set in play', () => {
  const format = { ...presetFormat('Mano, traditional, pairs'), setsToWin: 2 };
  const sets = [{ home: 22, away: 9 }];
  assert.equal(liveSetsOf({ ending: 'played', sets }, format).length, 2);
  assert.deepEqual(liveSetsOf({ ending: 'retired', sets }, format), sets);
});
