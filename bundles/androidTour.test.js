import { test } from 'node:test';
import { tour } from './tour.js';

for (const language of ['es', 'eu'])
  test(`every screen opens for every role: android, ${language}`, t =>
    tour(t, 'android', language));
