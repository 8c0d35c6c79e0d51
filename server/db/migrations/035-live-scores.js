import { runScript } from '../migrate.js';

// "liveSets" is what the public sees of a draft, and "scoredAt" is when that last changed.
export const up = db =>
  runScript(
    db,
    `
  alter table reports add column "liveSets" text;
  alter table reports add column "scoredAt" text;
  create index "reportsByScoring" on reports ("scoredAt");
`,
  );
