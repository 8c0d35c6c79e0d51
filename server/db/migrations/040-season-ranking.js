import { runScript } from '../migrate.js';

// A ranking's `clubId` is history, and must not keep an empty club from being deleted: so no foreign key.
export const up = db =>
  runScript(
    db,
    `
    alter table competitions add column gender text not null default 'open';
    alter table competitions add column ranking text not null default '{"win":2,"places":[]}';
    alter table competitions add column ranked integer not null default 1;
    create index "competitionsByRanking" on competitions (ranked, season, category, discipline, gender, id);

    alter table rankings add column finish integer;
    alter table rankings add column "winPoints" integer not null default 0;
    alter table rankings add column "placePoints" integer not null default 0;
    alter table rankings add column "clubId" text;
    alter table rankings add column "formDates" text not null default '';
    update competitions set outdated = 1;
    `,
  );
