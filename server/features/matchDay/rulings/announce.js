import { teamIdsOf } from '@pelota/rules/match/matches';
import { among } from '../../../db/rows.js';
import { nameOfTeam, namesOfSides } from '../../base/names/names.js';
import { notify } from '../../base/notifications/notify.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';

/** What it takes to word a ruling later. */
const toldOf = ({ kind, winner, ending, sets, points, results, decidesTie, ...ruling }) => ({
  ...{ kind, winner, ending, sets, points, results, decidesTie },
  ...namesOfSides(ruling),
  teamName: nameOfTeam(ruling.teamId),
  byTeamName: nameOfTeam(ruling.byTeamId),
  teamNames: ruling.teamIds?.map(nameOfTeam),
});

const teamsNamedBy = ruling => [
  ruling.teamId,
  ruling.byTeamId,
  ...teamIdsOf(ruling),
  ...(ruling.teamIds ?? []),
];

/** The teams of the matches whose result came, went or changed, or that were annulled or count again. */
async function teamsWithOtherResults(db, { results, matches }) {
  const matchIds = [
    ...results.changes.map(({ before, after }) => (after ?? before).matchId),
    ...matches.changes
      .filter(({ before, after }) => before?.annulled !== after?.annulled)
      .map(({ before, after }) => (after ?? before).id),
  ];
  const present = await db
    .selectFrom('matches')
    .select(['homeTeamId', 'awayTeamId'])
    .where(among('id', matchIds))
    .execute();
  const former = matches.changes.flatMap(({ before }) =>
    matchIds.includes(before?.id) ? before : [],
  );
  return [...present, ...former].flatMap(teamIdsOf);
}

/**
 * Tells of a `ruling`, and in the same notice of any that it `replaced`: the teams that they name or
 * whose own results the `changes` alter, and the officials of their matches. Who goes on to a later
 * match is told by ../announcements.
 */
export async function announce(call, key, { ruling, replaced }, changes) {
  const { db } = call;
  const { competitionId, matchId, stageId } = ruling;
  const rulings = [ruling, replaced].filter(Boolean);
  const teamIds = [...rulings.flatMap(teamsNamedBy), ...(await teamsWithOtherResults(db, changes))];
  const people = await membersOfTeams(db, [...new Set(teamIds.filter(Boolean))]);
  for (const each of rulings)
    if (each.matchId) people.push(...(await officialsOf(db, each.matchId)));
  await notify(call, [...new Set(people.map(person => person.userId))], {
    kind: 'federation',
    key,
    values: {
      ...toldOf(ruling),
      replaced: replaced && toldOf(replaced),
      reason: ruling.revokeReason ?? ruling.reason,
      competitionName: (await getCompetition(db, competitionId)).name,
    },
    route: matchId ? `/matches/${matchId}` : `/competitions/${competitionId}?stageId=${stageId}`,
    about: [{ matchId, rulingId: ruling.id }],
  });
}
