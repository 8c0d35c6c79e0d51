import { sql } from 'kysely';
import { runScript } from '../migrate.js';
import { insertAll, newId } from '../rows.js';

const STAGES = `
  create table stages (
    id text primary key,
    "competitionId" text not null references competitions,
    position integer not null,
    name text,
    kind text not null check (kind in ('groups', 'knockout')),
    plan text not null,
    "groupCount" integer not null default 0,
    finished integer not null default 0,
    "heldUp" integer not null default 0,
    derived text not null default '{}'
  );
  create index "stagesByCompetition" on stages ("competitionId", position);
  create index "stagesHeldUp" on stages (id) where "heldUp" = 1`;

// A bracket slot is unique within its stage, and not within its competition.
const FREE_SLOTS = {
  postgres: 'alter table matches drop constraint "matches_competitionId_bracketSlot_key"',
  sqlite: `
    create table "newMatches" (
      id text primary key,
      "competitionId" text not null references competitions,
      round text not null,
      "homeTeamId" text references teams,
      "awayTeamId" text references teams,
      "scheduledAt" text not null,
      venue text not null,
      postponed integer not null default 0,
      underway integer not null default 0,
      adjourned integer not null default 0,
      "calledOff" integer not null default 0,
      "bracketSlot" integer,
      check ("homeTeamId" <> "awayTeamId")
    );
    insert into "newMatches" select * from matches;
    drop table matches;
    alter table "newMatches" rename to matches;
    create index "matchesByCompetition" on matches ("competitionId", "scheduledAt", id);
    create index "matchesByHome" on matches ("homeTeamId", "scheduledAt");
    create index "matchesByAway" on matches ("awayTeamId", "scheduledAt");
    create index "matchesByTime" on matches ("scheduledAt", id)`,
};

const ADDED_TO_ROWS = [
  '"group" integer',
  'finish integer',
  '"stillIn" integer not null default 0',
  'deducted integer not null default 0',
  'withdrawn integer not null default 0',
];

const COLUMNS = `
  alter table matches add column "stageId" text references stages;
  alter table matches add column "groupNumber" integer;
  alter table matches add column "homeSeat" integer;
  alter table matches add column "awaySeat" integer;
  alter table matches add column "homeSource" text;
  alter table matches add column "awaySource" text;
  create unique index "matchesByStage" on matches ("stageId", "bracketSlot");

  alter table competitions add column "table" text not null default '{}';
  alter table competitions add column finished integer not null default 0;
  alter table competitions add column "championId" text;
  update competitions set outdated = 1;

  ${ADDED_TO_ROWS.map(column => `alter table standings add column ${column}`).join(';')};
  create table "stageStandings" (
    "stageId" text not null references stages on delete cascade,
    "teamId" text not null references teams on delete cascade,
    position integer not null,
    place integer not null,
    played integer not null,
    won integer not null,
    lost integer not null,
    "setsWon" integer not null,
    "setsLost" integer not null,
    "pointsFor" integer not null,
    "pointsAgainst" integer not null,
    points integer not null,
    form text not null,
    tiebreak text,
    movement integer,
    ${ADDED_TO_ROWS},
    primary key ("stageId", "teamId")
  );
  create index "stageStandingsByTeam" on "stageStandings" ("teamId")`;

// A knockout's rounds become keys. The server derives the right ones before it serves.
const LINK_MATCHES = `
  update matches set "stageId" = (select id from stages where "competitionId" = matches."competitionId");
  update matches set "groupNumber" = 1 where "bracketSlot" is null;
  update matches set round = 'round:1' where "bracketSlot" is not null;
  drop table draws`;

/** Each league becomes one group of all its teams, and each drawn cup one knockout. */
async function firstStages(db) {
  const { rows } = await sql`
    select id, kind, slots, lot, "seedCount",
      (select count(*) from teams where "competitionId" = competitions.id) as teams,
      (select count(*) from matches where "competitionId" = competitions.id) as matches
    from competitions left join draws on draws."competitionId" = competitions.id`.execute(db);
  // Only the staff log tells fixtures that were made from matches that were entered one by one.
  const logged = await db
    .selectFrom('staffLog')
    .select('action')
    .where('action', 'like', '%/fixtures%')
    .execute();
  const withFixtures = new Set(logged.map(({ action }) => action.split('/')[3]));

  return rows
    .filter(({ kind, slots }) => kind !== 'cup' || slots)
    .map(({ id, slots, lot, seedCount, teams, matches }) => {
      const legs =
        withFixtures.has(id) && matches ? Math.ceil((2 * matches) / (teams * (teams - 1))) : null;
      const plan = slots
        ? { entrants: JSON.parse(slots).map(teamId => teamId && { teamId }), lot, seedCount }
        : { legs };
      return {
        id: newId(),
        competitionId: id,
        position: 0,
        kind: slots ? 'knockout' : 'groups',
        plan: JSON.stringify(plan),
      };
    });
}

export async function up(db, dialect) {
  for (const script of [STAGES, FREE_SLOTS[dialect], COLUMNS]) await runScript(db, script);
  await insertAll(db, 'stages', await firstStages(db));
  await runScript(db, LINK_MATCHES);
}
