import { runScript } from '../migrate.js';

// A draft whose content is null is an empty one.
export const up = db =>
  runScript(
    db,
    `
  create table reports (
    "matchId" text primary key references matches on delete cascade,
    revision integer not null,
    status text not null check (status in ('draft', 'signed')),
    content text,
    "authorId" text references users,
    "updatedAt" text not null
  );
  create index "reportsByAuthor" on reports ("authorId");
  create index "draftReports" on reports ("matchId") where status = 'draft';

  create table "signedReports" (
    "matchId" text not null references matches,
    revision integer not null,
    "homeTeamId" text not null references teams,
    "awayTeamId" text not null references teams,
    content text not null,
    marks text not null,
    "signerId" text not null references users,
    "signatureImage" text not null,
    "signedAt" text not null,
    stands integer not null,
    "reopenedAt" text,
    "reopenReason" text,
    primary key ("matchId", revision)
  );
  create unique index "oneStandingReport" on "signedReports" ("matchId") where stands = 1;
  create index "signedReportsByHome" on "signedReports" ("homeTeamId");
  create index "signedReportsByAway" on "signedReports" ("awayTeamId");
  create index "signedReportsBySigner" on "signedReports" ("signerId");
  create index "markedReports" on "signedReports" ("matchId") where stands = 1 and marks <> '[]';

  create table "archivedDrafts" (
    "matchId" text not null references matches on delete cascade,
    revision integer not null,
    title text not null,
    content text not null,
    "archivedAt" text not null,
    primary key ("matchId", revision)
  );
`,
  );
