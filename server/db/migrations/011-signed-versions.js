import { runScript } from '../migrate.js';

// The server fills in "asSigned" for what is already signed, and derives each outdated competition
// again, before it serves: see upgrade.js.
export const up = db =>
  runScript(
    db,
    `
    alter table reports add column prefill text;
    alter table reports add column ledger text not null default '{}';
    alter table reports add column "stoppedScore" text;

    alter table "signedReports" add column "asSigned" text;
    alter table "signedReports" add column "impossibleScore" integer not null default 0;
    create index "reportsToFillIn" on "signedReports" ("matchId") where "asSigned" is null;
    alter table receipts add column "asSigned" text;

    alter table competitions add column outdated integer not null default 0;
    update competitions set outdated = 1;
    `,
  );
