import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { tidyCells } from '../imports/cells.js';
import { eachWithPauses } from '../imports/eachWithPauses.js';
import { readTableFile } from '../imports/tableFile/tableFile.js';
import { namesTotal } from '../imports/words.js';
import { COLUMNS, ROSTER_COLUMNS, columnOf, columnTitle, numberPlayers } from './vocabulary.js';

/** The columns that come before the people's. A file for one competition need not name it. */
export const leadingColumns = ({ competitionId }) =>
  competitionId ? [COLUMNS.club] : [COLUMNS.competition, COLUMNS.club];

function teamList(query) {
  const required = [...leadingColumns(query), COLUMNS.player];
  return {
    columnOf,
    titleOf: columnTitle,
    settle: numberPlayers,
    mostRows: LIMITS.importTeams,
    missingFrom: columns => required.filter(column => !columns.includes(column)),
    noHeader: () =>
      t('No header was found. The file needs these columns: {{list}}.', {
        list: required.map(columnTitle).join(', '),
      }),
    isTotal: (_, cells) =>
      cells.some(namesTotal) && cells.every(cell => namesTotal(cell) || !/\p{L}/u.test(cell)),
  };
}

const ROLES = new Map(
  Object.entries(ROSTER_COLUMNS).flatMap(([role, columns]) =>
    columns.map(column => [column, role]),
  ),
);

/** A list of teams, as `readTableFile` gives it. Each row has its `line`, its `cells`, and the people `listed` in them. */
export async function readTeamFile({ body, query }) {
  const file = await readTableFile(body, teamList(query));
  const rows = [];
  await eachWithPauses(file.rows, row => {
    const cells = tidyCells(row);
    const listed = Object.entries(cells).flatMap(([column, cell]) =>
      cell && ROLES.has(column) ? { column, cell, role: ROLES.get(column) } : [],
    );
    rows.push({ line: row.line, cells, listed });
  });
  return { ...file, rows };
}
