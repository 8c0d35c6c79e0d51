// A plan as its reader sees it.
import { playersOf, samePlace } from '@pelota/rules/competition/entries';
import { t } from '@pelota/rules/language';
import { statesAllowing } from '@pelota/rules/match/state';
import { among, inBatches } from '../../../db/rows.js';
import { entryNoter } from '../../competitions/teams/review.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { groupBy, playersKey } from './matching.js';

const hasNewPlayers = ({ outcome, team }) => outcome === 'new' || team.hasNewRoster;

/** The season's teams that the file does not list and that have players of its new or changed ones, by those players. */
async function teamsElsewhere(db, plan, season) {
  const listed = new Set(plan.map(({ team }) => team.id));
  const players = plan.flatMap(({ outcome, team }) =>
    hasNewPlayers({ outcome, team }) ? playersOf(team) : [],
  );
  const places = [];
  await inBatches([...new Set(players.map(({ userId }) => userId))], async some => {
    const rows = await db
      .selectFrom('teamMembers')
      .innerJoin('teams', 'teams.id', 'teamId')
      .innerJoin('competitions', 'competitions.id', 'competitionId')
      .select(['teamId', 'userId', 'role', 'competitionId', 'competitions.name', 'kind', 'format'])
      .where('userId', 'in', some)
      .where('season', '=', season)
      .where('finished', '=', 0)
      .execute();
    places.push(...rows.filter(({ teamId }) => !listed.has(teamId)));
  });
  const teams = [...groupBy(places, place => place.teamId).values()];
  return groupBy(
    teams.map(members => ({ ...members[0], members })),
    playersKey,
  );
}

/** A corrected Competition cell would otherwise leave the first entry behind, unseen. */
const movedNotes = ({ competition, team }, elsewhere) =>
  (elsewhere.get(playersKey(team)) ?? [])
    .filter(
      other =>
        other.competitionId !== competition.id &&
        other.kind === competition.kind &&
        JSON.parse(other.format).discipline === competition.format.discipline,
    )
    .map(({ name }) =>
      t('Also entered in {{name}}. If this replaces that entry, move or delete that one.', {
        name,
      }),
    );

/** Of the teams that get another venue, the ids of those that have matches to come at the old one. */
async function hostsThatMove(db, plan) {
  const moving = plan.filter(
    ({ outcome, team, before }) => outcome === 'changed' && team.venue !== before.venue,
  );
  const rows = await db
    .selectFrom('matches')
    .innerJoin('teams', 'teams.id', 'homeTeamId')
    .select('teams.id')
    .distinct()
    .where(
      among(
        'homeTeamId',
        moving.map(({ team }) => team.id),
      ),
    )
    .whereRef('matches.venue', '=', 'teams.venue')
    .where('state', 'in', statesAllowing('arrange'))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

function changeNotes({ team, before }, hosts) {
  const leaving = playersOf(before).filter(player => !team.members.some(samePlace(player)));
  return [
    leaving.length > 0 &&
      t('This takes out of the team: {{list}}. If it is a second team, give it another name.', {
        list: leaving.map(player => player.fullName).join(', '),
      }),
    hosts.has(team.id) &&
      t(
        'Its home matches move to the new venue, and to a later turn where that is taken. Their teams are told.',
      ),
  ].filter(Boolean);
}

/** The rows of the reply, each with its `notes`. */
export async function describePlan({ db, today }, plan, { season, clubs, teams }) {
  const clubNames = new Map(clubs.map(({ id, name }) => [id, name]));
  const shown = team => ({ ...team, clubName: clubNames.get(team.clubId) });
  const elsewhere = await teamsElsewhere(db, plan, season);
  const hosts = await hostsThatMove(db, plan);
  const stored = groupBy(teams, team => team.competitionId);
  const noters = new Map();
  await eachWithPauses(
    groupBy(plan, row => row.competition),
    ([competition, rows]) => {
      const all = [...(stored.get(competition.id) ?? []), ...rows.map(row => row.team)];
      const afterwards = new Map(all.map(team => [team.id, team]));
      noters.set(competition, entryNoter(competition, [...afterwards.values()], today));
    },
  );
  const items = [];
  await eachWithPauses(plan, row => {
    const { line, outcome, competition, team, before, firstLine } = row;
    items.push({
      ...shown(team),
      line,
      outcome,
      competitionId: competition.id,
      competitionName: competition.name,
      was: outcome === 'changed' ? shown(before) : null,
      notes: firstLine
        ? [t('This row repeats line {{line}}, and is entered once.', { line: firstLine })]
        : [
            ...noters.get(competition)(team),
            ...(hasNewPlayers(row) ? movedNotes(row, elsewhere) : []),
            ...(outcome === 'changed' ? changeNotes(row, hosts) : []),
          ],
    });
  });
  return items;
}
