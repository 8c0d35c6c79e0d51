import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '@pelota/rules/limits';
import { fold } from '@pelota/rules/text';
import Papa from 'papaparse';
import { invalid } from '../../../http/errors.js';

const REQUIRED = ['Name', 'Email', 'Birth date', 'Club', 'Role'];
export const COLUMNS = [...REQUIRED, 'License number', 'Category', 'Expiry'];

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 30;
const MOST_COLUMNS = 200;

const keyOf = heading => fold(heading).replace(/[^a-z]/g, '');
const HEADINGS = new Map([
  ...COLUMNS.map(column => [keyOf(column), column]),
  ...Object.entries({
    fullname: 'Name',
    emailaddress: 'Email',
    dateofbirth: 'Birth date',
    roles: 'Role',
    licencenumber: 'License number',
    expirydate: 'Expiry',
  }),
]);
const columnOf = heading => HEADINGS.get(keyOf(heading));

const refuse = message => invalid({ file: message });

/** The separator, and the row near the top, that name the most of the required columns. */
function findHeader(text) {
  const candidates = SEPARATORS.flatMap(delimiter =>
    Papa.parse(text.slice(0, 65536), { delimiter, preview: HEADER_WITHIN }).data.map(
      (headings, index) => {
        const columns = headings.slice(0, MOST_COLUMNS).map(columnOf);
        return {
          delimiter,
          index,
          headings,
          columns,
          missing: REQUIRED.filter(column => !columns.includes(column)),
        };
      },
    ),
  );
  const [header] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (!header) throw refuse('The file is empty.');
  if (header.missing.length === REQUIRED.length)
    throw refuse(
      `No header was found. Save the sheet as CSV, with the columns ${REQUIRED.join(', ')}.`,
    );
  if (header.missing.length)
    throw refuse(`The header lacks a column: ${header.missing.join(', ')}.`);
  const twice = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (twice) throw refuse(`The header has the column ${twice} twice.`);
  return header;
}

/** A CSV file's `rows`, each `{line, cells}` with its cells by column, and its `ignoredColumns`. */
export function readMemberFile(bytes) {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(
    /\r\n?/g,
    '\n',
  );
  const { delimiter, index: headerIndex, headings, columns } = findHeader(text);
  const rows = [];
  let [index, nextLine, read] = [0, 1, 0];

  function step({ data, errors, meta }) {
    const line = nextLine;
    for (; read < meta.cursor; read++) if (text[read] === '\n') nextLine++;
    if (index++ <= headerIndex || data.every(cell => !cell.trim())) return;
    if (errors.length) throw refuse(`Line ${line} has a quotation mark that is not closed.`);
    if (data.slice(headings.length).some(cell => cell.trim()))
      throw refuse(
        `Line ${line} has more cells than the header. Put a cell that holds "${delimiter}" in quotation marks.`,
      );
    if (rows.length === LIMITS.importRows)
      throw refuse(
        `A file can have at most ${LIMITS.importRows.toLocaleString('en')} rows. Split it in parts.`,
      );
    const cell = column =>
      (data[columns.indexOf(column)] ?? '')
        .normalize()
        .replace(/[\s\0]+/g, ' ')
        .trim();
    rows.push({ line, cells: Object.fromEntries(COLUMNS.map(column => [column, cell(column)])) });
  }
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
  return {
    rows,
    ignoredColumns: headings
      .slice(0, MOST_COLUMNS)
      .filter(heading => heading.trim() && !columnOf(heading)),
  };
}
