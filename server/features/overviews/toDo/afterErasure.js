import { countErasures } from '../../base/names/erasureCheck.js';
import { listMentioning } from '../../base/news/mentions.js';

const inCompetition = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('competitions', 'competitions.id', `${table}.competitionId`)
    .selectAll(table)
    .select('competitions.name as competitionName')
    .orderBy('competitions.name')
    .orderBy(`${table}.id`);

/** The typed text that may name someone who was erased, each with the `was` to send when it is saved. */
export async function listToReword(db) {
  // Counted first, so that an erasure during these reads makes the list stale.
  const erasures = await countErasures(db);
  const teams = await inCompetition(db, 'teams').where('withheldName', 'is not', null).execute();
  const rulings = await inCompetition(db, 'rulings').where('reasonWithheld', '=', 1).execute();
  const news = await listMentioning(db);
  const row = (kind, record, text, seen) => ({ ...record, kind, text, was: { ...seen, erasures } });
  return [
    ...teams.map(team => row('team', team, team.withheldName, { name: team.name })),
    ...rulings.map(ruling =>
      row('ruling', ruling, ruling.reason, {
        reason: ruling.reason,
        revokeReason: ruling.revokeReason,
      }),
    ),
    ...news.map(item => row('news', item, item.body, { title: item.title, body: item.body })),
  ];
}

/** The teams that an erasure has left with too few players for the matches that they still have. */
export async function listLeftShort(db) {
  const players = (table, closed) =>
    db
      .selectFrom(table)
      .innerJoin('users', 'users.id', `${table}.userId`)
      .where('role', '=', 'player')
      .where('closedAt', closed ? 'is not' : 'is', null);
  const open = db
    .selectFrom('matches')
    .leftJoin('results', 'results.matchId', 'matches.id')
    .select('matches.id')
    .where('results.matchId', 'is', null)
    .where('calledOff', '=', 0)
    .where(eb =>
      eb('homeTeamId', '=', eb.ref('teams.id')).or('awayTeamId', '=', eb.ref('teams.id')),
    );
  const teams = await inCompetition(db, 'teams')
    .innerJoin('clubs', 'clubs.id', 'teams.clubId')
    .select(['format', 'clubs.name as clubName'])
    .select(
      players('teamMembers', false)
        .select(eb => eb.fn.countAll().as('count'))
        .whereRef('teamId', '=', 'teams.id')
        .as('players'),
    )
    .where('teams.id', 'in', players('rosterHistory', true).select('teamId'))
    .where(eb => eb.exists(open))
    .execute();
  return teams.filter(team => team.players < JSON.parse(team.format).playersPerSide);
}
