import { runScript } from '../migrate.js';

// What the product itself words is stored as a key and its values. Rows from before keep their text.
export const up = db =>
  runScript(
    db,
    `
    create table editions (scope text primary key, value bigint not null);
    insert into editions select 'everything', value from "publicRevision";
    drop table "publicRevision";

    alter table notifications add column "key" text;
    alter table notifications add column "values" text;

    alter table invoices add column "renewedSeason" integer;
    update invoices set "renewedSeason" = cast(substr(concept, length(concept) - 3) as integer), concept = ''
      where "licenseId" is not null;
    update invoices set "paymentRef" = null where "amountCents" = 0;

    alter table "staffLog" add column route text;

    alter table "archivedDrafts" add column "homeName" text;
    alter table "archivedDrafts" add column "awayName" text;
    alter table "archivedDrafts" add column "setAsideFor" text;
    `,
  );
