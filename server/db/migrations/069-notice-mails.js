import { runScript } from '../migrate.js';

// Stored notifications get no `mailAt`, so none of them is mailed.
export const up = db =>
  runScript(
    db,
    `
    alter table notifications add column about text;
    alter table notifications add column "mailAt" text;
    alter table notifications add column "mailTried" integer not null default 0;
    create index "notificationsToMail" on notifications ("mailAt") where "mailAt" is not null;
    alter table users add column "mailNotices" integer not null default 1;
    alter table users add column "unsubscribeToken" text;
    alter table users add column language text;
    create unique index "usersByUnsubscribeToken" on users ("unsubscribeToken")
      where "unsubscribeToken" is not null;
    `,
  );
