// Reads a CSV file or a workbook into rows of named columns. It knows nothing of what they hold.
// Each kind is opened as a table: `{header, eachRow(take), ignoredSheets}`.
import { currentLanguage, t } from '@pelota/rules/language';
import { openCsv } from './csv.js';
import { MOST_COLUMNS } from './header.js';
import { refuse } from './refuse.js';
import { openWorkbook } from './workbook.js';

/** How a zip archive begins, and how an .xls or a workbook with a password does. */
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];

/** What a row has in each column. The cells under one merged heading are joined. */
function typedIn(cells, columns) {
  const typed = {};
  for (const [at, column] of columns.entries())
    if (column) typed[column] = [typed[column], cells[at]].filter(Boolean).join(' ');
  return typed;
}

/**
 * A file's `rows`, each with its `line` and what is `typed` in each column, and its `ignoredColumns`
 * and `ignoredSheets`. The `layout` says what to look for:
 *
 * - `columnOf(heading)`: the id of the column that it names, if any, and `titleOf(column)`
 * - `settle(columns)`: a header's columns, where one's meaning depends on the others
 * - `missingFrom(columns)`: the required ones that are not among them
 * - `mostRows`
 * - `noHeader()`: what to say when all of those are missing
 * - `isTotal(typed, cells)`: whether a row only sums up others
 */
export async function readTableFile(bytes, layout) {
  const open = WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4)) ? openWorkbook : openCsv;
  const { header, eachRow, ignoredSheets, guessedEncoding } = await open(bytes, layout);
  const { columns, headings } = header;
  const isHeaderAgain = cells =>
    header.rows.some(row => columns.every((column, at) => !column || cells[at] === row.cells[at]));
  const [rows, unheaded] = [[], new Set()];

  await eachRow(({ line, cells }) => {
    const typed = typedIn(cells, columns);
    if (layout.isTotal(typed, cells.slice(0, columns.length)) || isHeaderAgain(cells)) return;
    if (rows.length === layout.mostRows)
      throw refuse(
        t('A file can have at most {{limit}} rows. Split it in parts.', {
          limit: layout.mostRows.toLocaleString(currentLanguage()),
        }),
      );
    rows.push({ line, typed, guessedEncoding });
    for (const [at, cell] of cells.slice(0, MOST_COLUMNS).entries())
      if (!headings[at]?.text && cell.trim()) unheaded.add(at);
  });

  const ignoredColumns = [
    ...new Set(headings.flatMap(({ text }, at) => (!columns[at] && text) || [])),
    ...[...unheaded].map(at => t('column {{number}} (no heading)', { number: at + 1 })),
  ];
  return { rows, ignoredColumns, ignoredSheets };
}
