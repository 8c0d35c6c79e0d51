import { runScript } from '../migrate.js';

// The server makes the name keys of each user with no "sortKey" before it serves: see upgrade.js.
export const up = db =>
  runScript(
    db,
    `
    alter table users add column "sortKey" text;
    alter table users add column "mergedIntoId" text references users;
    alter table users add column "closedAt" text;
    alter table users add column "billedName" text;
    create index "usersInOrder" on users ("sortKey", id);
    create index "usersBySurvivor" on users ("mergedIntoId");
    create index "usersByBirth" on users ("birthDate");

    alter table "signInLinks" add column "signUp" text;
    alter table "signInLinks" add column client text;
    alter table "signInLinks" add column turn integer not null default 0;
    create index "signInLinksByClient" on "signInLinks" (client, "requestedAt");

    create table "namedLocks" (name text primary key);
    `,
  );
