import { runScript } from '../migrate.js';

// A side's `response` to a signed version is 'signed', 'confirmed' or 'disputed'. A dispute has an
// `outcome` once staff have answered it.
export const up = db =>
  runScript(
    db,
    `
    alter table competitions add column "delegatesReport" integer not null default 0;

    create table "reportResponses" (
      "matchId" text not null references matches,
      revision integer not null,
      "teamId" text not null references teams,
      response text not null,
      "userId" text not null references users,
      "respondedAt" text not null,
      reason text,
      outcome text,
      "outcomeReason" text,
      "endedAt" text,
      primary key ("matchId", revision, "teamId")
    );
    create index "responsesByTeam" on "reportResponses" ("teamId", "respondedAt");
    create index "responsesByUser" on "reportResponses" ("userId");
    create index "openDisputes" on "reportResponses" ("matchId")
      where response = 'disputed' and outcome is null;
    create index "reportsBySigningTime" on "signedReports" ("signedAt");

    insert into "reportResponses" ("matchId", revision, "teamId", response, "userId", "respondedAt")
    select "matchId", revision, "teamId", 'signed', "signerId", "signedAt"
    from "signedReports" join "teamMembers" on "userId" = "signerId" and role = 'delegate'
    where stands = 1 and "teamId" in ("homeTeamId", "awayTeamId");
    `,
  );
