import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
  create table invoices (
    id text primary key,
    "userId" text not null references users,
    "licenseId" text references licenses,
    concept text not null,
    "amountCents" integer not null,
    status text not null check (status in ('pending', 'paid', 'cancelled')),
    "issuedAt" text not null,
    "paidAt" text,
    "paymentRef" text
  );
  create index "invoicesByUser" on invoices ("userId");
  create index "invoicesByLicense" on invoices ("licenseId");
  create index "invoicesByDay" on invoices ("issuedAt");
  create unique index "onePendingRenewal" on invoices ("licenseId") where status = 'pending';

  create table "paymentAttempts" (
    reference text primary key,
    "invoiceId" text not null references invoices,
    "startedAt" text not null,
    outcome text check (outcome in ('paid', 'failed', 'surplus', 'refunded'))
  );
  create index "paymentAttemptsByInvoice" on "paymentAttempts" ("invoiceId");
  create index "paymentAttemptsByOutcome" on "paymentAttempts" (outcome);

  create table receipts (
    id text primary key,
    "refereeId" text not null references users,
    "matchId" text references matches,
    issuer text not null check (issuer in ('federation', 'club')),
    "amountCents" integer not null,
    status text not null check (status in ('issued', 'signed', 'paid')),
    "issuedAt" text not null,
    "signedAt" text,
    "signatureImage" text
  );
  create index "receiptsByReferee" on receipts ("refereeId", "issuedAt");
  create index "receiptsByMatch" on receipts ("matchId");
  create index "receiptsByTime" on receipts ("issuedAt");
`,
  );
