import { runScript } from '../migrate.js';

// Null stands for the federation's language.
export const up = db => runScript(db, `alter table "signInLinks" add column language text;`);
