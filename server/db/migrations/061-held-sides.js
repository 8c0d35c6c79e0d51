import { runScript } from '../migrate.js';

function hasTeamWithoutMatches({ derived }, matches) {
  const playing = new Set(matches.flatMap(match => [match.homeTeamId, match.awayTeamId]));
  const { seats = [] } = JSON.parse(derived);
  return seats.flat().some(({ teamId }) => teamId && !playing.has(teamId));
}

/**
 * A league now waits for a team that has no matches, so it is derived again. One whose later stages
 * are under way cannot wait any more, and is marked finished.
 */
export async function reviewLeagues(db) {
  const stages = await db.selectFrom('stages').selectAll().where('kind', '=', 'groups').execute();
  for (const stage of stages) {
    const plan = JSON.parse(stage.plan);
    const matches = await db
      .selectFrom('matches')
      .innerJoin('stages', 'stages.id', 'matches.stageId')
      .select(['position', 'homeTeamId', 'awayTeamId', 'state'])
      .where('stages.competitionId', '=', stage.competitionId)
      .execute();
    const own = matches.filter(({ position }) => position === stage.position);
    if (stage.derived !== '{}' && !hasTeamWithoutMatches(stage, own)) continue;
    await db
      .updateTable('competitions')
      .set({ outdated: 1 })
      .where('id', '=', stage.competitionId)
      .execute();
    const isUnderWay = ({ position, state }) =>
      position > stage.position && ['playing', 'stopped', 'unsigned', 'reported'].includes(state);
    if (plan.legs !== null && matches.some(isUnderWay))
      await db
        .updateTable('stages')
        .set({ plan: JSON.stringify({ ...plan, closed: true }) })
        .where('id', '=', stage.id)
        .execute();
  }
}

// Which opponent had left a date change was not stored, so it becomes an id that no team has.
export async function up(db) {
  await runScript(
    db,
    `
    alter table matches add column "homeHeldFor" text;
    alter table matches add column "awayHeldFor" text;
    alter table matches add column "replacedIds" text;

    create table "keptEntries" (
      "matchId" text not null references matches on delete cascade,
      "teamId" text not null references teams on delete cascade,
      "userId" text not null references users,
      moved integer not null default 0,
      "onRoster" integer not null,
      "lineupEntry" text,
      "surveyAnswer" text,
      primary key ("matchId", "teamId", "userId")
    );
    create index "keptEntriesByTeam" on "keptEntries" ("teamId");
    create index "keptEntriesByUser" on "keptEntries" ("userId");

    alter table "dateChanges" add column "formerOpponentId" text;
    alter table "dateChanges" add column paused integer not null default 0;
    update "dateChanges" set "formerOpponentId" = 'unknown' where "opponentLeft" = 1;
    alter table "dateChanges" drop column "opponentLeft";
    `,
  );
  await reviewLeagues(db);
}
