import { runScript } from '../migrate.js';

export const up = db =>
  runScript(
    db,
    `
  create table notifications (
    id text primary key,
    "userId" text not null references users on delete cascade,
    kind text not null check (kind in ('call_up', 'date_change', 'federation')),
    title text not null,
    body text not null,
    route text not null,
    "createdAt" text not null
  );
  create index "notificationsByUser" on notifications ("userId", "createdAt");
`,
  );
