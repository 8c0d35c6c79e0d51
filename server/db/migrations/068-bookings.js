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
    create index "playingMatches" on matches ("scheduledAt", id) where state = 'playing';
    create index referees on users ("sortKey") where roles like '%referee%';
    create index "closedUsers" on users ("mergedIntoId") where "closedAt" is not null;
    create index "overruledMatches" on matches (id)
      where ("rulingId" is not null or annulled = 1 or "calledOff" = 1);
    create index walkovers on results ("matchId") where ending = 'walkover';
    update competitions set outdated = 1;
    `,
  );
