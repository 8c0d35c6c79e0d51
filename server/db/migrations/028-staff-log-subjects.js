import { runScript } from '../migrate.js';

// An entry outlives what it is about, so `memberId` is no foreign key.
export const up = db =>
  runScript(
    db,
    `
    alter table "staffLog" add column subject text;
    alter table "staffLog" add column "memberId" text;
    `,
  );
