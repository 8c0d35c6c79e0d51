import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
  create table licenses (
    id text primary key,
    "userId" text not null references users,
    type text not null check (type in ('player', 'referee', 'delegate', 'athlete')),
    category text not null,
    season integer not null,
    decision text not null check (decision in ('requested', 'approved', 'rejected')),
    number text unique,
    "expiresAt" text,
    "requestedAt" text not null,
    unique ("userId", type)
  );
  create index "licensesByDecision" on licenses (decision);

  create table "lastLicenseNumber" (value integer not null);
  insert into "lastLicenseNumber" values (10000);

  create table fees (type text primary key, "amountCents" integer not null);
`,
  );
