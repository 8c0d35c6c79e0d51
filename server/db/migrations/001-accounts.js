import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
  create table "publicRevision" (value bigint not null);
  insert into "publicRevision" values (0);

  create table clubs (
    id text primary key,
    name text not null,
    "nameKey" text not null unique
  );

  create table users (
    id text primary key,
    email text unique,
    "fullName" text not null,
    "nameKey" text not null,
    "birthDate" text,
    "clubId" text references clubs,
    roles text not null,
    "validationStatus" text not null
      check ("validationStatus" in ('pending', 'validated', 'rejected')),
    "emailConfirmedAt" text,
    "createdAt" text not null
  );
  create index "usersByClub" on users ("clubId");
  create index "usersByStatus" on users ("validationStatus", "nameKey", id)
    where "validationStatus" = 'pending';
  create index "usersByName" on users ("nameKey", id);

  create table "signInLinks" (
    id text primary key,
    email text not null,
    "userId" text references users on delete set null,
    "requestedAt" text not null,
    "sendAt" text,
    "tokenHash" text unique,
    "expiresAt" text
  );
  create index "signInLinksByEmail" on "signInLinks" (email, "requestedAt");
  create index "signInLinksByUser" on "signInLinks" ("userId");
  create index "signInLinksToSend" on "signInLinks" ("sendAt");
  create index "signInLinksByAge" on "signInLinks" ("requestedAt");

  create table "signIns" (
    "tokenHash" text primary key,
    "userId" text not null references users on delete cascade,
    "usedAt" text not null
  );
  create index "signInsByUser" on "signIns" ("userId");

  create table "staffLog" (
    id text primary key,
    "userId" text not null references users,
    at text not null,
    summary text not null,
    action text not null,
    "subjectId" text
  );
  create index "staffLogByUser" on "staffLog" ("userId");
  create index "staffLogByTime" on "staffLog" (at);
`,
  );
