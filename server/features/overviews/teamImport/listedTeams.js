import { rosterErrors, soloPlayer } from '@pelota/rules/competition/entries';
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { holdsRole } from '@pelota/rules/people/accounts';
import { fold } from '@pelota/rules/text/names';
import { EMPTY, clubFinder, longerThan, noSuchClub } from '../imports/cells.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { MOST_PROBLEMS } from '../imports/problems.js';
import { personIn } from './people.js';
import { COLUMNS } from './vocabulary.js';

/** Gives a function from a cell to its `competition`, or to the `fault`. */
function competitionFinder({ competitionId }, { competitions, season }) {
  const keys = competitions.map(({ name }) => fold(name));
  return cell => {
    const key = fold(cell);
    const named = competitions.filter((_, at) => keys[at] === key || (competitionId && !cell));
    if (named.length === 1) return { competition: named[0] };
    if (!cell) return { fault: t(EMPTY) };
    if (competitionId)
      return {
        fault: t(
          'This row is for "{{cell}}", and not for {{name}}. Import such a file from Competitions.',
          {
            cell,
            name: competitions[0].name,
          },
        ),
      };
    return {
      fault: named.length
        ? t(
            'Several competitions of {{season}} are called "{{cell}}". Rename one, or import from its own page.',
            { cell, season },
          )
        : t(
            'The season {{season}} has no competition called "{{cell}}". Create it first, or correct the name.',
            { cell, season },
          ),
    };
  };
}

/** The team in a row. Each fault goes to `complain(column, cause)`. */
function readTeam({ line, cells, listed }, { competitionCalled, clubCalled, people }, complain) {
  const tooLong = Object.keys(cells).find(column => cells[column].length > LIMITS.name);
  if (tooLong) return complain(tooLong, longerThan(LIMITS.name));

  const { competition, fault } = competitionCalled(cells.Competition ?? '');
  if (fault) complain(COLUMNS.competition, fault);
  const club = clubCalled(cells.Club);
  if (!club) complain(COLUMNS.club, cells.Club ? noSuchClub(cells.Club) : t(EMPTY));
  if (!cells[COLUMNS.player]) return complain(COLUMNS.player, t(EMPTY));

  const members = listed.flatMap(place => {
    const found = personIn(place, people);
    if (found.fault) complain(place.column, found.fault);
    return found.person ? { ...found.person, role: place.role } : [];
  });
  if (!competition || members.length < listed.length) return null;
  const errors = rosterErrors(competition, members, member => holdsRole(member, [member.role]));
  for (const [field, cause] of Object.entries(errors)) {
    const place = listed[field.split('.')[1]] ?? listed.findLast(({ role }) => role === 'player');
    complain(place.column, cause);
  }
  const player = soloPlayer(competition, members);
  const name = player ? '' : (cells.Team ?? '');
  return { line, competition, clubId: club?.id, name, player, members, venue: cells.Venue ?? '' };
}

/** The teams of a file's sound rows. The others add to `problems`. */
export async function readTeams({ query }, rows, known, problems) {
  const context = {
    competitionCalled: competitionFinder(query, known),
    clubCalled: clubFinder(known.clubs),
    people: known.people,
  };
  const teams = [];
  await eachWithPauses(rows, row => {
    const before = problems.length;
    if (before >= MOST_PROBLEMS) return;
    const team = readTeam(row, context, (column, cause) => {
      problems.push({ line: row.line, column, cause });
    });
    if (problems.length === before) teams.push(team);
  });
  return teams;
}
