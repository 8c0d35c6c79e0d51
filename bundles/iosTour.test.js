import { test } from 'node:test';
import { tour } from './tour.js';

for (const language of ['fr', 'ca'])
  test(`every screen opens for every role: ios, ${language}`, t => tour(t, 'ios', language));
