import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
    alter table competitions add column division integer;
    alter table rankings add column "winDates" text not null default '';
    alter table rankings add column "finishedAt" text;
    update competitions set outdated = 1;
    `,
  );
