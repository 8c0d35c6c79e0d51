import { playersOf, roomErrors } from '@pelota/rules/competition/entries';
import { LIMITS } from '@pelota/rules/limits';
import { fold } from '@pelota/rules/text/names';
import { newId } from '../../../db/rows.js';
import { teamFact } from '../../competitions/teams/entries.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { assertNoProblems } from '../imports/problems.js';
import { readTeams } from './listedTeams.js';
import { findRepeats, groupBy, matchTeams, rosterKey } from './matching.js';
import { COLUMNS, columnTitle } from './vocabulary.js';

/**
 * Gives a function that names a team after its club: "Aia", then "Aia 2". Such a name outlasts a change of
 * partner and an erasure, and a bracket shows the players' surnames with it.
 */
function teamNamer(names, clubNames) {
  const [taken, last] = [new Set(names.map(fold)), new Map()];
  return clubId => {
    const club = clubNames.get(clubId);
    for (let number = (last.get(clubId) ?? 0) + 1; ; number++) {
      const name = number > 1 ? `${club.slice(0, LIMITS.name - 5)} ${number}` : club;
      if (taken.has(fold(name))) continue;
      taken.add(fold(name));
      last.set(clubId, number);
      return name;
    }
  };
}

/** A stored team as its row would leave it. An empty cell changes nothing. */
function updated(before, row) {
  const isRenamed =
    row.name && ![before.name, before.withheldName ?? ''].map(fold).includes(fold(row.name));
  const delegates = team => team.members.filter(({ role }) => role === 'delegate');
  const members = [...playersOf(row), ...delegates(delegates(row).length ? row : before)];
  const wanted = {
    ...before,
    ...(isRenamed && { name: row.name, withheldName: null }),
    clubId: row.clubId,
    venue: row.venue && fold(row.venue) !== fold(before.venue) ? row.venue : before.venue,
  };
  const hasNewRoster = rosterKey(members) !== rosterKey(before.members);
  const team = { ...teamFact(wanted, row.player), members, hasNewRoster };
  const isChanged =
    hasNewRoster || ['name', 'clubId', 'venue'].some(key => team[key] !== before[key]);
  return { outcome: isChanged ? 'changed' : 'known', team, before };
}

function planCompetition(competition, rows, stored, clubNames, complain) {
  const repeats = findRepeats(rows, complain);
  const firsts = rows.filter(row => !repeats.has(row));
  const matched = matchTeams(firsts, stored, complain);
  const nameFor = teamNamer(
    [...stored, ...rows].map(({ name }) => name),
    clubNames,
  );
  let count = stored.length;

  function added(row) {
    const { competitionId: noRoom } = roomErrors(competition, count++, competition.hasStages);
    if (noRoom) complain(row, COLUMNS.competition, noRoom);
    const name = row.name || (!row.player && nameFor(row.clubId));
    const team = teamFact({ ...row, id: newId(), name, withheldName: null }, row.player);
    return { outcome: 'new', team: { ...team, members: row.members } };
  }
  const plans = new Map(
    firsts.map(row => [row, matched.has(row) ? updated(matched.get(row), row) : added(row)]),
  );
  for (const [row, first] of repeats)
    plans.set(row, { outcome: 'repeated', team: plans.get(first).team, firstLine: first.line });
  return [...plans].map(([{ line }, plan]) => ({ line, competition, ...plan }));
}

/** For each row, its `outcome` and its `team` as it will stand, with any that it was `before`. Any bad row gives 422. */
export async function planImport(call, rows, known) {
  const [plan, problems] = [[], []];
  const complain = ({ line }, column, cause) => problems.push({ line, column, cause });
  const listed = await readTeams(call, rows, known, problems);
  const stored = groupBy(known.teams, team => team.competitionId);
  const clubNames = new Map(known.clubs.map(({ id, name }) => [id, name]));
  await eachWithPauses(
    groupBy(listed, team => team.competition),
    ([competition, teams]) =>
      plan.push(
        ...planCompetition(
          competition,
          teams,
          stored.get(competition.id) ?? [],
          clubNames,
          complain,
        ),
      ),
  );
  assertNoProblems(problems, columnTitle);
  return plan.sort((a, b) => a.line - b.line);
}
