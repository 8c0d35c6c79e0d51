// A plan as its reader sees it.
import { playersOf } from '@pelota/rules/competition/entries';
import { t } from '@pelota/rules/language';
import { inBatches } from '../../../db/rows.js';
import { entryNoter } from '../../competitions/teams/review.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { groupBy, playersKey } from './matching.js';

/** The season's teams that the file does not list and that have players of its new ones, by those players. */
async function teamsElsewhere(db, plan, season) {
  const listed = new Set(plan.map(({ team }) => team.id));
  const players = plan.flatMap(({ outcome, team }) => (outcome === 'new' ? playersOf(team) : []));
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

/** The rows of the reply, each with its `notes`. */
export async function describePlan({ db, today }, plan, { season, clubs, teams }) {
  const clubNames = new Map(clubs.map(({ id, name }) => [id, name]));
  const shown = team => ({ ...team, clubName: clubNames.get(team.clubId) });
  const elsewhere = await teamsElsewhere(db, plan, season);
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
            ...(outcome === 'new' ? movedNotes(row, elsewhere) : []),
          ],
    });
  });
  return items;
}
