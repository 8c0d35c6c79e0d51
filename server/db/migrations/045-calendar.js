import { runScript } from '../migrate.js';

// Stored matches get no `turns`, so their times count as set by a person: see rules/competition/calendar.js.
export const up = db =>
  runScript(
    db,
    `
    alter table matches add column turns text;
    alter table "dateChanges" add column "endedAs" text check ("endedAs" in ('lapsed', 'replaced'));
    create index "postponedMatches" on matches (id) where postponed = 1;
    `,
  );
