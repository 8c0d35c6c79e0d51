import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
  create table labels (
    kind text not null,
    "nameKey" text not null,
    name text not null,
    primary key (kind, "nameKey")
  );

  create table competitions (
    id text primary key,
    name text not null,
    kind text not null check (kind in ('league', 'cup', 'individual')),
    season integer not null,
    category text not null,
    discipline text not null,
    format text not null
  );

  create table teams (
    id text primary key,
    "competitionId" text not null references competitions,
    "clubId" text not null references clubs,
    name text not null,
    venue text not null,
    "playerId" text references users
  );
  create index "teamsByCompetition" on teams ("competitionId");
  create index "teamsByClub" on teams ("clubId");
  create index "teamsByPlayer" on teams ("playerId");

  create table "teamMembers" (
    "teamId" text not null references teams on delete cascade,
    "userId" text not null references users,
    role text not null check (role in ('player', 'delegate')),
    primary key ("teamId", "userId", role)
  );
  create index "teamMembersByUser" on "teamMembers" ("userId");

  create table matches (
    id text primary key,
    "competitionId" text not null references competitions,
    round text not null,
    "homeTeamId" text references teams,
    "awayTeamId" text references teams,
    "scheduledAt" text not null,
    venue text not null,
    postponed integer not null default 0,
    underway integer not null default 0,
    adjourned integer not null default 0,
    "calledOff" integer not null default 0,
    "bracketSlot" integer,
    check ("homeTeamId" <> "awayTeamId"),
    unique ("competitionId", "bracketSlot")
  );
  create index "matchesByCompetition" on matches ("competitionId", "scheduledAt", id);
  create index "matchesByHome" on matches ("homeTeamId", "scheduledAt");
  create index "matchesByAway" on matches ("awayTeamId", "scheduledAt");
  create index "matchesByTime" on matches ("scheduledAt", id);

  create table officials (
    "matchId" text not null references matches on delete cascade,
    "userId" text not null references users,
    role text not null check (role in ('main', 'assistant', 'delegate')),
    primary key ("matchId", "userId")
  );
  create index "officialsByUser" on officials ("userId");
  create unique index "oneMatchDelegate" on officials ("matchId") where role = 'delegate';
`,
  );
