import { runScript } from '../migrate.js';

const VALIDATED = `select id from users where "validationStatus" = 'validated'`;

// `told` is the status, or the outcome, that the payer last heard of.
export const up = db =>
  runScript(
    db,
    `
    alter table invoices add column told text;
    update invoices set told = status where "userId" in (${VALIDATED});
    delete from notifications where route = '/payments' and "userId" not in (${VALIDATED});

    alter table "paymentAttempts" add column told text;
    alter table "paymentAttempts" add column "refundedAt" text;
    alter table "paymentAttempts" add column "duplicateOf" text references invoices;
    create index "paymentAttemptsByOriginal" on "paymentAttempts" ("duplicateOf");
    update "paymentAttempts" set told = outcome where outcome = 'refunded';
    `,
  );
