import { test } from 'node:test';
import { tour } from './tour.js';

test('every screen opens for every role: android, es', t => tour(t, 'android', 'es'));
