import { runScript } from '../migrate.js';

const PAGE = 2000;

const SCHEMA = `
  create table "rosterHistory" (
    "teamId" text not null,
    "userId" text not null references users,
    role text not null,
    primary key ("teamId", "userId", role)
  );
  create index "rosterHistoryByUser" on "rosterHistory" ("userId");
  insert into "rosterHistory" select "teamId", "userId", role from "teamMembers";

  create table "deletedTeams" (id text primary key, name text not null, "playerId" text);
  alter table teams add column "withheldName" text;
  alter table rulings add column "reasonWithheld" integer not null default 0;
  alter table news add column mentions text;
  alter table "archivedDrafts" add column sides text not null default '{}'`;

const COPIED_NAMES = `
  alter table "archivedDrafts" drop column title;
  alter table "archivedDrafts" drop column "homeName";
  alter table "archivedDrafts" drop column "awayName"`;

/** Maps each key to its one row's id, or to null where several share it. */
function uniquely(rows, keyOf) {
  const ids = new Map();
  for (const row of rows) ids.set(keyOf(row), ids.has(keyOf(row)) ? null : row.id);
  return ids;
}

/** Gives `refer(values, text)`: the values with references for names. `text` holds the ids that their row is about. */
async function referrer(db) {
  const all = (table, ...columns) =>
    db
      .selectFrom(table)
      .select(['id', ...columns])
      .execute();
  const [users, teams, matches, competitions] = [
    await all('users', 'fullName'),
    await all('teams', 'name', 'competitionId'),
    await all('matches', 'competitionId', 'homeTeamId', 'awayTeamId'),
    await all('competitions', 'name'),
  ];
  const records = new Map([...teams, ...matches, ...competitions].map(row => [row.id, row]));
  const userIds = uniquely(users, user => user.fullName);
  const teamIds = uniquely(teams, team => `${team.competitionId} ${team.name}`);
  const competitionIds = uniquely(competitions, competition => competition.name);

  return (values, text) => {
    const record = text
      .split(/\W+/)
      .map(id => records.get(id))
      .find(Boolean);
    const competitionId =
      record?.competitionId ??
      record?.id ??
      competitionIds.get(values.competitionName ?? values.name);
    const user = name => (userIds.get(name) ? { nameOfUser: userIds.get(name) } : name);
    /** A name that no team has now was since corrected, or is that of a deleted entrant. */
    function team(name, presentId) {
      if (name === null) return { nameOfTeam: 'deleted' };
      const id = teamIds.get(`${competitionId} ${name}`) ?? presentId;
      return id ? { nameOfTeam: id } : user(name);
    }
    const { homeName, awayName, teamName, byTeamName, teamNames, by, name } = values;
    return {
      ...values,
      ...(homeName && { homeName: team(homeName, record?.homeTeamId) }),
      ...(awayName && { awayName: team(awayName, record?.awayTeamId) }),
      ...(teamName !== undefined && { teamName: team(teamName) }),
      ...(byTeamName !== undefined && { byTeamName: team(byTeamName) }),
      ...(teamNames && { teamNames: teamNames.map(each => team(each)) }),
      ...(by && { by: user(by) }),
      ...(name && text.includes('/staff/teams') && { name: team(name, record?.id) }),
    };
  };
}

async function rewrite(db, table, column, change) {
  const pageAfter = id =>
    db.selectFrom(table).selectAll().where('id', '>', id).orderBy('id').limit(PAGE).execute();
  for (let rows = await pageAfter(''); rows.length; rows = await pageAfter(rows.at(-1).id))
    for (const row of rows.filter(each => each[column])) {
      const json = JSON.stringify(change(JSON.parse(row[column]), row));
      if (json !== row[column])
        await db.updateTable(table).set(column, json).where('id', '=', row.id).execute();
    }
}

export async function up(db) {
  await runScript(db, SCHEMA);
  const refer = await referrer(db);
  await rewrite(db, 'notifications', 'values', (values, { route }) =>
    values.match
      ? { ...refer(values, route), match: refer(values.match, route) }
      : refer(values, route),
  );
  await rewrite(db, 'staffLog', 'subject', (subject, { action, subjectId }) =>
    refer(subject, `${subjectId} ${action}`),
  );
  for (const { matchId, revision, title, ...row } of await db
    .selectFrom('archivedDrafts')
    .selectAll()
    .execute()) {
    const [homeName, awayName] = title ? title.split(/ v (.*)/) : [row.homeName, row.awayName];
    await db
      .updateTable('archivedDrafts')
      .set({ sides: JSON.stringify(refer({ homeName, awayName }, matchId)) })
      .where('matchId', '=', matchId)
      .where('revision', '=', revision)
      .execute();
  }
  await runScript(db, COPIED_NAMES);
}
