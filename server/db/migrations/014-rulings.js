import { runScript } from '../migrate.js';

// A revoked ruling is kept even if its stage, match or team is then deleted, so those are no foreign keys.
export const up = db =>
  runScript(
    db,
    `
    create table rulings (
      id text primary key,
      "competitionId" text not null references competitions on delete cascade,
      ordinal integer not null,
      kind text not null
        check (kind in ('award', 'result', 'deduction', 'withdrawal', 'replacement', 'order')),
      terms text not null,
      reason text not null,
      "authorId" text not null references users,
      "madeAt" text not null,
      "revokerId" text references users,
      "revokedAt" text,
      "revokeReason" text,
      unique ("competitionId", ordinal)
    );
    create index "rulingsByAuthor" on rulings ("authorId");
    create index "rulingsByRevoker" on rulings ("revokerId");

    alter table matches add column "rulingId" text;
    alter table matches add column annulled integer not null default 0;
    alter table matches add column "reportWaived" integer not null default 0;

    alter table "signedReports" add column "hasIncident" integer not null default 0;
    alter table "signedReports" add column "afterRulingId" text;
    alter table "signedReports" add column "toReview" integer not null default 0;
    create index "reportsToReview" on "signedReports" ("matchId") where stands = 1 and "toReview" = 1;
    drop index "markedReports";
    `,
  );
