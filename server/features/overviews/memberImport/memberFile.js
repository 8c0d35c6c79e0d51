import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { currentLanguage, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import Papa from 'papaparse';
import { COLUMNS } from './columns.js';
import { HEADER_WITHIN, chooseHeader, likeliestHeader, refuse } from './header.js';
import { namesTotal } from './vocabulary.js';
import { readSheets } from './workbook.js';

const SEPARATORS = [',', ';', '\t', '|'];
/** How a zip archive begins, and how an .xls or a workbook with a password does. */
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];

const isBlank = cells => cells.every(cell => !cell.trim());

/** Collects the `rows` under a header, but for empty ones, totals and the header said again. */
function rowCollector({ headings, columns }, guessedEncoding = false) {
  const rows = [];
  const birth = columns.indexOf(COLUMNS.birthDate);
  function add(line, cells) {
    if (isBlank(cells) || cells[birth] === headings[birth]) return;
    if (
      !/\d\D+\d+\D+\d|\d{4}/.test(cells[birth]?.slice(0, 60)) &&
      cells.slice(0, columns.length).some(namesTotal)
    )
      return;
    if (rows.length === LIMITS.importRows)
      throw refuse(
        t('A file can have at most {{limit}} rows. Split it in parts.', {
          limit: LIMITS.importRows.toLocaleString(currentLanguage()),
        }),
      );
    const typed = {};
    for (const [at, column] of columns.entries()) if (column) typed[column] = cells[at] ?? '';
    rows.push({ line, typed, guessedEncoding });
  }
  return { rows, add };
}

function readCsv(bytes) {
  const isUnicode = isUtf8(bytes) || Boolean(getBOMEncoding(bytes));
  const text = legacyHookDecode(bytes, isUnicode ? 'utf-8' : 'windows-1252').replace(
    /\r\n?/g,
    '\n',
  );
  const header = chooseHeader(
    SEPARATORS.map(delimiter =>
      likeliestHeader({
        delimiter,
        rows: Papa.parse(text.slice(0, 65536), { delimiter, preview: HEADER_WITHIN }).data,
      }),
    ),
  );
  const { delimiter } = header.table;
  const { rows, add } = rowCollector(header, !isUnicode);
  let [index, nextLine, read] = [0, 1, 0];

  function step({ data, errors, meta }) {
    const line = nextLine;
    for (; read < meta.cursor; read++) if (text[read] === '\n') nextLine++;
    if (index++ <= header.index) return;
    if (errors.length)
      throw refuse(t('Line {{line}} has a quotation mark that is not closed.', { line }));
    if (!isBlank(data.slice(header.headings.length)))
      throw refuse(
        t(
          'Line {{line}} has more cells than the header. Put a cell that holds "{{delimiter}}" in quotation marks.',
          { line, delimiter },
        ),
      );
    add(line, data);
  }
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
  return { rows, ignoredColumns: header.ignored, ignoredSheets: [] };
}

/** Reads the first sheet that has a header. */
async function readWorkbook(bytes) {
  const headers = (await readSheets(bytes)).map(likeliestHeader).filter(Boolean);
  const first = headers.find(({ missing }) => !missing.length);
  const header = chooseHeader(first ? [first] : headers);
  const { rows, add } = rowCollector(header);
  for (const [index, cells] of header.table.rows.entries())
    if (index > header.index) add(index + 1, cells);
  return {
    rows,
    ignoredColumns: header.ignored,
    ignoredSheets: headers.filter(other => other !== header).map(({ table }) => table.name),
  };
}

/** A file's `rows`, each with its `line` and what is `typed` in each column, and its `ignoredColumns` and `ignoredSheets`. */
export const readMemberFile = async bytes =>
  WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4)) ? readWorkbook(bytes) : readCsv(bytes);
