import { runScript } from '../migrate.js';

// Champions and finishes now tell the stages that are for the title from the others.
export const up = db =>
  runScript(
    db,
    `
    alter table matches add column leg integer not null default 1;
    alter table matches add column legs integer not null default 1;
    alter table matches add column "orderInLeg" integer not null default 0;
    alter table matches add column "nameInTie" text;
    drop index "matchesByStage";
    create unique index "matchesByStage" on matches ("stageId", "bracketSlot", leg, "orderInLeg");
    update competitions set outdated = 1;
    `,
  );
