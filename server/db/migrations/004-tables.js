import { runScript } from '../migrate.js';

const ROW = `
    "competitionId" text not null references competitions on delete cascade,
    position integer not null,
    place integer not null,
    played integer not null,
    won integer not null,
    lost integer not null,
    "setsWon" integer not null,
    "setsLost" integer not null,
    "pointsFor" integer not null,
    "pointsAgainst" integer not null,
    points integer not null,
    form text not null,
    tiebreak text,
    movement integer`;

// Everything here is derived from signed reports.
export const up = db =>
  runScript(
    db,
    `
  create table results (
    "matchId" text primary key references matches,
    ending text not null,
    winner text,
    sets text not null,
    "homeSets" integer not null,
    "awaySets" integer not null,
    "homePoints" integer not null,
    "awayPoints" integer not null
  );

  create table appearances (
    "matchId" text not null references results on delete cascade,
    "userId" text not null references users,
    "teamId" text not null references teams,
    started integer not null,
    primary key ("matchId", "userId")
  );
  create index "appearancesByTeam" on appearances ("teamId");
  create index "appearancesByUser" on appearances ("userId");

  create table standings (
    "teamId" text not null references teams on delete cascade, ${ROW},
    primary key ("competitionId", "teamId")
  );
  create index "standingsByTeam" on standings ("teamId");

  create table rankings (
    "userId" text not null references users, ${ROW},
    primary key ("competitionId", "userId")
  );
  create index "rankingsByUser" on rankings ("userId");
`,
  );
