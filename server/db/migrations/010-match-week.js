import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
  create table favorites (
    "userId" text not null references users,
    "teamId" text not null references teams on delete cascade,
    primary key ("userId", "teamId")
  );
  create index "favoritesByTeam" on favorites ("teamId");

  create table "surveyAnswers" (
    "matchId" text not null references matches on delete cascade,
    "userId" text not null references users,
    available integer not null,
    reason text,
    "answeredAt" text not null,
    primary key ("matchId", "userId")
  );
  create index "surveyAnswersByUser" on "surveyAnswers" ("userId");

  create table "lineupEntries" (
    "matchId" text not null references matches on delete cascade,
    "userId" text not null references users,
    "teamId" text not null references teams on delete cascade,
    ordinal integer not null,
    slot text not null check (slot in ('starter', 'substitute')),
    position text not null,
    "callUp" text not null check ("callUp" in ('called', 'confirmed', 'declined')),
    primary key ("matchId", "userId")
  );
  create index "lineupEntriesByUser" on "lineupEntries" ("userId");
  create index "lineupEntriesByTeam" on "lineupEntries" ("teamId");

  create table "dateChanges" (
    id text primary key,
    "matchId" text not null references matches on delete cascade,
    ordinal integer not null,
    "requestedByTeamId" text not null references teams on delete cascade,
    "requesterId" text not null references users,
    "requestedAt" text not null,
    "proposedAt" text not null,
    status text not null check (status in ('open', 'accepted', 'rejected', 'withdrawn')),
    comments text not null,
    unique ("matchId", ordinal)
  );
  create index "dateChangesByTeam" on "dateChanges" ("requestedByTeamId");
  create index "dateChangesByRequester" on "dateChanges" ("requesterId");
  create unique index "oneOpenDateChange" on "dateChanges" ("matchId") where status = 'open';

  create table "refereeAvailability" (
    "refereeId" text not null references users,
    date text not null,
    available integer not null,
    primary key ("refereeId", date)
  );
`,
  );
