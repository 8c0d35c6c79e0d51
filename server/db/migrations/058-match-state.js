import { runScript } from '../migrate.js';

// A match that is won but unsigned is found when its competition is derived again.
export async function up(db) {
  await runScript(
    db,
    `
    alter table matches add column state text not null default 'scheduled';
    alter table matches add column "stoppedScore" text;
    update matches set
      "stoppedScore" = (select "stoppedScore" from reports where "matchId" = matches.id and status = 'draft'),
      state = case
        when id in (select "matchId" from results) then 'reported'
        when annulled = 1 then 'annulled'
        when postponed = 1 then 'postponed'
        when adjourned = 1 then 'stopped'
        when underway = 1 then 'playing'
        else 'scheduled' end;
    update competitions set outdated = 1
      where id in (select "competitionId" from matches where state in ('playing', 'stopped'));
    `,
  );
  const stopped = await db
    .selectFrom('matches')
    .innerJoin('reports', 'reports.matchId', 'matches.id')
    .select(['matches.id', 'content'])
    .where('adjourned', '=', 1)
    .where('content', 'is not', null)
    .execute();
  for (const { id, content } of stopped) {
    const sets = JSON.parse(content).sets.map(({ home, away }) => `${home}-${away}`);
    await db
      .updateTable('matches')
      .set({ stoppedScore: sets.join(', ') })
      .where('id', '=', id)
      .execute();
  }
  await runScript(
    db,
    `
    alter table matches drop column underway;
    alter table matches drop column adjourned;
    alter table reports drop column "stoppedScore";
    `,
  );
}
