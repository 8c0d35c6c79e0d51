import { runScript } from '../migrate.js';

// "lot" and "seedCount" are null for a draw that was entered slot by slot.
export const up = db =>
  runScript(
    db,
    `
  create table draws (
    "competitionId" text primary key references competitions on delete cascade,
    slots text not null,
    lot bigint,
    "seedCount" integer
  );
`,
  );
