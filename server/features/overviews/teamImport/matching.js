// Which of a competition's teams each row is.
import { playersOf } from '@pelota/rules/competition/entries';
import { t } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text/names';
import { COLUMNS } from './vocabulary.js';

export const rosterKey = members =>
  members
    .map(({ userId, role }) => `${role} ${userId}`)
    .sort()
    .join();

export const playersKey = team => rosterKey(playersOf(team));

/** A name that is withheld after an erasure still says which team is meant. A single player's entry has no name of its own. */
const nameKey = ({ clubId, name, withheldName, playerId }) =>
  name && !playerId && `${clubId} ${fold(withheldName ?? name)}`;

/** What makes a row and a team one, the surest first, and the rows that each holds for. */
const SAME_TEAM = [
  [team => `${nameKey(team)} ${playersKey(team)}`, row => row.name],
  [playersKey, row => !row.name],
  [nameKey, row => row.name],
  [playersKey, row => row.name],
];

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    (groups.get(key) ?? groups.set(key, []).get(key)).push(item);
  }
  return groups;
}

const detailsOf = ({ clubId, members, venue }) =>
  JSON.stringify([clubId, rosterKey(members), venue]);

/** Maps each row that repeats an earlier one to that one. */
export function findRepeats(rows, complain) {
  const repeats = new Map();
  for (const [first, ...again] of groupBy(rows, row => nameKey(row) || playersKey(row)).values())
    for (const row of again) {
      repeats.set(row, first);
      if (detailsOf(row) !== detailsOf(first))
        complain(
          row,
          row.name ? COLUMNS.team : COLUMNS.player,
          t('Line {{line}} has the same entry with other details. Give each entry one row.', {
            line: first.line,
          }),
        );
    }
  return repeats;
}

/** With no name, a row that has some of a team's players may be that team with a new partner, or a second one. */
function refuseHalfMatches(rows, teams, complain) {
  const places = team => playersOf(team).map(player => [`${team.clubId} ${player.userId}`, player]);
  const holders = new Map(teams.flatMap(team => places(team).map(([key]) => [key, team])));
  for (const row of rows.filter(({ name, player }) => !name && !player)) {
    const [key, player] = places(row).find(([each]) => holders.has(each)) ?? [];
    if (key)
      complain(
        row,
        COLUMNS.team,
        t(
          '{{player}} is already entered with {{team}}. To change that team, write its name in this column. To add a second one, write a new name.',
          { player: player.fullName, team: holders.get(key).name },
        ),
      );
  }
}

/** Maps each row that is one of the `teams` to that team. No team is given to two rows. */
export function matchTeams(rows, teams, complain) {
  const [matched, open, free] = [new Map(), new Set(rows), new Set(teams)];
  for (const [keyOf, holdsFor] of SAME_TEAM) {
    const byKey = groupBy(free, keyOf);
    for (const row of [...open].filter(holdsFor)) {
      const fitting = (byKey.get(keyOf(row)) ?? []).filter(team => free.has(team));
      if (!fitting.length) continue;
      open.delete(row);
      if (fitting.length > 1)
        complain(
          row,
          COLUMNS.team,
          t(
            'This row fits several teams: {{list}}. Give each its own name, and write it in this column.',
            {
              list: fitting
                .map(team => team.name)
                .sort()
                .join(', '),
            },
          ),
        );
      matched.set(row, fitting[0]);
      free.delete(fitting[0]);
    }
  }
  refuseHalfMatches([...open], [...free], complain);
  return matched;
}
