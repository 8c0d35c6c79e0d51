import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
    create table "idempotencyKeys" (
      "keyHash" text primary key,
      "requestHash" text not null,
      answer text,
      "usedAt" text not null
    );
    create index "idempotencyKeysByAge" on "idempotencyKeys" ("usedAt");
    `,
  );
