import { runScript } from '../migrate.js';

// SQLite cannot widen a column's check, so "endedAs" is made anew.
export const up = db =>
  runScript(
    db,
    `
    alter table "dateChanges" add column ending text check (ending in ('lapsed', 'replaced', 'teams_changed'));
    update "dateChanges" set ending = "endedAs";
    alter table "dateChanges" drop column "endedAs";
    alter table "dateChanges" rename column ending to "endedAs";
    alter table "dateChanges" add column "opponentLeft" integer not null default 0;
    `,
  );
