import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
    alter table "paymentAttempts" add column ordinal integer not null default 0;
    alter table receipts add column "clubName" text;
    `,
  );
