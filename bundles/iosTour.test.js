import { test } from 'node:test';
import { tour } from './tour.js';

test('every screen opens for every role: ios, ca', t => tour(t, 'ios', 'ca'));
