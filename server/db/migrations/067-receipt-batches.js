import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
    create table "receiptBatches" (
      id text primary key,
      "from" text not null,
      "to" text not null,
      "amountCents" integer not null,
      "issuedAt" text not null
    );
    alter table receipts add column "batchId" text references "receiptBatches";
    create index "receiptsByBatch" on receipts ("batchId", status);

    drop index "receiptsByTime";
    create index "receiptsByTime" on receipts ("issuedAt" desc, id);
    `,
  );
