import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
    create table "feedSecrets" (
      "userId" text primary key references users,
      secret text not null unique
    );
    create table "feedSequences" (
      "matchId" text primary key references matches on delete cascade,
      sequence integer not null
    );
    create index "matchesHeldAtHome" on matches ("homeHeldFor") where "homeHeldFor" is not null;
    create index "matchesHeldAway" on matches ("awayHeldFor") where "awayHeldFor" is not null;
    `,
  );
