import { runScript } from '../migrate.js';

// Images are kept in the database so that a backup is whole, and in base64 so that the SQL is one.
export const up = db =>
  runScript(
    db,
    `
  create table news (
    id text primary key,
    title text not null,
    body text not null,
    "publishedAt" text not null
  );
  create index "newsByTime" on news ("publishedAt");

  create table "newsImages" (
    id text primary key,
    "newsId" text not null unique references news on delete cascade,
    type text not null,
    base64 text not null
  );
`,
  );
