import { runScript } from '../migrate.js';

const figures = ({ sets }) => String(sets.map(({ home, away }) => `${home}-${away}`));

/** The official whose own score stands, or else whoever saved last. */
function scorerOf({ content, ledger, authorId }) {
  if (!content.sets.some(({ home, away }) => home + away > 0)) return null;
  const stands = ([, { work }]) => work.score && figures(work.score) === figures(content);
  return Object.entries(ledger).find(stands)?.[0] ?? authorId;
}

/** The content with a section put back as one official had it before another replaced it. */
function putBack(content, section, value, match) {
  if (section.endsWith('Starters')) {
    const teamId = match[section.replace('Starters', 'TeamId')];
    const others = content.starters.filter(starter => starter.teamId !== teamId);
    return { ...content, starters: [...others, ...value] };
  }
  return Array.isArray(value)
    ? { ...content, [section]: [...content[section], ...value] }
    : { ...content, ...value };
}

/** What the ledger held of replaced work, as whole drafts, by the revision at which each last stood. */
function replacedDrafts({ content, ledger, ...match }) {
  const losses = Object.values(ledger).flatMap(({ overruled }) => Object.entries(overruled));
  // Where one save replaced two officials' scores, the longer goes on from the shorter.
  losses.sort(([, a], [, b]) => JSON.stringify(a.value).length - JSON.stringify(b.value).length);
  const drafts = new Map();
  for (const [section, { revision, value }] of losses)
    drafts.set(revision - 1, putBack(drafts.get(revision - 1) ?? content, section, value, match));
  return drafts;
}

const EMPTY = {
  ...{ ending: 'played', starters: [], sets: [], substitutions: [], timeouts: [], incidents: [] },
  ...{ ballsUsed: 0, ballsBroken: 0 },
};

// `lastSaves` maps an official's id to the `saveId`s of their latest saves, and `incidentAuthors` an
// incident's id to that of the official who added it.
export async function up(db) {
  await runScript(
    db,
    `
    alter table reports add column "scorerId" text references users;
    alter table reports add column "lastSaves" text not null default '{}';
    alter table reports add column "incidentAuthors" text not null default '{}';
    create index "reportsByScorer" on reports ("scorerId");
    `,
  );
  const rows = await db
    .selectFrom('reports')
    .innerJoin('matches', 'matches.id', 'reports.matchId')
    .select(['matchId', 'content', 'ledger', 'authorId', 'updatedAt', 'homeTeamId', 'awayTeamId'])
    .execute();
  for (const row of rows) {
    const { matchId, homeTeamId, awayTeamId, updatedAt } = row;
    const report = {
      ...row,
      content: JSON.parse(row.content) ?? EMPTY,
      ledger: JSON.parse(row.ledger),
    };
    await db
      .updateTable('reports')
      .set({ scorerId: scorerOf(report) })
      .where('matchId', '=', matchId)
      .execute();
    const sides = { homeName: { nameOfTeam: homeTeamId }, awayName: { nameOfTeam: awayTeamId } };
    for (const [revision, content] of replacedDrafts(report))
      await db
        .insertInto('archivedDrafts')
        .values({
          matchId,
          revision,
          sides: JSON.stringify(sides),
          content: JSON.stringify(content),
          archivedAt: updatedAt,
        })
        .execute();
  }
  await runScript(db, 'alter table reports drop column ledger');
}
