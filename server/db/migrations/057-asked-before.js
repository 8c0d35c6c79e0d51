import { runScript } from '../migrate.js';

export const up = db =>
  runScript(db, 'alter table "signInLinks" rename column turn to "askedBefore";');
