import { runScript } from '../migrate.js';

// Both columns are filled when each competition is derived again.
export const up = db =>
  runScript(
    db,
    `
    alter table matches add column "venueKey" text not null default '';
    alter table matches add column "turnMinutes" integer not null default 90;
    create index "matchesByVenue" on matches ("venueKey", "scheduledAt");
    create index "unplayedMatches" on matches ("scheduledAt", id) where state <> 'reported';
    update competitions set outdated = 1;
    `,
  );
